import { getEmptyResultStatus, isOutdated } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoundaries } from '../../api/useBoundaries';
import type { CollectionState } from '../../api/useCollection';
import { FreshnessBanner, Notice } from '../../components/common';
import { useNow } from '../../hooks/useNow';
import type { Layer } from './layers';
import { useLayerCollections } from './useLayerCollections';

function isMissing({ data, isLoading }: CollectionState): boolean {
  return !isLoading && !data?.fetchedAt;
}

/** Fire risk is a daily forecast, so it stays current for longer than the other layers. */
function isStale(layer: Layer, { data }: CollectionState, now: Date): boolean {
  if (!data?.fetchedAt) {
    return false;
  }
  return layer === 'fireRisks'
    ? isOutdated(data.fetchedAt, now)
    : getEmptyResultStatus(data.fetchedAt, now) === 'stale';
}

/** Names the visible layers that are missing or stale, since an empty map would otherwise look safe. */
export function LayerStatusNotice({
  visibleLayers,
}: {
  visibleLayers: Layer[];
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const collections = { ...useLayerCollections(), boundaries: useBoundaries() };
  const missingNames = [...visibleLayers, 'boundaries' as const]
    .filter(layer => isMissing(collections[layer]))
    .map(layer => t(`maps.layer.${layer}`))
    .join(', ');
  const staleNames = visibleLayers
    .filter(layer => isStale(layer, collections[layer], now))
    .map(layer => t(`maps.layer.${layer}`))
    .join(', ');

  if (!missingNames && !staleNames) {
    return <FreshnessBanner collection={collections.warnings} />;
  }
  return (
    <Notice
      isAnnounced
      icon="cloud-off"
      title={
        missingNames
          ? t('maps.missingLayers', { names: missingNames })
          : undefined
      }
      message={
        staleNames ? t('maps.staleLayers', { names: staleNames }) : undefined
      }
    />
  );
}
