import { z } from 'zod';

/** zod validates every element before it checks the length, so an oversized array is truncated first to fail quickly. */
export function createBoundedArraySchema<Element>(
  elementSchema: z.ZodType<Element>,
  maxLength: number,
): z.ZodType<Element[]> {
  return z.preprocess(
    value => (Array.isArray(value) ? value.slice(0, maxLength + 1) : value),
    z.array(elementSchema).max(maxLength),
  );
}
