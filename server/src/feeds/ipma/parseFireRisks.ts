import { municipalityCodeSchema } from '@farol/core';
import { fireRiskClassSchema } from '@farol/core/wildfire';
import { z } from 'zod';
import type { FireRiskContent } from '../../wildfire/wildfireTables';
import type { ParsedFeed } from '../feed';
import { parseEnvelope, parseRows } from '../parseResponse';
import { providerNumberSchema } from '../providerSchemas';

const envelopeSchema = z.object({
  dataPrev: z.iso.date(),
  local: z
    .record(z.string(), z.unknown())
    .transform(Object.entries)
    .refine(entries => entries.length > 0, 'must have a municipality'),
});

const entrySchema = z.tuple([
  municipalityCodeSchema,
  z.object({
    data: z.object({ rcm: providerNumberSchema.pipe(fireRiskClassSchema) }),
  }),
]);

/** The date comes from `dataPrev`, since the file for "today" can still hold yesterday's classes. */
export function parseFireRisks(body: string): ParsedFeed<FireRiskContent[]> {
  const { dataPrev, local } = parseEnvelope(envelopeSchema, body);
  const { validItems, invalidItems } = parseRows(entrySchema, local);
  return {
    data: validItems.map(([municipalityCode, { data }]) => ({
      municipalityCode,
      date: dataPrev,
      riskClass: data.rcm,
    })),
    invalidItems,
  };
}
