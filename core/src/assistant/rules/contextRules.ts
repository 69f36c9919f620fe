import type { Concept, ConceptRule } from '../concepts';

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

export const STUDY_RULE: ConceptRule = {
  all: ['study', ['terminology', 'hypothetical', 'treatment']],
  none: ['urgency', 'suspicion', 'today', 'plea', 'diagnosisRequest'],
};

/** Each adds one signal. */
export const AGGRAVATING_RULES: ConceptRule[] = [
  { all: ['person'] },
  { all: [['urgency', 'recentOnset']] },
  { all: [['severity', 'inability']] },
];

/** Each removes one signal. */
export const MITIGATING_RULES: ConceptRule[] = [
  { all: ['mild'] },
  { all: ['longstanding'] },

  { all: [['diagnosisRequest', 'dose', 'quantity']], none: ['person'] },
  {
    all: [
      ['diagnosisRequest', 'dose', 'quantity'],
      'person',
      'symptom',
      'severity',
    ],
  },
];
