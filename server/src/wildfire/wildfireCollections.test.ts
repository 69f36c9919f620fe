import { DAY_MS } from '@farol/core';
import { buildFireRisk, buildHotspot } from '@farol/core/test';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import {
  toFirmsFile,
  toIpmaFireRiskFile,
} from '../../test/wildfireWireFormats';
import { FIRMS_URLS } from '../feeds/firms/hotspotsFeed';
import { IPMA_FIRE_RISK_BASE_URL } from '../feeds/ipma/fireRisksFeed';

const environment = setUpEnvironment();

/** Each argument is the date and class of one day's file. The remaining files fail. */
async function ingestFireRisks(...days) {
  for (const dayIndex of [0, 1, 2]) {
    const day = days[dayIndex];
    environment.provider.setResponse(
      `${IPMA_FIRE_RISK_BASE_URL}/rcm-d${dayIndex}.json`,
      day ? toIpmaFireRiskFile(day.date, { '0603': day.riskClass }) : '<html>',
    );
  }
  await environment.ingestFeed('ipma-fire-risks');
  return (await environment.getJson('/fire-risks')).items;
}

async function ingestHotspots(noaa20Body, noaa21Body) {
  environment.provider.setResponse(FIRMS_URLS.noaa20, noaa20Body);
  environment.provider.setResponse(FIRMS_URLS.noaa21, noaa21Body);
  await environment.ingestFeed('firms-hotspots');
  return (await environment.getJson('/hotspots')).items;
}

test("today's file prevails when two files have the same date", async () => {
  const items = await ingestFireRisks(
    { date: '2026-11-21', riskClass: 5 },
    { date: '2026-11-21', riskClass: 2 },
  );

  expect(items).toEqual([buildFireRisk({ riskClass: 5 })]);
});

test('a day whose file fails keeps its stored class', async () => {
  const today = { date: '2026-11-21', riskClass: 3 };
  const tomorrow = { date: '2026-11-22', riskClass: 4 };
  await ingestFireRisks(today, tomorrow);

  expect(await ingestFireRisks(today)).toMatchObject([today, tomorrow]);
});

test('the class of a past day is deleted', async () => {
  await ingestFireRisks({ date: '2026-11-21', riskClass: 3 });
  environment.clock.advanceTime(DAY_MS);

  expect(
    await ingestFireRisks({ date: '2026-11-22', riskClass: 4 }),
  ).toMatchObject([{ date: '2026-11-22' }]);
});

test('a satellite whose file fails keeps its stored hotspots', async () => {
  await ingestHotspots(
    toFirmsFile([buildHotspot({ lat: 40.1 })]),
    toFirmsFile([]),
  );

  const items = await ingestHotspots(
    'Service unavailable',
    toFirmsFile([buildHotspot({ lat: 40.2 })], 'N21'),
  );

  expect(items).toMatchObject([{ lat: 40.1 }, { lat: 40.2 }]);
});

test('a hotspot older than 24 hours is not served', async () => {
  const hotspots = ['07:00', '07:30'].map(time =>
    buildHotspot({ detectedAt: `2026-11-20T${time}:00.000Z` }),
  );

  expect(
    await ingestHotspots(toFirmsFile(hotspots), toFirmsFile([])),
  ).toMatchObject([{ detectedAt: '2026-11-20T07:30:00.000Z' }]);
});
