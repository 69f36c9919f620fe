import {
  coordinatesSchema,
  getDistanceKm,
  MUNICIPALITIES,
  partitionItems,
  type InvalidItem,
} from '@farol/core';
import type { Connector } from '@farol/core/places';
import { z } from 'zod';
import {
  groupConnectors,
  normalizePowerKw,
  selectChargerName,
} from '../../places/chargerFields';
import { normalizePhoneNumber } from '../../places/normalizePhoneNumber';
import {
  ALWAYS_OPEN_HOURS,
  formatAddress,
  requireDistinctRecords,
  roundCoordinate,
  type PlaceRecord,
} from '../../places/placeRecord';
import { placeTextSchema } from '../../places/placeTextSchema';
import type { ParsedFeed } from '../feed';
import { providerNumberSchema } from '../providerSchemas';
import { readSites } from './readSites';

/** No road in Portugal is further than this from a municipal seat. */
const MAX_SEAT_DISTANCE_KM = 50;
/** Keeps the place id within the limit for a saved place. */
const MAX_SITE_ID_LENGTH = 150;

const CONNECTOR_TYPES = new Map<string, Connector['type']>([
  ['iec62196t2', 'type2'],
  ['iec62196t2combo', 'ccs'],
  ['chademo', 'chademo'],
  ['iec62196t1', 'type1'],
  ['domesticf', 'domestic'],
]);

const connectorSchema = z
  .object({
    connectorType: placeTextSchema,
    maxPowerAtSocket: providerNumberSchema.catch(0),
  })
  .transform(
    ({ connectorType = '', maxPowerAtSocket: powerWatts }): Connector => ({
      type: CONNECTOR_TYPES.get(connectorType.toLowerCase()) ?? 'other',
      powerKw: normalizePowerKw(powerWatts / 1000),
      count: 1,
    }),
  );

const siteSchema = z.object({
  id: placeTextSchema.pipe(z.string().max(MAX_SITE_ID_LENGTH)),
  name: placeTextSchema,
  latitude: providerNumberSchema.pipe(coordinatesSchema.shape.lat),
  longitude: providerNumberSchema.pipe(coordinatesSchema.shape.lon),
  street: placeTextSchema,
  postcode: placeTextSchema,
  city: placeTextSchema,
  countryCode: placeTextSchema,
  operator: placeTextSchema,
  telephoneNumber: placeTextSchema,
  isAlwaysOpen: z.boolean(),
  connectors: z.array(connectorSchema),
});
type Site = z.infer<typeof siteSchema>;

function isInPortugal({
  countryCode = 'PT',
  latitude,
  longitude,
}: Site): boolean {
  const point = { lat: latitude, lon: longitude };
  return (
    countryCode.toUpperCase() === 'PT' &&
    MUNICIPALITIES.some(
      seat => getDistanceKm(seat, point) <= MAX_SEAT_DISTANCE_KM,
    )
  );
}

function toPlaceRecord(site: Site): PlaceRecord {
  return {
    id: `mobie-${site.id}`,
    name: selectChargerName(site.name, site.operator),
    lat: roundCoordinate(site.latitude),
    lon: roundCoordinate(site.longitude),
    phone: normalizePhoneNumber(site.telephoneNumber),
    openingHours: site.isAlwaysOpen ? ALWAYS_OPEN_HOURS : null,
    address: formatAddress([[site.street], [site.postcode, site.city]]),
    operator: site.operator,
    connectors: groupConnectors(site.connectors),
  };
}

/** Converts each site as it arrives, so that no step blocks the event loop for long. */
export async function parseChargers(
  body: AsyncIterable<Uint8Array>,
): Promise<ParsedFeed<PlaceRecord[]>> {
  const records: PlaceRecord[] = [];
  const invalidItems: InvalidItem[] = [];
  for await (const siteFields of readSites(body)) {
    const result = partitionItems(siteSchema, [siteFields]);
    records.push(...result.validItems.filter(isInPortugal).map(toPlaceRecord));
    invalidItems.push(...result.invalidItems);
  }
  return { data: requireDistinctRecords(records), invalidItems };
}
