import type { Area } from '@farol/core';
import {
  listNearbyFires,
  listNearbyHotspots,
  NEARBY_FIRE_RADIUS_KM,
} from '@farol/core/wildfire';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHotspots } from '../../api/useHotspots';
import { useIncidents } from '../../api/useIncidents';
import { useReferencePoint } from '../../hooks/useCurrentArea';
import { useNow } from '../../hooks/useNow';
import { Section } from '../common';
import { HotspotCard } from './HotspotCard';
import { IncidentList } from './IncidentList';

export function NearbyFiresSection({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useReferencePoint(area);
  const now = useNow();
  const incidents = useIncidents().data?.items;
  const hotspots = useHotspots().data?.items;
  const { lat, lon, seatName } = origin;

  const fires = listNearbyFires(
    incidents ?? [],
    seatName === null ? { origin } : { origin, area },
    now,
  );
  const nearbyHotspots = useMemo(
    () => listNearbyHotspots(hotspots ?? [], origin, now),
    [hotspots, origin, now],
  );
  const radius = NEARBY_FIRE_RADIUS_KM;
  return (
    <Section title={t('wildfire.fires.title')}>
      <IncidentList
        incidents={fires}
        origin={origin}
        region={area.region}
        scope={
          seatName === null
            ? t('wildfire.fires.aroundPosition', { radius })
            : t('wildfire.fires.aroundSeat', { radius, name: seatName })
        }
      />
      <HotspotCard
        hotspots={nearbyHotspots}
        origin={origin}
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'RiskMap',
            params: { hotspotCenter: { lat, lon } },
          })
        }
      />
    </Section>
  );
}
