import { formatDistance, formatTime } from '@farol/core';
import {
  getPlaceTimeZone,
  type OpeningHoursIndex,
  type OpeningStatus,
  type Place,
} from '@farol/core/places';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import { Badge, Row } from '../common';
import { formatPower } from './formatPlace';

type PlaceBadge = ComponentProps<typeof Badge>;

const STATUS_STYLES: Record<OpeningStatus, Omit<PlaceBadge, 'label'>> = {
  open: { tone: 'green', icon: 'check-circle' },
  closed: { tone: 'orange', icon: 'schedule' },
  unknown: { tone: 'neutral', icon: 'help-outline' },
};

/** Returns the facts that help to choose between places: the distance, the opening status and the category's features. */
export function usePlaceBadges(
  place: Place,
  openingHours: OpeningHoursIndex,
  distanceKm: number | undefined,
): PlaceBadge[] {
  const { t } = useTranslation();
  const timeFormatOptions = useTimeFormatOptions(getPlaceTimeZone(place));
  const { language } = timeFormatOptions;
  const status = openingHours.getStatus(place);

  function formatStatus(): string {
    if (place.openNow) {
      return t('places.status.alwaysOpen');
    }
    const changeTime = openingHours.findNextChangeTime(place);
    return changeTime && status !== 'unknown'
      ? t(`places.status.${status}Until`, {
          time: formatTime(changeTime, timeFormatOptions),
        })
      : t(`places.status.${status}`);
  }

  const badges: PlaceBadge[] = [];
  if (distanceKm !== undefined) {
    badges.push({
      label: formatDistance(distanceKm, language),
      tone: 'primary',
      icon: 'near-me',
    });
  }
  if (place.emergencyService) {
    badges.push({
      label: t(`places.emergencyService.${place.emergencyService}`),
      tone: place.emergencyService === 'healthCentre' ? 'primary' : 'red',
      icon: 'emergency',
    });
  }
  // The hours of outpatient clinics must not make an emergency service look closed.
  if (!place.emergencyService || place.openNow) {
    badges.push({ label: formatStatus(), ...STATUS_STYLES[status] });
  }
  const maxPowerKw = place.connectors?.[0]?.powerKw;
  if (maxPowerKw) {
    badges.push({
      label: formatPower(maxPowerKw, language),
      icon: 'bolt',
    });
  }
  if (place.petrolStation) {
    badges.push({
      label: t('places.petrolStation'),
      icon: 'local-gas-station',
    });
  }
  if (place.aed?.access === 'restricted') {
    badges.push({ label: t('places.aed.restricted'), icon: 'lock-outline' });
  }
  return badges;
}

export function PlaceBadges({
  badges,
}: {
  badges: PlaceBadge[];
}): ReactElement {
  return (
    <Row gap="xs" isWrapping>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
