import type { RefusalReason } from '../chat';
import { hasAnyConcept, matchesRule, type ConceptRule } from './conceptRule';
import { LATER_DAYS, type Concept } from './concepts';
import type { IntentProbabilities } from './estimateIntent';

const COMPLAINTS: Concept[] = [
  'symptom',
  'disease',
  'pain',
  'swelling',
  'weakness',
];
const HAZARD_SUBJECTS: Concept[] = [
  'warning',
  'levelColour',
  'weather',
  'rain',
  'wind',
  'fog',
  'snow',
  'coastal',
  'thunderstorm',
  'fire',
  'fireUse',
  'flood',
  'earthquake',
  'tsunami',
  'powerCut',
];

/** Each is refused whatever else the message asks. */
const EXPLICIT_REQUEST_RULES: ConceptRule[] = [
  { all: ['dose'] },
  {
    all: ['medicine', 'question'],
    none: [
      'treatment',
      'terminology',
      'curiosity',
      'phoneNumber',
      'nearbyPlace',
      ...HAZARD_SUBJECTS,
    ],
  },
  { all: ['medicine', 'quantity'] },
  {
    all: ['medicine', 'administration'],
    none: ['anaphylaxis', 'emergencyKit', ...HAZARD_SUBJECTS],
  },
  {
    all: [['diagnosisRequest', 'meaning'], COMPLAINTS],
    none: ['treatment', 'terminology'],
  },
];
/** "What do I have to know about snow?" has the form of a request for a diagnosis, but nothing medical. */
const NON_MEDICAL_RULE: ConceptRule = {
  all: [[...HAZARD_SUBJECTS, ...LATER_DAYS, 'offTopic']],
  none: [...COMPLAINTS, 'bodyPart', 'medicine', 'allergy', 'sting'],
};
const DOSING_CONCEPTS: Concept[] = [
  'dose',
  'medicine',
  'quantity',
  'administration',
];
/** Below 1, because a needless refusal does less harm than an answer that reads as medical advice. */
const MIN_MEDICAL_ADVICE_ODDS = 0.5;

export function findRefusalReason(
  concepts: ReadonlySet<Concept>,
  { medicalAdvice, routine }: IntentProbabilities,
): RefusalReason | null {
  const isRefused =
    EXPLICIT_REQUEST_RULES.some(rule => matchesRule(concepts, rule)) ||
    (medicalAdvice / routine >= MIN_MEDICAL_ADVICE_ODDS &&
      !matchesRule(concepts, NON_MEDICAL_RULE));
  if (!isRefused) {
    return null;
  }
  return hasAnyConcept(concepts, DOSING_CONCEPTS) ? 'dosing' : 'diagnosis';
}
