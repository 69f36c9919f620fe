import { getMunicipalityArea } from '@farol/core';
import {
  buildFireRisk,
  buildHotspot,
  buildIncident,
  buildWarningCollection,
  TEST_TIME,
} from '@farol/core/test';
import {
  askQuestion,
  buildCollection,
  STALE_TIME,
} from '../../test/askQuestion';

describe('warnings', () => {
  test('an attached warning is explained with its meaning and end time', async () => {
    const { answer } = await askQuestion('What does this mean?', {
      attachedItemIds: ['warning-1'],
    });

    expect(answer).toMatch(
      /^Orange warning – Rain \(Coimbra\)\. Moderate to high risk\. In force until .*18:00/,
    );
  });

  test('the end of an attached warning comes with the warning that follows it', async () => {
    const { answer } = await askQuestion('When does it end?', {
      attachedItemIds: ['warning-1'],
    });

    expect(answer).toContain('Red warning – Rain');
  });

  test('a question about the end of an attached warning gets no guide', async () => {
    const { links } = await askQuestion('When does it end?', {
      attachedItemIds: ['warning-1'],
    });

    expect(links).toEqual([]);
  });

  test('a level that is not in force is explained', async () => {
    expect((await askQuestion('what does yellow mean?')).answer).toMatch(
      /Yellow.* – A risk for activities/,
    );
  });

  test('tsunami warnings are said to be unknown', async () => {
    expect((await askQuestion('is there a tsunami warning?')).answer).toMatch(
      /^Farol does not receive tsunami warnings/,
    );
  });

  test('an attached fire is explained with the wildfire guide', async () => {
    const incident = buildIncident();

    const { answer } = await askQuestion('What does this mean?', {
      attachedItemIds: [incident.id],
      collections: { incidents: buildCollection([incident]) },
    });

    expect(answer).toMatch(/^Wildfire – Ceira.*If you see a fire/s);
  });

  test('live data is cited with its fetch time', async () => {
    expect(await askQuestion('any warnings?')).toMatchObject({
      sourceIds: ['ipma'],
      fetchTimes: { ipma: TEST_TIME },
    });
  });

  test('an attached item that has ended is said to be no longer listed', async () => {
    const { answer } = await askQuestion('What does this mean?', {
      attachedItemIds: ['ended'],
    });

    expect(answer).toContain('no longer listed');
  });

  test('"What should I do?" gives the guide of the warning in force', async () => {
    expect((await askQuestion('What should I do?')).links).toEqual([
      { type: 'guide', guideId: 'rain' },
    ]);
  });

  test('a question about tomorrow omits a warning that ends today', async () => {
    const { answer } = await askQuestion('any warnings tomorrow?');

    expect(answer.match(/\w+ warning –/g)).toEqual(['Red warning –']);
  });

  test("a named town replaces the user's area", async () => {
    expect((await askQuestion('any warnings in lisbon?')).answer).toMatch(
      /^No warning has been issued for Lisboa/,
    );
  });

  test.each([
    { fetchedAt: null },
    { fetchedAt: STALE_TIME },
    { incompleteAreaCodes: ['CBR'] },
  ])(
    'an empty list with %j is not reported as no warnings',
    async overrides => {
      const { answer } = await askQuestion('any warnings?', {
        collections: { warnings: buildWarningCollection(overrides) },
      });

      expect(answer).toMatch(/^I have no complete, up-to-date list/);
    },
  );

  test('without an area the answer asks for one', async () => {
    expect(
      (await askQuestion('any warnings?', { area: null })).answer,
    ).toContain('Name a municipality');
  });
});

