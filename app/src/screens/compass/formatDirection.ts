import {
  capitalizeText,
  getCardinalPoint,
  getCardinalPointName,
  type Language,
} from '@farol/core';
import type { TFunction } from 'i18next';

/** For example "North-east". */
export function formatCardinalPoint(
  degrees: number,
  language: Language,
): string {
  return capitalizeText(
    getCardinalPointName(getCardinalPoint(degrees), language),
  );
}

/** For example "North-east, 47 degrees". Some speech engines read the degree sign as an ordinal. */
export function formatSpokenDirection(
  degrees: number,
  language: Language,
  t: TFunction,
): string {
  return `${formatCardinalPoint(degrees, language)}, ${t('compass.degrees', {
    count: degrees,
  })}`;
}
