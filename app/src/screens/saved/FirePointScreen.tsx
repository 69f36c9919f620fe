import { getArea, type Coordinates } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, showToast } from '../../components/common';
import { PointPicker } from '../../components/maps';
import type { StackScreenProps } from '../../navigation/routes';
import { useStores } from '../../runtime/RuntimeContext';
import { isPointNearArea } from './firePoint';
import { useWatchedArea } from './useWatchedArea';

export function FirePointScreen({
  navigation,
  route,
}: StackScreenProps<'FirePoint'>): ReactElement | null {
  const { t } = useTranslation();
  const { setFireRange } = useStores().watchedAreas.getState();
  const { watchedAreaId, fireRadiusKm } = route.params;
  const watchedArea = useWatchedArea(watchedAreaId);
  if (!watchedArea) {
    return null;
  }
  const area = getArea(watchedArea);

  function selectPoint(point: Coordinates): void {
    if (isPointNearArea(point, area)) {
      setFireRange(watchedAreaId, fireRadiusKm, point);
      navigation.goBack();
    } else {
      showToast({
        message: t('saved.fire.pointFailure.outsideArea', { name: area.name }),
      });
    }
  }

  return (
    <Screen title={t('saved.fire.choosePoint')}>
      <PointPicker
        initialCenter={watchedArea}
        onSelectPoint={selectPoint}
        onSelectArea={({ seat }) => selectPoint(seat)}
      />
    </Screen>
  );
}
