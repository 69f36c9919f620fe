import { MUNICIPALITIES } from '../areas/municipalities';
import { LANGUAGES, type Language, type Localized } from '../languages';
import { normalizeText } from '../text/normalizeText';
import {
  MASKED_CONCEPTS,
  PARENT_CONCEPTS,
  type Concept,
  type Lexicon,
} from './concepts';
import { de } from './content/de';
import { en } from './content/en';
import { es } from './content/es';
import { fr } from './content/fr';
import { international } from './content/international';
import { nl } from './content/nl';
import { pt } from './content/pt';
import { LexiconIndex, type TermMatch } from './LexiconIndex';

export interface MessageConcepts {
  /** The language whose lexicon knows the most words of the message. */
  language: Language;
  /** In the order of their first occurrence. */
  concepts: Set<Concept>;
  /** The number of longer words that belong to no term. */
  unknownWordCount: number;
}

const CLAUSE_BOUNDARY = '^';
/** A language is read in full when it knows this share of the words that the best one knows. */
const MIN_LANGUAGE_SHARE = 0.75;
/** In the other languages only long terms count: "tot" is "dead" in German and "until" in Dutch. */
const MIN_FOREIGN_TERM_LENGTH = 7;
/** A chance match in another language must not explain an emergency away. */
const NATIVE_ONLY_CONCEPTS: Concept[] = [
  'mild',
  'longstanding',
  'curiosity',
  'study',
  'hypothetical',
];
const MIN_RESPELLING_LENGTH = 4;
/** A corrected word must consist mostly of its pattern: "Algarve" is not a mistyped "alag*". */
const MIN_PATTERN_SHARE = 0.72;
const MIN_CONTENT_WORD_LENGTH = 4;

// Behind functions, so that Metro's inline requires load a lexicon on first use.
const LEXICON_LOADERS: Localized<() => Lexicon> = {
  pt: () => pt,
  en: () => en,
  nl: () => nl,
  de: () => de,
  fr: () => fr,
  es: () => es,
};

/** German is typed with "ue" for "ü", French without the apostrophe of "n'arrive", and Spanish with "b" for "v". */
const RESPELLINGS: Partial<Localized<(word: string) => string>> = {
  de: word => word.replace(/([aou])e/g, '$1'),
  es: word => word.replace(/[bv]/, letter => (letter === 'b' ? 'v' : 'b')),
  fr: word => word.replace(/^(qu|[cdjlmnst])(?=[aeiouh])/, ''),
};

const indexesByLanguage: Partial<Localized<LexiconIndex>> = {};

/** "Ponte de Lima" is not a bridge, and "Castelo Branco" is not two unknown words. */
function createPlaceNameLexicon(): Partial<Lexicon> {
  const names = MUNICIPALITIES.filter(({ name }) => name.includes(' ')).map(
    ({ name }) => normalizeText(name),
  );
  return { idiom: names.join(',') };
}

function getIndex(language: Language): LexiconIndex {
  return (indexesByLanguage[language] ??= new LexiconIndex([
    LEXICON_LOADERS[language](),
    international,
    createPlaceNameLexicon(),
  ]));
}

/** Builds the indexes ahead of the first message, which would otherwise wait for them. */
export function preloadLexicons(): void {
  LANGUAGES.forEach(getIndex);
}

