import type { NearestItem } from '@farol/core';
import type { OpeningHoursIndex, Place } from '@farol/core/places';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  CardHeading,
  Column,
  SourceLine,
  useSourceText,
} from '../../components/common';
import { CATEGORY_STYLES } from '../../components/places/categoryStyles';
import { formatPlaceName } from '../../components/places/formatPlace';
import {
  PlaceBadges,
  usePlaceBadges,
} from '../../components/places/PlaceBadges';
import { getPlaceDetailParams } from './getPlaceDetailParams';

interface PlaceCardProps {
  result: NearestItem<Place>;
  openingHours: OpeningHoursIndex;
}

/** Opens Place Detail. */
export function PlaceCard({
  result,
  openingHours,
}: PlaceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const place = result.item;
  const { icon, tone } = CATEGORY_STYLES[place.category];
  const name = formatPlaceName(place, t);
  const subtitle = [place.operator, place.address]
    .filter(text => text && text !== name)
    .join(' · ');
  const badges = usePlaceBadges(place, openingHours, result.distanceKm);
  const source = { sourceId: place.sourceId, fetchedAt: place.fetchedAt };
  const summary = [name, ...badges.map(({ label }) => label)].join(', ');

  const sourceText = useSourceText(source);
  return (
    <Card
      tone={tone}
      accessibilityLabel={[summary, subtitle, sourceText]
        .filter(Boolean)
        .join('. ')}
      onPress={() =>
        navigation.navigate('PlaceDetail', getPlaceDetailParams(result))
      }
    >
      <CardHeading icon={icon} iconSize={36} tone={tone} title={name} />
      <PlaceBadges badges={badges} />
      <Column gap="xs">
        {subtitle !== '' && <AppText variant="secondary">{subtitle}</AppText>}
        <SourceLine {...source} />
      </Column>
    </Card>
  );
}
