import {
  getEmergencyKit,
  getSafetyGuide,
  GUIDE_IDS,
  listSafetyGuides,
} from '.';
import { hazardSchema, LANGUAGES, sourceIdSchema } from '..';
import { extractFigures } from '../../test/extractFigures';
import { PUBLICATIONS } from './content/publications';
import { getGuideTexts } from './getGuideTexts';

const TRANSLATED_LANGUAGES = LANGUAGES.filter(language => language !== 'en');

const NEGATION_PATTERNS = {
  pt: /\b(não|nunca)\b/i,
  en: /\b(do not|never)\b/i,
  nl: /\b(niets?|geen|nooit)\b/i,
  de: /\b(nichts?|keine?|nie)\b/i,
  fr: /\b(ne\b|n’)/i,
  es: /\b(no|nunca)\b/i,
};

function listSteps(language) {
  return listSafetyGuides(language).flatMap(guide => [
    ...guide.topActions,
    ...guide.sections.flatMap(section => section.steps),
  ]);
}

test('there is a guide for each named hazard, for tsunamis and for power cuts', () => {
  const namedHazards = hazardSchema.exclude(['other']).options;

  expect(new Set(GUIDE_IDS)).toEqual(
    new Set([...namedHazards, 'tsunami', 'powerCut']),
  );
});

describe.each(TRANSLATED_LANGUAGES)('in %s', language => {
  test('every guide and kit item has the steps and figures of English', () => {
    expect(extractFigures(getGuideTexts(language))).toEqual(
      extractFigures(getGuideTexts('en')),
    );
  });

  test('no step is left in English', () => {
    const englishSteps = listSteps('en');

    expect(
      listSteps(language).filter(step => englishSteps.includes(step)),
    ).toEqual([]);
  });

  test('every prohibition keeps its negation', () => {
    const englishSteps = listSteps('en');
    const prohibitions = listSteps(language).filter((_, index) =>
      NEGATION_PATTERNS.en.test(englishSteps[index]),
    );

    expect(prohibitions).not.toEqual([]);
    expect(
      prohibitions.filter(step => !NEGATION_PATTERNS[language].test(step)),
    ).toEqual([]);
  });
});

describe.each(GUIDE_IDS)('the %s guide', guideId => {
  const guide = getSafetyGuide(guideId, 'en');

  test('has text for exactly the sections of its definition', () => {
    expect(guide.sections.map(section => section.id)).toEqual(
      Object.keys(getGuideTexts('en').guides[guideId].sections),
    );
  });

  test('names at least one source, and only known sources', () => {
    expect(guide.sourceIds).not.toEqual([]);
    expect(sourceIdSchema.options).toEqual(
      expect.arrayContaining(guide.sourceIds),
    );
  });

  test('takes its top actions from a known source', () => {
    expect(guide.topActionsAttribution.sourceIds).not.toEqual([]);
  });

  test('has no section without an attribution', () => {
    const unattributedSections = guide.sections.filter(
      ({ attribution }) =>
        attribution.sourceIds.length + attribution.references.length === 0,
    );

    expect(unattributedSections).toEqual([]);
  });
});

test('every publication is cited', () => {
  const references = [...listSafetyGuides('en'), getEmergencyKit('en')].flatMap(
    attribution => attribution.references,
  );

  expect(new Set(references)).toEqual(new Set(Object.values(PUBLICATIONS)));
});

test("the motoring club's wildfire advice is not attributed to a listed source", () => {
  const { sections } = getSafetyGuide('fire', 'en');

  expect(sections.find(section => section.id === 'driving')).toMatchObject({
    attribution: {
      sourceIds: [],
      references: [{ publisher: expect.stringContaining('Automóvel Club') }],
    },
  });
});

test('the tsunami guide is not attributed to ANEPC', () => {
  expect(getSafetyGuide('tsunami', 'en').sourceIds).toEqual(['ifrc']);
});
