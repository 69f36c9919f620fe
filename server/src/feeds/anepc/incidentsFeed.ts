import { DAY_MS, getAgeMs, getLocalDateTime, MINUTE_MS } from '@farol/core';
import { isIncidentActive } from '@farol/core/wildfire';
import { publishWildfires } from '../../notifications/publishWildfires';
import {
  listIncidents,
  replaceIncidents,
  type IncidentSnapshot,
} from '../../wildfire/incidentQueries';
import type {
  Feed,
  FeedReadContext,
  FeedStoreContext,
  ParsedFeed,
} from '../feed';
import { MEBIBYTE } from '../providerClient';
import { readDocument } from '../readDocument';
import { parseIncidents, type IncidentPage } from './parseIncidents';

export const ANEPC_INCIDENTS_URL =
  'https://services-eu1.arcgis.com/VlrHb7fn5ewYhX6y/arcgis/rest/services/OcorrenciasSite/FeatureServer/0/query';

const PAGE_SIZE = 2000;
const MAX_PAGE_COUNT = 50;
const MAX_SNAPSHOT_AGE_MS = 30 * MINUTE_MS;
/** An older entry is one that ANEPC never closed. */
const MAX_ENTRY_AGE_MS = 30 * DAY_MS;

/** The service can respond with the same frozen snapshot for hours. */
function assertCurrentSnapshot(
  { rowCount, snapshotClockTimeMs }: IncidentPage,
  now: Date,
): void {
  if (rowCount === 0) {
    throw new Error(
      'features is empty, but ANEPC always has open incidents of some nature',
    );
  }
  const { date, time } = getLocalDateTime(now, 'Europe/Lisbon');
  if (
    Date.parse(`${date}T${time}Z`) - snapshotClockTimeMs >
    MAX_SNAPSHOT_AGE_MS
  ) {
    const snapshotTime = new Date(snapshotClockTimeMs)
      .toISOString()
      .slice(0, 16);
    throw new Error(
      `response is stale: DataDosDados is ${snapshotTime} at ${date}T${time} Lisbon time`,
    );
  }
}

async function readPages(context: FeedReadContext): Promise<IncidentPage[]> {
  const pages: IncidentPage[] = [];
  let offset = 0;
  while (pages.length < MAX_PAGE_COUNT) {
    const page = parseIncidents(
      await readDocument(context, {
        url: `${ANEPC_INCIDENTS_URL}?where=1%3D1&outFields=*&outSR=4326&f=json&resultOffset=${offset}&resultRecordCount=${PAGE_SIZE}`,
        maxByteCount: 8 * MEBIBYTE,
      }),
    );
    if (offset === 0) {
      assertCurrentSnapshot(page, context.now);
    }
    pages.push(page);
    if (!page.hasNextPage) {
      return pages;
    }
    offset += page.rowCount;
  }
  throw new RangeError(
    `exceededTransferLimit is still true after ${MAX_PAGE_COUNT} pages`,
  );
}

async function readIncidents(
  context: FeedReadContext,
): Promise<ParsedFeed<IncidentSnapshot>> {
  const pages = await readPages(context);
  return {
    data: {
      incidents: pages
        .flatMap(page => page.incidents)
        .filter(
          ({ startedAt }) =>
            getAgeMs(startedAt, context.now) <= MAX_ENTRY_AGE_MS,
        ),
      unreadableIds: pages.flatMap(page => page.unreadableIds),
    },
    invalidItems: pages.flatMap(page => page.invalidItems),
  };
}

async function storeIncidents(
  context: FeedStoreContext,
  snapshot: IncidentSnapshot,
): Promise<void> {
  const { transaction, now } = context;
  await replaceIncidents(transaction, snapshot, now);
  const activeWildfires = (await listIncidents(transaction)).filter(
    incident => incident.hazard === 'fire' && isIncidentActive(incident, now),
  );
  await publishWildfires(context, activeWildfires);
}

export const anepcIncidentsFeed: Feed<IncidentSnapshot> = {
  id: 'anepc-incidents',
  intervalMs: 2 * MINUTE_MS,
  timeoutMs: MINUTE_MS,
  readData: readIncidents,
  storeData: storeIncidents,
};
