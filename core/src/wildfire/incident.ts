import { z } from 'zod';
import {
  getMunicipality,
  municipalityCodeSchema,
} from '../areas/municipalities';
import {
  createCollectionSchema,
  sourcedItemSchema,
} from '../collections/collection';
import { coordinatesSchema } from '../geo/coordinates';
import { DAY_MS, getAgeMs } from '../time/durations';
import { timestampSchema } from '../time/timestampSchema';
import { hazardSchema } from '../warnings/warning';

/** ANEPC's Em Despacho, Em Curso, Em Resolução and Em Conclusão, and any other value. */
const incidentStatusSchema = z.enum([
  'dispatched',
  'inProgress',
  'resolving',
  'concluding',
  'unknown',
]);
export type IncidentStatus = z.infer<typeof incidentStatusSchema>;

const responderCountSchema = z.int().nonnegative().nullable();

/** A wildfire or a flood that ANEPC is responding to. It has no street address. */
export const incidentSchema = sourcedItemSchema.extend({
  id: z.string().min(1),
  hazard: hazardSchema.extract(['fire', 'flood']),
  status: incidentStatusSchema.catch('unknown'),
  /** Where the incident was reported. A fire front can be far from it. */
  ...coordinatesSchema.shape,
  municipalityCode: municipalityCodeSchema.nullable(),
  parishName: z.string().nullable(),
  startedAt: timestampSchema,
  personnelCount: responderCountSchema,
  vehicleCount: responderCountSchema,
  aircraftCount: responderCountSchema,
});
export type Incident = z.infer<typeof incidentSchema>;

export const incidentCollectionSchema = createCollectionSchema(incidentSchema);
export type IncidentCollection = z.infer<typeof incidentCollectionSchema>;

type IncidentProgress = Pick<
  Incident,
  'status' | 'startedAt' | 'personnelCount'
>;

const STALE_AGE_MS = 3 * DAY_MS;
const MAJOR_INCIDENT_PERSONNEL_COUNT = 50;

/**
 * ANEPC leaves some entries open long after they have ended. A fire that does
 * burn for days has a large response, which tells the two apart.
 */
export function isIncidentStale(
  { startedAt, personnelCount }: IncidentProgress,
  now: Date,
): boolean {
  return (
    getAgeMs(startedAt, now) > STALE_AGE_MS &&
    (personnelCount ?? 0) < MAJOR_INCIDENT_PERSONNEL_COUNT
  );
}

/** Whether the incident is Em Despacho or Em Curso, and its entry is not stale. */
export function isIncidentActive(
  incident: IncidentProgress,
  now: Date,
): boolean {
  return (
    (incident.status === 'dispatched' || incident.status === 'inProgress') &&
    !isIncidentStale(incident, now)
  );
}

/** Returns "Ceira, Coimbra", or the coordinates if ANEPC names neither parish nor municipality. */
export function formatIncidentLocation({
  parishName,
  municipalityCode,
  lat,
  lon,
}: Pick<Incident, 'parishName' | 'municipalityCode' | 'lat' | 'lon'>): string {
  const names = new Set([
    parishName,
    municipalityCode && getMunicipality(municipalityCode).name,
  ]);
  return (
    [...names].filter(Boolean).join(', ') ||
    `${lat.toFixed(3)}, ${lon.toFixed(3)}`
  );
}
