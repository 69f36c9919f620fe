import type { ServerContext } from '../context';
import { acquireLock } from '../database/acquireLock';
import { notifyChannel } from '../database/notifyChannel';
import { describeError } from '../describeError';
import { runWithTimeout } from '../runWithTimeout';
import type { Feed, FeedReadResult } from './feed';
import {
  findFeedState,
  recordFeedFailure,
  recordFeedSuccess,
} from './feedState';
import type { CacheValidators } from './providerClient';
import { providerTextSchema } from './providerSchemas';

/** NOTIFY channel that carries the id of a feed after each read, failed ones included. */
export const FEED_READ_CHANNEL = 'feed_read';

export type IngestResult =
  | { status: 'stored' | 'notModified' | 'superseded' }
  | { status: 'failed'; reason: string };

const MAX_LOGGED_ROW_COUNT = 5;

async function readFeed(
  context: ServerContext,
  feed: Feed,
  validators: CacheValidators,
  now: Date,
): Promise<FeedReadResult<unknown>> {
  const logger = context.logger.child({ feedId: feed.id });
  const { database, providerClient, shutdownController } = context;
  const result = await runWithTimeout(
    feed.timeoutMs,
    shutdownController.signal,
    signal =>
      feed.readData({
        database,
        providerClient,
        signal,
        validators,
        logger,
        now,
      }),
  );
  if (result !== 'notModified' && result.invalidItems.length > 0) {
    // Row values are not logged: they can hold street addresses.
    const reasons = result.invalidItems
      .slice(0, MAX_LOGGED_ROW_COUNT)
      .map(({ reason }) => reason);
    logger.warn(
      { rowCount: result.invalidItems.length, reasons },
      'invalid rows skipped',
    );
  }
  return result;
}

async function readAndStoreFeed(
  context: ServerContext,
  feed: Feed,
  now: Date,
): Promise<IngestResult> {
  const { database, jobQueue } = context;
  const storedValidators =
    (await findFeedState(database, feed.id))?.validators ?? {};
  const result = await readFeed(context, feed, storedValidators, now);

  return database.transaction().execute(async transaction => {
    await acquireLock(transaction, `feed:${feed.id}`);
    const latestFetchedAt = (await findFeedState(transaction, feed.id))
      ?.fetchedAt;
    if (
      latestFetchedAt &&
      latestFetchedAt > now &&
      latestFetchedAt <= context.clock.now()
    ) {
      // Another worker started a read after this one and has already stored it.
      return { status: 'superseded' };
    }
    if (result === 'notModified') {
      await feed.confirmData?.({ transaction, jobQueue, now });
      await recordFeedSuccess(transaction, feed.id, now, storedValidators);
    } else {
      await feed.storeData({ transaction, jobQueue, now }, result.data);
      if (result.partialFailureReason) {
        return { status: 'failed', reason: result.partialFailureReason };
      }
      await recordFeedSuccess(
        transaction,
        feed.id,
        now,
        result.validators ?? {},
      );
    }
    await notifyChannel(transaction, FEED_READ_CHANNEL, feed.id);
    return { status: result === 'notModified' ? 'notModified' : 'stored' };
  });
}

/** Reads a feed once and stores it in one transaction. Rejects only if the database is unreachable. */
export async function ingestFeed(
  context: ServerContext,
  feed: Feed,
): Promise<IngestResult> {
  const now = context.clock.now();
  const result = await readAndStoreFeed(context, feed, now).catch(
    (error): IngestResult => ({
      status: 'failed',
      reason: describeError(error),
    }),
  );
  // A read that a shutdown aborted is not recorded, so that the feed is due at the next start-up.
  if (
    result.status === 'failed' &&
    !context.shutdownController.signal.aborted
  ) {
    const reason = providerTextSchema.parse(result.reason);
    context.logger.warn({ feedId: feed.id, reason }, 'feed read failed');
    await recordFeedFailure(context.database, feed.id, now, reason);
    await notifyChannel(context.database, FEED_READ_CHANNEL, feed.id);
  }
  return result;
}
