import { setUpEnvironment } from '../../test/setUpEnvironment';
import { IPMA_FORECAST_BASE_URL } from '../feeds/ipma/forecastsFeed';
import { IPMA_OBSERVATIONS_URL } from '../feeds/ipma/observationsFeed';

const environment = setUpEnvironment();
const FORECAST_BODY = {
  data: [
    {
      forecastDate: '2026-11-21',
      tMin: '10.9',
      tMax: '17.3',
      precipitaProb: '78.0',
      idWeatherType: 9,
    },
  ],
};

async function ingestObservations(...propertyOverrides) {
  const features = propertyOverrides.map(overrides => ({
    geometry: { coordinates: [-8.47, 40.16] },
    properties: {
      idEstacao: 1,
      localEstacao: 'Coimbra',
      time: '2026-11-21T07:00:00',
      temperatura: 14,
      ...overrides,
    },
  }));
  environment.provider.setResponse(IPMA_OBSERVATIONS_URL, { features });
  await environment.ingestFeed('ipma-observations');
  return (await environment.getJson('/weather')).items;
}

test('a station is served with its latest hour that has a temperature', async () => {
  const items = await ingestObservations(
    { time: '2026-11-21T06:00:00', temperatura: 13 },
    { temperatura: -99 },
    { time: '2026-11-21T05:00:00', temperatura: 12 },
  );

  expect(items).toMatchObject([
    { observedAt: '2026-11-21T06:00:00.000Z', temperatureCelsius: 13 },
  ]);
});

test('a measurement of -99 is served as null', async () => {
  expect(await ingestObservations({ humidade: -99 })).toMatchObject([
    { humidityPercent: null },
  ]);
});

test('a location that fails keeps its stored forecast', async () => {
  environment.provider.setResponse(
    `${IPMA_FORECAST_BASE_URL}/1060300.json`,
    FORECAST_BODY,
  );
  await environment.ingestFeed('ipma-forecasts');
  environment.provider.setResponse(
    `${IPMA_FORECAST_BASE_URL}/1060300.json`,
    '',
    503,
  );
  environment.provider.setResponse(
    `${IPMA_FORECAST_BASE_URL}/1080500.json`,
    FORECAST_BODY,
  );

  await environment.ingestFeed('ipma-forecasts');

  expect((await environment.getJson('/weather')).items).toMatchObject([
    { name: 'Coimbra', days: [{ condition: 'rain', minCelsius: 11 }] },
    { name: 'Faro' },
  ]);
});

test('the forecast read fails when every location fails', async () => {
  expect(await environment.ingestFeed('ipma-forecasts')).toMatchObject({
    status: 'failed',
  });
});
