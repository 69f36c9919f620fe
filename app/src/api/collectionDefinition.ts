export interface CollectionData {
  fetchedAt: string | null;
}

export interface CollectionDefinition<Data extends CollectionData> {
  /** The request path without its leading slash, as in the server's "collection changed" message. */
  name: string;
  /** Throws if the body as a whole is unusable. */
  parseBody(body: unknown): Data;
  refreshIntervalMs: number;
  /** Cached data that the server has not confirmed for this long is not shown. */
  maxAgeMs: number;
  /** Replaces the default request timeout, for large downloads. */
  timeoutMs?: number;
  /** The stored body is not read until a screen uses it. `parseBody` must then reject a null `fetchedAt`. */
  isLazilyLoaded?: boolean;
}

export interface CollectionSnapshot<Data> {
  data: Data;
  etag: string | null;
  /** When the server last sent or confirmed `data`. */
  checkedAt: string;
}
