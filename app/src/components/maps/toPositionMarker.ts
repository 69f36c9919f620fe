import type { Coordinates } from '@farol/core';
import type { TFunction } from 'i18next';
import type { MapMarker } from '../../services/map/mapView';

export function toPositionMarker(
  { lat, lon }: Coordinates,
  t: TFunction,
): MapMarker {
  return {
    id: 'position',
    lat,
    lon,
    accessibilityLabel: t('maps.myPosition'),
    tone: 'primary',
  };
}
