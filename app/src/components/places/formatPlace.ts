import { formatDecimal, type Language } from '@farol/core';
import type { Place } from '@farol/core/places';
import type { TFunction } from 'i18next';

/** A place without a name takes that of its category. */
export function formatPlaceName(
  { name, category }: Place,
  t: TFunction,
): string {
  return name || t(`places.category.${category}`);
}

/** Formats as "22 kW" or "7.4 kW". */
export function formatPower(powerKw: number, language: Language): string {
  const fractionDigitCount = Number.isInteger(powerKw) ? 0 : 1;
  return `${formatDecimal(powerKw, fractionDigitCount, language)}\u00a0kW`;
}
