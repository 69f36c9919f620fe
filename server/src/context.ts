import { setMaxListeners } from 'node:events';
import type { Clock } from '@farol/core';
import type PgBoss from 'pg-boss';
import { pino, type Logger } from 'pino';
import type { AssistantModel } from './assistant/assistantModel';
import { createAssistantModel } from './assistant/createAssistantModel';
import type { Config } from './config';
import { connectDatabase } from './database/connectDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import type { Database } from './database/schema';
import {
  createProviderClient,
  type ProviderClient,
} from './feeds/providerClient';
import { startJobQueue } from './jobs/jobQueue';
import type { PushGateway } from './push/pushGateway';
import { StreamPushGateway } from './push/StreamPushGateway';

/** The dependencies that the API, the worker and the ingest command share. */
export interface ServerContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  jobQueue: PgBoss;
  providerClient: ProviderClient;
  pushGateway: PushGateway;
  assistantModel: AssistantModel;
  /** Aborted by `closeContext`, so that long-running work does not delay a shutdown. */
  shutdownController: AbortController;
}

/** Connects to PostgreSQL and applies the migrations. */
export async function openContext(
  config: Config,
  clock: Clock,
): Promise<ServerContext> {
  const logger = pino({ level: config.LOG_LEVEL });
  const database = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  const jobQueue = await startJobQueue(config, logger, database);
  const shutdownController = new AbortController();
  // Every running job listens to this signal.
  setMaxListeners(100, shutdownController.signal);
  return {
    config,
    clock,
    logger,
    database,
    jobQueue,
    providerClient: createProviderClient(config.FEED_MIRROR_URL),
    assistantModel: createAssistantModel(config),
    pushGateway: new StreamPushGateway(database),
    shutdownController,
  };
}

/** Aborts provider requests, waits for running jobs and closes the connections. */
export async function closeContext({
  shutdownController,
  jobQueue,
  database,
}: ServerContext): Promise<void> {
  shutdownController.abort();
  await jobQueue.stop();
  await database.destroy();
}
