import { EventEmitter } from 'node:events';
import { clearTimeout, setTimeout } from 'node:timers';
import type { ServerContext } from '../context';
import type { DatabaseListener } from '../database/DatabaseListener';
import { describeError } from '../describeError';
import { findLatestFetchTime } from '../feeds/feedState';
import { FEED_READ_CHANNEL } from '../feeds/ingestFeed';
import type { CollectionDefinition } from './collectionDefinition';
import { encodeCollection, type EncodedCollection } from './encodeCollection';

const RETRY_DELAY_MS = 2000;

/** Holds a precompressed copy of each collection. Emits `change` when a collection's items change. */
export class CollectionCache extends EventEmitter<{
  change: [collectionName: string];
}> {
  private readonly entries = new Map<string, EncodedCollection>();
  private readonly pendingReloads = new Map<string, Promise<void>>();
  private readonly retryTimers = new Map<string, NodeJS.Timeout>();

  constructor(
    private readonly context: ServerContext,
    private readonly collections: CollectionDefinition[],
    databaseListener: DatabaseListener,
  ) {
    super();
    databaseListener.addSubscription({
      channel: FEED_READ_CHANNEL,
      onMessage: feedId => {
        collections
          .filter(({ feeds }) => feeds.some(feed => feed.id === feedId))
          .forEach(collection => this.queueReload(collection));
      },
      onReconnect: () => this.reloadAll(),
    });
  }

  findEntry(collectionName: string): EncodedCollection | undefined {
    return this.entries.get(collectionName);
  }

  async reloadAll(): Promise<void> {
    for (const collection of this.collections) {
      await this.queueReload(collection);
    }
  }

  async stop(): Promise<void> {
    await Promise.all(this.pendingReloads.values());
    this.retryTimers.forEach(timer => clearTimeout(timer));
  }

  /** Reloads of one collection run in sequence, so that an older result never replaces a newer one. */
  private queueReload(collection: CollectionDefinition): Promise<void> {
    const previousReload =
      this.pendingReloads.get(collection.name) ?? Promise.resolve();
    const reload = previousReload.then(() => this.reloadCollection(collection));
    this.pendingReloads.set(collection.name, reload);
    return reload;
  }

  private async reloadCollection(
    collection: CollectionDefinition,
  ): Promise<void> {
    const { name } = collection;
    clearTimeout(this.retryTimers.get(name));
    try {
      const previousEntry = this.entries.get(name);
      const entry = await encodeCollection(await this.loadBody(collection));
      this.entries.set(name, entry);
      if (entry.contentHash !== previousEntry?.contentHash) {
        this.emit('change', name);
      }
    } catch (error) {
      this.context.logger.error(
        { collectionName: name, reason: describeError(error) },
        'collection reload failed',
      );
      this.retryTimers.set(
        name,
        setTimeout(() => this.queueReload(collection), RETRY_DELAY_MS).unref(),
      );
    }
  }

  /** Reads from one snapshot, so that `fetchedAt` is never newer than the items. */
  private loadBody(collection: CollectionDefinition): Promise<unknown> {
    return this.context.database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async database => {
        const fetchedAt = await findLatestFetchTime(
          database,
          collection.feeds.map(feed => feed.id),
        );
        return collection.loadBody({
          database,
          fetchedAt,
          now: this.context.clock.now(),
        });
      });
  }
}
