import { formatTime, getAgeMs, MINUTE_MS } from '@farol/core';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import type { Position } from '../../services/location/locationService';
import type { ChosenOrigin } from './chosenOrigin';

const CURRENT_POSITION_MAX_AGE_MS = 15 * MINUTE_MS;
const PRECISE_POSITION_MAX_ACCURACY_METRES = 500;

/** Names the point from which distances are measured. An old or approximate fix is labelled as such. */
export function useOriginLabel(origin: ChosenOrigin | Position): string {
  const { t } = useTranslation();
  const now = useNow();
  const timeFormatOptions = useTimeFormatOptions();
  if ('areaName' in origin) {
    return origin.areaName === null
      ? t('places.origin.point')
      : t('places.origin.municipality', { name: origin.areaName });
  }
  if (getAgeMs(origin.measuredAt, now) > CURRENT_POSITION_MAX_AGE_MS) {
    return t('places.origin.earlierPosition', {
      time: formatTime(origin.measuredAt, timeFormatOptions),
    });
  }
  return origin.accuracyMetres > PRECISE_POSITION_MAX_ACCURACY_METRES
    ? t('places.origin.approximatePosition')
    : t('places.origin.position');
}
