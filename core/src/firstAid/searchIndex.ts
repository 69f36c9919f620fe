import MiniSearch from 'minisearch';
import type { Language, Localized } from '../languages';
import { normalizeText } from '../text/normalizeText';
import { STOP_WORDS } from './content/stopWords';
import { getFirstAidText } from './firstAidText';
import type {
  FirstAidTopic,
  FirstAidVariant,
  FirstAidVariantId,
} from './firstAidTopic';
import { listFirstAidTopics } from './firstAidTopics';

export interface SearchEntry {
  topic: FirstAidTopic;
  variant: FirstAidVariant;
}

export interface SearchIndex {
  /** A document's id is its index in `entries`. */
  miniSearch: MiniSearch;
  entries: SearchEntry[];
  terms: Set<string>;
  /** The terms and the words of the instructions, which are correctly spelled but not searched. */
  vocabulary: Set<string>;
  stopWords: Set<string>;
}

/** An age selects a variant but says little about the topic: "baby burnt" is about burns. */
const FIELD_BOOSTS = {
  title: 4,
  topicKeywords: 2,
  summary: 1,
  label: 3,
  variantKeywords: 2.5,
  description: 0.7,
  age: 0.3,
};
type SearchFields = Partial<Record<keyof typeof FIELD_BOOSTS, string>>;

const AGE_VARIANT_IDS: FirstAidVariantId[] = [
  'adult',
  'child',
  'infant',
  'adultOrChild',
];

export function splitWords(text: string, stopWords: Set<string>): string[] {
  return normalizeText(text)
    .split(' ')
    .filter(word => word !== '' && !stopWords.has(word));
}

/** Joins adjacent words, so that a phrase outranks its separate words and "nose bleed" equals "nosebleed". */
export function listBigrams(words: string[]): string[] {
  return words.slice(1).map((word, index) => words[index] + word);
}

function getSearchFields(
  { topic, variant }: SearchEntry,
  language: Language,
): SearchFields {
  const text = getFirstAidText(language);
  const topicFields = {
    title: topic.title,
    summary: topic.summary,
    topicKeywords: text.topics[topic.id].keywords,
  };
  if (variant.id === 'general') {
    return topicFields;
  }
  const { label, description, keywords } = text.variants[variant.id];
  return AGE_VARIANT_IDS.includes(variant.id)
    ? { ...topicFields, age: `${label}, ${keywords}` }
    : { ...topicFields, label, description, variantKeywords: keywords };
}

function buildSearchIndex(language: Language): SearchIndex {
  const stopWords = new Set(STOP_WORDS[language].split(' '));
  const tokenizeField = (text: string): string[] => {
    const phrases = text
      .split(',')
      .map(phrase => splitWords(phrase, stopWords));
    return [...new Set([...phrases.flat(), ...phrases.flatMap(listBigrams)])];
  };
  const entries = listFirstAidTopics(language).flatMap(topic =>
    topic.variants.map(variant => ({ topic, variant })),
  );
  const documents = entries.map(entry => getSearchFields(entry, language));
  const miniSearch = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: tokenizeField,
    // b = 0 turns off length normalization, which would penalize a topic for having many keywords.
    searchOptions: { boost: FIELD_BOOSTS, bm25: { k: 1.2, b: 0, d: 0.5 } },
  });
  miniSearch.addAll(documents.map((fields, id) => ({ id, ...fields })));
  const terms = new Set(
    documents.flatMap(Object.values).flatMap(tokenizeField),
  );
  const sentences = Object.values(getFirstAidText(language).sentences);
  const vocabulary = new Set([
    ...terms,
    ...splitWords(sentences.join(' '), stopWords),
  ]);
  return { miniSearch, entries, terms, vocabulary, stopWords };
}

const searchIndexes: Partial<Localized<SearchIndex>> = {};

/** Builds the index of `language` on first use. */
export function getSearchIndex(language: Language): SearchIndex {
  return (searchIndexes[language] ??= buildSearchIndex(language));
}
