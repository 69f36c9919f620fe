import { getArea } from '@farol/core';
import type { FireRadiusKm, WatchedArea } from '@farol/core/device';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, BottomSheet, Button, Notice } from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';
import type { Position } from '../../services/location/locationService';
import { isPointNearArea, isPositionPrecise } from './firePoint';

interface FirePointSheetProps {
  watchedArea: WatchedArea;
  fireRadiusKm: FireRadiusKm;
  onClose(): void;
}

/** Explains what is sent, and takes the point from the position or leads to the map. */
export function FirePointSheet({
  watchedArea,
  fireRadiusKm,
  onClose,
}: FirePointSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const [failure, setFailure] = useState<
    'denied' | 'imprecise' | 'outsideArea' | null
  >(null);
  // The callback of `mutate` is dropped on unmount, so a fix that arrives after the sheet was closed is not sent.
  const positionRequest = useMutation({
    mutationFn: () => stores.position.getState().requestPosition(),
  });

  function applyPosition(position: Position | null): void {
    if (stores.position.getState().permission !== 'granted') {
      setFailure('denied');
    } else if (!position || !isPositionPrecise(position)) {
      setFailure('imprecise');
    } else if (!isPointNearArea(position, watchedArea)) {
      setFailure('outsideArea');
    } else {
      stores.watchedAreas
        .getState()
        .setFireRange(watchedArea.id, fireRadiusKm, position);
      onClose();
    }
  }

  function openMap(): void {
    onClose();
    navigation.navigate('FirePoint', {
      watchedAreaId: watchedArea.id,
      fireRadiusKm,
    });
  }

  return (
    <BottomSheet title={t('saved.fire.choosePoint')} onClose={onClose}>
      <AppText>{t('saved.fire.pointNote')}</AppText>
      {failure && (
        <Notice
          isAnnounced
          icon="location-off"
          message={t(`saved.fire.pointFailure.${failure}`, {
            name: getArea(watchedArea).name,
          })}
        />
      )}
      <Button
        icon="my-location"
        label={t('areas.useMyLocation')}
        isBusy={positionRequest.isPending}
        onPress={() =>
          positionRequest.mutate(undefined, { onSuccess: applyPosition })
        }
      />
      <Button
        variant="secondary"
        icon="map"
        label={t('saved.fire.chooseOnMap')}
        onPress={openMap}
      />
    </BottomSheet>
  );
}
