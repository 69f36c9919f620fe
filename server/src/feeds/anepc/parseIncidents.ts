import { DAY_MS, MUNICIPALITIES, normalizeText } from '@farol/core';
import type { Incident, IncidentStatus } from '@farol/core/wildfire';
import { z } from 'zod';
import type { IncidentSnapshot } from '../../wildfire/incidentQueries';
import type { IncidentContent } from '../../wildfire/wildfireTables';
import type { ParsedFeed } from '../feed';
import { parseRows } from '../parseResponse';
import {
  providerEpochMsSchema,
  providerLatSchema,
  providerLonSchema,
  providerNumberSchema,
  providerTextSchema,
} from '../providerSchemas';

/** An older entry is one that ANEPC never closed. */
const MAX_ENTRY_AGE_MS = 30 * DAY_MS;

/** Mop-up (3107), fuel management (3109) and debris burns (3111) are not wildfires. */
const HAZARDS_BY_NATURE_CODE = new Map<number, Incident['hazard']>([
  [3101, 'fire'], // forest
  [3103, 'fire'], // scrub
  [3105, 'fire'], // farmland
  [1101, 'flood'], // river
  [1115, 'flood'], // coastal overtopping
  [3315, 'flood'], // heavy rain
]);

const STATUSES_BY_NAME = new Map<string, IncidentStatus>([
  ['em despacho', 'dispatched'],
  ['em curso', 'inProgress'],
  ['em resolucao', 'resolving'],
  ['em conclusao', 'concluding'],
]);

const MAINLAND_MUNICIPALITIES = MUNICIPALITIES.filter(
  ({ region }) => region === 'mainland',
);
const MUNICIPALITY_CODES_BY_NAME = new Map(
  MAINLAND_MUNICIPALITIES.map(({ name, code }) => [normalizeText(name), code]),
);

const optionalTextSchema = providerTextSchema.catch('');
const responderCountSchema = providerNumberSchema
  .pipe(z.int32().nonnegative())
  .nullable()
  .catch(null);

const identitySchema = z.object({
  Numero: z.coerce
    .string()
    .trim()
    .regex(/^\d{1,20}$/)
    .transform(number => `anepc-${number}`),
});

/** `Endereco` and `Localidade` hold street addresses, so they are never read. */
const incidentRowSchema = identitySchema.extend({
  CodNatureza: providerNumberSchema
    .transform(code => HAZARDS_BY_NATURE_CODE.get(code))
    .pipe(z.enum(['fire', 'flood'])),
  EstadoAgrupado: optionalTextSchema,
  DataOcorrencia: providerEpochMsSchema,
  // The bounds reject 0, 0 and swapped coordinates.
  Latitude: providerLatSchema.pipe(z.number().min(36).max(43)),
  Longitude: providerLonSchema.pipe(z.number().min(-10).max(-5)),
  DICOFRE: z.coerce.string().catch(''),
  Concelho: optionalTextSchema,
  Freguesia: optionalTextSchema,
  Operacionais: responderCountSchema,
  MeiosTerrestres: responderCountSchema,
  MeiosAereos: responderCountSchema,
});
type IncidentRow = z.infer<typeof incidentRowSchema>;

const otherNatureSchema = z.object({
  CodNatureza: providerNumberSchema.refine(
    code => !HAZARDS_BY_NATURE_CODE.has(code),
  ),
});
const startTimeSchema = incidentRowSchema.pick({ DataOcorrencia: true });

/** Needs only one readable field, so that a defect elsewhere in an irrelevant row cannot fail the read. */
function isRowIrrelevant(row: unknown, now: Date): boolean {
  const startTimeMs = startTimeSchema.safeParse(row).data?.DataOcorrencia;
  return (
    otherNatureSchema.safeParse(row).success ||
    (startTimeMs !== undefined &&
      now.getTime() - startTimeMs > MAX_ENTRY_AGE_MS)
  );
}

/** `DICO` is not the official code, but `DICOFRE` starts with it. */
function findMunicipalityCode({
  DICOFRE,
  Concelho,
}: IncidentRow): string | null {
  const parishCode = DICOFRE.trim().padStart(6, '0');
  return (
    MAINLAND_MUNICIPALITIES.find(({ code }) => parishCode.startsWith(code))
      ?.code ??
    MUNICIPALITY_CODES_BY_NAME.get(normalizeText(Concelho)) ??
    null
  );
}

function toIncident(row: IncidentRow): IncidentContent {
  return {
    id: row.Numero,
    hazard: row.CodNatureza,
    status:
      STATUSES_BY_NAME.get(normalizeText(row.EstadoAgrupado)) ?? 'unknown',
    lat: row.Latitude,
    lon: row.Longitude,
    municipalityCode: findMunicipalityCode(row),
    parishName: row.Freguesia || null,
    startedAt: new Date(row.DataOcorrencia).toISOString(),
    personnelCount: row.Operacionais,
    vehicleCount: row.MeiosTerrestres,
    aircraftCount: row.MeiosAereos,
  };
}

/** Returns the wildfires and floods of the last 30 days. Throws if there are some and all are invalid. */
export function parseIncidents(
  rows: unknown[],
  now: Date,
): ParsedFeed<IncidentSnapshot> {
  const { validItems, invalidItems } = parseRows(
    incidentRowSchema,
    rows.filter(row => !isRowIrrelevant(row, now)),
  );
  return {
    data: {
      incidents: validItems.map(toIncident),
      unreadableIds: invalidItems.flatMap(
        ({ value }) => identitySchema.safeParse(value).data?.Numero ?? [],
      ),
    },
    invalidItems,
  };
}
