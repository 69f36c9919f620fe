import { extractFigures } from '../../test/extractFigures';
import { LANGUAGES } from '../languages';
import { listSources } from '../sources';
import { getFirstAidText } from './firstAidText';
import { getFirstAidTopic, getFirstAidVariant, listFirstAidTopics } from '.';

const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');

function listVariants(language) {
  return listFirstAidTopics(language).flatMap(topic => topic.variants);
}

function listSentences({ steps, doNot, call112If, healthLineIf }) {
  return [
    ...steps.map(step => step.text),
    ...doNot,
    ...call112If,
    ...healthLineIf,
  ];
}

function getEnglishVariant(topicId, variantId) {
  return getFirstAidVariant(getFirstAidTopic(topicId, 'en'), variantId);
}

function listEnglishSteps(pattern) {
  return listVariants('en')
    .flatMap(variant => variant.steps)
    .filter(step => pattern.test(step.text));
}

test('there are sixteen topics', () => {
  expect(listFirstAidTopics('en')).toHaveLength(16);
});

test('the red-flag topics come first', () => {
  const flags = listFirstAidTopics('en').map(topic => topic.isRedFlag);

  expect(flags.lastIndexOf(true)).toBe(flags.indexOf(false) - 1);
});

test.each(TRANSLATED_LANGUAGES)(
  '%s has the steps, criteria and figures of English',
  language => {
    expect(extractFigures(listFirstAidTopics(language))).toEqual(
      extractFigures(listFirstAidTopics('en')),
    );
  },
);

test.each(TRANSLATED_LANGUAGES)(
  '%s has no sentence left in English',
  language => {
    const englishSentences = listVariants('en').flatMap(listSentences);

    const sentences = listVariants(language).flatMap(listSentences);

    expect(
      sentences.filter(sentence => englishSentences.includes(sentence)),
    ).toEqual([]);
  },
);

test.each(LANGUAGES)('%s states no dose', language => {
  const text = listVariants(language).flatMap(listSentences).join(' ');

  expect(text).not.toMatch(/\d\s?(mg|mcg|µg|g|ml)\b/i);
});

test('every variant cites at least one source', () => {
  expect(
    listVariants('en').filter(variant => variant.sourceIds.length === 0),
  ).toEqual([]);
});

test('every cited source is in the fixed list', () => {
  const citedIds = listVariants('en').flatMap(variant => variant.sourceIds);

  expect(listSources().map(source => source.id)).toEqual(
    expect.arrayContaining(citedIds),
  );
});

test('every variant says when to call 112', () => {
  expect(
    listVariants('en').filter(variant => variant.call112If.length === 0),
  ).toEqual([]);
});

test('every sentence is used by a variant', () => {
  const usedSentences = listVariants('en').flatMap(listSentences);

  expect(new Set(usedSentences)).toEqual(
    new Set(Object.values(getFirstAidText('en').sentences)),
  );
});

test('every step that says to call 112 offers the call', () => {
  const callTargets = listEnglishSteps(/call 112/i).map(
    step => step.callTarget,
  );

  expect(new Set(callTargets)).toEqual(new Set(['emergency']));
});

test('every step that says to start CPR links to CPR', () => {
  const topicIds = listEnglishSteps(/start CPR/).map(
    step => step.link?.topicId,
  );

  expect(new Set(topicIds)).toEqual(new Set(['cpr']));
});

test.each(['adult', 'child', 'infant'])(
  '%s choking links to CPR for the same age',
  variantId => {
    const { steps } = getEnglishVariant('choking', variantId);

    expect(steps.flatMap(step => step.link ?? [])).toEqual([
      { topicId: 'cpr', variantId },
    ]);
  },
);

test.each([
  [
    'cpr',
    'adult',
    /Call 112.*10 seconds.*5 to 6\scm, 100 to 120.*2 breaths after every 30/,
  ],
  [
    'cpr',
    'child',
    /5 breaths.*about 5\scm, 100 to 120.*2 breaths after every 30/,
  ],
  ['cpr', 'infant', /5 breaths.*both thumbs.*about 4\scm, 100 to 120/],
  ['choking', 'infant', /face down.*5 firm blows.*5 sharp chest thrusts/],
  ['bleeding', 'severeBleeding', /Press hard.*5 to 7\scm above the wound/],
  ['burns', 'thermalBurn', /running water for 20 minutes/],
  ['allergicReaction', 'anaphylaxis', /auto-injector.*Call 112.*5 minutes/],
  ['bitesAndStings', 'weever', /45\s°C at most, for 30 to 90 minutes/],
])(
  'the steps of %s (%s) have the guideline figures in order',
  (topicId, variantId, expectedPattern) => {
    const { steps } = getEnglishVariant(topicId, variantId);

    expect(steps.map(step => step.text).join(' ')).toMatch(expectedPattern);
  },
);

test('adult choking names the pregnancy exception before the first thrust', () => {
  const { steps } = getEnglishVariant('choking', 'adult');

  expect(steps.map(step => step.text).join(' ')).toMatch(
    /pregnant.*pull sharply/,
  );
});

test.each([
  ['burns', 'chemicalBurn'],
  ['poisoning', 'poisonContact'],
  ['fractures', 'limb'],
  ['bitesAndStings', 'weever'],
  ['bitesAndStings', 'jellyfish'],
  ['bitesAndStings', 'manOWar'],
  ['bitesAndStings', 'caterpillar'],
])(
  'in %s (%s) the 112 step precedes the step that takes minutes',
  (topicId, variantId) => {
    const { steps } = getEnglishVariant(topicId, variantId);

    expect(steps.map(step => step.text).join(' ')).toMatch(
      /Call 112.*\d+ minutes/,
    );
  },
);

test('getFirstAidVariant returns the first variant for an id of another topic', () => {
  expect(getEnglishVariant('bleeding', 'infant').id).toBe('severeBleeding');
});
