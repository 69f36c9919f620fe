import { MUNICIPALITIES, normalizeText, type InvalidItem } from '@farol/core';
import type { Incident, IncidentStatus } from '@farol/core/wildfire';
import { z } from 'zod';
import type { IncidentSnapshot } from '../../wildfire/incidentQueries';
import type { IncidentContent } from '../../wildfire/wildfireTables';
import {
  providerLatSchema,
  providerLonSchema,
} from '../providerCoordinateSchemas';
import {
  parseEnvelope,
  parseRows,
  providerNumberSchema,
  providerTextSchema,
} from '../providerSchemas';

export interface IncidentPage extends IncidentSnapshot {
  invalidItems: InvalidItem[];
  /** Counts rows of every nature. */
  rowCount: number;
  hasNextPage: boolean;
  /** The latest `DataDosDados`: Lisbon clock time, encoded as if it were UTC. */
  snapshotClockTimeMs: number;
}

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

const envelopeSchema = z.object({
  features: z.array(
    z.object({ attributes: z.unknown() }).catch({ attributes: null }),
  ),
  exceededTransferLimit: z.boolean().default(false),
});

const optionalTextSchema = providerTextSchema.catch('');
const responderCountSchema = providerNumberSchema
  .pipe(z.int32().nonnegative())
  .nullable()
  .catch(null);
const epochMsSchema = providerNumberSchema.pipe(
  z.number().min(Date.parse('2000-01-01')).max(Date.parse('2200-01-01')),
);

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
  DataOcorrencia: epochMsSchema,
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
const snapshotTimeSchema = z.object({ DataDosDados: epochMsSchema });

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

/** Parses one ArcGIS page and keeps its wildfires and floods. Throws if it has some and all are invalid. */
export function parseIncidents(body: string): IncidentPage {
  const { features, exceededTransferLimit } = parseEnvelope(
    envelopeSchema,
    body,
  );
  const rows = features.map(feature => feature.attributes);
  const { validItems, invalidItems } = parseRows(
    incidentRowSchema,
    rows.filter(row => !otherNatureSchema.safeParse(row).success),
  );
  return {
    incidents: validItems.map(toIncident),
    unreadableIds: invalidItems.flatMap(
      ({ value }) => identitySchema.safeParse(value).data?.Numero ?? [],
    ),
    invalidItems,
    rowCount: rows.length,
    hasNextPage: exceededTransferLimit,
    snapshotClockTimeMs: rows
      .map(row => snapshotTimeSchema.safeParse(row).data?.DataDosDados ?? 0)
      .reduce((latestMs, timeMs) => Math.max(latestMs, timeMs), 0),
  };
}
