import { getMunicipality } from '@farol/core';
import type { PositionMatch } from '@farol/core/boundaries';
import type { TFunction } from 'i18next';

/** Returns "Valença", "Near Valença" or "Outside Portugal". */
export function formatPositionMatch(
  match: PositionMatch,
  t: TFunction,
): string {
  if (match.relation === 'outside') {
    return t('maps.outsidePortugal');
  }
  const { name } = getMunicipality(match.municipalityCode);
  return match.relation === 'near' ? t('maps.nearArea', { name }) : name;
}
