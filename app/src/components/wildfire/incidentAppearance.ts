import { getHazardName, type Language } from '@farol/core';
import {
  formatIncidentLocation,
  getIncidentStatusName,
  isIncidentActive,
  isIncidentStale,
  type Incident,
} from '@farol/core/wildfire';
import type { TFunction } from 'i18next';
import type { MapMarker } from '../../services/map/mapView';
import type { Tone } from '../../theme';
import { HAZARD_ICONS } from '../alerts/hazardIcons';

export const ACTIVE_INCIDENT_TONES: Record<Incident['hazard'], Tone> = {
  fire: 'red',
  flood: 'primary',
};

/** Neutral means that an incident is ending, so an unknown status has the active tone. */
export function getIncidentTone(incident: Incident, now: Date): Tone {
  return isIncidentActive(incident, now) || incident.status === 'unknown'
    ? ACTIVE_INCIDENT_TONES[incident.hazard]
    : 'neutral';
}

export function formatIncidentStatus(
  incident: Incident,
  now: Date,
  language: Language,
  t: TFunction,
): string {
  return isIncidentStale(incident, now)
    ? t('wildfire.incident.stale')
    : getIncidentStatusName(incident.status, language);
}

export function toIncidentMarker(
  incident: Incident,
  now: Date,
  language: Language,
): MapMarker {
  const { id, lat, lon, hazard } = incident;
  const hazardName = getHazardName(hazard, language);
  return {
    id,
    lat,
    lon,
    accessibilityLabel: `${hazardName}, ${formatIncidentLocation(incident)}`,
    tone: getIncidentTone(incident, now),
    icon: HAZARD_ICONS[hazard],
  };
}
