import { systemClock } from '@farol/core';
import { createApplication } from '@farol/server/src/application';
import { parseConfig } from '@farol/server/src/config';
import { openContext, type ServerContext } from '@farol/server/src/context';
import cors from '@fastify/cors';
import { createFixtureServer } from '../fixtures/createFixtureServer';
import { createFixtureState } from '../fixtures/providerFixture';
import { createDevPushGateway } from '../push/createDevPushGateway';
import { registerApiFaults } from './apiFaults';
import { registerControlRoutes } from './controlRoutes';

export interface BackendOptions {
  /** The server's settings, as environment variables. */
  settings: Record<string, string | undefined>;
  captureDirectory?: string;
  /** Reads the real providers instead of the fixture server. */
  isLive?: boolean;
}

export interface Backend {
  apiUrl: string;
  fixtureUrl: string;
  context: ServerContext;
  stop(): Promise<void>;
}

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The previous run may have stored another scenario, or used another `captureDirectory`. */
async function markAllFeedsDue({ database }: ServerContext): Promise<void> {
  await database
    .updateTable('feedState')
    .set({ attemptedAt: new Date(0) })
    .execute();
}

/** Starts the fixture server and the real API and worker, with the development switches added. */
export async function startBackend({
  settings,
  captureDirectory,
  isLive,
}: BackendOptions): Promise<Backend> {
  const state = createFixtureState(systemClock, captureDirectory);
  const fixtureServer = createFixtureServer(state, systemClock);
  const fixtureUrl = await fixtureServer.listen({ host: '127.0.0.1', port: 0 });

  const context = await openContext(
    parseConfig({
      ...settings,
      FEED_MIRROR_URL: isLive ? undefined : fixtureUrl,
    }),
    systemClock,
  );
  if (!isLive) {
    await markAllFeedsDue(context);
  }
  const pushGateway = createDevPushGateway(context, state);
  const application = createApplication({ ...context, pushGateway });
  await application.server.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: '*',
    exposedHeaders: ['etag', 'retry-after'],
  });
  registerApiFaults(application.server, state, systemClock);
  registerControlRoutes(application.server, context, state);
  application.server.get('/dev/push-sends', () => pushGateway.sends);
  await application.start();

  return {
    apiUrl: application.server.listeningOrigin,
    fixtureUrl,
    context,
    async stop() {
      application.server.server.closeAllConnections();
      await application.stop();
      await fixtureServer.close();
    },
  };
}
