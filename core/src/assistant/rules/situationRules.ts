import { type ConceptRule } from '../conceptRule';
import { LATER_DAYS, type Concept } from '../concepts';

/** Subjects on which people ask for information while nothing is happening to them. */
export const ADVISORY_SUBJECTS: Concept[] = [
  'warning',
  'weather',
  'news',
  ...LATER_DAYS,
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
  {
    all: [
      'speech',
      'inability',
      ['person', 'urgency', 'recentOnset', 'oneSide', 'face', 'shockSign'],
    ],
  },
  { all: ['oneSide', ['weakness', 'inability']] },
  { all: ['chest', ['pain', 'oneSide', 'shockSign']] },
  { all: ['impact', 'height', ['head', 'spine']] },
  { all: ['shockSign', 'airway'], none: ['longstanding'] },
  {
    all: ['food', ['airway', 'spine'], ['negation', 'inability', 'trapped']],
    none: ['longstanding', 'symptom', 'disease'],
  },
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
  { all: ['breathing'], none: ['resuscitation'] },
  { all: ['poisoning'] },
  { all: ['wound', 'excess'], none: ['treatment'] },
  { all: ['lifeSupport', ['powerCut', 'negation']], none: ['curiosity'] },
  {
    all: ['pregnancy', ['pain', 'impact']],
    none: ['medicine', 'administration'],
  },
  { all: ['weakness', ['spine', 'face', 'speech']], none: ['longstanding'] },
  {
    all: ['sting', 'swelling', ['spine', 'symptom', 'approach']],
    none: ['longstanding', 'mild', 'treatment'],
  },
  { all: ['pain', 'approach', ['person', 'severity']], none: ['longstanding'] },
  {
    all: ['ingestion', 'person'],
    none: ['medicine', 'longstanding', 'curiosity'],
  },
  { all: ['oneSide', 'person'], none: ['longstanding', 'pain'] },
  { all: ['medicine', 'excess'], none: ['quantity', 'dose'] },
  { all: ['hypothermia'] },
  { all: ['coldExposure', ['person', 'shaking', 'inability']] },
  { all: ['shockSign', ['person', 'self', 'inability']] },
  { all: ['shaking', ['person', 'premises', 'inability']] },
  { all: ['swelling', ['airway', 'face']] },
  { all: ['chest', ['symptom', 'severity', 'urgency', 'recentOnset']] },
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
    none: [...ADVISORY_SUBJECTS, 'curiosity'],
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
