import type { OpeningHoursIndex, Place } from '@farol/core/places';
import type { ReactElement } from 'react';
import { Card, CardHeading } from '../../components/common';
import { CATEGORY_STYLES } from '../../components/places/categoryStyles';
import {
  PlaceBadges,
  usePlaceBadges,
} from '../../components/places/PlaceBadges';

interface PlaceSummaryProps {
  place: Place;
  /** The provider's name is shown under it if the two differ. */
  name: string;
  distanceKm: number | undefined;
  openingHours: OpeningHoursIndex;
}

export function PlaceSummary({
  place,
  name,
  distanceKm,
  openingHours,
}: PlaceSummaryProps): ReactElement {
  const badges = usePlaceBadges(place, openingHours, distanceKm);
  const { icon, tone } = CATEGORY_STYLES[place.category];
  return (
    <Card tone={tone}>
      <CardHeading
        variant="section"
        icon={icon}
        tone={tone}
        title={name}
        subtitle={
          place.name !== '' && place.name !== name ? place.name : undefined
        }
      />
      <PlaceBadges badges={badges} />
    </Card>
  );
}
