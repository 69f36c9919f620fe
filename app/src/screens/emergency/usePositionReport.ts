import {
  capitalizeText,
  formatDistance,
  getAgeMs,
  getMunicipalityArea,
} from '@farol/core';
import type { PositionMatch } from '@farol/core/boundaries';
import { assessFix, formatCoordinates } from '@farol/core/emergency';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePositionMatch } from '../../api/useBoundaries';
import { formatAreaSubtitle } from '../../components/areas/formatAreaSubtitle';
import { formatPositionMatch } from '../../components/areas/formatPositionMatch';
import { formatAge } from '../../components/wildfire/formatAge';
import { useLanguage } from '../../hooks/useLanguage';
import { useLivePosition } from '../../hooks/useLivePosition';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../runtime/RuntimeContext';
import type { Position } from '../../services/location/locationService';

/** A fix, with the texts that a caller reads out or shares. */
export interface PositionReport {
  position: Position;
  latitude: string;
  longitude: string;
  accuracy: string;
  age: string;
  /** Derived from the fix alone, never from the current area. Null until the boundaries are stored. */
  municipality: string | null;
  isStale: boolean;
  isApproximate: boolean;
}

function formatFixAge(
  { measuredAt }: Position,
  now: Date,
  t: TFunction,
): string {
  // `now` is the start of the current minute, so a fix from this minute has no positive age.
  return getAgeMs(measuredAt, now) > 0
    ? capitalizeText(formatAge(measuredAt, now, t))
    : t('emergency.position.measuredNow');
}

function formatMunicipality(
  match: PositionMatch,
  isApproximate: boolean,
  t: TFunction,
): string {
  if (match.relation === 'outside') {
    return formatPositionMatch(match, t);
  }
  // An approximate fix can lie across a boundary from the person.
  const relation = isApproximate ? 'near' : match.relation;
  return [
    formatPositionMatch({ ...match, relation }, t),
    formatAreaSubtitle(getMunicipalityArea(match.municipalityCode), t),
  ].join(' · ');
}

/** Asks for a new fix without prompting for the permission, then follows the position. Null while there is no fix. */
export function usePositionReport(): PositionReport | null {
  const { t } = useTranslation();
  const stores = useStores();
  const language = useLanguage();
  const now = useNow();
  const position = useLivePosition();
  const match = usePositionMatch(position);

  useEffect(() => {
    stores.position.getState().refreshPosition();
  }, [stores]);

  if (!position) {
    return null;
  }
  const { accuracyKm, isStale, isApproximate } = assessFix(position, now);
  return {
    position,
    ...formatCoordinates(position),
    accuracy: t('emergency.position.accuracy', {
      distance: formatDistance(accuracyKm, language),
    }),
    age: formatFixAge(position, now, t),
    municipality: match && formatMunicipality(match, isApproximate, t),
    isStale,
    isApproximate,
  };
}
