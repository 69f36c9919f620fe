import { getDistanceKm } from '@farol/core';
import { NEARBY_FIRE_RADIUS_KM, type Incident } from '@farol/core/wildfire';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getEnclosingViewport,
  MapPanel,
  toPositionMarker,
} from '../../components/maps';
import { toIncidentMarker } from '../../components/wildfire/incidentAppearance';
import { useLanguage } from '../../hooks/useLanguage';
import { useLivePosition } from '../../hooks/useLivePosition';
import { useNow } from '../../hooks/useNow';
import { radii } from '../../theme';

const MIN_RADIUS_KM = 6;

/** Shows the incident, and the user too when they are nearby. */
export function IncidentMap({
  incident,
}: {
  incident: Incident;
}): ReactElement {
  const { t } = useTranslation();
  const position = useLivePosition();
  const incidentMarker = toIncidentMarker(incident, useNow(), useLanguage());
  const camera = useMemo(() => {
    const isNearby =
      position && getDistanceKm(position, incident) <= NEARBY_FIRE_RADIUS_KM;
    return getEnclosingViewport(
      isNearby ? [incident, position] : [incident],
      MIN_RADIUS_KM,
    );
  }, [incident, position]);
  return (
    <MapPanel
      isStatic
      style={styles.map}
      camera={camera}
      markers={
        position
          ? [toPositionMarker(position, t), incidentMarker]
          : [incidentMarker]
      }
    />
  );
}

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: radii.card },
});
