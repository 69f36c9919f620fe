import {
  NO_FILTERS,
  PLACE_CATEGORIES,
  type PlaceCategory,
  type PlaceFilters,
} from '@farol/core/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, TopToolbar } from '../../components/common';
import { CATEGORY_STYLES } from '../../components/places/categoryStyles';
import type { Position } from '../../services/location/locationService';
import type { ChosenOrigin } from './chosenOrigin';
import { useOriginLabel } from './useOriginLabel';

export interface SearchCriteria {
  category: PlaceCategory;
  filters: PlaceFilters;
}

interface SearchControlsProps {
  criteria: SearchCriteria;
  origin: ChosenOrigin | Position;
  onChange(criteria: SearchCriteria): void;
  onOriginPress(): void;
}

export function SearchControls({
  criteria,
  origin,
  onChange,
  onOriginPress,
}: SearchControlsProps): ReactElement {
  const { t } = useTranslation();
  const originLabel = useOriginLabel(origin);

  function renderFilter(
    filterName: keyof PlaceFilters,
    label: string,
  ): ReactElement {
    const isSelected = criteria.filters[filterName];
    const filters = { ...criteria.filters, [filterName]: !isSelected };
    return (
      <Chip
        role="checkbox"
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ ...criteria, filters })}
      />
    );
  }

  return (
    <TopToolbar>
      <ChipRow>
        {PLACE_CATEGORIES.map(category => (
          <Chip
            key={category}
            label={t(`places.categories.${category}`)}
            icon={CATEGORY_STYLES[category].icon}
            isSelected={category === criteria.category}
            // A filter that was set for pharmacies must not hide the nearest AED.
            onPress={() => onChange({ category, filters: NO_FILTERS })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip
          role="button"
          icon="edit-location-alt"
          label={originLabel}
          accessibilityLabel={`${originLabel}. ${t('places.origin.change')}`}
          onPress={onOriginPress}
        />
        {criteria.category === 'ev' &&
          renderFilter('isPetrolStation', t('places.petrolStation'))}
        {renderFilter('isOpenNow', t('places.openNow'))}
      </ChipRow>
    </TopToolbar>
  );
}
