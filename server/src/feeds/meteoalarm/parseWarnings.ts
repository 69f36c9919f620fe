import {
  levelSchema,
  listPossibleAreaCodes,
  MINUTE_MS,
  warningAreaCodeSchema,
  type WarningAreaCode,
} from '@farol/core';
import { z } from 'zod';
import type { UnreadableRow, WarningRow } from '../../warnings/warningRow';
import type { ParsedFeed } from '../feed';
import { parseEnvelope, parseRows } from '../parseResponse';
import {
  providerTextSchema,
  providerTimestampSchema,
} from '../providerSchemas';
import {
  AREA_CODES_BY_EMMA_ID,
  HAZARDS_BY_AWARENESS_TYPE,
  LEVELS_BY_AWARENESS_LEVEL,
} from './codes';

export interface CapMessage {
  id: string;
  sentAt: string;
  replacedMessageIds: string[];
  /** Empty for a cancellation. */
  rows: WarningRow[];
}

export interface MeteoAlarmResponse {
  messages: CapMessage[];
  unreadableRows: UnreadableRow[];
}

const envelopeSchema = z.object({ warnings: z.array(z.unknown()) });
const keywordSchema = z.string().trim().toLowerCase();
const namedValuesSchema = z.array(
  z.object({
    valueName: keywordSchema,
    value: z.string().trim().toUpperCase(),
  }),
);

const areaCodesSchema = z
  .array(z.object({ geocode: namedValuesSchema }))
  .transform((areas): unknown[] =>
    areas
      .flatMap(area => area.geocode)
      .filter(geocode => geocode.valueName === 'emma_id')
      .map(geocode => AREA_CODES_BY_EMMA_ID.get(geocode.value)),
  )
  .pipe(z.array(warningAreaCodeSchema).min(1));

/** Values read "10; Rain". Only the number is stable. */
const awarenessSchema = namedValuesSchema
  .transform(parameters => {
    const getCode = (name: string): number =>
      Number.parseInt(
        parameters.find(({ valueName }) => valueName === name)?.value ?? '',
        10,
      );
    return {
      level: LEVELS_BY_AWARENESS_LEVEL.get(getCode('awareness_level')),
      typeCode: getCode('awareness_type'),
    };
  })
  .pipe(z.object({ level: levelSchema, typeCode: z.number().or(z.nan()) }));

const infoSchema = z.object({
  language: keywordSchema,
  description: providerTextSchema.nullish(),
  onset: providerTimestampSchema,
  expires: providerTimestampSchema,
  area: areaCodesSchema,
  parameter: awarenessSchema,
});
type Info = z.infer<typeof infoSchema>;

const headerSchema = z.object({
  identifier: providerTextSchema,
  sent: providerTimestampSchema,
  status: keywordSchema.pipe(
    z.enum(['actual', 'exercise', 'system', 'test', 'draft']),
  ),
  references: providerTextSchema.nullish(),
});

/** IPMA ends a warning early with an update that expires seconds after it is sent, possibly before its onset. */
const MAX_EARLY_END_DELAY_MS = 5 * MINUTE_MS;

const entrySchema = z.object({
  alert: z.union([
    headerSchema
      .extend({ msgType: keywordSchema.pipe(z.literal('cancel')) })
      .transform(header => ({ ...header, info: [] })),
    headerSchema
      .extend({ info: z.array(infoSchema).min(1) })
      .refine(
        ({ sent, info }) =>
          info.every(
            ({ onset, expires }) =>
              onset < expires ||
              Date.parse(expires) - Date.parse(sent) < MAX_EARLY_END_DELAY_MS,
          ),
        'onset must precede expires',
      ),
  ]),
});

const partialEntrySchema = z.object({
  alert: z.object({
    info: z.array(
      z.object({
        area: areaCodesSchema.nullable().catch(null),
        expires: providerTimestampSchema.nullable().catch(null),
      }),
    ),
  }),
});

/** A reference can have a stray dash: "…194836.-AZ-10-670" for "…194836.AZ-10-670". */
function normalizeMessageId(identifier: string): string {
  return identifier.replace('.-', '.');
}

/** `references` is a space-separated list of "sender,identifier,sent". */
function parseReferences(references: string): string[] {
  return references
    .split(/\s+/)
    .flatMap(reference => reference.split(',').slice(1, 2))
    .map(normalizeMessageId);
}

function toWarningRows(infoBlocks: Info[], sentAt: string): WarningRow[] {
  const portugueseBlocks = infoBlocks.filter(info =>
    info.language.startsWith('pt'),
  );
  const findEnglishText = (
    info: Info,
    areaCode: WarningAreaCode,
  ): string | null =>
    infoBlocks.find(
      ({ language, area, onset, parameter }) =>
        language.startsWith('en') &&
        area.includes(areaCode) &&
        onset === info.onset &&
        parameter.typeCode === info.parameter.typeCode,
    )?.description || null;

  return (portugueseBlocks.length > 0 ? portugueseBlocks : infoBlocks).flatMap(
    info => {
      const { level, typeCode } = info.parameter;
      if (level === 'green' || info.expires <= info.onset) {
        return [];
      }
      return info.area.map(areaCode => ({
        areaCode,
        hazard: HAZARDS_BY_AWARENESS_TYPE.get(typeCode) ?? 'other',
        level,
        startTime: info.onset,
        endTime: info.expires,
        text: info.description ?? '',
        englishText: findEnglishText(info, areaCode),
        issuedAt: sentAt,
      }));
    },
  );
}

function toUnreadableRow(value: unknown): UnreadableRow {
  const info = partialEntrySchema.safeParse(value).data?.alert.info[0];
  return {
    areaCodes: info?.area ?? listPossibleAreaCodes(null),
    endTime: info?.expires ?? null,
  };
}

export function parseMeteoAlarmWarnings(
  body: string,
): ParsedFeed<MeteoAlarmResponse> {
  const { validItems, invalidItems } = parseRows(
    entrySchema,
    parseEnvelope(envelopeSchema, body).warnings,
  );
  const messages = validItems
    .filter(({ alert }) => alert.status === 'actual')
    .map(({ alert }) => ({
      id: normalizeMessageId(alert.identifier),
      sentAt: alert.sent,
      replacedMessageIds: parseReferences(alert.references ?? ''),
      rows: toWarningRows(alert.info, alert.sent),
    }));
  return {
    data: {
      messages,
      unreadableRows: invalidItems.map(({ value }) => toUnreadableRow(value)),
    },
    invalidItems,
  };
}
