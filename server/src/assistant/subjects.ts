import {
  hasAnyConcept,
  matchesRule,
  type Concept,
  type ConceptRule,
} from '@farol/core/assistant';
import { GUIDE_IDS, type GuideId } from '@farol/core/guides';

export type Subject =
  | 'warnings'
  | 'forecast'
  | 'fires'
  | 'fireRisk'
  | 'fireRules'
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
const FIRE_SIGNS: Concept[] = ['fire', 'flames', 'smoke'];
export const ADVICE_REQUESTS: Concept[] = ['advice', 'assurance'];

const SUBJECT_RULES: (ConceptRule & { subject: Subject })[] = [
  { all: [['fireRisk', 'fireUse']], none: ['powerCut'], subject: 'fireRisk' },
  { all: ['fire', 'warning'], subject: 'fireRisk' },
  { all: ['fireUse'], none: ['powerCut'], subject: 'fireRules' },
  {
    all: [FIRE_SIGNS],
    none: ['fireRisk', 'fireUse', 'hypothetical', 'phoneNumber'],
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
      'hypothetical',
      'offTopic',
      'tsunami',
      'earthquake',
      'fireUse',
      'powerCut',
    ],
    subject: 'warnings',
  },
  {
    all: [['weather', 'rain', 'heat', 'cold']],
    none: ['warning', 'hypothetical', 'offTopic', ...ADVICE_REQUESTS],
    subject: 'forecast',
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

/** Lists the guides of the hazards that a message names, disasters first. */
export function listMentionedGuideIds(
  concepts: ReadonlySet<Concept>,
): GuideId[] {
  return GUIDE_IDS.filter(guideId =>
    guideId === 'fire'
      ? hasAnyConcept(concepts, FIRE_SIGNS) && !concepts.has('fireUse')
      : concepts.has(guideId),
  );
}
