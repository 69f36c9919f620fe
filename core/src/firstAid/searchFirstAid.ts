import { LANGUAGES, type Language } from '../languages';
import { findMatches, hasIndexedWords, type Match } from './findMatches';
import type { FirstAidTopic, FirstAidVariant } from './firstAidTopic';
import { getFirstAidTopic, getFirstAidVariant } from './firstAidTopics';

export interface FirstAidSearchResult {
  topic: FirstAidTopic;
  /** Null unless the query singles out one variant. */
  variant: FirstAidVariant | null;
}

const MAX_QUERY_LENGTH = 500;

function isComplete(matches: Match[]): boolean {
  return matches[0]?.coverage === 1;
}

/** Keeps the best match of each topic. `matches` is sorted by score. */
function groupByTopic(matches: Match[]): FirstAidSearchResult[] {
  const topics = new Set(matches.map(({ topic }) => topic));
  return [...topics].map(topic => {
    const [best, secondBest] = matches.filter(match => match.topic === topic);
    const isSingledOut =
      best?.hasVariantTerm && best.score !== secondBest?.score;
    return { topic, variant: isSingledOut ? best.variant : null };
  });
}

function translateResult(
  { topic, variant }: FirstAidSearchResult,
  language: Language,
): FirstAidSearchResult {
  const translatedTopic = getFirstAidTopic(topic.id, language);
  return {
    topic: translatedTopic,
    variant: variant && getFirstAidVariant(translatedTopic, variant.id),
  };
}

/**
 * Finds topics by title, lay word or symptom, best match first. Ignores case and accents, and tolerates a typing error.
 * If no topic has every word in `language`, the first other language that has them all is used, and failing that the best partial matches.
 */
export function searchFirstAid(
  query: string,
  language: Language,
): FirstAidSearchResult[] {
  const truncatedQuery = query.slice(0, MAX_QUERY_LENGTH);
  const matches = findMatches(truncatedQuery, language, { isFuzzy: true });
  if (isComplete(matches)) {
    return groupByTopic(matches);
  }
  const otherLanguages = LANGUAGES.filter(
    code => code !== language && hasIndexedWords(truncatedQuery, code),
  );
  for (const otherLanguage of otherLanguages) {
    const otherMatches = findMatches(truncatedQuery, otherLanguage, {
      isFuzzy: false,
    });
    if (isComplete(otherMatches)) {
      return groupByTopic(otherMatches).map(result =>
        translateResult(result, language),
      );
    }
  }
  return groupByTopic(matches);
}
