import {
  findNearestItem,
  getMunicipalityArea,
  MUNICIPALITIES,
  type Area,
  type Coordinates,
} from '@farol/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  findStoredBoundaryIndex,
  useBoundaries,
} from '../../api/useBoundaries';
import { useRuntime } from '../../runtime/RuntimeContext';
import { AppText, BottomSheet, Button, type ButtonProps } from '../common';
import { formatAreaSubtitle } from './formatAreaSubtitle';

export type LocateFailure =
  | 'denied'
  | 'noFix'
  | 'outsidePortugal'
  | 'suggestionRejected';

interface LocateAreaButtonProps extends Pick<ButtonProps, 'variant'> {
  onLocated?(): void;
  onFailure(failure: LocateFailure): void;
}

const MAX_SEAT_DISTANCE_KM = 50;

/** Asks for the position and makes its municipality the current area. Until the boundaries are stored, the user confirms it. */
export function LocateAreaButton({
  variant,
  onLocated,
  onFailure,
}: LocateAreaButtonProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { stores } = runtime;
  // Starts the download, which usually ends before there is a fix.
  useBoundaries();
  const [isLocating, setIsLocating] = useState(false);
  const [suggestedArea, setSuggestedArea] = useState<Area | null>(null);

  async function locateArea(): Promise<void> {
    setIsLocating(true);
    const position = await stores.position.getState().requestPosition();
    setIsLocating(false);
    if (!position) {
      onFailure(
        stores.position.getState().permission === 'granted'
          ? 'noFix'
          : 'denied',
      );
      return;
    }
    const match = (await findStoredBoundaryIndex(runtime))?.matchPosition(
      position,
    );
    if (!match) {
      suggestArea(position);
    } else if (match.relation === 'outside') {
      onFailure('outsidePortugal');
    } else {
      stores.currentArea.getState().applyPositionMatch(match);
      onLocated?.();
    }
  }

  function suggestArea(position: Coordinates): void {
    const nearestSeat = findNearestItem(MUNICIPALITIES, position);
    if (!nearestSeat || nearestSeat.distanceKm > MAX_SEAT_DISTANCE_KM) {
      onFailure('outsidePortugal');
      return;
    }
    // The nearest seat is the right municipality for only 77% of parishes, so the user confirms it.
    setSuggestedArea(getMunicipalityArea(nearestSeat.item.code));
  }

  function acceptArea(area: Area): void {
    setSuggestedArea(null);
    stores.currentArea.getState().setCurrentArea(area, 'position');
    onLocated?.();
  }

  function rejectSuggestion(): void {
    setSuggestedArea(null);
    onFailure('suggestionRejected');
  }

  return (
    <>
      <Button
        variant={variant}
        icon="my-location"
        label={t('areas.useMyLocation')}
        isBusy={isLocating}
        onPress={locateArea}
      />
      {suggestedArea && (
        <BottomSheet
          title={t('areas.confirmTitle', { name: suggestedArea.name })}
          onClose={() => setSuggestedArea(null)}
        >
          <AppText color="textSecondary">
            {t('areas.confirmMessage', {
              district: formatAreaSubtitle(suggestedArea, t),
            })}
          </AppText>
          <Button
            label={t('areas.confirm')}
            onPress={() => acceptArea(suggestedArea)}
          />
          <Button
            variant="text"
            label={t('areas.chooseAnother')}
            onPress={rejectSuggestion}
          />
        </BottomSheet>
      )}
    </>
  );
}
