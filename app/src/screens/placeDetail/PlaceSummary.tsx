import type { OpeningHoursIndex, Place } from '@farol/core/places';
import type { ReactElement } from 'react';
import {
  AppText,
  Card,
  Column,
  IconCircle,
  Row,
} from '../../components/common';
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
      <Row>
        <IconCircle name={icon} tone={tone} />
        <Column isFlexible>
          <AppText role="heading" variant="section">
            {name}
          </AppText>
          {place.name !== '' && place.name !== name && (
            <AppText variant="secondary" color="textSecondary">
              {place.name}
            </AppText>
          )}
        </Column>
      </Row>
      <PlaceBadges badges={badges} />
    </Card>
  );
}
