import type { ConceptRule } from '../conceptRule';
import type { Concept } from '../concepts';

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

/** Each shows that a critical situation is happening, and is not merely discussed. */
export const ACUTE_RULES: ConceptRule[] = [
  { all: [], none: ['curiosity', 'terminology', 'disease'] },
  {
    all: ['person', ['possessive', 'suspicion']],
    none: ['terminology', 'hypothetical', 'study'],
  },
  { all: [['urgency', 'recentOnset']], none: ['curiosity'] },
];

/** Each keeps 112 on a message that has a routine subject. */
export const CAUTION_RULES: ConceptRule[] = [
  { all: [['urgency', 'recentOnset', 'infant', 'phoneNumber', 'nearbyPlace']] },
  {
    all: [['breathing', 'immobile', 'trapped', 'violence', 'inability']],
    none: ['question'],
  },
  { all: [['fire', 'flames', 'smoke'], 'premises'], none: ['question'] },
  { all: ['ingestion', 'medicine'] },
  // People ask for a dose during someone's allergic reaction or asthma attack.
  { all: ['person', ['dose', 'quantity']] },
];

/** "Can an untrained person use a defibrillator?" */
export const DISCUSSION_RULE: ConceptRule = {
  all: [['curiosity', 'terminology']],
  none: ['urgency', 'suspicion', 'today', 'plea'],
};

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
