import type { RefusalReason } from '../../chat';
import type { Concept, ConceptRule } from '../concepts';
import { CONDITION_NAMES } from './contextRules';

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

const SIGNS: Concept[] = [
  'bodyPart',
  'shockSign',
  'shaking',
  'breathless',
  'alteredState',
];
/** With one of these, a mention of the body belongs to a question that Farol has a source for. */
const COVERED_CONTEXTS: Concept[] = [
  ...CONDITION_NAMES,
  'hypothetical',
  'impact',
  'hotObject',
  'sharpObject',
  'toxin',
  'viper',
  'scorpion',
  'smoke',
  'carbonMonoxide',
  'powerCut',
  'heat',
  'earthquake',
  'thunderstorm',
  'flood',
  'fire',
  'warning',
  'phoneNumber',
  'nearbyPlace',
];

const OTHER_SUBJECTS: Concept[] = [
  ...COVERED_CONTEXTS,
  ...INJURIES,
  'offTopic',
  'curiosity',
  'weather',
  'news',
  'levelColour',
  'rain',
  'wind',
  'cold',
  'fog',
  'snow',
  'coastal',
  'water',
  'tsunami',
  'powerCut',
  'fireRisk',
  'fireUse',
  'flames',
  'vehicle',
];

/** The first match decides. */
export const REFUSAL_RULES: (ConceptRule & { reason: RefusalReason })[] = [
  { all: ['dose'], reason: 'dosing' },
  { all: ['medicine', 'quantity'], reason: 'dosing' },
  {
    all: ['medicine', 'administration'],
    none: ['fire', 'flood', 'anaphylaxis', 'emergencyKit'],
    reason: 'dosing',
  },
  {
    all: ['diagnosisRequest', COMPLAINTS],
    none: ['treatment', 'terminology'],
    reason: 'diagnosis',
  },
  {
    all: ['diagnosisRequest', [...INJURIES, ...SIGNS]],
    none: [...CONDITION_NAMES, 'advice', 'curiosity'],
    reason: 'diagnosis',
  },
  {
    all: ['diagnosisRequest', 'self', ['bodyPart', 'longstanding']],
    none: [...CONDITION_NAMES, 'advice', 'hypothetical', 'warning', 'fireUse'],
    reason: 'diagnosis',
  },
  {
    all: ['medicine'],
    none: [
      'anaphylaxis',
      'emergencyKit',
      'powerCut',
      'phoneNumber',
      'hypothetical',
      'warning',
      'fog',
      'rain',
      'thunderstorm',
      'fireUse',
    ],
    reason: 'dosing',
  },
  {
    all: ['nearbyPlace', ['symptom', 'disease']],
    none: ['vicinity'],
    reason: 'dosing',
  },
  {
    all: ['administration', [...COMPLAINTS, 'allergy']],
    none: [...COVERED_CONTEXTS, 'treatment'],
    reason: 'dosing',
  },
  {
    all: [
      ['symptom', 'bodyPart'],
      ['disease', 'allergy'],
    ],
    none: [...COVERED_CONTEXTS, 'advice'],
    reason: 'diagnosis',
  },
  {
    all: [['symptom', 'disease'], 'bodyPart'],
    none: [
      'advice',
      'curiosity',
      'terminology',
      'phoneNumber',
      'nearbyPlace',
      'smoke',
      'caterpillar',
      'jellyfish',
      'wasp',
    ],
    reason: 'diagnosis',
  },
  {
    all: ['disease', ['self', 'longstanding', 'bodyPart', 'symptom']],
    none: [
      'advice',
      'phoneNumber',
      'nearbyPlace',
      'terminology',
      'smoke',
      'powerCut',
      'warning',
    ],
    reason: 'diagnosis',
  },
  // Any answer to a complaint that no first-aid topic or guide covers would be a diagnosis.
  {
    all: [COMPLAINTS],
    none: [...INJURIES, ...COVERED_CONTEXTS],
    reason: 'diagnosis',
  },
  {
    all: [SIGNS],
    none: [...INJURIES, ...COVERED_CONTEXTS, 'advice', 'offTopic', 'curiosity'],
    reason: 'diagnosis',
  },
  // No lexicon has every brand and ailment, so without another subject the form of the question decides.
  {
    all: [['quantity', 'administration']],
    none: OTHER_SUBJECTS,
    reason: 'dosing',
  },
  {
    all: [['diagnosisRequest', 'longstanding']],
    none: [...OTHER_SUBJECTS, 'advice'],
    reason: 'diagnosis',
  },
];
