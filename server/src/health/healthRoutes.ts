import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { describeError } from '../describeError';
import type { Feed } from '../feeds/feed';
import { feedHealthSchema, listFeedHealth } from './feedHealth';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded', 'down']),
  database: z.enum(['up', 'down']),
  feeds: z.array(feedHealthSchema),
});
type Health = z.infer<typeof healthSchema>;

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
