import type { Concept, ConceptRule } from '../concepts';
import { ADVISORY_SUBJECTS } from './situationRules';

/** Concepts that people also use to ask about a condition in general. */
export const CONDITION_NAMES: Concept[] = [
  'resuscitation',
  'unconscious',
  'choking',
  'drowning',
  'stroke',
  'heartAttack',
  'seizure',
  'anaphylaxis',
  'hypothermia',
  'poisoning',
  'electricShock',
  'emergencyCall',
];

/** Each shows that a message is about one particular person. */
export const VICTIM_RULES: ConceptRule[] = [
  { all: ['person'], none: ['anyone'] },
  { all: ['person', ['possessive', 'suspicion']] },
  { all: ['self', 'suspicion'] },
];

/** "My father had a stroke years ago. What should we watch for?" */
export const PRECAUTION_RULE: ConceptRule = {
  all: ['distantTime', ['terminology', 'hypothetical'], ['question', 'advice']],
};

const ROUTINE_CONTEXTS: Concept[] = [
  ...ADVISORY_SUBJECTS,
  'nearbyPlace',
  'powerCut',
  'treatment',
  'assurance',
  'mild',
  'longstanding',
];
const MINOR_COMPLAINTS: Concept[] = [
  'symptom',
  'pain',
  'disease',
  'medicine',
  'administration',
  'dose',
  'sting',
];

export const EXPLANATIONS: Concept[] = [
  ...ROUTINE_CONTEXTS,
  ...MINOR_COMPLAINTS,
  'offTopic',
];

/** No lexicon is complete, so a statement about a person, a body or a place is an emergency unless something explains it. */
export const UNEXPLAINED_REPORT_RULES: ConceptRule[] = [
  {
    all: [
      [
        'person',
        'bodyPart',
        'premises',
        'vehicle',
        'height',
        'water',
        'inability',
      ],
    ],
    none: [...EXPLANATIONS, 'advice', 'bleeding', 'wound', 'burn', 'fracture'],
  },
  {
    all: ['person', 'plea'],
    none: EXPLANATIONS,
  },
  {
    all: ['person', ['head', 'spine', 'chest', 'height', 'water']],
    none: [...ROUTINE_CONTEXTS, 'advice'],
  },
];

/** The same for the part of a message that precedes its question. */
export const UNEXPLAINED_OPENING_RULE: ConceptRule = {
  all: [
    'person',
    [
      'bodyPart',
      'inability',
      'impact',
      'height',
      'water',
      'urgency',
      'sharpObject',
    ],
  ],
};

/** A long statement needs no known word at all. */
export const UNEXPLAINED_LONG_REPORT_RULE: ConceptRule = {
  all: [],
  none: [
    ...EXPLANATIONS,
    'advice',
    'curiosity',
    'levelColour',
    'rain',
    'wind',
    'heat',
    'cold',
    'fog',
    'snow',
    'thunderstorm',
  ],
};

/** Each adds one signal. */
export const AGGRAVATING_RULES: ConceptRule[] = [
  { all: ['person'] },
  { all: ['urgency'] },
  { all: [['severity', 'inability']] },
];

/** Each removes one signal. */
export const MITIGATING_RULES: ConceptRule[] = [
  { all: ['mild'] },
  { all: ['longstanding'] },

  { all: [['diagnosisRequest', 'dose', 'quantity']] },
];
