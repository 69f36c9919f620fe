import type { ReactElement } from 'react';
import { GoogleMapView } from './googleMapView';
import type { MapViewComponent, MapViewProps } from './mapView';

/** With Metro's inline requires, this defers react-native-maps until the first map is rendered. */
function LazyGoogleMapView(props: MapViewProps): ReactElement {
  return <GoogleMapView {...props} />;
}

/** The Google Maps SDK crashes when a map is mounted without a key. */
export function createGoogleMapView(hasApiKey: boolean): MapViewComponent {
  return hasApiKey ? LazyGoogleMapView : null;
}
