import { LANGUAGES } from '../languages';
import { listFirstAidTopics, searchFirstAid } from '.';

function findBestTopicId(query, language) {
  return searchFirstAid(query, language)[0]?.topic.id;
}

test.each([
  ['en', 'not breathing', 'cpr'],
  ['en', 'unconscious and not breathing', 'cpr'],
  ['en', 'passed out', 'unconscious'],
  ['en', 'heart attack', 'chestPain'],
  ['en', 'slurred speech', 'stroke'],
  ['en', 'drank bleach', 'poisoning'],
  ['pt', 'engasgado', 'choking'],
  ['pt', 'não respira', 'cpr'],
  ['de', 'Sonnenstich', 'heatIllness'],
  ['de', 'atmet nicht mehr', 'cpr'],
  ['nl', 'kwal', 'bitesAndStings'],
  ['nl', 'ademt niet', 'cpr'],
  ['fr', 'avalé de travers', 'choking'],
  ['fr', 'ne respire plus', 'cpr'],
  ['es', 'infarto', 'chestPain'],
  ['es', 'no respira', 'cpr'],
])('the %s lay phrase "%s" finds %s first', (language, query, expectedId) => {
  expect(findBestTopicId(query, language)).toBe(expectedId);
});

test.each(LANGUAGES)('every %s title finds its own topic first', language => {
  const topics = listFirstAidTopics(language);

  const foundIds = topics.map(topic => findBestTopicId(topic.title, language));

  expect(foundIds).toEqual(topics.map(topic => topic.id));
});

test.each([
  ['en', 'baby choking', 'choking', 'infant'],
  ['en', 'my child is not breathing', 'cpr', 'child'],
  ['en', 'head injury', 'fractures', 'head'],
  ['en', 'nose bleed', 'bleeding', 'nosebleed'],
  ['nl', 'kwal', 'bitesAndStings', 'jellyfish'],
  ['pt', 'peixe aranha', 'bitesAndStings', 'weever'],
  ['fr', "bébé s'étouffe", 'choking', 'infant'],
])(
  'the %s query "%s" selects the %s variant %s',
  (language, query, topicId, variantId) => {
    expect(searchFirstAid(query, language)[0]).toMatchObject({
      topic: { id: topicId },
      variant: { id: variantId },
    });
  },
);

test.each([
  ['en', 'choking'],
  ['en', 'cut'],
  ['en', 'bite'],
  ['en', 'sting'],
  ['fr', 'saignement'],
  ['es', 'mordeduras'],
])('the general %s word "%s" selects no variant', (language, query) => {
  expect(searchFirstAid(query, language)[0].variant).toBeNull();
});

test('search ignores case, accents and spacing', () => {
  expect(findBestTopicId('  BRULURE\n', 'fr')).toBe('burns');
});

test.each([
  ['a missing letter', 'chking', 'choking'],
  ['a wrong letter', 'vhoking', 'choking'],
  ['an extra letter', 'chooking', 'choking'],
  ['swapped letters', 'brun', 'burns'],
  ['an error in a phrase', 'not brething', 'cpr'],
  ['an unfinished word', 'hypoth', 'hypothermia'],
])('search tolerates %s', (_error, query, expectedId) => {
  expect(findBestTopicId(query, 'en')).toBe(expectedId);
});

test('an injury outranks an age when no topic has every word', () => {
  expect(findBestTopicId('my baby burned her hand', 'en')).toBe('burns');
});

test('a word of another language gives results in the requested language', () => {
  expect(searchFirstAid('kwal', 'de')[0]).toMatchObject({
    topic: { title: 'Bisse und Stiche' },
    variant: { label: 'Qualle' },
  });
});

test.each([
  ['an empty query', ''],
  ['punctuation', '?!*('],
  ['an unrelated question', 'what is the weather today'],
  ['an oversized query', 'x'.repeat(1_000_000)],
])('%s finds nothing', (_description, query) => {
  expect(searchFirstAid(query, 'en')).toEqual([]);
});
