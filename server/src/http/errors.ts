import type { FastifyError, FastifyInstance } from 'fastify';
import { z } from 'zod';

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
});

/** An error whose `code`, `message` and `details` are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}

const CLIENT_ERROR_CODES: Record<number, string> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};
const MAX_MESSAGE_LENGTH = 500;

export function registerErrorHandlers(server: FastifyInstance): void {
  server.setNotFoundHandler(request => {
    throw new HttpError(
      404,
      'not_found',
      `no route matches ${request.method} ${request.url}`,
    );
  });

  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode = 500 } = error;
    const message = error.message.slice(0, MAX_MESSAGE_LENGTH);
    if (error instanceof HttpError) {
      return reply
        .code(statusCode)
        .send({ code: error.code, message, ...error.details });
    }
    if (statusCode < 500) {
      return reply.code(statusCode).send({
        code: CLIENT_ERROR_CODES[statusCode] ?? 'invalid_request',
        message,
      });
    }
    // Only the stack is logged: the other fields of a PostgreSQL error can hold row values.
    request.log.error(
      { route: request.routeOptions.url, stack: error.stack },
      'request failed',
    );
    return reply.code(500).send({
      code: 'internal_error',
      message: 'the server failed to process the request',
    });
  });
}
