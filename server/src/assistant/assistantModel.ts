import type { Language } from '@farol/core';
import type { Passage } from './passages/passage';

export interface ModelRequest {
  question: string;
  /** The language of the answer and of `passages`. The question may be in another. */
  language: Language;
  /** The retrieved material, most relevant first. Never empty. */
  passages: Passage[];
}

export interface ModelAnswer {
  text: string;
  /** The passages on which `text` relies. */
  passageIds: string[];
}

/** Words an answer. Its output is not trusted: see `findViolation`. */
export interface AssistantModel {
  generateAnswer(request: ModelRequest): Promise<ModelAnswer>;
}
