import {
  levelSchema,
  listPossibleAreaCodes,
  normalizeText,
  warningAreaCodeSchema,
  type Hazard,
} from '@farol/core';
import { z } from 'zod';
import type {
  UnreadableRow,
  WarningRow,
  WarningSnapshot,
} from '../../warnings/warningRow';
import type { ParsedFeed } from '../feed';
import { parseEnvelope, parseRows } from '../parseResponse';
import {
  providerTextSchema,
  providerTimestampSchema,
} from '../providerSchemas';

const HAZARDS_BY_NORMALIZED_NAME = new Map<string, Hazard>([
  ['precipitacao', 'rain'],
  ['vento', 'wind'],
  ['trovoada', 'thunderstorm'],
  ['agitacao maritima', 'coastal'],
  ['nevoeiro', 'fog'],
  ['neve', 'snow'],
  ['tempo quente', 'heat'],
  ['tempo frio', 'cold'],
]);

const areaFieldSchema = z
  .string()
  .trim()
  .toUpperCase()
  .pipe(warningAreaCodeSchema);
const levelFieldSchema = z.string().trim().toLowerCase().pipe(levelSchema);

// A calm day has 200 green rows, so an empty array is a provider fault.
const envelopeSchema = z.array(z.unknown()).min(1);

const rowSchema = z
  .object({
    idAreaAviso: areaFieldSchema,
    awarenessLevelID: levelFieldSchema,
    awarenessTypeName: z.string(),
    startTime: providerTimestampSchema,
    endTime: providerTimestampSchema,
    text: providerTextSchema.nullish(),
  })
  .refine(row => row.startTime < row.endTime, 'startTime must precede endTime');

const partialRowSchema = z
  .object({
    idAreaAviso: areaFieldSchema.nullable().catch(null),
    awarenessLevelID: levelFieldSchema.nullable().catch(null),
  })
  .catch({ idAreaAviso: null, awarenessLevelID: null });

function toWarningRows(row: z.infer<typeof rowSchema>): WarningRow[] {
  if (row.awarenessLevelID === 'green') {
    return [];
  }
  return [
    {
      areaCode: row.idAreaAviso,
      hazard:
        HAZARDS_BY_NORMALIZED_NAME.get(normalizeText(row.awarenessTypeName)) ??
        'other',
      level: row.awarenessLevelID,
      startTime: row.startTime,
      endTime: row.endTime,
      text: row.text ?? '',
      englishText: null,
      issuedAt: null,
    },
  ];
}

function toUnreadableRows(value: unknown): UnreadableRow[] {
  const row = partialRowSchema.parse(value);
  return row.awarenessLevelID === 'green'
    ? []
    : [{ areaCodes: listPossibleAreaCodes(row.idAreaAviso), endTime: null }];
}

export function parseIpmaWarnings(body: string): ParsedFeed<WarningSnapshot> {
  const { validItems, invalidItems } = parseRows(
    rowSchema,
    parseEnvelope(envelopeSchema, body),
  );
  return {
    data: {
      rows: validItems.flatMap(toWarningRows),
      unreadableRows: invalidItems.flatMap(({ value }) =>
        toUnreadableRows(value),
      ),
    },
    invalidItems,
  };
}
