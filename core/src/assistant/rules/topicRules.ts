import type { FirstAidLink } from '../../firstAid';
import type { ConceptRule } from '../conceptRule';
import type { Concept } from '../concepts';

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

export const ILLNESS_SIGNS: Concept[] = [
  'alteredState',
  'unconscious',
  'symptom',
  'shockSign',
];
export const BREATHING_SIGNS: Concept[] = ['breathing', 'breathless'];

export type TopicRule = ConceptRule & FirstAidLink;

/** In order of precedence: a blocked airway and cardiac arrest, then causes, then signs that have many causes. */
export const TOPIC_RULES: TopicRule[] = [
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
      ['unconscious', 'shockSign', 'alteredState', 'drowning', 'choking'],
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
    all: ['barbecue', ['premises', 'vehicle'], ILLNESS_SIGNS],
    topicId: 'smokeInhalation',
    variantId: 'carbonMonoxide',
  },
  {
    all: ['water', 'person', ['immobile', 'inhalation', 'unconscious']],
    none: [
      'premises',
      'electricShock',
      'heatExposure',
      'burn',
      'carbonMonoxide',
    ],
    topicId: 'drowning',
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
  {
    all: ['pain', 'shockSign', ['breathless', 'oneSide', 'severity']],
    none: ['impact', 'sting', 'heatExposure', 'carbonMonoxide'],
    topicId: 'chestPain',
  },
  { all: ['majorBurn'], none: ['toxin', 'electricShock'], topicId: 'burns' },
  { all: ['majorWound'], topicId: 'bleeding' },
  {
    all: ['chest', ['pain', 'oneSide', 'shockSign']],
    none: ['hotObject', 'majorBurn'],
    topicId: 'chestPain',
  },
  {
    all: ['oneSide', ['weakness', 'inability', 'speech', 'urgency']],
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
    all: ['dog', ['sting', 'wound', 'treatment']],
    topicId: 'bitesAndStings',
    variantId: 'dog',
  },
  { all: ['majorFracture'], topicId: 'fractures' },
  {
    all: ['heatExposure', ['vehicle', 'immobile', 'seizure']],
    topicId: 'heatIllness',
  },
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
  { all: ['burn', ['bodyPart', 'treatment', 'mild']], topicId: 'burns' },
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
    all: ['shaking', 'person', ['impact', 'unconscious', 'immobile']],
    none: ['earthquake', 'cold', 'coldExposure', 'snow'],
    topicId: 'seizure',
  },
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
    none: ['childbirth', 'violence'],
    topicId: 'fractures',
  },
];
