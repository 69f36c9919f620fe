import { findNearestItem, getHazardName, type Area } from '@farol/core';
import { isIncidentActive } from '@farol/core/wildfire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReferencePoint } from '../../hooks/useCurrentArea';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { HAZARD_ICONS } from '../alerts/hazardIcons';
import { Notice } from '../common';
import { formatRelativeLocation } from './formatRelativeLocation';
import { useNearbyFires } from './useNearbyFires';

/** Opens the nearest active fire, whose card is below the warnings and often off screen. Renders nothing without one. */
export function ActiveFireNotice({
  area,
}: {
  area: Area;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const now = useNow();
  const origin = useReferencePoint(area);
  const activeFires = useNearbyFires(origin, area).filter(incident =>
    isIncidentActive(incident, now),
  );
  const fire = findNearestItem(activeFires, origin)?.item;
  if (!fire) {
    return null;
  }
  const location = formatRelativeLocation(fire, origin, language, t);
  return (
    <Notice
      isAnnounced
      tone="red"
      icon={HAZARD_ICONS.fire}
      title={`${getHazardName('fire', language)} · ${location}`}
      onPress={() => navigation.navigate('IncidentDetail', { itemId: fire.id })}
    />
  );
}
