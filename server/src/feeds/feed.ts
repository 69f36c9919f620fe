import type { InvalidItem } from '@farol/core';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, DatabaseTransaction } from '../database/schema';
import type { CacheValidators, ProviderClient } from './providerClient';

export interface FeedReadContext {
  database: Database;
  providerClient: ProviderClient;
  /** Aborts when the feed's `timeoutMs` has elapsed. */
  signal: AbortSignal;
  /** From the last stored response. */
  validators: CacheValidators;
  logger: Logger;
  now: Date;
}

export interface FeedStoreContext {
  transaction: DatabaseTransaction;
  jobQueue: PgBoss;
  /** The time of the read, which becomes `fetchedAt`. */
  now: Date;
}

/** The output of a pure parser. A parser throws when the response as a whole is unusable. */
export interface ParsedFeed<Data> {
  data: Data;
  invalidItems: InvalidItem[];
}

export type FeedReadResult<Data> =
  | (ParsedFeed<Data> & {
      validators?: CacheValidators;
      /** Set if a part of the feed failed. `data` is stored, but the read counts as failed and is retried. */
      partialFailureReason?: string;
    })
  | 'notModified';

/** If a method throws, the read has failed: neither the stored items nor `fetchedAt` change. */
export interface Feed<Data = unknown> {
  id: string;
  intervalMs: number;
  /** Limit for the whole of `readData`. */
  timeoutMs: number;
  readData(context: FeedReadContext): Promise<FeedReadResult<Data>>;
  storeData(context: FeedStoreContext, data: Data): Promise<void>;
  /** Called instead of `storeData` after a 304. */
  confirmData?(context: FeedStoreContext): Promise<void>;
}
