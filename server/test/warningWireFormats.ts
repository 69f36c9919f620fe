import { getLevelRank, type Hazard, type Level } from '@farol/core';
import {
  AREA_CODES_BY_EMMA_ID,
  HAZARDS_BY_AWARENESS_TYPE,
} from '../src/feeds/meteoalarm/codes';
import type { WarningRow } from '../src/warnings/warningRow';

export const IPMA_HAZARD_NAMES = new Map<Hazard, string>([
  ['rain', 'Precipitação'],
  ['wind', 'Vento'],
  ['thunderstorm', 'Trovoada'],
  ['coastal', 'Agitação Marítima'],
  ['fog', 'Nevoeiro'],
  ['snow', 'Neve'],
  ['heat', 'Tempo Quente'],
  ['cold', 'Tempo Frio'],
]);

/** By default an orange rain warning for Coimbra that is active at `TEST_TIME`. */
export function buildWarningRow(
  overrides: Partial<WarningRow> = {},
): WarningRow {
  return {
    areaCode: 'CBR',
    hazard: 'rain',
    level: 'orange',
    startTime: '2026-11-21T06:00:00.000Z',
    endTime: '2026-11-21T18:00:00.000Z',
    text: 'Chuva forte.',
    englishText: null,
    issuedAt: null,
    ...overrides,
  };
}

export function buildIpmaRow({
  level,
  ...overrides
}: Partial<Omit<WarningRow, 'level'>> & { level?: Level } = {}): Record<
  string,
  string | undefined
> {
  const row = buildWarningRow(overrides);
  return {
    text: row.text,
    awarenessTypeName: IPMA_HAZARD_NAMES.get(row.hazard) ?? row.hazard,
    idAreaAviso: row.areaCode,
    startTime: row.startTime.slice(0, 19),
    awarenessLevelID: level ?? row.level,
    endTime: row.endTime.slice(0, 19),
  };
}

function findKey<Key, Value>(
  map: Map<Key, Value>,
  value: Value,
): Key | undefined {
  return [...map].find(entry => entry[1] === value)?.[0];
}

function formatCapTime(timestamp: string): string {
  return `${timestamp.slice(0, 19)}+00:00`;
}

interface CapOptions extends Partial<WarningRow> {
  identifier?: string;
  replacedIdentifier?: string;
  status?: string;
}

export function buildCapEntry({
  identifier = 'PT.1',
  replacedIdentifier,
  status = 'Actual',
  ...overrides
}: CapOptions = {}): object {
  const row = buildWarningRow({ englishText: 'Heavy rain.', ...overrides });
  const sent = formatCapTime(row.issuedAt ?? '2026-11-21T05:00:00Z');
  const typeCode = findKey(HAZARDS_BY_AWARENESS_TYPE, row.hazard);
  const info = {
    effective: sent,
    onset: formatCapTime(row.startTime),
    expires: formatCapTime(row.endTime),
    area: [
      {
        geocode: [
          {
            valueName: 'EMMA_ID',
            value: findKey(AREA_CODES_BY_EMMA_ID, row.areaCode),
          },
        ],
      },
    ],
    parameter: [
      {
        valueName: 'awareness_level',
        value: `${getLevelRank(row.level) + 1}; ${row.level}`,
      },
      {
        valueName: 'awareness_type',
        value: `${typeCode}; ${row.hazard}`,
      },
    ],
  };
  return {
    uuid: identifier,
    alert: {
      identifier,
      sender: 'https://www.ipma.pt',
      sent,
      status,
      scope: 'Public',
      msgType: replacedIdentifier ? 'Update' : 'Alert',
      references:
        replacedIdentifier &&
        `https://www.ipma.pt,${replacedIdentifier},${sent}`,
      info: [
        { ...info, language: 'pt-PT', description: row.text },
        { ...info, language: 'en-GB', description: row.englishText },
      ],
    },
  };
}
