import {
  hasAnyConcept,
  LATER_DAYS,
  matchesRule,
  type Concept,
  type ConceptRule,
} from '@farol/core/assistant';

export type Subject =
  | 'warningLevels'
  | 'warnings'
  | 'tsunamiWarnings'
  | 'forecast'
  | 'fires'
  | 'fireRisk'
  | 'fireRules'
  | 'earthquakes'
  | 'emergencyKit'
  | 'phoneNumbers'
  | 'nearbyPlaces';

const WEATHER_HAZARDS: Concept[] = [
  'rain',
  'wind',
  'heat',
  'cold',
  'fog',
  'snow',
  'coastal',
  'thunderstorm',
  'flood',
];
export const FIRE_SIGNS: Concept[] = ['fire', 'flames', 'smoke'];
export const ADVICE_REQUESTS: Concept[] = ['advice', 'assurance'];
/** Without a known subject, this many unknown words are the subject: "when does the market open?" */
export const MIN_UNKNOWN_SUBJECT_WORD_COUNT = 2;

const SUBJECT_RULES: (ConceptRule & { subject: Subject })[] = [
  { all: [['fireRisk', 'fireUse']], none: ['powerCut'], subject: 'fireRisk' },
  {
    all: ['meaning', 'levelColour'],
    none: ['fireRisk', 'coastal'],
    subject: 'warningLevels',
  },
  {
    all: ['tsunami', ['warning', 'news', 'today']],
    subject: 'tsunamiWarnings',
  },
  { all: ['fire', 'warning'], subject: 'fireRisk' },
  {
    all: [['fire', 'flames'], 'assurance'],
    none: ['advice', 'vicinity'],
    subject: 'fireRules',
  },
  { all: ['fireUse'], none: ['powerCut'], subject: 'fireRules' },
  {
    all: [FIRE_SIGNS],
    none: ['fireRisk', 'fireUse', 'hypothetical', 'phoneNumber', 'fog'],
    subject: 'fires',
  },
  {
    all: [['warning', 'weather']],
    none: ['fireRisk', 'tsunami'],
    subject: 'warnings',
  },
  {
    all: [WEATHER_HAZARDS],
    none: [
      'curiosity',
      'offTopic',
      'tsunami',
      'earthquake',
      'fireUse',
      'powerCut',
    ],
    subject: 'warnings',
  },
  {
    all: ['weather'],
    none: ['warning', ...ADVICE_REQUESTS],
    subject: 'forecast',
  },
  {
    all: [
      ['rain', 'heat', 'cold'],
      [...LATER_DAYS, 'timing'],
    ],
    none: ['warning', ...ADVICE_REQUESTS],
    subject: 'forecast',
  },
  {
    all: ['levelColour'],
    none: ['bodyPart', 'fireRisk'],
    subject: 'warnings',
  },
  {
    all: ['earthquake'],
    none: [...ADVICE_REQUESTS, 'curiosity'],
    subject: 'earthquakes',
  },
  { all: ['emergencyKit'], subject: 'emergencyKit' },
  {
    all: [['phoneNumber', 'emergencyCall']],
    none: ['emergencyKit'],
    subject: 'phoneNumbers',
  },
  {
    all: ['nearbyPlace'],
    none: ['offTopic', ...FIRE_SIGNS],
    subject: 'nearbyPlaces',
  },
];

export function listSubjects(concepts: ReadonlySet<Concept>): Subject[] {
  return [
    ...new Set(
      SUBJECT_RULES.filter(rule => matchesRule(concepts, rule)).map(
        rule => rule.subject,
      ),
    ),
  ];
}

const FIRST_AID_CONCEPTS: Concept[] = [
  'treatment',
  'terminology',
  'bleeding',
  'wound',
  'burn',
  'fracture',
  'sting',
  'viper',
  'scorpion',
  'allergy',
  'heatIllness',
  'hypothermia',
  'inhalation',
  'poisoning',
  'unconscious',
  'choking',
  'seizure',
];

/** False for "how do I drive on ice?", whose words suggest a topic although nobody is ill or hurt. */
export function asksForFirstAid(concepts: ReadonlySet<Concept>): boolean {
  return hasAnyConcept(concepts, FIRST_AID_CONCEPTS);
}

const GUIDE_REQUESTS: Concept[] = [
  ...ADVICE_REQUESTS,
  'curiosity',
  'premises',
  'vehicle',
  'smoke',
  'earthquake',
  'tsunami',
];
const STATUS_RULES: ConceptRule[] = [
  {
    all: [['warning', 'fireRisk', 'vicinity', 'news', 'phoneNumber']],
    none: GUIDE_REQUESTS,
  },
  { all: ['timing', [...LATER_DAYS]], none: GUIDE_REQUESTS },
];

/** True for "will it rain on Monday?" and "any fires near me?", which a guide would only lengthen. */
export function asksOnlyForStatus(concepts: ReadonlySet<Concept>): boolean {
  return (
    listSubjects(concepts).length > 0 &&
    STATUS_RULES.some(rule => matchesRule(concepts, rule))
  );
}
