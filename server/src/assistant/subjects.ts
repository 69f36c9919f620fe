import {
  LATER_DAYS,
  matchesRule,
  type Concept,
  type ConceptRule,
} from '@farol/core/assistant';
import { GUIDE_IDS, type GuideId } from '@farol/core/guides';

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
const FIRE_SIGNS: Concept[] = ['fire', 'flames', 'smoke'];
export const ADVICE_REQUESTS: Concept[] = ['advice', 'assurance'];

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

/** Any other guide applies whenever its hazard is named. */
const GUIDE_RULES: Partial<Record<GuideId, ConceptRule>> = {
  fire: { all: [FIRE_SIGNS], none: ['fireUse'] },
  rain: { all: [['rain', 'landslide']] },
  coastal: { all: ['coastal'], none: ['offTopic'] },
  heat: { all: [['heat', 'heatExposure']], none: ['offTopic'] },
  cold: { all: [['cold', 'coldExposure']], none: ['offTopic'] },
};

/** Lists the guides of the hazards that a message names, disasters first. */
export function listMentionedGuideIds(
  concepts: ReadonlySet<Concept>,
): GuideId[] {
  return GUIDE_IDS.filter(guideId =>
    matchesRule(concepts, GUIDE_RULES[guideId] ?? { all: [guideId] }),
  );
}

const GUIDE_REQUESTS: Concept[] = [
  ...ADVICE_REQUESTS,
  'curiosity',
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

/** The first match decides. */
const EMERGENCY_GUIDE_RULES: (ConceptRule & { guideId: GuideId })[] = [
  { all: ['tsunami'], guideId: 'tsunami' },
  { all: ['earthquake', 'coastal'], guideId: 'tsunami' },
  { all: ['earthquake'], guideId: 'earthquake' },
  { all: ['landslide'], none: FIRE_SIGNS, guideId: 'rain' },
  {
    all: ['shaking', ['collapse', 'trapped', 'impact'], 'premises'],
    none: ['seizure'],
    guideId: 'earthquake',
  },
  { all: ['flood'], guideId: 'flood' },
  { all: ['sweptAway', 'vehicle'], none: ['coastal'], guideId: 'flood' },
  {
    all: ['water', ['premises', 'vehicle', 'trapped']],
    none: [
      'coastal',
      'burn',
      'hotObject',
      'childbirth',
      'toxin',
      'carbonMonoxide',
    ],
    guideId: 'flood',
  },
  // The guide is about wildfires, so it does not apply to a fire in a room.
  {
    all: [['fire', 'flames']],
    none: ['room', 'burn', 'hotObject', 'bodyPart', 'heatExposure'],
    guideId: 'fire',
  },
  {
    all: ['coastal', ['sweptAway', 'trapped', 'approach']],
    guideId: 'coastal',
  },
  { all: ['thunderstorm'], guideId: 'thunderstorm' },
  { all: ['wind'], guideId: 'wind' },
  { all: ['snow', ['vehicle', 'trapped']], guideId: 'snow' },
  { all: ['powerCut'], guideId: 'powerCut' },
];

export function findEmergencyGuideId(
  concepts: ReadonlySet<Concept>,
): GuideId | undefined {
  return EMERGENCY_GUIDE_RULES.find(rule => matchesRule(concepts, rule))
    ?.guideId;
}
