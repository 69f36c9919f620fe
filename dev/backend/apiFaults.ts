import { setTimeout as sleep } from 'node:timers/promises';
import type { Clock } from '@farol/core';
import { COLLECTIONS } from '@farol/server/src/registry';
import type { FastifyInstance } from 'fastify';
import { FAULT_DELAY_MS, type Controls } from '../controls';

/** Applies `controls.apiFault` to every request of the app. */
export function registerApiFaults(
  server: FastifyInstance,
  controls: Controls,
  clock: Clock,
): void {
  server.addHook('onRequest', async (request, reply) => {
    const fault = request.url.startsWith('/dev/') ? 'none' : controls.apiFault;
    if (fault === 'delay') {
      await sleep(FAULT_DELAY_MS, undefined, { ref: false });
    } else if (fault === 'unavailable') {
      await reply
        .code(503)
        .send({ code: 'unavailable', message: 'apiFault is "unavailable"' });
    } else if (
      fault === 'empty' &&
      COLLECTIONS.some(({ name }) => request.url === `/${name}`)
    ) {
      await reply.send({ items: [], fetchedAt: clock.now().toISOString() });
    }
  });
}
