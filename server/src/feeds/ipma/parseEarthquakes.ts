import { z } from 'zod';
import type { EarthquakeContent } from '../../earthquakes/earthquakeQueries';
import type { ParsedFeed } from '../feed';
import { parseEnvelope, parseRows } from '../parseResponse';
import {
  providerLatSchema,
  providerLonSchema,
  providerTextSchema,
  providerTimestampSchema,
} from '../providerSchemas';
import { measurementSchema } from './measurementSchema';

const MIN_UNFELT_MAGNITUDE = 3;

// A catalogue covers 30 days, in which there are always small events.
const envelopeSchema = z.object({ data: z.array(z.unknown()).min(1) });

const eventSchema = z
  .object({
    time: providerTimestampSchema,
    lat: providerLatSchema,
    lon: providerLonSchema,
    magnitud: measurementSchema,
    depth: measurementSchema,
    obsRegion: providerTextSchema.nullish(),
    sensed: z.boolean().nullish(),
    degree: providerTextSchema.nullish(),
  })
  .transform<EarthquakeContent>(event => ({
    // sismoId is empty for most events.
    id: `${event.time}_${event.lat}_${event.lon}`,
    lat: event.lat,
    lon: event.lon,
    occurredAt: event.time,
    magnitude: event.magnitud,
    depthKm: event.depth,
    regionName: event.obsRegion || null,
    wasFelt: Boolean(event.sensed || event.degree),
    intensity: event.degree || null,
  }));

/** Returns the earthquakes that were felt or reach magnitude 3. */
export function parseEarthquakes(
  body: string,
): ParsedFeed<EarthquakeContent[]> {
  const { validItems, invalidItems } = parseRows(
    eventSchema,
    parseEnvelope(envelopeSchema, body).data,
  );
  return {
    data: validItems.filter(
      ({ wasFelt, magnitude }) =>
        wasFelt || (magnitude ?? 0) >= MIN_UNFELT_MAGNITUDE,
    ),
    invalidItems,
  };
}
