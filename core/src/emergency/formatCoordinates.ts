import type { Coordinates } from '../geo/coordinates';

/** A resolution of about 1 m. */
const FRACTION_DIGIT_COUNT = 5;

function formatDegrees(degrees: number): string {
  return degrees.toFixed(FRACTION_DIGIT_COUNT);
}

/**
 * Formats as "40.20330° N" and "8.41030° W" in every language.
 * The letters are not translated, because "O" is west in Portuguese and east in German and Dutch.
 */
export function formatCoordinates({ lat, lon }: Coordinates): {
  latitude: string;
  longitude: string;
} {
  return {
    latitude: `${formatDegrees(Math.abs(lat))}° ${lat < 0 ? 'S' : 'N'}`,
    longitude: `${formatDegrees(Math.abs(lon))}° ${lon < 0 ? 'W' : 'E'}`,
  };
}

/** A link that opens on any recipient's device, which a `geo:` URI does not. */
export function formatMapUrl({ lat, lon }: Coordinates): string {
  const query = encodeURIComponent([lat, lon].map(formatDegrees).join(','));
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}
