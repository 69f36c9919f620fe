import type { Coordinates } from '@farol/core';
import {
  DEFAULT_RADIUS_KM,
  EXTENDED_RADIUS_KM,
  getPlaceRegion,
  getPlaceTimeZone,
  matchesPlaceFilters,
  searchPlaces,
} from '@farol/core/places';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { usePlaces } from '../../api/usePlaces';
import {
  Column,
  FreshnessBanner,
  Notice,
  screenStyles,
} from '../../components/common';
import { CategoryAdvice } from '../../components/places/CategoryAdvice';
import { useOpeningHours } from '../../components/places/useOpeningHours';
import { radii, spacing } from '../../theme';
import { EmptyResults } from './EmptyResults';
import { NearbyMap } from './NearbyMap';
import { PlaceCard } from './PlaceCard';
import { ResultsFooter } from './ResultsFooter';
import type { SearchCriteria } from './SearchControls';

interface NearbyResultsProps extends SearchCriteria {
  origin: Coordinates;
  isMapExpanded: boolean;
}

const MAP_PREVIEW_HEIGHT = 132;

export function NearbyResults({
  category,
  filters,
  origin,
  isMapExpanded,
}: NearbyResultsProps): ReactElement {
  const { t } = useTranslation();
  const collection = usePlaces(category);
  const openingHours = useOpeningHours(collection.data);
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const places = collection.data?.items;
  const results = useMemo(
    () =>
      searchPlaces(places ?? [], {
        origin,
        radiusKm,
        matchesFilters: place =>
          matchesPlaceFilters(place, filters, openingHours),
      }),
    [places, origin, radiusKm, filters, openingHours],
  );

  function renderList(map: ReactElement | null): ReactElement {
    return (
      <FlatList
        data={results}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: result }) => (
          <PlaceCard result={result} openingHours={openingHours} />
        )}
        contentContainerStyle={[screenStyles.content, styles.list]}
        ListHeaderComponent={
          <Column gap="sm">
            <FreshnessBanner collection={collection} ageBasis="checkedAt" />
            <CategoryAdvice
              category={category}
              region={getPlaceRegion(origin)}
            />
            {openingHours.isHolidayToday(getPlaceTimeZone(origin)) && (
              <Notice
                tone="yellow"
                icon="event"
                message={t('places.holidayToday')}
              />
            )}
            {filters.isOpenNow && (
              <Notice message={t('places.unknownHoursHidden')} />
            )}
            {map}
          </Column>
        }
        ListEmptyComponent={
          <EmptyResults
            category={category}
            collection={collection}
            origin={origin}
            radiusKm={radiusKm}
            onExtend={() => setRadiusKm(EXTENDED_RADIUS_KM)}
          />
        }
        ListFooterComponent={
          places && (
            <ResultsFooter
              category={category}
              collection={collection}
              resultCount={results.length}
            />
          )
        }
      />
    );
  }

  if (results.length === 0) {
    return renderList(null);
  }
  return isMapExpanded ? (
    <NearbyMap
      origin={origin}
      results={results}
      style={styles.expandedMap}
      renderFallback={renderList}
    />
  ) : (
    renderList(
      <NearbyMap
        isStatic
        origin={origin}
        results={results}
        style={styles.mapPreview}
      />,
    )
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.md },
  mapPreview: { height: MAP_PREVIEW_HEIGHT, borderRadius: radii.card },
  expandedMap: { flex: 1 },
});
