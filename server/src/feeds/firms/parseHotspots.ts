import { getDistanceKm, MUNICIPALITIES, type Coordinates } from '@farol/core';
import { z } from 'zod';
import type { HotspotContent } from '../../wildfire/wildfireTables';
import type { ParsedFeed } from '../feed';
import { parseRows } from '../parseResponse';
import {
  providerLatSchema,
  providerLonSchema,
  providerTextSchema,
} from '../providerSchemas';
import { readCsvRecords, type CsvRecord } from './readCsvRecords';

/** Covers all of inhabited Portugal, and Spain to at least 25 km from the border. */
const MAX_SEAT_DISTANCE_KM = 60;

/** The keyless files have the words, and the area API has their initials. */
const CONFIDENCE_BY_INITIAL: Record<string, string> = {
  l: 'low',
  n: 'nominal',
  h: 'high',
};

const recordSchema = z.object({
  latitude: providerLatSchema,
  longitude: providerLonSchema,
  acq_date: z.iso.date(),
  // HHMM in UTC. The area API omits leading zeros.
  acq_time: z
    .string()
    .regex(/^\d{1,4}$/)
    .transform(time => time.padStart(4, '0').replace(/^\d\d/, '$&:'))
    .pipe(z.iso.time()),
  satellite: providerTextSchema,
  confidence: z
    .string()
    .transform(
      text => CONFIDENCE_BY_INITIAL[text.charAt(0).toLowerCase()] ?? 'unknown',
    ),
});

const hotspotSchema = recordSchema.transform<HotspotContent>(record => ({
  id: [
    record.satellite,
    record.acq_date,
    record.acq_time,
    record.latitude,
    record.longitude,
  ].join('_'),
  lat: record.latitude,
  lon: record.longitude,
  detectedAt: `${record.acq_date}T${record.acq_time}:00.000Z`,
  confidence: record.confidence,
}));

/** A cheap test that spares most of a worldwide file from validation. It is false for unreadable coordinates. */
function isOutsideBoundingBox({ latitude, longitude }: CsvRecord): boolean {
  const lat = Number(latitude || NaN);
  const lon = Number(longitude || NaN);
  return lat < 31 || lat > 43 || lon < -33 || lon > -5;
}

function isNearPortugal(point: Coordinates): boolean {
  return MUNICIPALITIES.some(
    seat => getDistanceKm(seat, point) <= MAX_SEAT_DISTANCE_KM,
  );
}

/** Streams a VIIRS file and returns its hotspots in and near Portugal. */
export async function parseHotspots(
  chunks: Iterable<string> | AsyncIterable<Uint8Array>,
): Promise<ParsedFeed<HotspotContent[]>> {
  const records: CsvRecord[] = [];
  await readCsvRecords(chunks, Object.keys(recordSchema.shape), record => {
    // The first record is always validated, so that a changed format fails even on a day without fires.
    if (records.length === 0 || !isOutsideBoundingBox(record)) {
      records.push(record);
    }
  });
  const { validItems, invalidItems } = parseRows(hotspotSchema, records);
  return { data: validItems.filter(isNearPortugal), invalidItems };
}
