import {
  DISTRICTS,
  getDistrictArea,
  getMunicipalityArea,
  MUNICIPALITIES,
  normalizeText,
  searchAreas,
  type Area,
} from '@farol/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createThemedStyles, spacing } from '../../theme';
import { Column, EmptyState, ListRow, SearchBar } from '../common';
import { formatAreaSubtitle } from './formatAreaSubtitle';

interface AreaPickerProps {
  onSelect(area: Area): void;
  /** Leaves out the choice of a whole district. */
  isMunicipalityRequired?: boolean;
  /** Shown above the list of districts. */
  header?: ReactElement;
}

function listMunicipalityAreas(districtCode: string): Area[] {
  return MUNICIPALITIES.filter(
    municipality => municipality.districtCode === districtCode,
  )
    .map(({ code }) => getMunicipalityArea(code))
    .sort((first, second) =>
      normalizeText(first.name) < normalizeText(second.name) ? -1 : 1,
    );
}

/** Search by name, or choose a district and then optionally one of its municipalities. It fills its parent and scrolls itself. */
export function AreaPicker({
  onSelect,
  isMunicipalityRequired,
  header,
}: AreaPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [districtCode, setDistrictCode] = useState<string | null>(null);
  const isSearching = query.trim() !== '';
  const isDistrictList = !isSearching && districtCode === null;
  const closeDistrict = (): void => setDistrictCode(null);
  useBackHandler(districtCode === null ? undefined : closeDistrict);

  function listAreas(): Area[] {
    if (isSearching) {
      return searchAreas(query);
    }
    if (districtCode === null) {
      return DISTRICTS.map(({ code }) => getDistrictArea(code));
    }
    const municipalityAreas = listMunicipalityAreas(districtCode);
    return isMunicipalityRequired
      ? municipalityAreas
      : [getDistrictArea(districtCode), ...municipalityAreas];
  }

  function openDistrict(area: Area): void {
    setQuery('');
    setDistrictCode(area.districtCode);
  }

  function renderArea({ item: area }: { item: Area }): ReactElement {
    const opensDistrict =
      area.municipalityCode === null &&
      (isDistrictList || isMunicipalityRequired);
    return (
      <View style={styles.row}>
        {opensDistrict ? (
          <ListRow
            title={area.name}
            subtitle={
              area.region === 'mainland'
                ? undefined
                : t(`areas.region.${area.region}`)
            }
            onPress={() => openDistrict(area)}
          />
        ) : (
          <ListRow
            title={area.name}
            subtitle={formatAreaSubtitle(area, t)}
            icon={area.municipalityCode ? 'place' : 'map'}
            trailingIcon={null}
            onPress={() => onSelect(area)}
          />
        )}
      </View>
    );
  }

  const listHeader = isDistrictList ? (
    header && <View style={styles.header}>{header}</View>
  ) : (
    <ListRow
      icon="arrow-back"
      tone="primary"
      title={t('areas.allDistricts')}
      trailingIcon={null}
      onPress={closeDistrict}
    />
  );
  return (
    <Column isFlexible>
      <SearchBar
        label={t('areas.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        key={districtCode}
        data={listAreas()}
        keyExtractor={area => area.municipalityCode ?? area.districtCode}
        renderItem={renderArea}
        initialNumToRender={DISTRICTS.length}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={isSearching ? null : listHeader}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title={t('areas.noMatch')}
            message={t('areas.noMatchHint')}
          />
        }
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { padding: spacing.base },
  row: {
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
