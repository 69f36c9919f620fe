import { partitionItems, type PartitionedItems } from '@farol/core';
import { z } from 'zod';

/** Validates each row separately. Throws if there are rows and all are invalid. */
export function parseRows<Row>(
  rowSchema: z.ZodType<Row>,
  values: readonly unknown[],
): PartitionedItems<Row> {
  const result = partitionItems(rowSchema, values);
  if (result.validItems.length === 0 && result.invalidItems[0]) {
    throw new TypeError(
      `all ${values.length} rows are invalid; first row: ${result.invalidItems[0].reason}`,
    );
  }
  return result;
}

/** Parses the outer structure of a JSON response. */
export function parseEnvelope<Envelope>(
  envelopeSchema: z.ZodType<Envelope>,
  body: string,
): Envelope {
  const result = envelopeSchema.safeParse(JSON.parse(body));
  if (!result.success) {
    const reason = z.prettifyError(result.error);
    throw new TypeError(`response body has an unexpected structure: ${reason}`);
  }
  return result.data;
}
