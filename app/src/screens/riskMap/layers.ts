import type { SourceId } from '@farol/core';
import type { IconName } from '../../components/common';

export const LAYERS = [
  'warnings',
  'fireRisks',
  'incidents',
  'hotspots',
  'earthquakes',
] as const;
export type Layer = (typeof LAYERS)[number];

/** The layers that colour the municipalities. At most one of them is visible. */
export type FillLayer = Extract<Layer, 'warnings' | 'fireRisks'>;

export const DEFAULT_LAYERS: Layer[] = [
  'warnings',
  'incidents',
  'hotspots',
  'earthquakes',
];

export const LAYER_ICONS: Record<Layer, IconName> = {
  warnings: 'warning',
  fireRisks: 'forest',
  incidents: 'local-fire-department',
  hotspots: 'satellite-alt',
  earthquakes: 'vibration',
};

export const LAYER_SOURCE_IDS: Record<Layer, SourceId> = {
  warnings: 'ipma',
  fireRisks: 'ipma',
  incidents: 'anepc',
  hotspots: 'firms',
  earthquakes: 'ipma',
};

export function isFillLayer(layer: Layer): layer is FillLayer {
  return layer === 'warnings' || layer === 'fireRisks';
}

export function toggleLayer(visibleLayers: Layer[], layer: Layer): Layer[] {
  if (visibleLayers.includes(layer)) {
    return visibleLayers.filter(visibleLayer => visibleLayer !== layer);
  }
  const compatibleLayers = isFillLayer(layer)
    ? visibleLayers.filter(visibleLayer => !isFillLayer(visibleLayer))
    : visibleLayers;
  return [...compatibleLayers, layer];
}
