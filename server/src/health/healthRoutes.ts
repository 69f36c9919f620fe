import { SECOND_MS, timestampSchema } from '@farol/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { describeError } from '../describeError';
import type { Feed } from '../feeds/feed';
import { listFeedStates } from '../feeds/feedState';

/** A feed is stale when it has missed this many reads. */
const STALE_INTERVAL_COUNT = 3;

const feedHealthSchema = z.object({
  id: z.string(),
  fetchedAt: timestampSchema.nullable(),
  ageSeconds: z.number().nullable(),
  isStale: z.boolean(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded', 'down']),
  database: z.enum(['up', 'down']),
  feeds: z.array(feedHealthSchema),
});
type Health = z.infer<typeof healthSchema>;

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

export function registerHealthRoutes(
  server: FastifyInstance,
  context: ServerContext,
  feeds: Feed[],
): void {
  const schema = {
    summary: 'Database state and the age of each feed',
    response: { 200: healthSchema, 503: healthSchema },
  };
  server.get('/health', { schema }, async (request, reply): Promise<Health> => {
    reply.header('cache-control', 'no-store');
    try {
      const feedHealth = await listFeedHealth(context, feeds);
      return {
        status: feedHealth.some(feed => feed.isStale) ? 'degraded' : 'ok',
        database: 'up',
        feeds: feedHealth,
      };
    } catch (error) {
      request.log.error(
        { reason: describeError(error) },
        'health query failed',
      );
      reply.code(503);
      return { status: 'down', database: 'down', feeds: [] };
    }
  });
}
