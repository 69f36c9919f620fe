import type { SourcedItem } from '@farol/core';
import type { Place } from '@farol/core/places';

/** The fields of a place that a provider's row determines. */
export type PlaceRecord = Omit<
  Place,
  keyof SourcedItem | 'category' | 'openNow' | 'petrolStation'
>;

export const ALWAYS_OPEN_HOURS = '24/7';

/** Rounds to about one metre. Further digits only enlarge the download. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(5));
}

/** Formats `[[street, number], [postcode, city]]` as "street number, postcode city". */
export function formatAddress(
  lines: (string | undefined)[][],
): string | undefined {
  const address = lines
    .map(parts => parts.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
  return address || undefined;
}

/** Returns one record per id. Throws if there is none, because no dataset is empty for the whole country. */
export function requireDistinctRecords(records: PlaceRecord[]): PlaceRecord[] {
  if (records.length === 0) {
    throw new RangeError(
      'response must contain at least 1 usable place, received 0',
    );
  }
  return [...new Map(records.map(record => [record.id, record])).values()];
}
