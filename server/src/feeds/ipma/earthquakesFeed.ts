import { MINUTE_MS } from '@farol/core';
import {
  replaceEarthquakes,
  type EarthquakeContent,
} from '../../earthquakes/earthquakeQueries';
import type { Feed } from '../feed';
import { MEBIBYTE } from '../providerClient';
import { readDocument } from '../readDocument';
import { parseEarthquakes } from './parseEarthquakes';

export const IPMA_EARTHQUAKE_URLS = {
  azores: 'https://api.ipma.pt/open-data/observation/seismic/3.json',
  mainlandAndMadeira:
    'https://api.ipma.pt/open-data/observation/seismic/7.json',
};

/** The read fails if either catalogue does, so that `fetchedAt` holds for every region. */
export const ipmaEarthquakesFeed: Feed<EarthquakeContent[]> = {
  id: 'ipma-earthquakes',
  intervalMs: 10 * MINUTE_MS,
  timeoutMs: MINUTE_MS,
  async readData(context) {
    const catalogues = await Promise.all(
      Object.values(IPMA_EARTHQUAKE_URLS).map(async url =>
        parseEarthquakes(
          await readDocument(context, { url, maxByteCount: 8 * MEBIBYTE }),
        ),
      ),
    );
    return {
      data: catalogues.flatMap(catalogue => catalogue.data),
      invalidItems: catalogues.flatMap(catalogue => catalogue.invalidItems),
    };
  },
  storeData: ({ transaction, now }, earthquakes) =>
    replaceEarthquakes(transaction, earthquakes, now),
};