/** Each clause is enclosed in `CLAUSE_BOUNDARY`. "can't" becomes "cant", and "heeelp" becomes "help". */
function splitWords(text: string): string[] {
  const clauses = text
    .replace(/n['’´`]t\b/gi, 'nt')
    .split(/[,.;:!?¿\n]/)
    .map(clause => normalizeText(clause).replace(/([a-z])\1{2,}/g, '$1'))
    .filter(clause => clause !== '');
  return [
    CLAUSE_BOUNDARY,
    ...clauses.flatMap(clause => [...clause.split(' '), CLAUSE_BOUNDARY]),
  ];
}

/** Lists the patterns that an unknown `word` matches once a typing error is undone. */
function listCorrectedPatterns(word: string, language: Language): string[] {
  if (word.length < MIN_RESPELLING_LENGTH) {
    return [];
  }
  const spellings = [word.replace(/(.)\1/, '$1')];
  for (let index = 1; index < word.length - 1; index++) {
    const prefix = word.slice(0, index);
    const letter = word.charAt(index);
    const withSwappedLetters =
      prefix + word.charAt(index + 1) + letter + word.slice(index + 2);
    const withDoubledLetter = prefix + letter + word.slice(index);
    spellings.push(withSwappedLetters, withDoubledLetter);
  }
  const lexiconIndex = getIndex(language);
  const patterns = [
    ...lexiconIndex.listExactPatterns(RESPELLINGS[language]?.(word) ?? word),
    ...spellings
      .flatMap(spelling => lexiconIndex.listExactPatterns(spelling))
      .filter(pattern => pattern.length >= word.length * MIN_PATTERN_SHARE),
  ];
  return patterns.length > 0 ? patterns : lexiconIndex.listFuzzyPatterns(word);
}

function isMaskedBy(match: TermMatch, other: TermMatch): boolean {
  const maskedConcepts = MASKED_CONCEPTS[other.concept] ?? [];
  return (
    (other.concept === 'idiom' || maskedConcepts.includes(match.concept)) &&
    other.wordIndexes.some(index => match.wordIndexes.includes(index))
  );
}

function countUnknownWords(words: string[], matches: TermMatch[]): number {
  const matchedIndexes = new Set(matches.flatMap(match => match.wordIndexes));
  return words.filter(
    (word, index) =>
      word.length >= MIN_CONTENT_WORD_LENGTH && !matchedIndexes.has(index),
  ).length;
}

/** Finds the concepts of a message in any of the six languages, or in a mix of them. */
export function extractConcepts(text: string): MessageConcepts {
  const words = splitWords(text);
  const candidates = LANGUAGES.map(language => {
    const patternsByWord = words.map(word =>
      getIndex(language).listExactPatterns(word),
    );
    const matches = getIndex(language).matchTerms(patternsByWord);
    const wordCount = new Set(matches.flatMap(match => match.wordIndexes)).size;
    return { language, patternsByWord, matches, wordCount };
  });
  const bestCandidate = candidates.reduce((best, candidate) =>
    candidate.wordCount > best.wordCount ? candidate : best,
  );

  const allMatches = candidates.flatMap(
    ({ language, patternsByWord, matches, wordCount }) => {
      if (wordCount < bestCandidate.wordCount * MIN_LANGUAGE_SHARE) {
        return matches.filter(
          ({ concept, wordIndexes }) =>
            !NATIVE_ONLY_CONCEPTS.includes(concept) &&
            wordIndexes
              .filter(index => !bestCandidate.patternsByWord[index]?.length)
              .map(index => words[index])
              .join('').length >= MIN_FOREIGN_TERM_LENGTH,
        );
      }
      return getIndex(language).matchTerms(
        words.map((word, index) => {
          const patterns = patternsByWord[index] ?? [];
          const isKnownWord =
            patterns.length > 0 || bestCandidate.patternsByWord[index]?.length;
          return isKnownWord ? patterns : listCorrectedPatterns(word, language);
        }),
      );
    },
  );
  const concepts = allMatches
    .filter(match => !allMatches.some(other => isMaskedBy(match, other)))
    .sort(
      (first, second) =>
        Math.min(...first.wordIndexes) - Math.min(...second.wordIndexes),
    )
    .flatMap(({ concept }) => [concept, PARENT_CONCEPTS[concept] ?? concept]);
  return {
    language: bestCandidate.language,
    concepts: new Set(concepts),
    unknownWordCount: countUnknownWords(words, allMatches),
  };
}
