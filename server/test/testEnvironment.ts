import { createFakeClock, type FakeClock } from '@farol/core/test';
import type { FastifyInstance } from 'fastify';
import { parseConfig } from '../src/config';
import { closeContext, openContext, type ServerContext } from '../src/context';
import { createServer } from '../src/createServer';
import { ingestFeed, type IngestResult } from '../src/feeds/ingestFeed';
import { getFeed } from '../src/registry';
import { startStubProvider, type StubProvider } from './stubProvider';
import { createTemporaryDatabase } from './temporaryDatabase';

/** An empty, migrated PostgreSQL database, a stub provider and a fake clock. */
export interface TestEnvironment {
  context: ServerContext;
  clock: FakeClock;
  provider: StubProvider;
  ingestFeed(feedId: string): Promise<IngestResult>;
  /** Creates a ready API instance, which `close` also closes. */
  createServer(overrides?: Partial<ServerContext>): Promise<FastifyInstance>;
  /** Requests `path` from a new API instance, so that the result reflects every earlier ingest. */
  getJson<Body>(path: string): Promise<Body>;
  close(): Promise<void>;
}

/** `sqlDump` is restored before the migrations run. */
export async function createTestEnvironment(
  settings: Record<string, string> = {},
  sqlDump?: string,
): Promise<TestEnvironment> {
  const temporaryDatabase = await createTemporaryDatabase(sqlDump);
  const provider = await startStubProvider();
  const clock = createFakeClock();
  const config = parseConfig({
    DATABASE_URL: temporaryDatabase.url,
    FEED_MIRROR_URL: provider.mirrorUrl,
    LOG_LEVEL: 'silent',
    PORT: '0',
    ...settings,
  });
  const context = await openContext(config, clock);
  const servers: FastifyInstance[] = [];

  async function createReadyServer(
    overrides: Partial<ServerContext> = {},
  ): Promise<FastifyInstance> {
    const server = createServer({ ...context, ...overrides });
    servers.push(server);
    await server.ready();
    return server;
  }

  return {
    context,
    clock,
    provider,
    ingestFeed: feedId => ingestFeed(context, getFeed(feedId)),
    createServer: createReadyServer,
    async getJson(path) {
      const server = await createReadyServer();
      const response = await server.inject(path);
      await server.close();
      return response.json();
    },
    async close() {
      await Promise.all(servers.map(server => server.close()));
      await closeContext(context);
      await provider.close();
      await temporaryDatabase.drop();
    },
  };
}
