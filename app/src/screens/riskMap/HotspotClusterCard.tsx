import { findNearestItem, MUNICIPALITIES } from '@farol/core';
import type { HotspotCluster } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRelativeLocation } from '../../components/wildfire/formatRelativeLocation';
import { HotspotCard } from '../../components/wildfire/HotspotCard';
import { useUserPoint } from '../../hooks/useCurrentArea';
import { useLanguage } from '../../hooks/useLanguage';

/** Locates the cluster from the nearest municipal seat, which also works in Spain and without the boundaries. */
export function HotspotClusterCard({
  cluster,
}: {
  cluster: HotspotCluster;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const seat = findNearestItem(MUNICIPALITIES, cluster)?.item;
  return (
    <HotspotCard
      hotspots={cluster.hotspots}
      origin={useUserPoint()}
      locationName={
        seat &&
        formatRelativeLocation(
          cluster,
          { ...seat, seatName: seat.name },
          language,
          t,
        )
      }
    />
  );
}
