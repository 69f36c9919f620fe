import type { FirstAidLink, FirstAidTopicId } from '../firstAid';
import { matchesRule, type Concept, type ConceptRule } from './concepts';

const ANIMAL_VARIANT_IDS = [
  'viper',
  'scorpion',
  'manOWar',
  'weever',
  'jellyfish',
  'wasp',
  'tick',
  'caterpillar',
] as const;

const ILLNESS_SIGNS: Concept[] = [
  'alteredState',
  'unconscious',
  'symptom',
  'shockSign',
];
const BREATHING_SIGNS: Concept[] = ['breathing', 'breathless'];

type TopicRule = ConceptRule & FirstAidLink;

/** In order of precedence: a blocked airway and cardiac arrest, then causes, then signs that have many causes. */
const TOPIC_RULES: TopicRule[] = [
  {
    all: ['choking'],
    none: ['smoke', 'swelling'],
    topicId: 'choking',
  },
  {
    all: ['drowning'],
    none: ['smoke', 'food', 'allergy', 'swelling', 'chest'],
    topicId: 'drowning',
  },
  { all: [['cardiacArrest', 'resuscitation']], topicId: 'cpr' },
  { all: ['choking', 'unconscious'], topicId: 'cpr' },
  { all: ['anaphylaxis'], topicId: 'allergicReaction' },
  {
    all: [
      ['allergy', 'wasp', 'swelling'],
      [...BREATHING_SIGNS, 'airway'],
    ],
    none: ['viper'],
    topicId: 'allergicReaction',
  },
  {
    all: [
      ['allergy', 'wasp'],
      ['unconscious', 'shockSign', 'alteredState'],
    ],
    topicId: 'allergicReaction',
  },
  {
    all: [
      'food',
      [...BREATHING_SIGNS, 'trapped', 'airway', 'shockSign', 'inhalation'],
    ],
    none: ['strokeSign', 'heartAttack', 'chest', 'allergy', 'toxin'],
    topicId: 'choking',
  },
  { all: ['ingestion', 'toxin'], topicId: 'poisoning' },
  {
    all: ['barbecue', 'premises', ILLNESS_SIGNS],
    topicId: 'smokeInhalation',
    variantId: 'carbonMonoxide',
  },
  { all: ['seizure'], topicId: 'seizure' },
  {
    all: [['stroke', 'strokeSign']],
    none: ['heatIllness', 'hypothermia', 'coldExposure'],
    topicId: 'stroke',
  },
  {
    all: ['weakness', ['face', 'speech']],
    none: ['sting', 'allergy', 'impact'],
    topicId: 'stroke',
  },
  { all: ['heartAttack'], topicId: 'chestPain' },
  { all: ['majorBurn'], none: ['toxin', 'electricShock'], topicId: 'burns' },
  { all: ['majorWound'], topicId: 'bleeding' },
  {
    all: ['chest', ['pain', 'oneSide', 'shockSign']],
    none: ['hotObject', 'majorBurn'],
    topicId: 'chestPain',
  },
  {
    all: ['oneSide', ['weakness', 'inability', 'speech']],
    none: ['fracture'],
    topicId: 'stroke',
  },
  {
    all: [
      ['electricShock', 'electricity'],
      ['unconscious', 'immobile'],
    ],
    topicId: 'unconscious',
  },
  {
    all: ['electricShock'],
    none: ['wind', 'vehicle'],
    topicId: 'burns',
    variantId: 'electricalBurn',
  },
  {
    all: ['carbonMonoxide'],
    none: ['burn', 'powerCut', 'smoke'],
    topicId: 'smokeInhalation',
    variantId: 'carbonMonoxide',
  },
  {
    all: [
      ['smoke', 'gasLeak'],
      [...BREATHING_SIGNS, ...ILLNESS_SIGNS, 'inhalation', 'choking', 'room'],
    ],
    topicId: 'smokeInhalation',
  },
  {
    all: [
      ['fire', 'flames'],
      [...BREATHING_SIGNS, 'inhalation'],
    ],
    topicId: 'smokeInhalation',
  },
  { all: ['gasLeak', 'person'], topicId: 'poisoning' },
  {
    all: ['toxin', [...ILLNESS_SIGNS, ...BREATHING_SIGNS, 'shaking', 'food']],
    none: ['lost', 'trapped'],
    topicId: 'poisoning',
  },
  {
    all: ['toxin', 'burn'],
    none: ['fireUse', 'fire', 'flames', 'explosion'],
    topicId: 'burns',
    variantId: 'chemicalBurn',
  },
  { all: ['poisoning'], none: ['sting'], topicId: 'poisoning' },
  { all: [['ingestion', 'excess'], 'medicine'], topicId: 'poisoning' },
  ...ANIMAL_VARIANT_IDS.map(
    (variantId): TopicRule => ({
      all: [variantId],
      topicId: 'bitesAndStings',
      variantId,
    }),
  ),
  {
    all: ['dog', ['sting', 'wound']],
    topicId: 'bitesAndStings',
    variantId: 'dog',
  },
  { all: ['majorFracture'], topicId: 'fractures' },
  {
    all: [['heatIllness', 'heatExposure', 'heat'], ILLNESS_SIGNS],
    none: ['hotObject'],
    topicId: 'heatIllness',
  },
  {
    all: ['burn'],
    none: ['fireUse', 'fire', 'heatExposure'],
    topicId: 'burns',
  },
  { all: ['burn', ['bodyPart', 'treatment']], topicId: 'burns' },
  { all: ['heatIllness'], topicId: 'heatIllness' },
  { all: ['hypothermia'], topicId: 'hypothermia' },
  {
    all: [
      ['cold', 'coldExposure', 'snow'],
      ['alteredState', 'unconscious', 'shaking', 'strokeSign'],
    ],
    topicId: 'hypothermia',
  },
  { all: ['unconscious'], topicId: 'unconscious' },
  {
    all: ['bleeding', 'nose'],
    none: ['impact'],
    topicId: 'bleeding',
    variantId: 'nosebleed',
  },
  {
    all: [['bleeding', 'wound'], 'mild'],
    none: ['severity', 'inability'],
    topicId: 'bleeding',
    variantId: 'smallCut',
  },
  { all: ['bleeding'], topicId: 'bleeding' },
  {
    all: [['impact', 'wound', 'crash', 'height', 'violence'], 'head'],
    topicId: 'fractures',
    variantId: 'head',
  },
  {
    all: [['impact', 'fracture', 'crash', 'height', 'weakness'], 'spine'],
    topicId: 'fractures',
    variantId: 'spine',
  },
  {
    all: ['height', ['impact', 'immobile', 'bleeding', 'collapse']],
    none: ['fracture', 'water', 'coastal', 'earthquake'],
    topicId: 'fractures',
    variantId: 'spine',
  },
  {
    all: ['fracture'],
    none: ['childbirth', 'violence', 'offTopic'],
    topicId: 'fractures',
  },
];

