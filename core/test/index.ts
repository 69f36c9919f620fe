import type {
  Clock,
  Forecast,
  Observation,
  WarningCollection,
  WarningItem,
} from '../src';

export * from './compass';
export * from './device';
export * from './places';
export * from './wildfire';

/** The instant at which tests run unless they set another. */
export const TEST_TIME = '2026-11-21T07:12:00.000Z';

export interface FakeClock extends Clock {
  setTime(timestamp: string): void;
  advanceTime(durationMs: number): void;
}

export function createFakeClock(initialTimestamp = TEST_TIME): FakeClock {
  let timeMs = Date.parse(initialTimestamp);
  return {
    now: () => new Date(timeMs),
    setTime(timestamp) {
      timeMs = Date.parse(timestamp);
    },
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}

/** By default an orange rain warning for Coimbra that is active at `TEST_TIME`. */
export function buildWarning(
  overrides: Partial<WarningItem> = {},
): WarningItem {
  return {
    id: 'warning-1',
    hazard: 'rain',
    level: 'orange',
    areaCode: 'CBR',
    startTime: '2026-11-21T06:00:00.000Z',
    endTime: '2026-11-21T18:00:00.000Z',
    text: 'Chuva forte.',
    englishText: null,
    issuedAt: null,
    sourceId: 'ipma',
    fetchedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildWarningCollection(
  overrides: Partial<WarningCollection> = {},
): WarningCollection {
  return {
    items: [],
    fetchedAt: TEST_TIME,
    incompleteAreaCodes: [],
    ...overrides,
  };
}

export function buildObservation(
  overrides: Partial<Observation> = {},
): Observation {
  return {
    type: 'observation',
    id: 'station-1',
    name: 'Coimbra (Aeródromo)',
    lat: 40.158,
    lon: -8.469,
    observedAt: '2026-11-21T07:00:00.000Z',
    temperatureCelsius: 14.2,
    humidityPercent: 90,
    windSpeedKmh: 22,
    windDirection: 'SW',
    precipitationMm: 4.1,
    sourceId: 'ipma',
    fetchedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildForecast(overrides: Partial<Forecast> = {}): Forecast {
  return {
    type: 'forecast',
    id: '1060300',
    name: 'Coimbra',
    lat: 40.208,
    lon: -8.419,
    days: ['2026-11-21', '2026-11-22'].map(date => ({
      date,
      condition: 'rain',
      minCelsius: 11,
      maxCelsius: 17,
      precipitationPercent: 95,
    })),
    sourceId: 'ipma',
    fetchedAt: TEST_TIME,
    ...overrides,
  };
}
