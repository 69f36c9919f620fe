import { getHazardName } from '@farol/core';
import { formatIncidentLocation, type Incident } from '@farol/core/wildfire';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReferencePoint } from '../../hooks/useCurrentArea';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { HAZARD_ICONS } from '../alerts/hazardIcons';
import { formatAge } from './formatAge';
import { formatRelativeLocation } from './formatRelativeLocation';
import { formatIncidentStatus, getIncidentTone } from './incidentAppearance';
import { ItemCard } from './ItemCard';

interface IncidentCardProps {
  incident: Incident;
  origin: ReferencePoint | null;
}

/** Opens Incident Detail. */
export function IncidentCard({
  incident,
  origin,
}: IncidentCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const now = useNow();
  const { id, hazard, startedAt, personnelCount } = incident;
  return (
    <ItemCard
      icon={HAZARD_ICONS[hazard]}
      tone={getIncidentTone(incident, now)}
      title={getHazardName(hazard, language)}
      badgeLabel={formatIncidentStatus(incident, now, language, t)}
      lines={[
        origin && formatRelativeLocation(incident, origin, language, t),
        formatIncidentLocation(incident),
        t('wildfire.incident.started', { age: formatAge(startedAt, now, t) }),
        personnelCount === null
          ? null
          : t('wildfire.incident.personnelCount', { value: personnelCount }),
      ]}
      source={incident}
      onPress={() => navigation.navigate('IncidentDetail', { itemId: id })}
    />
  );
}
