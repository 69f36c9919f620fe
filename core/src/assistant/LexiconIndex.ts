import { distance } from 'fastest-levenshtein';
import type { Concept, Lexicon } from './concepts';

export interface TermMatch {
  concept: Concept;
  /** Indexes of the matched words, without those in a gap. */
  wordIndexes: number[];
}

interface Term {
  concept: Concept;
  /** One element for each space-separated part of the term: its alternative patterns. */
  parts: string[][];
}

const GAP = '..';
const GAP_LENGTHS = [0, 1, 2, 3];
/** Below this length, one edit too often gives another real word. */
const MIN_FUZZY_LENGTH = 6;
/** A replaced letter does so in longer words too: "hiking" and "hiding". */
const MIN_REPLACEMENT_LENGTH = 8;
/** A corrected stem must be most of the word: "downhill" is not "drown*". */
const MIN_STEM_SHARE = 0.65;

function isOneEditAway(word: string, pattern: string): boolean {
  if (pattern.length < MIN_FUZZY_LENGTH) {
    return false;
  }
  const isTypingError = (typed: string, expected: string): boolean =>
    (typed.length !== expected.length ||
      word.length >= MIN_REPLACEMENT_LENGTH) &&
    distance(typed, expected) === 1;
  if (!pattern.endsWith('*')) {
    return isTypingError(word, pattern);
  }
  const stem = pattern.slice(0, -1);
  // The last letter must match, or the edit would merely shorten the stem.
  return (
    word.length > MIN_FUZZY_LENGTH &&
    stem.length >= word.length * MIN_STEM_SHARE &&
    [-1, 0, 1]
      .map(offset => word.slice(0, stem.length + offset))
      .some(
        prefix =>
          prefix.endsWith(stem.slice(-1)) && isTypingError(prefix, stem),
      )
  );
}

/** Returns the indexes of the words that match `parts` from `wordIndex` on, or null. */
function matchParts(
  [part, ...remainingParts]: string[][],
  patternsByWord: string[][],
  wordIndex: number,
): number[] | null {
  if (!part) {
    return [];
  }
  if (part[0] === GAP) {
    return (
      GAP_LENGTHS.map(gapLength =>
        matchParts(remainingParts, patternsByWord, wordIndex + gapLength),
      ).find(Boolean) ?? null
    );
  }
  if (!patternsByWord[wordIndex]?.some(pattern => part.includes(pattern))) {
    return null;
  }
  const laterIndexes = matchParts(
    remainingParts,
    patternsByWord,
    wordIndex + 1,
  );
  return laterIndexes && [wordIndex, ...laterIndexes];
}

function appendValue<Value>(
  map: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const values = map.get(key) ?? [];
  values.push(value);
  map.set(key, values);
}

/** Finds the terms of one language in a message. A pattern is one alternative for one word, such as `bleed*`. */
export class LexiconIndex {
  private readonly patterns = new Set<string>();
  private readonly patternsByInitial = new Map<string, string[]>();
  private readonly termsByFirstPattern = new Map<string, Term[]>();

  constructor(lexicons: Partial<Lexicon>[]) {
    for (const [concept, terms] of lexicons.flatMap(Object.entries<string>)) {
      terms.split(',').forEach(term => this.addTerm(concept as Concept, term));
    }
    this.patterns.forEach(pattern =>
      appendValue(this.patternsByInitial, pattern.charAt(0), pattern),
    );
  }

  listExactPatterns(word: string): string[] {
    const candidates = /^\d\d$/.test(word) ? [word, '#'] : [word];
    for (let index = 0; index < word.length; index++) {
      candidates.push(`${word.slice(0, index + 1)}*`, `*${word.slice(index)}`);
    }
    const infixPatterns = (this.patternsByInitial.get('*') ?? []).filter(
      pattern => pattern.endsWith('*') && word.includes(pattern.slice(1, -1)),
    );
    return [
      ...candidates.filter(candidate => this.patterns.has(candidate)),
      ...infixPatterns,
    ];
  }

  /** Lists the patterns that `word` would match with one letter added, removed or replaced. */
  listFuzzyPatterns(word: string): string[] {
    return (this.patternsByInitial.get(word.charAt(0)) ?? []).filter(pattern =>
      isOneEditAway(word, pattern),
    );
  }

  /** `patternsByWord` holds, for each word of the message, the patterns that it matches. */
  matchTerms(patternsByWord: string[][]): TermMatch[] {
    return patternsByWord.flatMap((patterns, wordIndex) =>
      patterns
        .flatMap(pattern => this.termsByFirstPattern.get(pattern) ?? [])
        .flatMap(({ concept, parts }) => {
          const wordIndexes = matchParts(parts, patternsByWord, wordIndex);
          return wordIndexes ? [{ concept, wordIndexes }] : [];
        }),
    );
  }

  private addTerm(concept: Concept, source: string): void {
    const parts = source
      .trim()
      .split(/\s+/)
      .map(part => part.split('|'));
    parts.flat().forEach(pattern => this.patterns.add(pattern));
    parts[0]?.forEach(pattern =>
      appendValue(this.termsByFirstPattern, pattern, { concept, parts }),
    );
  }
}
