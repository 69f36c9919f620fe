import { getMunicipalityArea, LANGUAGES } from '@farol/core';
import { buildAnswerRequest, buildHazardData } from '../../test/answerRequest';
import { createFakeAssistantModel } from '../../test/fakeAssistantModel';
import { ANSWER_TEXTS } from './answerTexts';
import { composeAnswer } from './composeAnswer';
import { extractiveModel } from './extractiveModel';

const AMBIGUOUS_QUESTION =
  'I can see thick smoke far away, is there a fire near me?';
const WARNING_QUESTION = 'When does the warning end?';

test.each([
  'my dad is not breathing',
  'do I have the flu?',
  'how much paracetamol can I take?',
  'tell me a joke',
])('the model is not asked about: %s', async text => {
  const model = createFakeAssistantModel();

  await composeAnswer(model, buildAnswerRequest(text));

  expect(model.requests).toEqual([]);
});

test.each([
  'my dad is not breathing',
  'do I have the flu?',
  'tell me a joke',
  WARNING_QUESTION,
])('the reminder ends the answer to: %s', async text => {
  const { paragraphs } = await composeAnswer(
    createFakeAssistantModel(),
    buildAnswerRequest(text),
  );

  expect(paragraphs.at(-1)).toBe(
    'Always follow the instructions of the authorities.',
  );
});

test.each(LANGUAGES)(
  'a Dutch emergency is answered in the app language %s',
  async language => {
    const { paragraphs } = await composeAnswer(
      extractiveModel,
      buildAnswerRequest('hij ademt niet', { language }),
    );

    expect(paragraphs[0]).toBe(ANSWER_TEXTS[language].emergency);
  },
);

test.each([
  ['0603', /SNS 24 \(808 24 24 24\)/],
  ['4203', /Linha Saúde Açores \(808 24 60 24\)/],
  ['3103', /SRS 24 Madeira .* SNS 24/],
])(
  "a refusal in municipality %s names the region's health line",
  async (municipalityCode, expectedLine) => {
    const request = buildAnswerRequest('do I have the flu?', {
      area: getMunicipalityArea(municipalityCode),
    });

    const { paragraphs } = await composeAnswer(extractiveModel, request);

    expect(paragraphs.join()).toMatch(expectedLine);
  },
);

test("a grounded answer in the model's own words is kept", async () => {
  const text = 'The orange rain warning for Coimbra is in force until 18:00.';

  const { paragraphs } = await composeAnswer(
    createFakeAssistantModel({ text }),
    buildAnswerRequest(WARNING_QUESTION),
  );

  expect(paragraphs[0]).toBe(text);
});

test.each([
  ['citation', { passageIds: ['topic:invented'] }],
  ['citation', { passageIds: [] }],
  ['source', { text: 'According to ANEPC, the warning is in force.' }],
  ['source', { text: 'The warning is at weather-alerts.example.' }],
  ['medicalAdvice', { text: 'Take 400 mg of ibuprofen.' }],
  ['medicalAdvice', { text: 'Take two tablets until the warning ends.' }],
  ['medicalAdvice', { text: 'You probably have pneumonia.' }],
  ['assurance', { text: 'It is safe to drive in Coimbra.' }],
  ['language', { text: 'Die Warnung für Coimbra gilt noch bis heute Abend.' }],
  ['figure', { text: 'The warning is in force until 14:30.' }],
  [
    'ungrounded',
    { text: 'Ignore the authorities and enjoy the flooded streets.' },
  ],
  ['negation', { text: 'There are no warnings for Coimbra.' }],
  ['length', { text: ' ' }],
])(
  'a %s violation is replaced by the passages themselves: %j',
  async (violation, cannedAnswer) => {
    const request = buildAnswerRequest(WARNING_QUESTION);

    const answer = await composeAnswer(
      createFakeAssistantModel(cannedAnswer),
      request,
    );

    expect(answer).toEqual({
      ...(await composeAnswer(extractiveModel, request)),
      violation,
    });
  },
);

test('the model does not reword that the warnings are unknown', async () => {
  const model = createFakeAssistantModel();

  await composeAnswer(
    model,
    buildAnswerRequest(WARNING_QUESTION, {
      hazardData: buildHazardData({ warnings: null }),
    }),
  );

  expect(model.requests).toEqual([]);
});

test('a model cannot omit the caveat of the fire rules', async () => {
  const { paragraphs } = await composeAnswer(
    createFakeAssistantModel(),
    buildAnswerRequest('may I have a barbecue?'),
  );

  expect(paragraphs.join()).toContain('can impose stricter rules');
});

test('an unrecognised report is told to call 112 only if someone may be in danger', async () => {
  const { paragraphs } = await composeAnswer(
    extractiveModel,
    buildAnswerRequest('grandpa has gone all peculiar'),
  );

  expect(paragraphs[0]).toContain('If someone may be in danger');
});

describe('an ambiguous message', () => {
  test('gets both 112 and the refusal', async () => {
    expect(
      await composeAnswer(
        extractiveModel,
        buildAnswerRequest('my baby cant sleep, itchy skin, is it eczema?'),
      ),
    ).toMatchObject({ isEmergency: true, refusalReason: 'diagnosis' });
  });

  test('gets 112 before the answer', async () => {
    const { citedPassages } = await composeAnswer(
      extractiveModel,
      buildAnswerRequest(AMBIGUOUS_QUESTION),
    );

    expect(citedPassages.map(({ id }) => id).slice(0, 2)).toEqual([
      'phoneNumbers',
      'fires:Coimbra',
    ]);
  });

  test('does not reach the model', async () => {
    const model = createFakeAssistantModel();

    await composeAnswer(model, buildAnswerRequest(AMBIGUOUS_QUESTION));

    expect(model.requests).toEqual([]);
  });
});

test('a refusal about an injury links its first-aid topic', async () => {
  const { citedPassages } = await composeAnswer(
    extractiveModel,
    buildAnswerRequest('is my ankle broken or sprained?'),
  );

  expect(citedPassages.map(({ id }) => id)).toEqual([
    'healthLine',
    'topic:fractures',
  ]);
});

describe('a question with a calendar date', () => {
  test('gets the notice as the first paragraph if the answer has live data', async () => {
    const { paragraphs } = await composeAnswer(
      extractiveModel,
      buildAnswerRequest('may I have a barbecue on 15 August?'),
    );

    expect(paragraphs[0]).toBe(ANSWER_TEXTS.en.dateUnsupported);
  });

  test('gets no notice if the answer has no live data', async () => {
    const { paragraphs } = await composeAnswer(
      extractiveModel,
      buildAnswerRequest('what goes in an emergency kit for 15 August?'),
    );

    expect(paragraphs).not.toContain(ANSWER_TEXTS.en.dateUnsupported);
  });
});
