import { formatDistance, formatTime } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LocateButton } from '../../components/areas/LocateButton';
import { AppText, Notice } from '../../components/common';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { useStores } from '../../runtime/RuntimeContext';

/** `formatDistance` rounds to tens of metres, and would show a better accuracy as 0 m. */
const MIN_SHOWN_ACCURACY_METRES = 10;

/** The time and accuracy of the position that the guidance starts from, or how to get one. */
export function PositionStatus(): ReactElement {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions();
  const { position, permission } = useStore(useStores().position);

  if (position) {
    const accuracyKm =
      Math.max(position.accuracyMetres, MIN_SHOWN_ACCURACY_METRES) / 1000;
    return (
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('compass.positionDetails', {
          time: formatTime(position.measuredAt, timeFormatOptions),
          accuracy: formatDistance(accuracyKm, timeFormatOptions.language),
        })}
      </AppText>
    );
  }
  return (
    <>
      <Notice
        icon="location-searching"
        message={t(
          permission === 'granted'
            ? 'compass.noFix'
            : 'compass.locationRequired',
        )}
      />
      <LocateButton label={t('areas.useMyLocation')} />
    </>
  );
}
