import { findNearestItem } from '@farol/core';
import { findLatestHotspot, type Hotspot } from '@farol/core/wildfire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReferencePoint } from '../../hooks/useCurrentArea';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { formatAge } from './formatAge';
import { formatRelativeLocation } from './formatRelativeLocation';
import { ItemCard } from './ItemCard';

interface HotspotCardProps {
  hotspots: readonly Hotspot[];
  origin: ReferencePoint | null;
  locationName?: string;
  onPress?(): void;
}

/** Summarises a group of hotspots. Renders nothing for an empty one. */
export function HotspotCard({
  hotspots,
  origin,
  locationName,
  onPress,
}: HotspotCardProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const latestHotspot = findLatestHotspot(hotspots);
  if (!latestHotspot) {
    return null;
  }
  const nearest = origin && findNearestItem(hotspots, origin);
  return (
    <ItemCard
      icon="satellite-alt"
      tone="orange"
      title={t('wildfire.hotspots.count', { count: hotspots.length })}
      badgeLabel={t('wildfire.hotspots.unconfirmed')}
      lines={[
        locationName ?? null,
        nearest &&
          t('wildfire.hotspots.nearest', {
            location: formatRelativeLocation(nearest.item, origin, language, t),
          }),
        t('wildfire.hotspots.latest', {
          age: formatAge(latestHotspot.detectedAt, now, t),
        }),
      ]}
      source={latestHotspot}
      onPress={onPress}
    />
  );
}
