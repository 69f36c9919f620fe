import { MINUTE_MS } from '@farol/core';
import rateLimit, { type CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../config';
import { DEVICE_ID_HEADER } from './deviceHeaders';
import { HttpError } from './errors';

type RateLimitHook = (
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<void>;

// The plugin's own hook applies only the first limit of a request.
function createRateLimitHook(
  server: FastifyInstance,
  options: CreateRateLimitOptions,
): RateLimitHook {
  const countRequest = server.createRateLimit(options);
  return async (request, reply) => {
    const limit = await countRequest(request);
    if (!limit.isAllowed && limit.isExceeded) {
      reply.header('retry-after', limit.ttlInSeconds);
      throw new HttpError(
        429,
        'rate_limited',
        `more than ${limit.max} requests in a minute; retry in ${limit.ttlInSeconds} s`,
      );
    }
  };
}

/** A `preHandler` hook, so that it counts only validated device ids. */
export function createDeviceRateLimitHook(
  server: FastifyInstance,
  maxRequestsPerMinute: number,
): RateLimitHook {
  return createRateLimitHook(server, {
    max: maxRequestsPerMinute,
    keyGenerator: request => String(request.headers[DEVICE_ID_HEADER]),
    // The stream route takes no device id.
    allowList: request => !request.routeOptions.schema?.headers,
  });
}

/** Limits the routes of this Fastify scope by client address and by device. Each process counts separately. */
export async function registerRateLimits(
  server: FastifyInstance,
  config: Config,
): Promise<void> {
  await server.register(rateLimit, {
    global: false,
    timeWindow: MINUTE_MS,
  });
  server.addHook(
    'onRequest',
    createRateLimitHook(server, { max: config.RATE_LIMIT_PER_ADDRESS }),
  );
  server.addHook(
    'preHandler',
    createDeviceRateLimitHook(server, config.RATE_LIMIT_PER_DEVICE),
  );
}
