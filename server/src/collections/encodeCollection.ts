import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const compressWithGzip = promisify(zlib.gzip);
const compressWithBrotli = promisify(zlib.brotliCompress);

/** Brotli's highest quality takes about two seconds per megabyte. */
const MAX_BYTE_COUNT_FOR_HIGHEST_QUALITY = 128 * 1024;

export type ContentEncoding = 'br' | 'gzip' | 'identity';

export interface EncodedCollection {
  etag: string;
  /** Hash of the body without its `fetchedAt` fields: equal while the items are unchanged. */
  contentHash: string;
  bodies: Record<ContentEncoding, Buffer>;
}

export async function encodeCollection(
  body: unknown,
): Promise<EncodedCollection> {
  const json = JSON.stringify(body);
  const identity = Buffer.from(json);
  const quality =
    identity.byteLength <= MAX_BYTE_COUNT_FOR_HIGHEST_QUALITY ? 11 : 9;
  const [br, gzip] = await Promise.all([
    compressWithBrotli(identity, {
      params: { [zlib.constants.BROTLI_PARAM_QUALITY]: quality },
    }),
    compressWithGzip(identity, { level: 9 }),
  ]);
  return {
    // The tag is weak because it stands for all three encodings.
    etag: `W/"${hash('sha1', identity, 'base64url')}"`,
    contentHash: hash('sha1', json.replace(/"fetchedAt":"[^"]*"/g, '')),
    bodies: { br, gzip, identity },
  };
}
