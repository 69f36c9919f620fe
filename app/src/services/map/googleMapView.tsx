import type { Ring } from '@farol/core/boundaries';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, {
  Marker,
  Polygon,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { MarkerSymbol } from '../../components/maps/MarkerSymbol';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../theme';
import type {
  MapMarker,
  MapPolygon,
  MapViewport,
  MapViewProps,
} from './mapView';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_LAYOUT_DURATION_MS = 500;
const CAMERA_ANIMATION_DURATION_MS = 500;

function toRegion({ lat, lon, latSpan, lonSpan }: MapViewport): Region {
  return {
    latitude: lat,
    longitude: lon,
    latitudeDelta: latSpan,
    longitudeDelta: lonSpan,
  };
}

function toViewport(region: Region): MapViewport {
  return {
    lat: region.latitude,
    lon: region.longitude,
    latSpan: region.latitudeDelta,
    lonSpan: region.longitudeDelta,
  };
}

function toGeometry(rings: Ring[]): {
  coordinates: LatLng[];
  holes: LatLng[][];
} {
  const [coordinates = [], ...holes] = rings.map(ring =>
    ring.map(([longitude, latitude]) => ({ latitude, longitude })),
  );
  return { coordinates, holes };
}

/** Not tappable, so that a press reaches the map with its coordinates. */
function GooglePolygon({
  rings,
  fillColor,
  strokeColor,
  strokeWidth,
}: MapPolygon): ReactElement {
  const geometry = useMemo(() => toGeometry(rings), [rings]);
  return (
    <Polygon
      {...geometry}
      tappable={false}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={strokeWidth}
    />
  );
}

function GoogleMarker({
  id,
  lat,
  lon,
  accessibilityLabel,
  tone,
  icon,
  text,
  zIndex,
}: MapMarker & { zIndex: number }): ReactElement {
  // A tracked marker is rasterised continuously, so tracking stops once its symbol is laid out.
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    setIsTracked(true);
    const timer = setTimeout(
      () => setIsTracked(false),
      MARKER_LAYOUT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [tone, icon, text]);

  return (
    <Marker
      identifier={id}
      accessibilityLabel={accessibilityLabel}
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={isTracked}
      zIndex={zIndex}
    >
      <MarkerSymbol tone={tone} icon={icon} text={text} />
    </Marker>
  );
}

const MemoizedPolygon = memo(GooglePolygon);
const MemoizedMarker = memo(GoogleMarker);

export function GoogleMapView({
  camera,
  polygons = [],
  markers = [],
  isStatic,
  onPress,
  onMarkerPress,
  onViewportChange,
  onLoad,
}: MapViewProps): ReactElement {
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_DURATION_MS;

  useEffect(() => {
    // The native view ignores camera commands until it is ready.
    if (isReady) {
      mapRef.current?.animateToRegion(toRegion(camera), durationMs);
    }
  }, [camera, durationMs, isReady]);

  return (
    <NativeMapView
      // Android reads userInterfaceStyle only when it creates the view.
      key={colorScheme}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={colorScheme}
      initialRegion={toRegion(camera)}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => onLoad()}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        // A marker's press event bubbles to the map.
        if (action !== 'marker-press') {
          onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
        }
      }}
      onPoiClick={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
      onMarkerPress={({ nativeEvent }) => onMarkerPress?.(nativeEvent.id)}
      onRegionChangeComplete={region => onViewportChange?.(toViewport(region))}
    >
      {polygons.map(polygon => (
        <MemoizedPolygon key={polygon.id} {...polygon} />
      ))}
      {markers.map((marker, index) => (
        <MemoizedMarker key={marker.id} {...marker} zIndex={index} />
      ))}
    </NativeMapView>
  );
}
