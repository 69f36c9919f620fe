import { z } from 'zod';

/** Text that the user typed. PostgreSQL cannot store U+0000. */
export const userTextSchema = z
  .string()
  .trim()
  .refine(text => !text.includes('\0'), 'must not contain U+0000');
