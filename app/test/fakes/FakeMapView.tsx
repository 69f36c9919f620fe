import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/services/map/mapView';

/**
 * Loads at once and renders each marker as a button. The element with the test id `map` has the
 * map's props, so a test presses a point with `fireEvent.press(map, { lat, lon })`.
 */
export function FakeMapView(props: MapViewProps) {
  const { markers = [], onMarkerPress, onLoad } = props;
  useEffect(() => onLoad(), [onLoad]);
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, accessibilityLabel }) => (
        <Pressable
          key={id}
          role="button"
          aria-label={accessibilityLabel}
          onPress={() => onMarkerPress?.(id)}
        />
      ))}
    </View>
  );
}
