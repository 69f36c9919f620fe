import { SECOND_MS, timestampSchema } from '@farol/core';
import { z } from 'zod';
import type { ServerContext } from '../context';
import type { Feed } from '../feeds/feed';
import { listFeedStates } from '../feeds/feedState';

/** A feed is stale when it has missed this many reads. */
const STALE_INTERVAL_COUNT = 3;

export const feedHealthSchema = z.object({
  id: z.string(),
  fetchedAt: timestampSchema.nullable(),
  ageSeconds: z.number().nullable(),
  isStale: z.boolean(),
});
type FeedHealth = z.infer<typeof feedHealthSchema>;

export async function listFeedHealth(
  { database, clock }: ServerContext,
  feeds: Feed[],
): Promise<FeedHealth[]> {
  const states = await listFeedStates(database);
  return feeds.map(({ id, intervalMs }) => {
    const fetchedAt = states.find(state => state.feedId === id)?.fetchedAt;
    if (!fetchedAt) {
      return { id, fetchedAt: null, ageSeconds: null, isStale: true };
    }
    const ageMs = clock.now().getTime() - fetchedAt.getTime();
    return {
      id,
      fetchedAt: fetchedAt.toISOString(),
      ageSeconds: Math.round(ageMs / SECOND_MS),
      isStale: ageMs > STALE_INTERVAL_COUNT * intervalMs,
    };
  });
}
