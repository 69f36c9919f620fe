import { listRecentEarthquakes } from '@farol/core/earthquakes';
import {
  clusterHotspots,
  getClusterCellSize,
  isIncidentActive,
  listRecentHotspots,
} from '@farol/core/wildfire';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useEarthquakes } from '../../api/useEarthquakes';
import { useHotspots } from '../../api/useHotspots';
import { useIncidents } from '../../api/useIncidents';
import { isNearViewport } from '../../components/maps';
import { toIncidentMarker } from '../../components/wildfire/incidentAppearance';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import type { MapMarker, MapViewport } from '../../services/map/mapView';
import { formatEarthquakeTitle } from './formatEarthquakeTitle';
import { LAYER_ICONS, type Layer } from './layers';
import type { Selection } from './selection';

interface RiskMarker {
  marker: MapMarker;
  onPress(): void;
}

type SelectionHandler = (selection: Selection) => void;

function useEarthquakeMarkers(onSelect: SelectionHandler): RiskMarker[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const earthquakes = listRecentEarthquakes(
    useEarthquakes().data?.items ?? [],
    useNow(),
  );
  return earthquakes.map(earthquake => ({
    marker: {
      id: earthquake.id,
      lat: earthquake.lat,
      lon: earthquake.lon,
      accessibilityLabel: formatEarthquakeTitle(earthquake, language, t),
      tone: 'purple',
      icon: LAYER_ICONS.earthquakes,
    },
    onPress: () => onSelect({ type: 'earthquake', earthquake }),
  }));
}

/** The number of markers depends on the size of the map, and not on the number of hotspots. */
function useHotspotMarkers(
  viewport: MapViewport,
  onSelect: SelectionHandler,
): RiskMarker[] {
  const { t } = useTranslation();
  const hotspots = useHotspots().data?.items;
  const now = useNow();
  const cellSizeDegrees = getClusterCellSize(viewport.lonSpan);
  const clusters = useMemo(
    () =>
      clusterHotspots(listRecentHotspots(hotspots ?? [], now), cellSizeDegrees),
    [hotspots, now, cellSizeDegrees],
  );
  return clusters
    .filter(cluster => isNearViewport(cluster, viewport))
    .map(cluster => {
      const count = cluster.hotspots.length;
      return {
        marker: {
          id: cluster.id,
          lat: cluster.lat,
          lon: cluster.lon,
          accessibilityLabel: t('wildfire.hotspots.count', { count }),
          tone: 'orange',
          text: String(count),
        },
        onPress: () => onSelect({ type: 'hotspots', cluster }),
      };
    });
}

function useIncidentMarkers(): RiskMarker[] {
  const navigation = useNavigation();
  const language = useLanguage();
  const now = useNow();
  // An incident that is ending must not cover an active one.
  const incidents = [...(useIncidents().data?.items ?? [])].sort(
    (first, second) =>
      Number(isIncidentActive(first, now)) -
      Number(isIncidentActive(second, now)),
  );
  return incidents.map(incident => ({
    marker: toIncidentMarker(incident, now, language),
    onPress: () =>
      navigation.navigate('IncidentDetail', { itemId: incident.id }),
  }));
}

/** Returns the markers of the visible layers, with the incidents on top. */
export function useRiskMarkers(
  visibleLayers: Layer[],
  viewport: MapViewport,
  onSelect: SelectionHandler,
): RiskMarker[] {
  const earthquakeMarkers = useEarthquakeMarkers(onSelect);
  const hotspotMarkers = useHotspotMarkers(viewport, onSelect);
  const incidentMarkers = useIncidentMarkers();
  return [
    ...(visibleLayers.includes('earthquakes') ? earthquakeMarkers : []),
    ...(visibleLayers.includes('hotspots') ? hotspotMarkers : []),
    ...(visibleLayers.includes('incidents') ? incidentMarkers : []),
  ];
}
