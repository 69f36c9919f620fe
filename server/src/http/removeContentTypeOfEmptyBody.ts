import type { FastifyRequest } from 'fastify';

/** An `onRequest` hook. Many clients send a default Content-Type even without a body, which Fastify would reject. */
export async function removeContentTypeOfEmptyBody({
  headers,
}: FastifyRequest): Promise<void> {
  const hasBody =
    'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  if (!hasBody) {
    delete headers['content-type'];
  }
}
