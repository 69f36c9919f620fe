import type { Language, Localized } from '../languages';
import { normalizeDegrees } from './coordinates';

export const CARDINAL_POINTS = [
  'N',
  'NE',
  'E',
  'SE',
  'S',
  'SW',
  'W',
  'NW',
] as const;
export type CardinalPoint = (typeof CARDINAL_POINTS)[number];

const CARDINAL_POINT_NAMES: Localized<Record<CardinalPoint, string>> = {
  pt: {
    N: 'norte',
    NE: 'nordeste',
    E: 'este',
    SE: 'sudeste',
    S: 'sul',
    SW: 'sudoeste',
    W: 'oeste',
    NW: 'noroeste',
  },
  en: {
    N: 'north',
    NE: 'north-east',
    E: 'east',
    SE: 'south-east',
    S: 'south',
    SW: 'south-west',
    W: 'west',
    NW: 'north-west',
  },
  nl: {
    N: 'noord',
    NE: 'noordoost',
    E: 'oost',
    SE: 'zuidoost',
    S: 'zuid',
    SW: 'zuidwest',
    W: 'west',
    NW: 'noordwest',
  },
  de: {
    N: 'Nord',
    NE: 'Nordost',
    E: 'Ost',
    SE: 'Südost',
    S: 'Süd',
    SW: 'Südwest',
    W: 'West',
    NW: 'Nordwest',
  },
  fr: {
    N: 'nord',
    NE: 'nord-est',
    E: 'est',
    SE: 'sud-est',
    S: 'sud',
    SW: 'sud-ouest',
    W: 'ouest',
    NW: 'nord-ouest',
  },
  es: {
    N: 'norte',
    NE: 'noreste',
    E: 'este',
    SE: 'sureste',
    S: 'sur',
    SW: 'suroeste',
    W: 'oeste',
    NW: 'noroeste',
  },
};

export function getCardinalPoint(degrees: number): CardinalPoint {
  // Angles from 337.5° round to index 8, which is north again.
  return CARDINAL_POINTS[Math.round(normalizeDegrees(degrees) / 45)] ?? 'N';
}

export function getCardinalPointName(
  point: CardinalPoint,
  language: Language,
): string {
  return CARDINAL_POINT_NAMES[language][point];
}
