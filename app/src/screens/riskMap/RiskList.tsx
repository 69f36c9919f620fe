import type { Area } from '@farol/core';
import { listRecentEarthquakes } from '@farol/core/earthquakes';
import {
  clusterHotspots,
  listRecentHotspots,
  sortIncidents,
} from '@farol/core/wildfire';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEarthquakes } from '../../api/useEarthquakes';
import { useHotspots } from '../../api/useHotspots';
import { useIncidents } from '../../api/useIncidents';
import { useWarnings } from '../../api/useWarnings';
import { WarningCard } from '../../components/alerts/WarningCard';
import { Notice } from '../../components/common';
import { IncidentCard } from '../../components/wildfire/IncidentCard';
import { StaleIncidentNotice } from '../../components/wildfire/StaleIncidentNotice';
import { useUserPoint } from '../../hooks/useCurrentArea';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { DayChips, type DayProps } from './DayChips';
import { EarthquakeCard } from './EarthquakeCard';
import { FireRiskList } from './FireRiskList';
import { HotspotClusterCard } from './HotspotClusterCard';
import { LayerChips } from './LayerChips';
import { LayerList } from './LayerList';
import type { Layer } from './layers';
import { listAlertsOnDay } from './listAlertsOnDay';

/** About 25 km. */
const HOTSPOT_CELL_SIZE_DEGREES = 0.25;

function WarningLayerList({ day }: { day: DayProps }): ReactElement {
  const { t } = useTranslation();
  const { data } = useWarnings();
  const alerts = listAlertsOnDay(data?.items ?? [], day.dayOffset, useNow());
  const incompleteNotice = data?.incompleteAreaCodes.length ? (
    <Notice icon="help-outline" title={t('warnings.incomplete')} />
  ) : undefined;
  return (
    <LayerList
      layer="warnings"
      items={alerts}
      renderItem={alert => <WarningCard warning={alert} />}
      emptyState={incompleteNotice}
    >
      <DayChips {...day} />
      {alerts.length > 0 && incompleteNotice}
    </LayerList>
  );
}

function IncidentLayerList(): ReactElement {
  const incidents = useIncidents().data?.items ?? [];
  const origin = useUserPoint();
  const now = useNow();
  return (
    <LayerList
      layer="incidents"
      items={origin ? sortIncidents(incidents, origin, now) : incidents}
      renderItem={incident => (
        <IncidentCard incident={incident} origin={origin} />
      )}
    >
      {incidents[0] && (
        <StaleIncidentNotice fetchedAt={incidents[0].fetchedAt} />
      )}
    </LayerList>
  );
}

function HotspotLayerList(): ReactElement {
  const hotspots = useHotspots().data?.items;
  const now = useNow();
  const clusters = useMemo(
    () =>
      clusterHotspots(
        listRecentHotspots(hotspots ?? [], now),
        HOTSPOT_CELL_SIZE_DEGREES,
      ).sort((first, second) => second.hotspots.length - first.hotspots.length),
    [hotspots, now],
  );
  return (
    <LayerList
      layer="hotspots"
      items={clusters}
      renderItem={cluster => <HotspotClusterCard cluster={cluster} />}
    />
  );
}

function EarthquakeLayerList(): ReactElement {
  const earthquakes = listRecentEarthquakes(
    useEarthquakes().data?.items ?? [],
    useNow(),
  );
  return (
    <LayerList
      layer="earthquakes"
      items={earthquakes}
      renderItem={earthquake => <EarthquakeCard earthquake={earthquake} />}
    />
  );
}

interface RiskListProps {
  layer: Layer;
  day: DayProps;
  /** "Map unavailable", when the list replaces the map. */
  notice?: ReactElement;
  onChangeLayer(layer: Layer): void;
  onSelectArea(area: Area): void;
}

/** The map's information as a list, one layer at a time. */
export function RiskList({
  layer,
  day,
  notice,
  onChangeLayer,
  onSelectArea,
}: RiskListProps): ReactElement {
  const listsByLayer: Record<Layer, ReactElement> = {
    warnings: <WarningLayerList day={day} />,
    fireRisks: <FireRiskList day={day} onSelectArea={onSelectArea} />,
    incidents: <IncidentLayerList />,
    hotspots: <HotspotLayerList />,
    earthquakes: <EarthquakeLayerList />,
  };
  return (
    <>
      <LayerChips
        role="radio"
        selectedLayers={[layer]}
        onPress={onChangeLayer}
      />
      {notice && <View style={styles.notice}>{notice}</View>}
      {listsByLayer[layer]}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.base, paddingTop: spacing.md },
});
