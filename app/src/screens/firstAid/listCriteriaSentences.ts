import type { FirstAidVariant } from '@farol/core/firstAid';
import type { TFunction } from 'i18next';

/** The text of `CriteriaSections`, for speech. */
export function listCriteriaSentences(
  { doNot, call112If, healthLineIf }: FirstAidVariant,
  t: TFunction,
): string[] {
  return [
    ...doNot,
    t('firstAid.call112If'),
    ...call112If,
    ...(healthLineIf.length > 0
      ? [t('firstAid.healthLineIf'), ...healthLineIf]
      : []),
  ];
}
