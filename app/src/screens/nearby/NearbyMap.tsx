import {
  coarsenCoordinates,
  type Coordinates,
  type NearestItem,
} from '@farol/core';
import type { Place } from '@farol/core/places';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getEnclosingViewport, MapPanel } from '../../components/maps';
import { CATEGORY_STYLES } from '../../components/places/categoryStyles';
import { formatPlaceName } from '../../components/places/formatPlace';
import type { MapMarker } from '../../services/map/mapView';
import { getPlaceDetailParams } from './getPlaceDetailParams';

interface NearbyMapProps
  extends Pick<
    ComponentProps<typeof MapPanel>,
    'style' | 'isStatic' | 'renderFallback'
  > {
  origin: Coordinates;
  results: NearestItem<Place>[];
}

/** The camera encloses the origin and this many of the nearest results. */
const ENCLOSED_RESULT_COUNT = 3;
const MIN_RADIUS_KM = 0.5;

export function NearbyMap({
  origin,
  results,
  ...panelProps
}: NearbyMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The origin is coarsened so that the camera does not move with each position fix.
  const { lat, lon, latSpan, lonSpan } = getEnclosingViewport(
    [
      coarsenCoordinates(origin),
      ...results.slice(0, ENCLOSED_RESULT_COUNT).map(({ item }) => item),
    ],
    MIN_RADIUS_KM,
  );
  const camera = useMemo(
    () => ({ lat, lon, latSpan, lonSpan }),
    [lat, lon, latSpan, lonSpan],
  );

  const placeMarkers = results.map(
    ({ item: place }): MapMarker => ({
      id: place.id,
      lat: place.lat,
      lon: place.lon,
      accessibilityLabel: formatPlaceName(place, t),
      ...CATEGORY_STYLES[place.category],
    }),
  );
  const originMarker: MapMarker = {
    id: 'origin',
    lat: origin.lat,
    lon: origin.lon,
    accessibilityLabel: t('places.origin.marker'),
    tone: 'primary',
  };

  function openPlace(placeId: string): void {
    const result = results.find(({ item }) => item.id === placeId);
    if (result) {
      navigation.navigate('PlaceDetail', getPlaceDetailParams(result));
    }
  }

  return (
    <MapPanel
      {...panelProps}
      camera={camera}
      markers={[originMarker, ...placeMarkers]}
      onMarkerPress={openPlace}
    />
  );
}
