import { MINUTE_MS } from '@farol/core';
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
import { assertCurrentSnapshot, parseIncidentPage } from './parseIncidentPage';
import { parseIncidents } from './parseIncidents';

export const ANEPC_INCIDENTS_URL =
  'https://services-eu1.arcgis.com/VlrHb7fn5ewYhX6y/arcgis/rest/services/OcorrenciasSite/FeatureServer/0/query';

const PAGE_SIZE = 2000;
const MAX_PAGE_COUNT = 50;

async function readAllRows(context: FeedReadContext): Promise<unknown[]> {
  let rows: unknown[] = [];
  for (let pageIndex = 0; pageIndex < MAX_PAGE_COUNT; pageIndex++) {
    const page = parseIncidentPage(
      await readDocument(context, {
        url: `${ANEPC_INCIDENTS_URL}?where=1%3D1&outFields=*&outSR=4326&f=json&resultOffset=${rows.length}&resultRecordCount=${PAGE_SIZE}`,
        maxByteCount: 8 * MEBIBYTE,
      }),
    );
    rows = rows.concat(page.rows);
    if (!page.hasNextPage) {
      return rows;
    }
  }
  throw new RangeError(
    `exceededTransferLimit is still true after ${MAX_PAGE_COUNT} pages`,
  );
}

async function readIncidents(
  context: FeedReadContext,
): Promise<ParsedFeed<IncidentSnapshot>> {
  const rows = await readAllRows(context);
  assertCurrentSnapshot(rows, context.now);
  return parseIncidents(rows, context.now);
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
