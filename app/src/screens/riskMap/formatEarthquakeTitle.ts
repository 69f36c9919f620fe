import { formatDecimal, getHazardName, type Language } from '@farol/core';
import type { Earthquake } from '@farol/core/earthquakes';
import type { TFunction } from 'i18next';

/** Returns "Magnitude 4.2", or "Earthquake" until IPMA has computed the magnitude. */
export function formatEarthquakeTitle(
  { magnitude }: Earthquake,
  language: Language,
  t: TFunction,
): string {
  return magnitude === null
    ? getHazardName('earthquake', language)
    : t('maps.earthquake.magnitude', {
        magnitude: formatDecimal(magnitude, 1, language),
      });
}
