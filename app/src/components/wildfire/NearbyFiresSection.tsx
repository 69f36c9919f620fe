import type { Area } from '@farol/core';
import {
  listNearbyHotspots,
  NEARBY_FIRE_RADIUS_KM,
} from '@farol/core/wildfire';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHotspots } from '../../api/useHotspots';
import { useReferencePoint } from '../../hooks/useCurrentArea';
import { useNow } from '../../hooks/useNow';
import { Section } from '../common';
import { HotspotCard } from './HotspotCard';
import { IncidentList } from './IncidentList';
import { useNearbyFires } from './useNearbyFires';

export function NearbyFiresSection({ area }: { area: Area }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const origin = useReferencePoint(area);
  const now = useNow();
  const hotspots = useHotspots().data?.items;
  const { lat, lon, seatName } = origin;

  const fires = useNearbyFires(origin, area);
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
