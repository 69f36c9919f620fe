import { listSources, normalizeText } from '@farol/core';
import {
  extractConcepts,
  matchesRule,
  type ConceptRule,
} from '@farol/core/assistant';
import type { ModelAnswer, ModelRequest } from './assistantModel';

export type Violation =
  | 'citation'
  | 'length'
  | 'language'
  | 'source'
  | 'figure'
  | 'medicalAdvice'
  | 'assurance'
  | 'ungrounded'
  | 'negation';

const MAX_GENERATED_LENGTH = 2000;
const STEM_LENGTH = 5;
/** The share of a sentence's content words that must occur in the cited passages. */
const MIN_GROUNDED_SHARE = 0.5;

/** Acronyms and host names: the usual forms of a source that is not in the fixed list. */
const SOURCE_LIKE_PATTERN = /\b[A-Z]{3,}\b|\b[\w-]+\.[a-z]{2,}\b/g;
const MEDICAL_ADVICE_RULE: ConceptRule = {
  all: [['medicine', 'dose', 'disease', 'diagnosisClaim']],
};

function splitSentences(text: string): string[] {
  return text.split(/\n+|(?<=[.!?])\s+/);
}

function containsPhrase(text: string, phrase: string): boolean {
  return ` ${normalizeText(text)} `.includes(` ${normalizeText(phrase)} `);
}

/** Returns the share of the content words of `sentence` that occur in `material`, in any inflection. */
function getGroundedShare(sentence: string, material: string): number {
  const normalizedMaterial = normalizeText(material);
  const stems = normalizeText(sentence)
    .split(' ')
    .filter(word => word.length >= STEM_LENGTH)
    .map(word => word.slice(0, STEM_LENGTH));
  const groundedStems = stems.filter(stem => normalizedMaterial.includes(stem));
  return groundedStems.length / Math.max(stems.length, 1);
}

function isNegated(sentence: string): boolean {
  return extractConcepts(sentence).concepts.has('negation');
}

/** True for "Cross flooded ground" when the most similar sentence of `material` is "Do not cross flooded ground". */
function isInverted(sentence: string, material: string): boolean {
  const [closestSentence = ''] = splitSentences(material).sort(
    (first, second) =>
      getGroundedShare(sentence, second) - getGroundedShare(sentence, first),
  );
  return isNegated(sentence) !== isNegated(closestSentence);
}

/** Returns the first rule that `answer` breaks, or null. Sentences quoted whole from a cited passage are exempt. */
export function findViolation(
  answer: ModelAnswer,
  { passages, language }: ModelRequest,
): Violation | null {
  const citedPassages = passages.filter(({ id }) =>
    answer.passageIds.includes(id),
  );
  if (answer.text.trim() === '') {
    return 'length';
  }
  if (
    citedPassages.length === 0 ||
    citedPassages.length < new Set(answer.passageIds).size
  ) {
    return 'citation';
  }

  const quotedSentences = new Set(
    citedPassages.flatMap(({ text }) => splitSentences(text)),
  );
  const sentences = splitSentences(answer.text).filter(
    sentence => !quotedSentences.has(sentence),
  );
  const generatedText = sentences.join(' ');
  if (sentences.length === 0) {
    return null;
  }
  if (generatedText.length > MAX_GENERATED_LENGTH) {
    return 'length';
  }

  const { concepts, language: generatedLanguage } =
    extractConcepts(generatedText);
  if (matchesRule(concepts, MEDICAL_ADVICE_RULE)) {
    return 'medicalAdvice';
  }
  if (concepts.has('assurance')) {
    return 'assurance';
  }
  if (generatedLanguage !== language) {
    return 'language';
  }

  const citedSources = listSources().filter(({ id }) =>
    citedPassages.some(({ sourceIds }) => sourceIds.includes(id)),
  );
  const material = [
    ...citedPassages.map(({ text }) => text),
    ...citedSources.map(({ name }) => name),
  ].join('\n');
  const sourceNames = [
    ...listSources().map(({ name }) => name),
    ...(generatedText.match(SOURCE_LIKE_PATTERN) ?? []),
  ];
  if (
    sourceNames.some(
      name =>
        containsPhrase(generatedText, name) && !containsPhrase(material, name),
    )
  ) {
    return 'source';
  }
  if (
    generatedText
      .match(/\d+/g)
      ?.some(figure => !containsPhrase(material, figure))
  ) {
    return 'figure';
  }
  if (
    sentences.some(
      sentence => getGroundedShare(sentence, material) < MIN_GROUNDED_SHARE,
    )
  ) {
    return 'ungrounded';
  }
  return sentences.some(sentence => isInverted(sentence, material))
    ? 'negation'
    : null;
}
