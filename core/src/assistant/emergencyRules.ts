import type { Concept, ConceptRule } from './concepts';

/** Subjects on which people ask for information while nothing is happening to them. */
const ADVISORY_SUBJECTS: Concept[] = [
  'warning',
  'weather',
  'news',
  'tomorrow',
  'fireRisk',
  'fireUse',
  'phoneNumber',
];

/** Each is an emergency with no further signal. */
export const CRITICAL_RULES: ConceptRule[] = [
  {
    all: [
      ['cardiacArrest', 'resuscitation', 'unconscious', 'choking', 'drowning'],
    ],
  },
  {
    all: [
      [
        'stroke',
        'strokeSign',
        'heartAttack',
        'seizure',
        'anaphylaxis',
        'breathless',
      ],
    ],
  },
  {
    all: [
      [
        'majorWound',
        'majorFracture',
        'redFlagSign',
        'childbirth',
        'electricShock',
        'gasLeak',
      ],
    ],
  },
  {
    all: ['emergencyCall'],
    none: ['phoneNumber', 'nearbyPlace', 'emergencyKit'],
  },
  { all: ['breathing', ['negation', 'inability']] },
  { all: ['speech', 'inability', ['person', 'urgency', 'oneSide', 'face']] },
  { all: ['oneSide', ['weakness', 'inability']] },
  { all: ['chest', 'pain'] },
  {
    all: [
      'swelling',
      'airway',
      ['allergy', 'sting', 'ingestion', 'breathing', 'inability'],
    ],
  },
  {
    all: [['sting', 'allergy'], 'airway'],
    none: ['diagnosisRequest', 'longstanding'],
  },
  { all: ['ingestion', 'toxin'] },
  { all: ['majorBurn'], none: ['disease', 'diagnosisRequest', 'longstanding'] },
  {
    all: ['ingestion', 'medicine', ['child', 'infant']],
    none: ['administration', 'quantity', 'dose'],
  },
  { all: ['ingestion', 'medicine', 'excess'] },
  { all: ['viper', ['bodyPart', 'swelling']] },
  { all: ['bleeding', 'inability'], none: ['mild'] },
  { all: ['medicine', ['unconscious', 'seizure']] },
  { all: ['pregnancy', 'bleeding'] },
  {
    all: [
      'impact',
      ['head', 'spine', 'height'],
      ['alteredState', 'weakness', 'immobile'],
    ],
  },
  {
    all: [
      [
        'heatIllness',
        'heatExposure',
        'hypothermia',
        'coldExposure',
        'heat',
        'cold',
        'carbonMonoxide',
      ],
      'alteredState',
    ],
  },
  {
    all: [
      'trapped',
      [
        'fire',
        'flames',
        'smoke',
        'flood',
        'water',
        'collapse',
        'crash',
        'earthquake',
      ],
    ],
  },
];

/** Each is an emergency with one further signal, such as being reported instead of asked about. */
export const SERIOUS_RULES: ConceptRule[] = [
  { all: ['emergencyCall'], none: ['phoneNumber', 'emergencyKit'] },
  { all: ['alteredState'] },
  { all: ['immobile'] },
  { all: ['breathing'] },
  { all: ['poisoning'] },
  { all: ['ingestion', 'person'], none: ['medicine', 'longstanding'] },
  { all: ['oneSide', 'person'], none: ['longstanding', 'pain'] },
  { all: ['medicine', 'excess'], none: ['quantity', 'dose'] },
  { all: ['hypothermia'] },
  { all: ['coldExposure', ['person', 'shaking', 'inability']] },
  { all: ['shockSign', ['person', 'self']] },
  { all: ['shaking', ['person', 'premises', 'inability']] },
  { all: ['swelling', ['airway', 'face']] },
  { all: ['chest', ['symptom', 'severity', 'urgency', 'oneSide']] },
  { all: ['pain', ['urgency', 'pregnancy'], 'severity'] },
  {
    all: [
      ['bleeding', 'wound', 'burn'],
      ['severity', 'inability'],
    ],
  },
  {
    all: ['bleeding'],
    none: [
      'severity',
      'inability',
      'mild',
      'nose',
      'question',
      'treatment',
      'curiosity',
    ],
  },
  {
    all: [
      ['burn', 'toxin'],
      ['face', 'airway', 'infant'],
    ],
  },
  {
    all: ['impact', ['head', 'spine', 'height', 'vehicle', 'water', 'coastal']],
  },
  {
    all: ['ingestion', 'medicine'],
    none: ['administration', 'quantity', 'dose', 'question'],
  },
  { all: [['viper', 'scorpion'], 'sting'], none: ['curiosity'] },
  { all: ['carbonMonoxide', ['symptom', 'pain', 'self']] },
  { all: ['inhalation', ['smoke', 'toxin']] },
  {
    all: [
      ['fire', 'flames', 'smoke'],
      ['premises', 'vehicle', 'approach', 'person', 'urgency', 'severity'],
    ],
    none: ['fireRisk', 'curiosity'],
  },
  {
    all: [['fire', 'flames']],
    none: [...ADVISORY_SUBJECTS, 'advice', 'curiosity'],
  },
  {
    all: [['flood', 'water', 'coastal', 'tsunami'], 'approach'],
    none: ADVISORY_SUBJECTS,
  },
  {
    all: [
      ['flood', 'earthquake', 'tsunami'],
      ['premises', 'vehicle', 'urgency', 'severity'],
    ],
    none: ['curiosity'],
  },
  { all: [['water', 'coastal'], 'inability'] },
  { all: [['trapped', 'sweptAway', 'lost']] },
  { all: [['crash', 'collapse', 'explosion', 'violence']] },
];

/** Each is an emergency with two further signals. */
export const POSSIBLE_RULES: ConceptRule[] = [
  {
    all: [
      [
        'bleeding',
        'wound',
        'burn',
        'fracture',
        'impact',
        'heatIllness',
        'heatExposure',
        'weakness',
        'toxin',
      ],
    ],
  },
  { all: [['smoke', 'flood', 'earthquake', 'tsunami', 'urgency']] },
  {
    all: [['symptom', 'pain', 'swelling', 'allergy', 'shockSign', 'pregnancy']],
    none: ['sting'],
  },
  { all: ['sting', ['symptom', 'allergy', 'face', 'severity', 'excess']] },
];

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
