import { z } from 'zod';
import { errorResponseSchema } from './errors';

/** The `response` schema of a route that has no body on success. */
export const NO_CONTENT_RESPONSES = {
  204: z.null().describe('No content'),
  '4xx': errorResponseSchema,
};