/** Weaker evidence. The first match is used when no rule above names a cause. */
const FALLBACK_RULES: TopicRule[] = [
  { all: ['sting'], topicId: 'bitesAndStings' },
  { all: ['head', ['pain', 'explosion'], 'urgency'], topicId: 'stroke' },
  { all: ['allergy'], topicId: 'allergicReaction' },
  { all: ['coldExposure', ['person', 'bodyPart']], topicId: 'hypothermia' },
  {
    all: [
      ['hotObject', 'flames', 'explosion', 'barbecue', 'fire'],
      ['bodyPart', 'pain', 'treatment'],
    ],
    topicId: 'burns',
  },
  {
    all: ['hotObject', ['person', 'mild']],
    none: ['fire', 'flames'],
    topicId: 'burns',
  },
  {
    all: [['fire', 'flames'], 'room'],
    none: ['question'],
    topicId: 'smokeInhalation',
  },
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
  { all: ['sharpObject', 'bodyPart'], topicId: 'bleeding' },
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

  { all: ['heatExposure', ['person', 'bodyPart']], topicId: 'heatIllness' },
  { all: ['toxin', 'face'], topicId: 'poisoning', variantId: 'poisonContact' },
  {
    all: ['toxin', ['person', 'advice', 'inhalation']],
    none: ['powerCut', 'offTopic', 'lost', 'trapped'],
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
    all: [['height', 'collapse'], 'person'],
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
  { all: ['smoke', ['treatment', 'face']], topicId: 'smokeInhalation' },
  { all: ['chest'], topicId: 'chestPain' },
  { all: ['ingestion', 'person'], topicId: 'poisoning' },
  {
    all: [
      ['immobile', 'alteredState', 'impact', 'shockSign'],
      ['person', 'violence'],
    ],
    topicId: 'unconscious',
  },
];

/** The topics whose technique depends on age, with their variants other than the adult one. */
const AGE_VARIANT_IDS: Partial<
  Record<FirstAidTopicId, ('infant' | 'child')[]>
> = {
  cpr: ['infant', 'child'],
  choking: ['infant', 'child'],
  unconscious: ['infant'],
};

const MAX_TOPIC_COUNT = 2;

/** Lists the first-aid topics that a message is about, most urgent first. A drowning, for example, can also need CPR. */
export function listTopicLinks(concepts: ReadonlySet<Concept>): FirstAidLink[] {
  const isMatch = (rule: TopicRule): boolean => matchesRule(concepts, rule);
  const rules = TOPIC_RULES.filter(isMatch);
  if (rules.every(({ topicId }) => topicId === 'unconscious')) {
    rules.push(...FALLBACK_RULES.filter(isMatch).slice(0, 1));
  }
  return rules
    .filter(
      rule => rule === rules.find(({ topicId }) => topicId === rule.topicId),
    )
    .slice(0, MAX_TOPIC_COUNT)
    .map(({ topicId, variantId }) => ({
      topicId,
      variantId:
        variantId ?? AGE_VARIANT_IDS[topicId]?.find(age => concepts.has(age)),
    }));
}
