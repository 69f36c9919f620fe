import {
  getAreaWarnings,
  getMunicipality,
  listAlerts,
  type WarningCollection,
} from '@farol/core';
import {
  getFireRiskDate,
  indexFireRiskClasses,
  type FireRiskCollection,
} from '@farol/core/wildfire';
import { useMemo } from 'react';
import { useBoundaryIndex } from '../../api/useBoundaries';
import { useFireRisks } from '../../api/useFireRisks';
import { useWarnings } from '../../api/useWarnings';
import { FIRE_RISK_TONES } from '../../components/wildfire/fireRiskTones';
import { useNow } from '../../hooks/useNow';
import type { MapPolygon } from '../../services/map/mapView';
import { useTheme, type Tone } from '../../theme';
import type { FillLayer } from './layers';
import { listAlertsOnDay } from './listAlertsOnDay';

/** Neutral means unknown. */
type ToneLookup = (municipalityCode: string) => Tone;

/** Hexadecimal alpha channels. */
const FILL_ALPHA = '8C';
const BORDER_ALPHA = '59';
const TRANSPARENT = '#00000000';

function createWarningToneLookup(
  warnings: WarningCollection | null,
  dayOffset: number,
  now: Date,
): ToneLookup {
  const warningsOnDay = warnings && {
    ...warnings,
    items: listAlertsOnDay(warnings.items, dayOffset, now),
  };
  return municipalityCode => {
    const { active, upcoming, coverage } = getAreaWarnings(
      warningsOnDay,
      getMunicipality(municipalityCode).warningAreaCodes,
      now,
    );
    const [highestAlert] = listAlerts([...active, ...upcoming], now);
    return (
      highestAlert?.level ?? (coverage === 'current' ? 'green' : 'neutral')
    );
  };
}

function createFireRiskToneLookup(
  fireRisks: FireRiskCollection | null,
  dayOffset: number,
  now: Date,
): ToneLookup {
  const classesByCode = indexFireRiskClasses(
    fireRisks?.items ?? [],
    getFireRiskDate(now, dayOffset),
  );
  return municipalityCode => {
    const riskClass = classesByCode.get(municipalityCode);
    return riskClass ? FIRE_RISK_TONES[riskClass] : 'neutral';
  };
}

/** Every layer has the same polygons with the same `rings`, so switching one changes only their colours. */
export function useRiskPolygons(
  fillLayer: FillLayer | undefined,
  dayOffset: number,
): MapPolygon[] {
  const { colors } = useTheme();
  const boundaryIndex = useBoundaryIndex();
  const warnings = useWarnings().data;
  const fireRisks = useFireRisks().data;
  const now = useNow();

  return useMemo(() => {
    const getTone =
      fillLayer === 'warnings'
        ? createWarningToneLookup(warnings, dayOffset, now)
        : createFireRiskToneLookup(fireRisks, dayOffset, now);
    return (boundaryIndex?.polygons ?? []).map(
      ({ municipalityCode, rings }, index) => ({
        id: `${municipalityCode}:${index}`,
        rings,
        fillColor: fillLayer
          ? colors.tones[getTone(municipalityCode)].accent + FILL_ALPHA
          : TRANSPARENT,
        strokeColor:
          (fillLayer ? colors.card : colors.controlBorder) + BORDER_ALPHA,
        strokeWidth: 0.5,
      }),
    );
  }, [boundaryIndex, colors, dayOffset, fillLayer, fireRisks, now, warnings]);
}
