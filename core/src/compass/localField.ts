import { model } from 'geomagnetism';
import type { Coordinates } from '../geo/coordinates';

/** The Earth's magnetic field at one position. */
export interface LocalField {
  /** From true north to magnetic north. East is positive. */
  declinationDegrees: number;
  strengthMicroteslas: number;
}

/** The validity period of the World Magnetic Model 2025 in `geomagnetism`, which throws after it. */
const MODEL_START_MS = Date.parse('2025-01-01');
const MODEL_END_MS = Date.parse('2029-11-13');

const NANOTESLAS_PER_MICROTESLA = 1000;

/** `date` is clamped to the model's period. In Portugal the declination changes by about 0.2° a year. */
export function getLocalField(
  { lat, lon }: Coordinates,
  date: Date,
): LocalField {
  const modelTimeMs = Math.min(
    Math.max(date.getTime(), MODEL_START_MS),
    MODEL_END_MS,
  );
  const field = model(new Date(modelTimeMs)).point([lat, lon]);
  return {
    declinationDegrees: field.decl,
    strengthMicroteslas: field.f / NANOTESLAS_PER_MICROTESLA,
  };
}
