import {
  getMunicipalityArea,
  MUNICIPALITIES,
  searchAreas,
  type Area,
} from '@farol/core';
import {
  getAreaFireRisk,
  getFireRiskDate,
  indexFireRiskClasses,
  type FireRisk,
} from '@farol/core/wildfire';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFireRisks } from '../../api/useFireRisks';
import { formatAreaSubtitle } from '../../components/areas/formatAreaSubtitle';
import {
  ListGroup,
  ListRow,
  SearchField,
  SourceLine,
  StatusCard,
} from '../../components/common';
import { FireRiskRow } from '../../components/wildfire/FireRiskRow';
import { useNow } from '../../hooks/useNow';
import { DayChips, type DayProps } from './DayChips';
import { LayerList } from './LayerList';

interface FireRiskListProps {
  day: DayProps;
  onSelectArea(area: Area): void;
}

/** Returns every municipality, the highest class first. */
function listAreasByClass(fireRisks: FireRisk[], date: string): Area[] {
  const classesByCode = indexFireRiskClasses(fireRisks, date);
  return MUNICIPALITIES.map(({ code }) => code)
    .sort(
      (first, second) =>
        (classesByCode.get(second) ?? 0) - (classesByCode.get(first) ?? 0),
    )
    .map(getMunicipalityArea);
}

export function FireRiskList({
  day,
  onSelectArea,
}: FireRiskListProps): ReactElement {
  const { t } = useTranslation();
  const { data } = useFireRisks();
  const date = getFireRiskDate(useNow(), day.dayOffset);
  const [query, setQuery] = useState('');
  const rows = useMemo(() => {
    if (!data) {
      return [];
    }
    const areas = query.trim()
      ? searchAreas(query)
      : listAreasByClass(data.items, date);
    return areas.map(area => ({
      id: area.municipalityCode ?? area.districtCode,
      area,
    }));
  }, [data, date, query]);

  function renderRow(area: Area): ReactElement {
    const risk = getAreaFireRisk(data?.items ?? [], area, date);
    if (risk.status !== 'published') {
      return (
        <ListRow
          title={area.name}
          subtitle={t(
            risk.status === 'notPublished'
              ? 'wildfire.notPublished'
              : 'wildfire.risk.unavailable',
          )}
          onPress={() => onSelectArea(area)}
        />
      );
    }
    return (
      <FireRiskRow
        title={area.name}
        riskClass={risk.fireRisk.riskClass}
        subtitle={
          area.municipalityCode === null
            ? t('wildfire.risk.districtHighest')
            : formatAreaSubtitle(area, t)
        }
        onPress={() => onSelectArea(area)}
      />
    );
  }

  return (
    <LayerList
      layer="fireRisks"
      items={rows}
      renderItem={({ area }) => <ListGroup>{renderRow(area)}</ListGroup>}
      emptyState={
        data ? (
          <StatusCard icon="search-off" title={t('areas.noMatch')} />
        ) : undefined
      }
    >
      <SourceLine sourceId="ipma" fetchedAt={data?.fetchedAt} />
      <DayChips {...day} />
      <SearchField
        label={t('areas.search')}
        value={query}
        onChangeText={setQuery}
      />
    </LayerList>
  );
}
