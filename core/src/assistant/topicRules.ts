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
  'dog',
] as const;

/** The first match decides: cardiac arrest, then causes, then signs that have many causes. */
const TOPIC_RULES: (ConceptRule & FirstAidLink)[] = [
  {
    all: ['choking'],
    none: ['unconscious', 'smoke', 'swelling'],
    topicId: 'choking',
  },
  { all: ['drowning'], none: ['breathless'], topicId: 'drowning' },
  { all: [['cardiacArrest', 'resuscitation']], topicId: 'cpr' },
  { all: ['anaphylaxis'], topicId: 'allergicReaction' },
  {
    all: [
      ['allergy', 'sting', 'swelling'],
      ['breathing', 'breathless', 'airway'],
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
  { all: ['seizure'], topicId: 'seizure' },
  {
    all: [['stroke', 'strokeSign']],
    none: ['heatIllness', 'hypothermia', 'cold', 'height'],
    topicId: 'stroke',
  },
  { all: ['heartAttack'], topicId: 'chestPain' },
  { all: ['majorWound'], topicId: 'bleeding' },
  {
    all: ['chest', ['pain', 'oneSide', 'shockSign']],
    none: ['burn'],
    topicId: 'chestPain',
  },
  {
    all: ['oneSide', ['weakness', 'inability', 'speech']],
    none: ['fracture'],
    topicId: 'stroke',
  },
  { all: ['electricShock', 'unconscious'], topicId: 'unconscious' },
  {
    all: ['electricShock', ['person', 'burn', 'bodyPart', 'advice']],
    topicId: 'burns',
    variantId: 'electricalBurn',
  },
  {
    all: ['carbonMonoxide'],
    none: ['burn', 'powerCut', 'flames'],
    topicId: 'smokeInhalation',
    variantId: 'carbonMonoxide',
  },
  {
    all: [
      ['smoke', 'gasLeak'],
      [
        'inhalation',
        'breathing',
        'breathless',
        'symptom',
        'unconscious',
        'choking',
      ],
    ],
    topicId: 'smokeInhalation',
  },
  { all: ['toxin', 'burn'], topicId: 'burns', variantId: 'chemicalBurn' },
  { all: [['poisoning', 'toxin']], none: ['sting'], topicId: 'poisoning' },
  { all: [['ingestion', 'excess'], 'medicine'], topicId: 'poisoning' },
  ...ANIMAL_VARIANT_IDS.map((variantId): ConceptRule & FirstAidLink => ({
    all: ['sting', variantId],
    topicId: 'bitesAndStings',
    variantId,
  })),
  { all: ['majorFracture'], topicId: 'fractures' },
  {
    all: [
      'heatIllness',
      ['alteredState', 'unconscious', 'symptom', 'shockSign'],
    ],
    topicId: 'heatIllness',
  },
  { all: ['burn'], none: ['fireUse'], topicId: 'burns' },
  { all: ['heatIllness'], topicId: 'heatIllness' },
  { all: ['hypothermia'], topicId: 'hypothermia' },
  {
    all: ['heat', ['alteredState', 'unconscious', 'symptom', 'shockSign']],
    topicId: 'heatIllness',
  },
  {
    all: ['cold', ['alteredState', 'shaking', 'strokeSign']],
    topicId: 'hypothermia',
  },
  { all: ['unconscious'], none: ['trapped'], topicId: 'unconscious' },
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
    all: [
      ['sweptAway', 'impact', 'lost', 'inability', 'immobile'],
      ['water', 'coastal'],
      'person',
    ],
    none: ['spine', 'head', 'premises'],
    topicId: 'drowning',
  },
  {
    all: [['impact', 'wound'], 'head'],
    topicId: 'fractures',
    variantId: 'head',
  },
  {
    all: [
      ['impact', 'crash'],
      ['spine', 'height', 'vehicle'],
    ],
    none: ['fracture', 'wound'],
    topicId: 'fractures',
    variantId: 'spine',
  },
  { all: ['fracture', 'spine'], topicId: 'fractures', variantId: 'spine' },
  {
    all: ['fracture'],
    none: ['childbirth', 'violence', 'offTopic'],
    topicId: 'fractures',
  },
  { all: ['impact', ['bodyPart', 'pain', 'inability']], topicId: 'fractures' },
  { all: ['sting'], topicId: 'bitesAndStings' },
  { all: ['allergy'], topicId: 'allergicReaction' },
  {
    all: ['wound'],
    none: ['powerCut', 'trapped', 'fireUse'],
    topicId: 'bleeding',
  },
  {
    all: ['speech', 'inability'],
    none: ['breathing', 'breathless'],
    topicId: 'stroke',
  },
  {
    all: [
      ['airway', 'ingestion', 'trapped'],
      ['breathing', 'breathless', 'shockSign'],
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
  { all: ['flames', ['bodyPart', 'pain']], topicId: 'burns' },
  { all: ['ingestion', 'person'], topicId: 'poisoning' },
  { all: ['immobile', 'person'], topicId: 'unconscious' },
];

/** The topics whose technique depends on age, with their variants other than the adult one. */
const AGE_VARIANT_IDS: Partial<
  Record<FirstAidTopicId, ('infant' | 'child')[]>
> = {
  cpr: ['infant', 'child'],
  choking: ['infant', 'child'],
  unconscious: ['infant'],
};

export function findTopicLink(
  concepts: ReadonlySet<Concept>,
): FirstAidLink | null {
  const rule = TOPIC_RULES.find(candidate => matchesRule(concepts, candidate));
  if (!rule) {
    return null;
  }
  const ageVariantId = AGE_VARIANT_IDS[rule.topicId]?.find(age =>
    concepts.has(age),
  );
  return { topicId: rule.topicId, variantId: rule.variantId ?? ageVariantId };
}
