import { normalizeText } from '@farol/core';
import MiniSearch from 'minisearch';

interface SearchDocument<Id> {
  id: Id;
  title: string;
  text: string;
}

/** Truncation stems all six languages alike ("driving" and "drive" become "driv"), and shorter words are dropped. */
const STEM_LENGTH = 4;
const TITLE_BOOST = 3;
/** A result must reach this share of the best score. */
const MIN_RELATIVE_SCORE = 0.6;

/** Returns the ids of the few documents that match `query` best, best first. */
export function searchDocuments<Id>(
  documents: SearchDocument<Id>[],
  query: string,
): Id[] {
  const index = new MiniSearch<SearchDocument<Id>>({
    fields: ['title', 'text'],
    tokenize: text => normalizeText(text).split(' '),
    processTerm: term =>
      term.length >= STEM_LENGTH && term.slice(0, STEM_LENGTH),
  });
  index.addAll(documents);
  const results = index.search(query, {
    boost: { title: TITLE_BOOST },
    // One word in common with the text alone is usually chance.
    filter: ({ match, terms }) =>
      terms.length > 1 || Object.values(match).flat().includes('title'),
  });
  const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
  return results.filter(({ score }) => score >= minScore).map(({ id }) => id);
}
