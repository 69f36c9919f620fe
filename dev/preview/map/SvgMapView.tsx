import { useBoundaryIndex } from '@farol/app/src/api/useBoundaries';
import { MarkerSymbol } from '@farol/app/src/components/maps/MarkerSymbol';
import type {
  MapPolygon,
  MapViewProps,
} from '@farol/app/src/services/map/mapView';
import { useTheme } from '@farol/app/src/theme';
import {
  memo,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type MouseEvent,
  type PointerEvent,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import './map.css';
import {
  toCoordinates,
  toPathData,
  toPixel,
  toTransform,
  toViewport,
  type Point,
  type Size,
} from './projection';
import { TownLabels } from './TownLabels';
import { useLandPaths } from './useLandPaths';

const LIGHT_PALETTE = {
  sea: '#B4DAEE',
  land: '#F3F1EA',
  border: '#A9A8A3',
  text: '#3C4043',
};
const DARK_PALETTE = {
  sea: '#0E1B2E',
  land: '#26313F',
  border: '#5B6878',
  text: '#E2E8F0',
};
const MAX_PRESS_DISTANCE_PX = 4;
const CAMERA_IDLE_DELAY_MS = 120;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 250;
const MIN_SCALE = 12;
const MAX_SCALE = 40_000;

function PolygonPath({
  rings,
  fillColor,
  strokeColor,
  strokeWidth,
}: MapPolygon): ReactElement {
  const pathData = useMemo(() => toPathData(rings), [rings]);
  return (
    <path
      d={pathData}
      fill={fillColor}
      stroke={strokeColor}
      strokeWidth={strokeWidth}
    />
  );
}

const MemoizedPolygonPath = memo(PolygonPath);

/** Gives the base map some inland detail, since it has no roads. */
function MunicipalBorders({ color }: { color: string }): ReactElement {
  const polygons = useBoundaryIndex()?.polygons;
  const pathData = useMemo(
    () => toPathData(polygons?.flatMap(({ rings }) => rings) ?? []),
    [polygons],
  );
  return <path d={pathData} fill="none" stroke={color} strokeWidth={0.5} />;
}

function getEventPixel(event: MouseEvent): Point {
  const { left, top } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left, y: event.clientY - top };
}

function SizedMap({
  size,
  camera,
  polygons = [],
  markers = [],
  isStatic,
  onPress,
  onMarkerPress,
  onViewportChange,
  onLoad,
}: MapViewProps & { size: Size }): ReactElement {
  const palette = useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const landPaths = useLandPaths();
  const [transform, setTransform] = useState(() => toTransform(camera, size));
  const dragDistanceRef = useRef(0);

  const moveCamera = useEffectEvent(() =>
    setTransform(toTransform(camera, size)),
  );
  useEffect(() => moveCamera(), [camera]);

  const reportViewport = useEffectEvent(() =>
    onViewportChange?.(toViewport(transform, size)),
  );
  useEffect(() => {
    const timer = setTimeout(() => reportViewport(), CAMERA_IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [transform]);

  useEffect(() => {
    if (landPaths) {
      onLoad();
    }
  }, [landPaths, onLoad]);

  function panMap({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons !== 1 || isStatic) {
      return;
    }
    dragDistanceRef.current += Math.hypot(movementX, movementY);
    setTransform(({ x, y, scale }) => ({
      x: x - movementX / scale,
      y: y - movementY / scale,
      scale,
    }));
  }

  /** Keeps the point under the pointer fixed. */
  function zoomMap(pixel: Point, factor: number): void {
    if (isStatic) {
      return;
    }
    setTransform(({ x, y, scale }) => {
      const newScale = Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale * factor));
      const shift = 1 / scale - 1 / newScale;
      return {
        x: x + (pixel.x - size.width / 2) * shift,
        y: y + (pixel.y - size.height / 2) * shift,
        scale: newScale,
      };
    });
  }

  const origin = toPixel({ lat: 0, lon: 0 }, transform, size);
  return (
    <div
      className="map"
      data-testid="map"
      style={{ background: palette.sea }}
      onPointerDown={() => {
        dragDistanceRef.current = 0;
      }}
      onPointerMove={panMap}
      onWheel={event =>
        zoomMap(
          getEventPixel(event),
          2 ** (-event.deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL),
        )
      }
    >
      <svg
        aria-hidden
        {...size}
        onClick={event => {
          if (dragDistanceRef.current <= MAX_PRESS_DISTANCE_PX) {
            onPress?.(toCoordinates(getEventPixel(event), transform, size));
          }
        }}
      >
        <g
          transform={`translate(${origin.x} ${origin.y}) scale(${transform.scale})`}
        >
          {landPaths?.map((pathData, index) => (
            <path
              key={index}
              d={pathData}
              fill={palette.land}
              stroke={palette.border}
              strokeWidth={0.75}
            />
          ))}
          {polygons.length === 0 && <MunicipalBorders color={palette.border} />}
          <g data-testid="map-polygons">
            {polygons.map(polygon => (
              <MemoizedPolygonPath key={polygon.id} {...polygon} />
            ))}
          </g>
        </g>
        <TownLabels
          transform={transform}
          size={size}
          textColor={palette.text}
          outlineColor={palette.land}
        />
      </svg>
      {markers.map(marker => {
        const { x, y } = toPixel(marker, transform, size);
        return (
          <button
            key={marker.id}
            aria-label={marker.accessibilityLabel}
            style={{ left: x, top: y }}
            onClick={() => onMarkerPress?.(marker.id)}
          >
            <MarkerSymbol {...marker} />
          </button>
        );
      })}
    </div>
  );
}

/** Takes the role of Google Maps in the browser preview. Drag to pan and scroll to zoom. */
export function SvgMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen has no size.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}
