import type { z } from 'zod';
import type { Database } from '../database/schema';
import type { Feed } from '../feeds/feed';

export interface CollectionLoadContext {
  database: Database;
  /** The latest successful read by any of the collection's feeds. */
  fetchedAt: string | null;
  now: Date;
}

/** A whole-country data set, served from memory at `GET /<name>`. */
export interface CollectionDefinition<Body = unknown> {
  name: string;
  summary: string;
  responseSchema: z.ZodType<Body>;
  feeds: Feed[];
  loadBody(context: CollectionLoadContext): Promise<Body>;
}
