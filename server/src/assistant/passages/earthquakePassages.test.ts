import { buildEarthquake } from '@farol/core/test';
import {
  askQuestion,
  buildCollection,
  STALE_TIME,
} from '../../../test/askQuestion';

async function getAnswer(earthquakes) {
  const { answer } = await askQuestion('was there an earthquake?', {
    collections: { earthquakes },
  });
  return answer;
}

test('a recent earthquake is listed with its magnitude and distance', async () => {
  expect(await getAnswer(buildCollection([buildEarthquake()]))).toMatch(
    /magnitude 4\.2, NW Coimbra, [\d.]+\skm from Coimbra, felt/,
  );
});

test('an earthquake in the Azores is not listed for the mainland', async () => {
  const earthquake = buildEarthquake({ lat: 38.7, lon: -27.2 });

  expect(await getAnswer(buildCollection([earthquake]))).toMatch(
    /^No earthquake/,
  );
});

test.each([
  ['a stale', buildCollection([], STALE_TIME)],
  ['an absent', null],
])(
  '%s list is not reported as no earthquakes',
  async (_description, earthquakes) => {
    expect(await getAnswer(earthquakes)).toMatch(
      /^I have no up-to-date list of earthquakes/,
    );
  },
);
