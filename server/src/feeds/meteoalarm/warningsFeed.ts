import { MINUTE_MS, SECOND_MS } from '@farol/core';
import { reconcileWarnings } from '../../warnings/reconcileWarnings';
import {
  loadSnapshots,
  saveSnapshot,
  updateSnapshotFetchTime,
} from '../../warnings/snapshotQueries';
import type { Feed } from '../feed';
import { MEBIBYTE } from '../providerClient';
import { readDocumentIfModified } from '../readDocument';
import { mergeMessages } from './mergeMessages';
import {
  parseMeteoAlarmWarnings,
  type MeteoAlarmResponse,
} from './parseWarnings';

const FEED_ID = 'meteoalarm-warnings';
export const METEOALARM_WARNINGS_URL =
  'https://feeds.meteoalarm.org/api/v1/warnings/feeds-portugal';

export const meteoAlarmWarningsFeed: Feed<MeteoAlarmResponse> = {
  id: FEED_ID,
  intervalMs: MINUTE_MS,
  timeoutMs: 20 * SECOND_MS,
  readData: context =>
    readDocumentIfModified(
      context,
      { url: METEOALARM_WARNINGS_URL, maxByteCount: 10 * MEBIBYTE },
      parseMeteoAlarmWarnings,
    ),
  async storeData(context, { messages, unreadableRows }) {
    const { meteoAlarm } = await loadSnapshots(context.transaction);
    const rows = mergeMessages(meteoAlarm?.rows ?? [], messages, context.now);
    await saveSnapshot(
      context.transaction,
      FEED_ID,
      { rows, unreadableRows },
      context.now,
    );
    await reconcileWarnings(context);
  },
  async confirmData(context) {
    await updateSnapshotFetchTime(context.transaction, FEED_ID, context.now);
    await reconcileWarnings(context);
  },
};
