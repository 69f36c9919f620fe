import { timestampSchema } from '@farol/core';
import { z } from 'zod';
import { CACHE_KEY_PREFIX } from '../services/storage/storageKeys';
import type { StorageService } from '../services/storage/storageService';

const FORMAT_VERSION = 1;
/** At most 3 bytes per UTF-16 code unit, so that a chunk stays under Android's entry limit. */
const MAX_CHUNK_LENGTH = 300_000;

export interface CacheMetadata {
  etag: string | null;
  checkedAt: string;
}

export interface CachedResponse extends CacheMetadata {
  body: string;
}

const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  etag: z.string().nullable(),
  checkedAt: timestampSchema,
  /** Alternates between writes, so that an interrupted write leaves the previous body whole. */
  slot: z.enum(['a', 'b']),
  chunkKeys: z.array(z.string().startsWith(CACHE_KEY_PREFIX)),
});
type Manifest = z.infer<typeof manifestSchema>;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let startIndex = 0; startIndex < text.length; ) {
    const lastIndex = startIndex + MAX_CHUNK_LENGTH - 1;
    const isSurrogatePairStart = (text.codePointAt(lastIndex) ?? 0) > 0xffff;
    const endIndex = isSurrogatePairStart ? lastIndex : lastIndex + 1;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

async function readManifest(
  storage: StorageService,
  name: string,
): Promise<Manifest | null> {
  try {
    return manifestSchema.parse(
      JSON.parse((await storage.getItem(CACHE_KEY_PREFIX + name)) ?? ''),
    );
  } catch {
    // An absent, corrupt or unreadable manifest is a cache miss.
    return null;
  }
}

function writeManifest(
  storage: StorageService,
  name: string,
  manifest: Manifest,
): Promise<void> {
  return storage.setItem(CACHE_KEY_PREFIX + name, JSON.stringify(manifest));
}

/** Reads only the manifest, and not the body. */
export function readCacheMetadata(
  storage: StorageService,
  name: string,
): Promise<CacheMetadata | null> {
  return readManifest(storage, name);
}

export async function readCachedResponse(
  storage: StorageService,
  name: string,
): Promise<CachedResponse | null> {
  const manifest = await readManifest(storage, name);
  if (!manifest) {
    return null;
  }
  const chunks = await Promise.all(
    manifest.chunkKeys.map(key => storage.getItem(key)),
  );
  return chunks.includes(null)
    ? null
    : {
        body: chunks.join(''),
        etag: manifest.etag,
        checkedAt: manifest.checkedAt,
      };
}

export async function writeCachedResponse(
  storage: StorageService,
  name: string,
  { body, etag, checkedAt }: CachedResponse,
): Promise<void> {
  const previousManifest = await readManifest(storage, name);
  const slot = previousManifest?.slot === 'a' ? 'b' : 'a';
  const chunkKeys: string[] = [];
  for (const chunk of splitIntoChunks(body)) {
    const key = `${CACHE_KEY_PREFIX}${name}.${slot}${chunkKeys.length}`;
    await storage.setItem(key, chunk);
    chunkKeys.push(key);
  }
  await writeManifest(storage, name, {
    version: FORMAT_VERSION,
    etag,
    checkedAt,
    slot,
    chunkKeys,
  });
  await Promise.all(
    previousManifest?.chunkKeys.map(key => storage.removeItem(key)) ?? [],
  );
}

/** Records a 304, provided that the stored body is the one that the server confirmed. */
export async function confirmCachedResponse(
  storage: StorageService,
  name: string,
  { etag, checkedAt }: CacheMetadata,
): Promise<void> {
  const manifest = await readManifest(storage, name);
  if (manifest?.etag === etag) {
    await writeManifest(storage, name, { ...manifest, checkedAt });
  }
}

export async function deleteCachedResponses(
  storage: StorageService,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter(key => key.startsWith(CACHE_KEY_PREFIX))
      .map(key => storage.removeItem(key)),
  );
}
