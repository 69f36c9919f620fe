import { getDistrict } from '@farol/core';
import type { WatchedArea } from '@farol/core/device';
import type { TFunction } from 'i18next';

export function formatFireRange(
  {
    fireRadiusKm,
    municipalityCode,
  }: Pick<WatchedArea, 'fireRadiusKm' | 'municipalityCode'>,
  t: TFunction,
): string {
  switch (fireRadiusKm) {
    case null:
      return t(
        municipalityCode
          ? 'saved.fire.wholeMunicipality'
          : 'saved.fire.wholeDistrict',
      );
    case 0:
      return t('saved.fire.off');
    default:
      return t('saved.fire.radius', { radiusKm: fireRadiusKm });
  }
}

/** Returns the levels and, on a second line, the range of fire alerts. */
export function formatPreferences(
  watchedArea: WatchedArea,
  t: TFunction,
): string {
  if (!watchedArea.notify) {
    return t('saved.notificationsOff');
  }
  const levels = t(`saved.minLevel.${watchedArea.minLevel}`);
  return getDistrict(watchedArea.districtCode).region === 'mainland'
    ? `${levels}\n${formatFireRange(watchedArea, t)}`
    : levels;
}
