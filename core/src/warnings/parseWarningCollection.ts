import { z } from 'zod';
import {
  WARNING_AREA_CODES,
  warningAreaCodeSchema,
  type WarningAreaCode,
} from '../areas/warningAreas';
import { partitionItems } from '../collections/collection';
import {
  warningCollectionSchema,
  warningItemSchema,
  type WarningCollection,
} from './warning';

const envelopeSchema = warningCollectionSchema.extend({
  items: z.array(z.unknown()),
});
const areaFieldSchema = z.object({ areaCode: z.unknown() });

/** The areas that an unreadable warning may concern: its own, or all if `areaCode` is unreadable too. */
export function listPossibleAreaCodes(areaCode: unknown): WarningAreaCode[] {
  const result = warningAreaCodeSchema.safeParse(areaCode);
  return result.success ? [result.data] : [...WARNING_AREA_CODES];
}

/** Parses a `/warnings` body. An invalid item is dropped and marks its area as incomplete. */
export function parseWarningCollection(body: unknown): WarningCollection {
  const envelope = envelopeSchema.parse(body);
  const { validItems, invalidItems } = partitionItems(
    warningItemSchema,
    envelope.items,
  );
  const invalidItemAreaCodes = invalidItems.flatMap(({ value }) =>
    listPossibleAreaCodes(areaFieldSchema.safeParse(value).data?.areaCode),
  );
  return {
    items: validItems,
    fetchedAt: envelope.fetchedAt,
    incompleteAreaCodes: [
      ...new Set([...envelope.incompleteAreaCodes, ...invalidItemAreaCodes]),
    ],
  };
}
