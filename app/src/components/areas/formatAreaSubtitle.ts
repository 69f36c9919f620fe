import type { Area } from '@farol/core';
import type { TFunction } from 'i18next';

/** Returns "Coimbra district" or "São Miguel, Azores" for a municipality, and "Whole district" or "Whole island" otherwise. */
export function formatAreaSubtitle(
  { municipalityCode, districtName, region }: Area,
  t: TFunction,
): string {
  if (municipalityCode === null) {
    return t(
      region === 'mainland' ? 'areas.wholeDistrict' : 'areas.wholeIsland',
    );
  }
  switch (region) {
    case 'mainland':
      return t('areas.districtName', { districtName });
    case 'madeira':
      return t('areas.region.madeira');
    case 'azores':
      return `${districtName}, ${t('areas.region.azores')}`;
  }
}
