import type { Query } from 'minisearch';
import type { Language } from '../languages';
import {
  getSearchIndex,
  listBigrams,
  splitWords,
  type SearchEntry,
  type SearchIndex,
} from './searchIndex';

export interface Match extends SearchEntry {
  score: number;
  /** The fraction of the query's words that matched. */
  coverage: number;
  /** The variant matched a query term that is not a keyword of the whole topic. */
  hasVariantTerm: boolean;
}

const MIN_PREFIX_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

function getMaxEditDistance(word: string, { vocabulary }: SearchIndex): number {
  if (vocabulary.has(word) || word.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return 0;
  }
  return word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
}

/** MiniSearch counts two swapped letters as two edits, although they are one typing error. */
function correctTransposition(word: string, searchIndex: SearchIndex): string {
  if (getMaxEditDistance(word, searchIndex) === 0) {
    return word;
  }
  const candidates = Array.from(
    word.slice(1),
    (letter, index) =>
      word.slice(0, index) + letter + word[index] + word.slice(index + 2),
  );
  return candidates.find(candidate => searchIndex.terms.has(candidate)) ?? word;
}

/** The last word may be unfinished. After other words, one or two letters would match too many terms. */
function isPrefix(word: string, words: string[]): boolean {
  return (
    words.length === 1 ||
    (word === words.at(-1) && word.length >= MIN_PREFIX_LENGTH)
  );
}

function buildQuery(
  words: string[],
  searchIndex: SearchIndex,
  isFuzzy: boolean,
): Query {
  const getFuzziness = (word: string): number =>
    isFuzzy ? getMaxEditDistance(word, searchIndex) : 0;
  // Several unknown words suggest another language, for which fuzzy bigrams are slow and find nothing.
  const hasOneTypingError =
    words.filter(word => getFuzziness(word) > 0).length === 1;
  return {
    queries: [
      {
        queries: [...new Set(words)],
        prefix: word => isPrefix(word, words),
        fuzzy: getFuzziness,
      },
      { queries: listBigrams(words), fuzzy: hasOneTypingError ? 1 : 0 },
    ],
    tokenize: term => [term],
  };
}

function listQueryWords(text: string, { stopWords }: SearchIndex): string[] {
  const allWords = splitWords(text, new Set());
  // A single stop word may be the start of a longer word: "he" of "heart".
  return allWords.length === 1 ? allWords : splitWords(text, stopWords);
}

/** Whether every word of `text` but the last, which may be unfinished, is a term of `language`. Much cheaper than a search. */
export function hasIndexedWords(text: string, language: Language): boolean {
  const searchIndex = getSearchIndex(language);
  return listQueryWords(text, searchIndex)
    .slice(0, -1)
    .every(word => searchIndex.terms.has(word));
}

/** Returns the variants that match the most words of `text` in `language`, highest score first. */
export function findMatches(
  text: string,
  language: Language,
  { isFuzzy }: { isFuzzy: boolean },
): Match[] {
  const searchIndex = getSearchIndex(language);
  const { miniSearch, entries } = searchIndex;
  const words = listQueryWords(text, searchIndex).map(word =>
    isFuzzy ? correctTransposition(word, searchIndex) : word,
  );
  const query = buildQuery(words, searchIndex, isFuzzy);
  const results = miniSearch.search(query);
  if (results.length === 0) {
    return [];
  }
  const topicResults = miniSearch.search(query, { fields: ['topicKeywords'] });

  const matches = entries.flatMap((entry, entryId): Match[] => {
    const result = results.find(({ id }) => id === entryId);
    if (!result) {
      return [];
    }
    const { score, queryTerms } = result;
    const topicTermCount =
      topicResults.find(({ id }) => id === entryId)?.queryTerms.length ?? 0;
    // A query term is a word or a bigram.
    const matchedWords = words.filter(word =>
      queryTerms.some(term => term.startsWith(word) || term.endsWith(word)),
    );
    const coverage = matchedWords.length / words.length;
    const hasVariantTerm =
      entry.variant.id !== 'general' && queryTerms.length > topicTermCount;
    return [{ ...entry, score, coverage, hasVariantTerm }];
  });

  const maxCoverage = Math.max(...matches.map(({ coverage }) => coverage));
  // The sort is stable, so the more urgent topic wins a tie.
  return matches
    .filter(({ coverage }) => coverage === maxCoverage)
    .sort((first, second) => second.score - first.score);
}
