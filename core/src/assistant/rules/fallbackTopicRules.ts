import { BREATHING_SIGNS, ILLNESS_SIGNS, type TopicRule } from './topicRules';

/** Weaker evidence. The first match is used when `TOPIC_RULES` names no cause. */
export const FALLBACK_TOPIC_RULES: TopicRule[] = [
  { all: ['sting'], topicId: 'bitesAndStings' },
  { all: ['head', ['pain', 'explosion'], 'urgency'], topicId: 'stroke' },
  { all: ['allergy'], topicId: 'allergicReaction' },
  { all: ['smoke', ['treatment', 'face']], topicId: 'smokeInhalation' },
  { all: ['inhalation', 'breathless', 'face'], topicId: 'smokeInhalation' },
  { all: ['coldExposure', ['person', 'bodyPart']], topicId: 'hypothermia' },
  {
    all: [
      ['hotObject', 'flames', 'explosion', 'fireUse', 'fire'],
      ['bodyPart', 'pain', 'treatment'],
    ],
    none: ['news', 'vicinity', 'wound'],
    topicId: 'burns',
  },
  {
    all: ['hotObject', ['person', 'mild']],
    none: ['fire', 'flames', 'premises'],
    topicId: 'burns',
  },
  {
    all: [['fire', 'flames'], 'room'],
    none: ['question'],
    topicId: 'smokeInhalation',
  },
  {
    all: ['smoke', ['premises', 'person']],
    none: ['question', 'fire', 'vehicle'],
    topicId: 'smokeInhalation',
  },
  { all: ['ripCurrent'], topicId: 'drowning' },
  { all: ['sweptAway'], none: ['vehicle', 'question'], topicId: 'drowning' },

  { all: ['crash'], topicId: 'fractures', variantId: 'spine' },
  {
    all: ['wound', 'treatment'],
    none: ['severity', 'inability'],
    topicId: 'bleeding',
    variantId: 'smallCut',
  },
  {
    all: ['wound'],
    none: ['powerCut', 'trapped', 'fireUse'],
    topicId: 'bleeding',
  },
  { all: ['sharpObject', ['bodyPart', 'violence']], topicId: 'bleeding' },
  {
    all: [
      ['water', 'coastal'],
      ['sweptAway', 'impact', 'lost', 'inability', 'immobile', 'person'],
    ],
    none: ['head', 'spine', 'premises', 'vehicle', 'question'],
    topicId: 'drowning',
  },
  {
    all: ['vehicle', ['impact', 'immobile']],
    none: ['water', 'flood'],
    topicId: 'fractures',
    variantId: 'spine',
  },
  {
    all: [
      ['impact', 'collapse', 'trapped', 'vehicle'],
      ['bodyPart', 'pain', 'immobile'],
    ],
    none: ['airway'],
    topicId: 'fractures',
  },

  {
    all: ['heatExposure', ['person', 'self', 'bodyPart']],
    topicId: 'heatIllness',
  },
  { all: ['toxin', 'face'], topicId: 'poisoning', variantId: 'poisonContact' },
  {
    all: ['toxin', ['person', 'advice', 'inhalation']],
    none: ['powerCut', 'offTopic', 'lost', 'trapped', 'flood'],
    topicId: 'poisoning',
  },
  {
    all: [
      ['airway', 'ingestion', 'trapped'],
      [...BREATHING_SIGNS, 'shockSign'],
    ],
    topicId: 'choking',
  },
  {
    all: [
      ['airway', 'trapped'],
      ['infant', 'child'],
    ],
    none: ['premises', 'vehicle', 'water', 'height'],
    topicId: 'choking',
  },
  {
    all: [
      ['speech', 'oneSide'],
      ['inability', 'alteredState', 'face', 'urgency'],
    ],
    none: BREATHING_SIGNS,
    topicId: 'stroke',
  },
  {
    all: ['shaking', 'person'],
    none: ['earthquake', 'premises'],
    topicId: 'seizure',
  },
  {
    all: ['electricity', 'person'],
    none: ['powerCut', 'question'],
    topicId: 'burns',
    variantId: 'electricalBurn',
  },
  {
    all: [
      ['height', 'collapse'],
      ['person', 'inability'],
    ],
    none: ['question', 'suicide', 'fire', 'flames', 'water', 'flood'],
    topicId: 'fractures',
    variantId: 'spine',
  },
  {
    all: ['bodyPart', ['inability', 'weakness'], 'urgency'],
    none: ['chest'],
    topicId: 'stroke',
  },
  { all: ['food', 'face', ['infant', 'child']], topicId: 'choking' },
  {
    all: [
      'medicine',
      ['infant', 'child'],
      [...ILLNESS_SIGNS, ...BREATHING_SIGNS],
    ],
    none: ['question', 'quantity'],
    topicId: 'poisoning',
  },

  { all: ['immobile'], none: ['curiosity'], topicId: 'unconscious' },
  { all: ['breathless', 'person', 'negation'], topicId: 'unconscious' },
  { all: ['chest'], topicId: 'chestPain' },
  { all: ['explosion', 'person'], topicId: 'burns' },
  { all: [['ingestion', 'excess'], 'person'], topicId: 'poisoning' },
  {
    all: [['alteredState', 'impact', 'shockSign'], 'person'],
    topicId: 'unconscious',
  },
];
