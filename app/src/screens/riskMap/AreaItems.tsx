import type { Area, Coordinates } from '@farol/core';
import { listRecentEarthquakes } from '@farol/core/earthquakes';
import {
  isMunicipalityInArea,
  listRecentHotspots,
  sortIncidents,
} from '@farol/core/wildfire';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoundaryIndex } from '../../api/useBoundaries';
import { useEarthquakes } from '../../api/useEarthquakes';
import { useHotspots } from '../../api/useHotspots';
import { useIncidents } from '../../api/useIncidents';
import { AreaWarningList } from '../../components/alerts/AreaWarningList';
import { Section } from '../../components/common';
import { FireRiskSection } from '../../components/wildfire/FireRiskSection';
import { HotspotCard } from '../../components/wildfire/HotspotCard';
import { IncidentList } from '../../components/wildfire/IncidentList';
import { useUserPoint } from '../../hooks/useCurrentArea';
import { useNow } from '../../hooks/useNow';
import { EarthquakeCard } from './EarthquakeCard';

interface LocatedItem extends Coordinates {
  municipalityCode?: string | null;
}

/** An item that names no municipality is located by its coordinates. */
function useItemsInArea<Item extends LocatedItem>(
  items: Item[] | undefined,
  area: Area,
): Item[] {
  const boundaryIndex = useBoundaryIndex();
  return useMemo(
    () =>
      (items ?? []).filter(item => {
        const municipalityCode =
          item.municipalityCode ??
          boundaryIndex?.matchPosition(item).municipalityCode;
        return isMunicipalityInArea(municipalityCode ?? null, area);
      }),
    [items, area, boundaryIndex],
  );
}

/** Everything that is known about an area, whichever layers are visible. */
export function AreaItems({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const origin = useUserPoint();
  const incidents = useItemsInArea(useIncidents().data?.items, area);
  const hotspots = useItemsInArea(useHotspots().data?.items, area);
  const earthquakes = listRecentEarthquakes(
    useItemsInArea(useEarthquakes().data?.items, area),
    now,
  );
  return (
    <>
      <AreaWarningList area={area} />
      <Section title={t('maps.layer.incidents')}>
        <IncidentList
          incidents={sortIncidents(incidents, area.seat, now)}
          origin={origin}
          region={area.region}
          scope={area.name}
        />
        <HotspotCard
          hotspots={listRecentHotspots(hotspots, now)}
          origin={origin}
        />
      </Section>
      <FireRiskSection area={area} />
      {earthquakes.length > 0 && (
        <Section title={t('maps.layer.earthquakes')}>
          {earthquakes.map(earthquake => (
            <EarthquakeCard key={earthquake.id} earthquake={earthquake} />
          ))}
        </Section>
      )}
    </>
  );
}