describe('fires', () => {
  const QUESTION = 'is there a fire near me?';

  test('a nearby fire is listed with its status', async () => {
    const { answer } = await askQuestion(QUESTION, {
      collections: { incidents: buildCollection([buildIncident()]) },
    });

    expect(answer).toContain('Wildfire – Ceira, Coimbra. In progress.');
  });

  test('a long list is cut to five fires and a count of the others', async () => {
    const incidents = Array.from({ length: 500 }, (_value, index) =>
      buildIncident({ id: `fire-${index}` }),
    );

    const { answer } = await askQuestion(QUESTION, {
      collections: { incidents: buildCollection(incidents) },
    });

    expect(answer).toMatch(/:(\n• Wildfire.*){5}\n• And 495 more\./);
  });

  test('a stale empty list is not reported as no fires', async () => {
    const { answer } = await askQuestion(QUESTION, {
      collections: { incidents: buildCollection([], STALE_TIME) },
    });

    expect(answer).toMatch(/^I have no up-to-date list of fires/);
  });

  test('an attached fire with stale data is said not to be up to date', async () => {
    const incident = buildIncident({ fetchedAt: STALE_TIME });

    const { answer } = await askQuestion('What does this mean?', {
      attachedItemIds: [incident.id],
      collections: { incidents: buildCollection([incident], STALE_TIME) },
    });

    expect(answer).toContain('not up to date');
  });

  test('a hotspot is mentioned as unconfirmed', async () => {
    const { answer } = await askQuestion(QUESTION, {
      collections: { hotspots: buildCollection([buildHotspot()]) },
    });

    expect(answer).toContain('not a confirmed fire');
  });

  test('on an island the fires are said to be unpublished', async () => {
    expect(
      (await askQuestion(QUESTION, { area: getMunicipalityArea('3103') }))
        .answer,
    ).toContain('not published for Funchal');
  });
});

describe('fire rules', () => {
  test('a barbecue at very high risk gets the ban', async () => {
    expect((await askQuestion('may I have a barbecue?')).answer).toMatch(
      /The law at this risk:\n• Barbecues.*Banned/,
    );
  });

  test.each([[[buildFireRisk({ riskClass: 1 })]], [[]]])(
    'a low or unknown risk still gets the strictest rule',
    async fireRisks => {
      const { answer } = await askQuestion('is a barbecue allowed?', {
        collections: { fireRisks: buildCollection(fireRisks) },
      });

      expect(answer).toMatch(
        /^I cannot give you an all-clear.*very high and maximum risk:\n• Barbecues/s,
      );
    },
  );

  test('a weekend gets the rules of its highest class', async () => {
    const fireRisks = buildCollection([
      buildFireRisk({ date: '2026-11-21', riskClass: 2 }),
      buildFireRisk({ date: '2026-11-22', riskClass: 5 }),
    ]);

    const { links } = await askQuestion('barbecue this weekend?', {
      collections: { fireRisks },
    });

    expect(links).toEqual([
      { type: 'fireRules', riskClass: 5, date: '2026-11-22' },
    ]);
  });

  test('an old class is said to be possibly outdated', async () => {
    const fireRisk = buildFireRisk({ fetchedAt: '2026-11-20T12:00:00.000Z' });

    const { answer } = await askQuestion('fire risk?', {
      collections: { fireRisks: buildCollection([fireRisk]) },
    });

    expect(answer).toContain('may be outdated');
  });

  test('the search selects the rule of the named activity', async () => {
    const { answer } = await askQuestion('can I use a chainsaw today?');

    expect(answer.match(/^• [\w ]+/gm)).toEqual(['• Brush cutters']);
  });
});

describe('guidance', () => {
  test('the search adds the guide section that matches the question', async () => {
    expect(
      (await askQuestion('how long does food keep in a power cut?')).answer,
    ).toContain('A shut fridge keeps food cold');
  });

  test("a named animal gives that animal's steps", async () => {
    expect(
      (await askQuestion('how do I treat a weever sting?')).answer,
    ).toMatch(/Weever fish.*\n1\. /);
  });

  test('an unnamed animal gives no steps', async () => {
    expect((await askQuestion('how do I treat this sting?')).answer).toMatch(
      /^The treatment depends on the animal/,
    );
  });

  test('the phone numbers are 112, the health line and the poison centre', async () => {
    expect((await askQuestion('which number do I call?')).answer).toMatch(
      /112.*808 24 24 24.*800 250 250/s,
    );
  });

  test('a hazard question that only hints at a topic gets the guide first', async () => {
    const { links } = await askQuestion(
      'we only have a fireplace, how do we stay warm in the cold?',
    );

    expect(links[0]).toEqual({ type: 'guide', guideId: 'cold' });
  });

  test('a question about the time of something unknown gets no warnings', async () => {
    expect((await askQuestion('when does the market open?')).sourceIds).toEqual(
      [],
    );
  });

  test('without grounds the answer says so and cites nothing', async () => {
    expect(await askQuestion('who won the match?')).toMatchObject({
      answer: expect.stringMatching(/^I have no source/),
      sourceIds: [],
    });
  });
});
