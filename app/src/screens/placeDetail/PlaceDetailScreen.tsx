import { getPlaceRegion } from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlaces } from '../../api/usePlaces';
import {
  EmptyState,
  FreshnessBanner,
  LoadingState,
  Notice,
  Screen,
  ScrollBody,
} from '../../components/common';
import { CategoryAdvice } from '../../components/places/CategoryAdvice';
import { formatPlaceName } from '../../components/places/formatPlace';
import { useOpeningHours } from '../../components/places/useOpeningHours';
import { useSavedPlace } from '../../components/places/useSavedPlace';
import type { StackScreenProps } from '../../navigation/routes';
import { AedSection } from './AedSection';
import { ConnectorSection } from './ConnectorSection';
import { ContactSection } from './ContactSection';
import { OpeningHoursSection } from './OpeningHoursSection';
import { PlaceActions } from './PlaceActions';
import { PlaceSource } from './PlaceSource';
import { PlaceSummary } from './PlaceSummary';

export function PlaceDetailScreen({
  route,
}: StackScreenProps<'PlaceDetail'>): ReactElement {
  const { placeId, category, distanceKm } = route.params;
  const { t } = useTranslation();
  const collection = usePlaces(category);
  const openingHours = useOpeningHours(collection.data);
  const { savedPlace, snapshot } = useSavedPlace(placeId);
  const listedPlace = collection.data?.items.find(({ id }) => id === placeId);
  const place = listedPlace ?? snapshot;
  const title = t(`places.category.${category}`);

  if (!place) {
    return (
      <Screen title={title}>
        <ScrollBody>
          {collection.isLoading ? (
            <LoadingState label={t('places.loading')} />
          ) : (
            <EmptyState
              icon="location-off"
              title={t('places.detail.unavailable')}
            />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  const name = savedPlace?.name ?? formatPlaceName(place, t);
  return (
    <Screen title={title}>
      <ScrollBody>
        {collection.data && (
          <FreshnessBanner collection={collection} ageBasis="checkedAt" />
        )}
        {collection.data && !listedPlace && (
          <Notice
            tone="yellow"
            message={t('places.detail.removedByProvider')}
          />
        )}
        <PlaceSummary
          place={place}
          name={name}
          distanceKm={distanceKm}
          openingHours={openingHours}
        />
        {savedPlace?.note ? (
          <Notice icon="sticky-note-2" message={savedPlace.note} />
        ) : null}
        <CategoryAdvice category={category} region={getPlaceRegion(place)} />
        <PlaceActions place={place} name={name} />
        {category === 'aed' && <AedSection {...place.aed} />}
        {category === 'ev' && (
          <ConnectorSection connectors={place.connectors ?? []} />
        )}
        <ContactSection place={place} />
        <OpeningHoursSection place={place} openingHours={openingHours} />
        <PlaceSource place={place} />
      </ScrollBody>
    </Screen>
  );
}
