import { hasAnyConcept } from './conceptRule';
import { type Concept } from './concepts';
import { extractConcepts, type MessageConcepts } from './extractConcepts';

export interface Message extends MessageConcepts {
  hasQuestionMark: boolean;
  /** True for a question mark or one of `QUESTION_FORMS`. */
  hasQuestion: boolean;
  wordCount: number;
}

export const QUESTION_FORMS: Concept[] = [
  'question',
  'diagnosisRequest',
  'quantity',
];

export function parseMessage(text: string): Message {
  const messageConcepts = extractConcepts(text);
  const hasQuestionMark = text.includes('?');
  return {
    ...messageConcepts,
    hasQuestionMark,
    hasQuestion:
      hasQuestionMark ||
      hasAnyConcept(messageConcepts.concepts, QUESTION_FORMS),
    wordCount: text.trim().split(/\s+/).length,
  };
}
