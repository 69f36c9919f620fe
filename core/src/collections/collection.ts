import { z } from 'zod';
import { sourceIdSchema } from '../sources';
import { timestampSchema } from '../time/timestampSchema';

/** Base of every displayed item. An item with an unknown source does not parse. */
export const sourcedItemSchema = z.object({
  sourceId: sourceIdSchema,
  fetchedAt: timestampSchema,
});
export type SourcedItem = z.infer<typeof sourcedItemSchema>;

export interface Collection<Item> {
  items: Item[];
  /** The latest successful read by any of the collection's feeds, or null if there was none. */
  fetchedAt: string | null;
}

export function createCollectionSchema<ItemSchema extends z.ZodType>(
  itemSchema: ItemSchema,
): z.ZodObject<{
  items: z.ZodArray<ItemSchema>;
  fetchedAt: z.ZodNullable<typeof timestampSchema>;
}> {
  return z.object({
    items: z.array(itemSchema),
    fetchedAt: timestampSchema.nullable(),
  });
}

export interface InvalidItem {
  value: unknown;
  reason: string;
}

export interface PartitionedItems<Item> {
  validItems: Item[];
  invalidItems: InvalidItem[];
}

/** Validates each value separately, so that one invalid item does not hide the others. */
export function partitionItems<Item>(
  itemSchema: z.ZodType<Item>,
  values: readonly unknown[],
): PartitionedItems<Item> {
  const validItems: Item[] = [];
  const invalidItems: InvalidItem[] = [];
  for (const value of values) {
    const result = itemSchema.safeParse(value);
    if (result.success) {
      validItems.push(result.data);
    } else {
      invalidItems.push({ value, reason: z.prettifyError(result.error) });
    }
  }
  return { validItems, invalidItems };
}

const envelopeSchema = createCollectionSchema(z.unknown());

/** On Hermes a compiled schema is about five times as fast, and compiling costs as much as validating a few hundred items. */
const MIN_ITEM_COUNT_FOR_COMPILATION = 300;

/** Parses a collection body and drops invalid items. Throws if none is valid, which must not read as empty. */
export function parseCollection<Item>(
  itemSchema: z.ZodType<Item>,
  body: unknown,
): Collection<Item> {
  const { items, fetchedAt } = envelopeSchema.parse(body);
  const { validItems, invalidItems } = partitionItems(
    items.length < MIN_ITEM_COUNT_FOR_COMPILATION
      ? itemSchema
      : z.compile(itemSchema),
    items,
  );
  if (validItems.length === 0 && invalidItems[0]) {
    throw new TypeError(
      `all ${items.length} items are invalid; first item: ${invalidItems[0].reason}`,
    );
  }
  return { items: validItems, fetchedAt };
}
