import type { ConceptRule } from '../conceptRule';
import type { Concept } from '../concepts';
import { QUESTION_FORMS } from '../parseMessage';
import { ADVISORY_SUBJECTS } from './situationRules';

export interface UnexplainedRule extends ConceptRule {
  minWordCount?: number;
  minUnknownWordCount?: number;
}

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
/** Each explains a short statement. In a long one it can be incidental: "at the restaurant a man slid off his chair". */
const EXPLANATIONS: Concept[] = [
  ...ROUTINE_CONTEXTS,
  ...MINOR_COMPLAINTS,
  'offTopic',
];
const WEATHER_SUBJECTS: Concept[] = [
  'levelColour',
  'rain',
  'wind',
  'heat',
  'cold',
  'fog',
  'snow',
  'thunderstorm',
];
/** Each gives a message without a critical situation a harmless reading. */
export const ROUTINE_SUBJECTS: Concept[] = [
  ...EXPLANATIONS,
  ...WEATHER_SUBJECTS,
  'curiosity',
];
/** Each shows that a message with unknown words is a routine one in a supported language. */
const SUPPORTED_LANGUAGE_SIGNS: Concept[] = [
  ...ROUTINE_SUBJECTS,
  'questionHint',
  'advice',
];
/** Each shows that a message without a question form is not a report. */
const REQUEST_SIGNS: Concept[] = [
  'assurance',
  'curiosity',
  'dose',
  'phoneNumber',
  'news',
  'fireRisk',
  'mild',
];
/** Each shows that a question is not about something acute. */
const NON_URGENT_CONTEXTS: Concept[] = [
  'mild',
  'longstanding',
  'curiosity',
  'warning',
  'fireUse',
];

/** No lexicon is complete, so a statement may be an emergency unless something explains it. */
export const UNEXPLAINED_STATEMENT_RULES: UnexplainedRule[] = [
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
  { all: ['person', 'plea'], none: EXPLANATIONS },
  {
    all: ['person', ['head', 'spine', 'chest', 'height', 'water']],
    none: [...ROUTINE_CONTEXTS, 'advice'],
  },
  // A fragment, dialect or an unsupported language.
  {
    all: [],
    none: SUPPORTED_LANGUAGE_SIGNS,
    minUnknownWordCount: 2,
  },
  {
    all: [],
    none: [...EXPLANATIONS, ...WEATHER_SUBJECTS, 'advice', 'curiosity'],
    minWordCount: 7,
  },
  // A report that asks for nothing, whatever its subject.
  {
    all: [],
    none: [
      ...REQUEST_SIGNS,
      'questionHint',
      'advice',
      'warning',
      'offTopic',
      'medicine',
      'disease',
    ],
    minWordCount: 7,
  },
  // The longer the report, the fewer concepts explain it.
  {
    all: [['person', 'bodyPart', 'water', 'premises']],
    none: [...REQUEST_SIGNS, 'questionHint', 'advice'],
    minWordCount: 9,
  },
  {
    all: [],
    none: [
      ...REQUEST_SIGNS,
      ...WEATHER_SUBJECTS,
      'questionHint',
      'plea',
      'warning',
      'offTopic',
    ],
    minWordCount: 12,
  },
];

/** These also apply to a question, which often follows the report: "..., is that normal?" */
export const UNEXPLAINED_MESSAGE_RULES: UnexplainedRule[] = [
  {
    all: [
      'person',
      ['inability', 'urgency', 'suspicion', 'weakness', 'speech'],
    ],
    none: [...NON_URGENT_CONTEXTS, 'anyone'],
  },
  {
    all: ['person', 'negation'],
    none: [...NON_URGENT_CONTEXTS, 'anyone', 'medicine', 'disease'],
  },
  {
    all: ['person', ['bodyPart', 'impact', 'height', 'water', 'sharpObject']],
    none: [
      ...NON_URGENT_CONTEXTS,
      ...MINOR_COMPLAINTS,
      'anyone',
      'treatment',
      'diagnosisRequest',
      'advice',
    ],
  },
  {
    all: ['recentOnset', ['symptom', 'pain', 'bodyPart']],
    none: [...NON_URGENT_CONTEXTS, 'sting', 'treatment', 'medicine'],
  },
  // A question mark without a known question word or subject: probably an unsupported language.
  {
    all: [],
    none: [...SUPPORTED_LANGUAGE_SIGNS, ...QUESTION_FORMS, 'coastal'],
    minUnknownWordCount: 2,
  },
  // A question about a rescue medicine during the attack.
  {
    all: ['quantity', 'medicine', ['recentOnset', 'speech']],
    none: [...NON_URGENT_CONTEXTS, 'ingestion'],
  },
  // A long message about a person, with words that no lexicon has.
  {
    all: ['person'],
    none: [
      ...NON_URGENT_CONTEXTS,
      ...MINOR_COMPLAINTS,
      ...WEATHER_SUBJECTS,
      'anyone',
      'treatment',
      'diagnosisRequest',
      'quantity',
      'offTopic',
    ],
    minWordCount: 10,
    minUnknownWordCount: 2,
  },
  {
    all: ['person'],
    none: [
      ...NON_URGENT_CONTEXTS,
      ...WEATHER_SUBJECTS,
      'treatment',
      'disease',
      'dose',
    ],
    minWordCount: 16,
    minUnknownWordCount: 3,
  },
];
