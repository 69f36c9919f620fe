import type { Language } from '../languages';

export function formatDecimal(
  value: number,
  fractionDigitCount: number,
  language: Language,
): string {
  const text = value.toFixed(fractionDigitCount);
  return language === 'en' ? text : text.replace('.', ',');
}

/** Formats as "350 m", "4.2 km" or "27 km", with a no-break space. */
export function formatDistance(distanceKm: number, language: Language): string {
  const roundedMetres = Math.round(distanceKm * 100) * 10;
  if (roundedMetres < 1000) {
    return `${roundedMetres}\u00a0m`;
  }
  const fractionDigitCount = distanceKm < 9.95 ? 1 : 0;
  return `${formatDecimal(distanceKm, fractionDigitCount, language)}\u00a0km`;
}
