import { getMunicipalityArea } from '@farol/core';
import {
  buildFireRisk,
  buildForecast,
  buildWarning,
  buildWarningCollection,
  TEST_TIME,
} from '@farol/core/test';
import type { AnswerRequest } from '../src/assistant/composeAnswer';
import type { HazardData } from '../src/assistant/hazardData';

/** By default Coimbra has an active orange rain warning, an upcoming red one, a very high fire risk and no fires. */
export function buildHazardData(
  overrides: Partial<HazardData> = {},
): HazardData {
  const upcomingWarning = buildWarning({
    id: 'warning-2',
    level: 'red',
    startTime: '2026-11-21T18:00:00.000Z',
    endTime: '2026-11-22T03:00:00.000Z',
  });
  return {
    warnings: buildWarningCollection({
      items: [buildWarning(), upcomingWarning],
    }),
    weather: { items: [buildForecast()], fetchedAt: TEST_TIME },
    fireRisks: {
      items: [buildFireRisk({ riskClass: 4 })],
      fetchedAt: TEST_TIME,
    },
    incidents: { items: [], fetchedAt: TEST_TIME },
    hotspots: { items: [], fetchedAt: TEST_TIME },
    earthquakes: { items: [], fetchedAt: TEST_TIME },
    ...overrides,
  };
}

/** By default the first message of an English-speaking user in Coimbra. */
export function buildAnswerRequest(
  text: string,
  overrides: Partial<AnswerRequest> = {},
): AnswerRequest {
  return {
    text,
    previousTexts: [],
    language: 'en',
    attachedItemIds: [],
    area: getMunicipalityArea('0603'),
    hazardData: buildHazardData(),
    now: new Date(TEST_TIME),
    ...overrides,
  };
}
