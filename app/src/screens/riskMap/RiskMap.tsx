import { getMunicipalityArea, type Coordinates } from '@farol/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBoundaryIndex } from '../../api/useBoundaries';
import {
  BottomToolbar,
  Column,
  IconButton,
  Row,
} from '../../components/common';
import { MapPanel, toPositionMarker } from '../../components/maps';
import { useLivePosition } from '../../hooks/useLivePosition';
import type { MapViewport } from '../../services/map/mapView';
import { useTheme } from '../../theme';
import { CameraControls } from './CameraControls';
import { ColorScale } from './ColorScale';
import { DayChips, type DayProps } from './DayChips';
import { LayerChips } from './LayerChips';
import { isFillLayer, type Layer } from './layers';
import { LayerStatusNotice } from './LayerStatusNotice';
import { LegendSheet } from './LegendSheet';
import type { Selection } from './selection';
import { useRiskMarkers } from './useRiskMarkers';
import { useRiskPolygons } from './useRiskPolygons';

interface RiskMapProps {
  camera: MapViewport;
  visibleLayers: Layer[];
  day: DayProps;
  onMoveCamera(camera: MapViewport): void;
  onToggleLayer(layer: Layer): void;
  onSelect(selection: Selection): void;
  renderFallback(notice: ReactElement): ReactElement;
}

export function RiskMap({
  camera,
  visibleLayers,
  day,
  onMoveCamera,
  onToggleLayer,
  onSelect,
  renderFallback,
}: RiskMapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const boundaryIndex = useBoundaryIndex();
  const position = useLivePosition();
  const [viewport, setViewport] = useState(camera);
  const [isLegendOpen, setIsLegendOpen] = useState(false);
  const fillLayer = visibleLayers.find(isFillLayer);
  const polygons = useRiskPolygons(fillLayer, day.dayOffset);
  const layerMarkers = useRiskMarkers(visibleLayers, viewport, onSelect);

  function selectAreaAt(point: Coordinates): void {
    const municipalityCode =
      boundaryIndex?.matchPosition(point).municipalityCode;
    if (municipalityCode) {
      onSelect({ type: 'area', area: getMunicipalityArea(municipalityCode) });
    }
  }

  const markers = position
    ? [
        {
          marker: toPositionMarker(position, t),
          onPress: () => selectAreaAt(position),
        },
        ...layerMarkers,
      ]
    : layerMarkers;
  return (
    <MapPanel
      style={styles.map}
      camera={camera}
      polygons={polygons}
      markers={markers.map(({ marker }) => marker)}
      onPress={selectAreaAt}
      onMarkerPress={markerId =>
        markers.find(({ marker }) => marker.id === markerId)?.onPress()
      }
      onViewportChange={setViewport}
      renderFallback={renderFallback}
      header={
        <LayerChips
          role="checkbox"
          selectedLayers={visibleLayers}
          onPress={onToggleLayer}
        />
      }
      footer={
        <BottomToolbar>
          <LayerStatusNotice visibleLayers={visibleLayers} />
          {fillLayer && boundaryIndex && <ColorScale layer={fillLayer} />}
          <Row>
            <Column isFlexible>{fillLayer && <DayChips {...day} />}</Column>
            <IconButton
              icon="info-outline"
              color={colors.primary}
              accessibilityLabel={t('maps.legend.title')}
              onPress={() => setIsLegendOpen(true)}
            />
          </Row>
        </BottomToolbar>
      }
    >
      <CameraControls onMoveCamera={onMoveCamera} />
      {isLegendOpen && <LegendSheet onClose={() => setIsLegendOpen(false)} />}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
