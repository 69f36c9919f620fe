import type { FastifyInstance } from 'fastify';
import { closeContext, type ServerContext } from './context';
import { createServer } from './createServer';
import { scheduleFeeds } from './feeds/scheduleFeeds';
import { schedulePurge } from './jobs/schedulePurge';
import { startNotificationWorkers } from './notifications/notificationWorkers';
import { FEEDS } from './registry';

export interface Application {
  server: FastifyInstance;
  /** Starts the API, the worker or both, according to PROCESS_ROLE. */
  start(): Promise<void>;
  /** Drains requests and jobs, then closes the context. */
  stop(): Promise<void>;
}

export function createApplication(context: ServerContext): Application {
  const { HOST, PORT, PROCESS_ROLE } = context.config;
  const server = createServer(context);
  return {
    server,
    async start() {
      if (PROCESS_ROLE !== 'worker') {
        await server.listen({ host: HOST, port: PORT });
      }
      if (PROCESS_ROLE !== 'api') {
        await startNotificationWorkers(context);
        await scheduleFeeds(context, FEEDS);
        await schedulePurge(context);
      }
    },
    async stop() {
      await server.close();
      await closeContext(context);
    },
  };
}
