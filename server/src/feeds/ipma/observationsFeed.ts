import { MINUTE_MS, SECOND_MS } from '@farol/core';
import {
  upsertWeatherItems,
  type ObservationContent,
} from '../../weather/weatherQueries';
import type { Feed } from '../feed';
import { MEBIBYTE } from '../providerClient';
import { readDocument } from '../readDocument';
import { parseObservations } from './parseObservations';

export const IPMA_OBSERVATIONS_URL =
  'https://api.ipma.pt/open-data/observation/meteorology/stations/obs-surface.geojson';

export const ipmaObservationsFeed: Feed<ObservationContent[]> = {
  id: 'ipma-observations',
  intervalMs: 30 * MINUTE_MS,
  timeoutMs: 30 * SECOND_MS,
  readData: async context =>
    parseObservations(
      await readDocument(context, {
        url: IPMA_OBSERVATIONS_URL,
        maxByteCount: 10 * MEBIBYTE,
      }),
    ),
  storeData: ({ transaction, now }, observations) =>
    upsertWeatherItems(transaction, observations, now),
};
