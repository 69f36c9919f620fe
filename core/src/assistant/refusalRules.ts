import type { RefusalReason } from '../chat';
import { matchesRule, type Concept, type ConceptRule } from './concepts';

const COMPLAINTS: Concept[] = [
  'symptom',
  'disease',
  'pain',
  'swelling',
  'weakness',
];
const INJURIES: Concept[] = [
  'bleeding',
  'wound',
  'burn',
  'fracture',
  'sting',
  'allergy',
  'heatIllness',
  'hypothermia',
];

/** The first match decides. */
const REFUSAL_RULES: (ConceptRule & { reason: RefusalReason })[] = [
  { all: ['dose'], reason: 'dosing' },
  { all: ['medicine', ['quantity', 'administration']], reason: 'dosing' },
  {
    all: [
      'diagnosisRequest',
      [
        ...COMPLAINTS,
        ...INJURIES,
        'bodyPart',
        'shockSign',
        'shaking',
        'breathless',
        'alteredState',
      ],
    ],
    reason: 'diagnosis',
  },
  {
    all: ['medicine'],
    none: [
      'emergencyKit',
      'powerCut',
      'nearbyPlace',
      'phoneNumber',
      'hypothetical',
    ],
    reason: 'dosing',
  },
  { all: ['administration', COMPLAINTS], none: INJURIES, reason: 'dosing' },
  // Any answer to a complaint that no first-aid topic or guide covers would be a diagnosis.
  {
    all: [COMPLAINTS],
    none: [
      ...INJURIES,
      'hypothetical',
      'impact',
      'smoke',
      'heat',
      'warning',
      'phoneNumber',
      'nearbyPlace',
    ],
    reason: 'diagnosis',
  },
];

export function findRefusalReason(
  concepts: ReadonlySet<Concept>,
): RefusalReason | null {
  return (
    REFUSAL_RULES.find(rule => matchesRule(concepts, rule))?.reason ?? null
  );
}
