import type { Concept, ConceptRule } from './concepts';

/** Subjects on which people ask for information while nothing is happening to them. */
const ADVISORY_SUBJECTS: Concept[] = [
  'warning',
  'weather',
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
  { all: ['emergencyCall'], none: ['question', 'phoneNumber', 'nearbyPlace'] },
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
  { all: ['ingestion', 'toxin'] },
  {
    all: ['ingestion', 'medicine', ['child', 'infant']],
    none: ['administration', 'quantity', 'dose'],
  },
  { all: ['ingestion', 'medicine', 'excess'] },
  { all: [['viper', 'scorpion'], 'sting', ['person', 'bodyPart']] },
  { all: ['bleeding', 'inability'] },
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
      ['heatIllness', 'hypothermia', 'heat', 'cold', 'carbonMonoxide'],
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
  { all: ['emergencyCall'], none: ['phoneNumber'] },
  { all: ['alteredState'] },
  { all: ['immobile'] },
  { all: ['breathing'] },
  { all: ['poisoning'] },
  { all: ['medicine', 'excess'] },
  { all: ['hypothermia'] },
  { all: ['shockSign', ['person', 'self']] },
  { all: ['shaking', ['person', 'premises', 'inability']] },
  { all: ['swelling', ['airway', 'face']] },
  { all: ['chest', ['symptom', 'severity', 'urgency', 'oneSide']] },
  { all: ['pain', ['urgency', 'pregnancy'], 'severity'] },
  { all: [['bleeding', 'wound', 'burn'], 'severity'] },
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
  { all: [['viper', 'scorpion'], 'sting'] },
  { all: ['carbonMonoxide', ['symptom', 'pain', 'self']] },
  { all: ['inhalation', ['smoke', 'toxin']] },
  {
    all: [
      ['fire', 'flames', 'smoke'],
      ['premises', 'vehicle', 'approach', 'person', 'urgency', 'severity'],
    ],
  },
  { all: [['fire', 'flames']], none: [...ADVISORY_SUBJECTS, 'advice'] },
  {
    all: [['flood', 'water', 'coastal', 'tsunami'], 'approach'],
    none: ADVISORY_SUBJECTS,
  },
  {
    all: [
      ['flood', 'earthquake', 'tsunami'],
      ['premises', 'vehicle', 'urgency', 'severity'],
    ],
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
  { all: ['sting', ['symptom', 'allergy', 'face', 'airway'], 'person'] },
];

/** No lexicon is complete, so a report about a person, a body or a place is an emergency unless something explains it. */
export const UNEXPLAINED_REPORT_RULE: ConceptRule = {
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
  none: [
    ...ADVISORY_SUBJECTS,
    'offTopic',
    'nearbyPlace',
    'powerCut',
    'treatment',
    'assurance',
    'mild',
    'symptom',
    'pain',
    'disease',
    'medicine',
    'sting',
    'bleeding',
    'wound',
    'burn',
    'fracture',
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
