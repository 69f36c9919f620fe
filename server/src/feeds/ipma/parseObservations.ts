import {
  CARDINAL_POINTS,
  coordinatesSchema,
  type CardinalPoint,
} from '@farol/core';
import { z } from 'zod';
import type { ObservationContent } from '../../weather/weatherQueries';
import type { ParsedFeed } from '../feed';
import { parseEnvelope, parseRows } from '../parseResponse';
import {
  providerNumberSchema,
  providerTextSchema,
  providerTimestampSchema,
} from '../providerSchemas';
import { measurementSchema } from './measurementSchema';

/** Indexed by `idDireccVento`. */
const WIND_DIRECTIONS: (CardinalPoint | null)[] = [
  null,
  ...CARDINAL_POINTS,
  'N',
];

const envelopeSchema = z.object({ features: z.array(z.unknown()).min(1) });

const featureSchema = z.object({
  geometry: z.object({
    coordinates: z.tuple([
      coordinatesSchema.shape.lon,
      coordinatesSchema.shape.lat,
    ]),
  }),
  properties: z.object({
    idEstacao: providerNumberSchema,
    localEstacao: providerTextSchema,
    time: providerTimestampSchema,
    temperatura: measurementSchema,
    humidade: measurementSchema,
    intensidadeVentoKM: measurementSchema,
    idDireccVento: measurementSchema,
    precAcumulada: measurementSchema,
  }),
});

/** Returns, for each station, its latest hour that has a temperature. */
export function parseObservations(
  body: string,
): ParsedFeed<ObservationContent[]> {
  const { validItems, invalidItems } = parseRows(
    featureSchema,
    parseEnvelope(envelopeSchema, body).features,
  );
  const observationsByStation = new Map<number, ObservationContent>();
  for (const { geometry, properties } of validItems.sort((first, second) =>
    first.properties.time.localeCompare(second.properties.time),
  )) {
    if (properties.temperatura !== null) {
      const [lon, lat] = geometry.coordinates;
      observationsByStation.set(properties.idEstacao, {
        type: 'observation',
        id: String(properties.idEstacao),
        name: properties.localEstacao,
        lat: Number(lat.toFixed(3)),
        lon: Number(lon.toFixed(3)),
        observedAt: properties.time,
        temperatureCelsius: properties.temperatura,
        humidityPercent: properties.humidade,
        windSpeedKmh: properties.intensidadeVentoKM,
        windDirection: WIND_DIRECTIONS[properties.idDireccVento ?? 0] ?? null,
        precipitationMm: properties.precAcumulada,
      });
    }
  }
  if (observationsByStation.size === 0) {
    throw new Error(
      `none of ${validItems.length} features has a value for temperatura`,
    );
  }
  return { data: [...observationsByStation.values()], invalidItems };
}
