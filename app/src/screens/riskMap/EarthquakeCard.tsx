import { capitalizeText, formatTime } from '@farol/core';
import type { Earthquake } from '@farol/core/earthquakes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../components/wildfire/formatAge';
import { formatRelativeLocation } from '../../components/wildfire/formatRelativeLocation';
import { ItemCard } from '../../components/wildfire/ItemCard';
import { useUserPoint } from '../../hooks/useCurrentArea';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { formatEarthquakeTitle } from './formatEarthquakeTitle';
import { LAYER_ICONS } from './layers';

export function EarthquakeCard({
  earthquake,
}: {
  earthquake: Earthquake;
}): ReactElement {
  const { t } = useTranslation();
  const origin = useUserPoint();
  const timeFormatOptions = useTimeFormatOptions();
  const { language, now } = timeFormatOptions;
  const { regionName, occurredAt, depthKm, wasFelt, intensity } = earthquake;
  const time = capitalizeText(formatTime(occurredAt, timeFormatOptions));
  const feltLabel = intensity
    ? t('maps.earthquake.feltWithIntensity', { intensity })
    : t('maps.earthquake.felt');
  return (
    <ItemCard
      icon={LAYER_ICONS.earthquakes}
      tone="purple"
      title={formatEarthquakeTitle(earthquake, language, t)}
      badgeLabel={wasFelt ? feltLabel : null}
      lines={[
        regionName,
        `${time} · ${formatAge(occurredAt, now, t)}`,
        origin && formatRelativeLocation(earthquake, origin, language, t),
        depthKm === null
          ? null
          : t('maps.earthquake.depth', { depth: Math.round(depthKm) }),
      ]}
      source={earthquake}
    />
  );
}
