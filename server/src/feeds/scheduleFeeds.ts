import { MINUTE_MS, SECOND_MS } from '@farol/core';
import type { ServerContext } from '../context';
import type { Feed } from './feed';
import { findFeedState, type FeedState } from './feedState';
import { ingestFeed } from './ingestFeed';

const EVERY_MINUTE = '* * * * *';
/** Ticks are not exactly a minute apart; without a tolerance a feed would skip every second one. */
const TICK_TOLERANCE_MS = 30 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const STORE_TIMEOUT_MS = MINUTE_MS;

export function isFeedDue(
  { intervalMs }: Pick<Feed, 'intervalMs'>,
  state: FeedState | undefined,
  now: Date,
): boolean {
  if (!state) {
    return true;
  }
  const delayMs =
    state.lastError === null
      ? intervalMs
      : Math.min(intervalMs, MAX_RETRY_DELAY_MS);
  return (
    Math.abs(now.getTime() - state.attemptedAt.getTime()) >=
    delayMs - TICK_TOLERANCE_MS
  );
}

/** Checks each feed at start-up and then every minute, and reads it when it is due. */
export async function scheduleFeeds(
  context: ServerContext,
  feeds: Feed[],
): Promise<void> {
  const { jobQueue, database, clock } = context;
  for (const feed of feeds) {
    const name = `feed-${feed.id}`;
    // The policy allows one active and one queued job, so a slow provider causes no backlog.
    await jobQueue.createQueue(name, {
      name,
      policy: 'stately',
      retryLimit: 0,
      expireInSeconds: Math.ceil(
        (feed.timeoutMs + STORE_TIMEOUT_MS) / SECOND_MS,
      ),
    });
    await jobQueue.schedule(name, EVERY_MINUTE);
    await jobQueue.send(name, {});
    await jobQueue.work(name, async () => {
      if (
        isFeedDue(feed, await findFeedState(database, feed.id), clock.now())
      ) {
        await ingestFeed(context, feed);
      }
    });
  }
}
