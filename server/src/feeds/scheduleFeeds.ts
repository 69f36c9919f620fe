import { MINUTE_MS, SECOND_MS } from '@farol/core';
import type { ServerContext } from '../context';
import { EVERY_MINUTE, scheduleTask } from '../jobs/scheduleTask';
import type { Feed } from './feed';
import { findFeedState, type FeedState } from './feedState';
import { ingestFeed } from './ingestFeed';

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
  const { database, clock } = context;
  for (const feed of feeds) {
    await scheduleTask(context, {
      name: `feed-${feed.id}`,
      cron: EVERY_MINUTE,
      timeoutMs: feed.timeoutMs + STORE_TIMEOUT_MS,
      async runTask() {
        const state = await findFeedState(database, feed.id);
        if (isFeedDue(feed, state, clock.now())) {
          await ingestFeed(context, feed);
        }
      },
    });
  }
}
