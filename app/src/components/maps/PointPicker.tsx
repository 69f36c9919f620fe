import type { Area, Coordinates } from '@farol/core';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePositionMatch } from '../../api/useBoundaries';
import { useBackHandler } from '../../hooks/useBackHandler';
import type { MapMarker } from '../../services/map/mapView';
import { spacing } from '../../theme';
import { AreaPicker } from '../areas/AreaPicker';
import { formatPositionMatch } from '../areas/formatPositionMatch';
import { AppText, BottomToolbar, Button } from '../common';
import { MapPanel } from './MapPanel';
import { getViewportAround } from './viewports';

interface PointPickerProps {
  initialCenter: Coordinates;
  /** Once the boundaries are stored, a point outside Portugal cannot be confirmed. */
  onSelectPoint(point: Coordinates): void;
  /** Called instead when the user chooses by name, as they must while the map is unavailable. */
  onSelectArea(area: Area): void;
}

const INITIAL_RADIUS_KM = 12;

/** Fills a screen's body. The user taps a point on the map and confirms it. */
export function PointPicker({
  initialCenter,
  onSelectPoint,
  onSelectArea,
}: PointPickerProps): ReactElement {
  const { t } = useTranslation();
  const [camera] = useState(() =>
    getViewportAround(initialCenter, INITIAL_RADIUS_KM),
  );
  const [point, setPoint] = useState<Coordinates | null>(null);
  const [isChoosingByName, setIsChoosingByName] = useState(false);
  const match = usePositionMatch(point);
  const showMap = useCallback(() => setIsChoosingByName(false), []);
  useBackHandler(isChoosingByName ? showMap : undefined);

  if (isChoosingByName) {
    return (
      <AreaPicker
        onSelect={onSelectArea}
        header={
          <Button
            variant="secondary"
            icon="map"
            label={t('maps.showMap')}
            onPress={showMap}
          />
        }
      />
    );
  }

  const pointName = match
    ? formatPositionMatch(match, t)
    : t('maps.picker.chosenPoint');
  const marker: MapMarker | null = point && {
    ...point,
    id: 'chosenPoint',
    accessibilityLabel: t('maps.picker.chosenPoint'),
    tone: 'primary',
    icon: 'place',
  };
  return (
    <MapPanel
      style={styles.map}
      camera={camera}
      markers={marker ? [marker] : []}
      onPress={setPoint}
      renderFallback={notice => (
        <AreaPicker onSelect={onSelectArea} header={notice} />
      )}
      footer={
        <BottomToolbar>
          <AppText variant="bodyStrong" isCentered style={styles.pointName}>
            {point ? pointName : t('maps.picker.instruction')}
          </AppText>
          <Button
            label={t('maps.picker.confirm')}
            isDisabled={!point || match?.relation === 'outside'}
            onPress={() => point && onSelectPoint(point)}
          />
          <Button
            variant="text"
            label={t('maps.picker.chooseByName')}
            onPress={() => setIsChoosingByName(true)}
          />
        </BottomToolbar>
      }
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  pointName: { paddingBottom: spacing.sm },
});
