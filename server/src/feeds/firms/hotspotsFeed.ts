import { MINUTE_MS } from '@farol/core';
import {
  storeHotspotSnapshot,
  type HotspotSnapshot,
} from '../../wildfire/hotspotQueries';
import type { Feed, FeedReadContext, ParsedFeed } from '../feed';
import { MEBIBYTE } from '../providerClient';
import { readIndependentFiles } from '../readIndependentFiles';
import { parseHotspots } from './parseHotspots';

const BASE_URL = 'https://firms.modaps.eosdis.nasa.gov/data/active_fire';

/** The worldwide files are the only keyless ones that cover all of the Azores. */
export const FIRMS_URLS = {
  noaa20: `${BASE_URL}/noaa-20-viirs-c2/csv/J1_VIIRS_C2_Global_24h.csv`,
  noaa21: `${BASE_URL}/noaa-21-viirs-c2/csv/J2_VIIRS_C2_Global_24h.csv`,
};

async function readSatellite(
  { providerClient, signal }: FeedReadContext,
  satellite: keyof typeof FIRMS_URLS,
): Promise<ParsedFeed<HotspotSnapshot>> {
  const { body } = await providerClient.sendRequest({
    url: FIRMS_URLS[satellite],
    maxByteCount: 64 * MEBIBYTE,
    signal,
  });
  const { data: hotspots, invalidItems } = await parseHotspots(body);
  return { data: { satellite, hotspots }, invalidItems };
}

/** A satellite whose file fails keeps its stored hotspots. */
export const firmsHotspotsFeed: Feed<HotspotSnapshot[]> = {
  id: 'firms-hotspots',
  intervalMs: 15 * MINUTE_MS,
  timeoutMs: 5 * MINUTE_MS,
  readData: context =>
    readIndependentFiles(['noaa20', 'noaa21'], satellite =>
      readSatellite(context, satellite),
    ),
  async storeData({ transaction, now }, snapshots) {
    for (const snapshot of snapshots) {
      await storeHotspotSnapshot(transaction, snapshot, now);
    }
  },
};
