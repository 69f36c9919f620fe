import { z } from 'zod';

/** Free text in a request. PostgreSQL cannot store U+0000. */
export const clientTextSchema = z
  .string()
  .trim()
  .refine(text => !text.includes('\0'), 'must not contain U+0000');
