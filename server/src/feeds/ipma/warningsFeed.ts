import { MINUTE_MS, SECOND_MS } from '@farol/core';
import { reconcileWarnings } from '../../warnings/reconcileWarnings';
import {
  saveSnapshot,
  updateSnapshotFetchTime,
} from '../../warnings/snapshotQueries';
import type { WarningSnapshot } from '../../warnings/warningRow';
import type { Feed } from '../feed';
import { MEBIBYTE } from '../providerClient';
import { readDocumentIfModified } from '../readDocument';
import { parseIpmaWarnings } from './parseWarnings';

const FEED_ID = 'ipma-warnings';
export const IPMA_WARNINGS_URL =
  'https://api.ipma.pt/open-data/forecast/warnings/warnings_www.json';

export const ipmaWarningsFeed: Feed<WarningSnapshot> = {
  id: FEED_ID,
  intervalMs: MINUTE_MS,
  timeoutMs: 20 * SECOND_MS,
  readData: context =>
    readDocumentIfModified(
      context,
      { url: IPMA_WARNINGS_URL, maxByteCount: 2 * MEBIBYTE },
      parseIpmaWarnings,
    ),
  async storeData(context, snapshot) {
    await saveSnapshot(context.transaction, FEED_ID, snapshot, context.now);
    await reconcileWarnings(context);
  },
  async confirmData(context) {
    await updateSnapshotFetchTime(context.transaction, FEED_ID, context.now);
    await reconcileWarnings(context);
  },
};
