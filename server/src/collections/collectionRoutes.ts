import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';
import { errorResponseSchema, HttpError } from '../http/errors';
import type { CollectionCache } from './CollectionCache';
import type { CollectionDefinition } from './collectionDefinition';
import type { ContentEncoding, EncodedCollection } from './encodeCollection';

/** A phone revalidates every time; a shared cache absorbs a burst of requests. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=2';
const PREFERRED_ENCODINGS: ContentEncoding[] = ['br', 'gzip'];

function selectEncoding(request: FastifyRequest): ContentEncoding {
  const acceptedEncodings = new Negotiator(request.raw).encodings(
    PREFERRED_ENCODINGS,
  );
  return (
    PREFERRED_ENCODINGS.find(encoding =>
      acceptedEncodings.includes(encoding),
    ) ?? 'identity'
  );
}

function sendCollection(
  request: FastifyRequest,
  reply: FastifyReply,
  { etag, bodies }: EncodedCollection,
): void {
  reply.headers({
    etag,
    'cache-control': CACHE_CONTROL,
    vary: 'accept-encoding',
  });
  if (request.headers['if-none-match']?.includes(etag)) {
    reply.code(304).send();
    return;
  }
  const encoding = selectEncoding(request);
  if (encoding !== 'identity') {
    reply.header('content-encoding', encoding);
  }
  reply.type('application/json; charset=utf-8').send(bodies[encoding]);
}

export function registerCollectionRoutes(
  server: FastifyInstance,
  collections: CollectionDefinition[],
  cache: CollectionCache,
): void {
  for (const { name, summary, responseSchema } of collections) {
    server.get(
      `/${name}`,
      {
        schema: {
          summary,
          response: { 200: responseSchema, 503: errorResponseSchema },
        },
      },
      (request, reply) => {
        const entry = cache.findEntry(name);
        if (!entry) {
          throw new HttpError(
            503,
            'collection_unavailable',
            `collection "${name}" is not loaded`,
          );
        }
        sendCollection(request, reply, entry);
      },
    );
  }
}
