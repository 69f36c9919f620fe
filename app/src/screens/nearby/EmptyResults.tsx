import { findNearestItem, type Coordinates } from '@farol/core';
import {
  EXTENDED_RADIUS_KM,
  type PlaceCategory,
  type PlaceCollection,
} from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CollectionState } from '../../api/useCollection';
import {
  Button,
  Column,
  EmptyState,
  LoadingState,
  Section,
  StatusCard,
} from '../../components/common';
import { useOpeningHours } from '../../components/places/useOpeningHours';
import { PlaceCard } from './PlaceCard';

interface EmptyResultsProps {
  category: PlaceCategory;
  collection: CollectionState<PlaceCollection>;
  origin: Coordinates;
  radiusKm: number;
  onExtend(): void;
}

/** Says why the list is empty. Data that is absent is never reported as "Nothing found". */
export function EmptyResults({
  category,
  collection,
  origin,
  radiusKm,
  onExtend,
}: EmptyResultsProps): ReactElement {
  const { t } = useTranslation();
  const openingHours = useOpeningHours(collection.data);
  if (collection.isLoading) {
    return <LoadingState label={t('places.loading')} />;
  }
  if (!collection.data) {
    return (
      <EmptyState
        icon="cloud-download"
        title={t('places.notDownloaded')}
        message={t('places.notDownloadedHint')}
      >
        <Button
          label={t('common.retry')}
          isBusy={collection.isRefreshing}
          onPress={collection.refresh}
        />
      </EmptyState>
    );
  }

  const nearestHospital =
    category === 'hospital'
      ? findNearestItem(collection.data.items, origin)
      : null;
  return (
    <Column gap="md">
      <StatusCard
        icon="search-off"
        title={t('places.nothingFound', { radiusKm })}
        message={t('places.nothingFoundHint')}
      />
      {radiusKm < EXTENDED_RADIUS_KM && (
        <Button
          label={t('places.extendSearch', { radiusKm: EXTENDED_RADIUS_KM })}
          onPress={onExtend}
        />
      )}
      {nearestHospital && nearestHospital.distanceKm > EXTENDED_RADIUS_KM && (
        <Section title={t('places.nearestHospital')}>
          <PlaceCard result={nearestHospital} openingHours={openingHours} />
        </Section>
      )}
    </Column>
  );
}
