import { partitionItems } from '@farol/core';
import { z } from 'zod';

/** Keeps the valid entries, so that a corrupt one does not discard the others. A value that is not an array gives an empty list. */
export function createStoredListSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform(entries => partitionItems(itemSchema, entries).validItems)
    .catch([]);
}
