import type { Query } from 'minisearch';
import type { Language } from '../languages';
import {
  getSearchIndex,
  listBigrams,
  splitWords,
  TOPIC_NAME_FIELDS,
  type SearchEntry,
} from './searchIndex';

export interface Match extends SearchEntry {
  score: number;
  /** The fraction of the query's words that matched. */
  coverage: number;
  /** The variant matched a query term that is not just a name of its topic. */
  hasVariantTerm: boolean;
}

const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

/** A word that is in `terms` is taken to be spelled correctly. */
function getMaxEditDistance(word: string, terms: Set<string>): number {
  if (terms.has(word) || word.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return 0;
  }
  return word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

/** MiniSearch counts two swapped letters as two edits, although they are one typing error. */
function correctTransposition(word: string, terms: Set<string>): string {
  if (getMaxEditDistance(word, terms) !== 1) {
    return word;
  }
  const candidates = Array.from(
    word.slice(1),
    (letter, index) =>
      word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
  return candidates.find(candidate => terms.has(candidate)) ?? word;
}

/** Returns the variants that match the most words of `text` in `language`, highest score first. */
export function findMatches(
  text: string,
  language: Language,
  { isFuzzy }: { isFuzzy: boolean },
): Match[] {
  const { miniSearch, entries, terms, stopWords } = getSearchIndex(language);
  const allWords = splitWords(text, new Set());
  // A single stop word may be the start of a longer word: "he" of "heart".
  const typedWords =
    allWords.length === 1 ? allWords : splitWords(text, stopWords);
  const words = isFuzzy
    ? typedWords.map(word => correctTransposition(word, terms))
    : typedWords;
  const query: Query = {
    queries: [
      {
        queries: [...new Set(words)],
        prefix: word => word === allWords.at(-1),
        fuzzy: word => isFuzzy && getMaxEditDistance(word, terms),
      },
      ...listBigrams(words),
    ],
  };

  const topicTermCounts = new Map(
    miniSearch
      .search(query, { fields: TOPIC_NAME_FIELDS })
      .map(({ id, queryTerms }) => [id, queryTerms.length]),
  );
  const matches = miniSearch
    .search(query)
    .flatMap(({ id, score, queryTerms }) => {
      const entry = entries[id];
      const matchedWords = words.filter(word =>
        queryTerms.some(term => term.includes(word)),
      );
      return entry
        ? {
            ...entry,
            score,
            coverage: matchedWords.length / words.length,
            hasVariantTerm:
              entry.variant.id !== 'general' &&
              queryTerms.length > (topicTermCounts.get(id) ?? 0),
          }
        : [];
    });
  const maxCoverage = Math.max(...matches.map(({ coverage }) => coverage));
  return matches.filter(({ coverage }) => coverage === maxCoverage);
}
