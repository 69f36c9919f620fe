import type { Coordinates } from '@farol/core';
import type { Ring } from '@farol/core/boundaries';
import type { ComponentType } from 'react';
import type { IconName } from '../../components/common';
import type { Tone } from '../../theme';

/** A rectangle around a centre, with its size in degrees. */
export interface MapViewport extends Coordinates {
  latSpan: number;
  lonSpan: number;
}

export interface MapPolygon {
  id: string;
  /** The outline, then the holes. The geometry is rebuilt only when this array's identity changes. */
  rings: Ring[];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

/** A circle with an icon or a short text, or a dot if it has neither. */
export interface MapMarker extends Coordinates {
  id: string;
  accessibilityLabel: string;
  tone: Tone;
  icon?: IconName;
  text?: string;
}

export interface MapViewProps {
  /** The camera moves to this viewport whenever the object's identity changes, so keep it in state or memoise it. */
  camera: MapViewport;
  polygons?: readonly MapPolygon[];
  /** Later markers are drawn above earlier ones. */
  markers?: readonly MapMarker[];
  /** Disables panning and zooming, for a map inside a scrolling screen. */
  isStatic?: boolean;
  /** A press anywhere except on a marker, polygons included. */
  onPress?(point: Coordinates): void;
  onMarkerPress?(markerId: string): void;
  /** Called when the camera has come to rest. */
  onViewportChange?(viewport: MapViewport): void;
  /** Called when the tiles have been drawn. It is never called if they fail. */
  onLoad(): void;
}

/** Null in a build without a Google Maps key. */
export type MapViewComponent = ComponentType<MapViewProps> | null;
