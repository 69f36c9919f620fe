import { hash, timingSafeEqual } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { Gauge, Registry } from 'prom-client';
import type { ServerContext } from '../context';
import type { Feed } from '../feeds/feed';
import { HttpError } from '../http/errors';
import { getQueueStatistics } from '../notifications/queueStatistics';
import { listFeedHealth } from './feedHealth';

/** Every value comes from PostgreSQL, so any API process reports on the whole deployment. */
async function collectMetrics(
  context: ServerContext,
  feeds: Feed[],
): Promise<Registry> {
  const registry = new Registry();
  const createGauge = (
    name: string,
    help: string,
    labelNames: string[] = [],
  ): Gauge =>
    new Gauge({
      name: `farol_${name}`,
      help,
      labelNames,
      registers: [registry],
    });

  const feedAge = createGauge(
    'feed_age_seconds',
    'Time since the last successful read; +Inf if there was none',
    ['feed'],
  );
  const feedStale = createGauge(
    'feed_stale',
    '1 if the feed has missed three reads',
    ['feed'],
  );
  for (const { id, ageSeconds, isStale } of await listFeedHealth(
    context,
    feeds,
  )) {
    feedAge.set({ feed: id }, ageSeconds ?? Infinity);
    feedStale.set({ feed: id }, Number(isStale));
  }

  const queue = await getQueueStatistics(context.database);
  createGauge(
    'notification_queue_depth',
    'Jobs that are queued, running or waiting for a retry',
  ).set(queue.pendingJobCount);
  createGauge(
    'notification_failed_jobs',
    'Jobs that have used all their retries',
  ).set(queue.failedJobCount);
  createGauge(
    'notification_delivery_delay_seconds',
    'Longest time from enqueue to gateway in the last five minutes',
  ).set(queue.deliveryDelaySeconds);
  return registry;
}

function isEqualInConstantTime(first: string, second: string): boolean {
  return timingSafeEqual(
    hash('sha256', first, 'buffer'),
    hash('sha256', second, 'buffer'),
  );
}

/** Without METRICS_TOKEN the route does not exist. */
export function registerMetricsRoutes(
  server: FastifyInstance,
  context: ServerContext,
  feeds: Feed[],
): void {
  const { METRICS_TOKEN } = context.config;
  if (!METRICS_TOKEN) {
    return;
  }
  server.get(
    '/metrics',
    { schema: { summary: 'Prometheus metrics' } },
    async (request, reply) => {
      if (
        !isEqualInConstantTime(
          request.headers.authorization ?? '',
          `Bearer ${METRICS_TOKEN}`,
        )
      ) {
        throw new HttpError(
          401,
          'unauthorized',
          'Authorization must be "Bearer <METRICS_TOKEN>"',
        );
      }
      const registry = await collectMetrics(context, feeds);
      reply.type(registry.contentType).header('cache-control', 'no-store');
      return registry.metrics();
    },
  );
}
