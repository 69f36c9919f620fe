import { coordinatesSchema } from '@farol/core';
import { z } from 'zod';
import { selectChargerName } from '../../places/chargerFields';
import { normalizePhoneNumber } from '../../places/normalizePhoneNumber';
import {
  formatAddress,
  requireDistinctRecords,
  roundCoordinate,
  type PlaceRecord,
} from '../../places/placeRecord';
import { placeTextSchema } from '../../places/placeTextSchema';
import type { ParsedFeed } from '../feed';
import { parseEnvelope, parseRows } from '../parseResponse';
import {
  createOsmPlaceId,
  OSM_DATASET_TAGS,
  type OsmDatasetId,
} from './osmDatasets';
import {
  hasTag,
  isOpenToPublic,
  parseAedDetails,
  parseConnectors,
  type OsmTags,
} from './osmTags';

const envelopeSchema = z.object({
  remark: z.string().nullish(),
  elements: z.array(z.unknown()),
});

const baseElementSchema = z.object({
  id: z.int().positive(),
  tags: z.record(z.string(), placeTextSchema.catch(undefined)).default({}),
});

const elementSchema = z.discriminatedUnion('type', [
  baseElementSchema.extend({
    type: z.literal('node'),
    ...coordinatesSchema.shape,
  }),
  baseElementSchema.extend({
    type: z.enum(['way', 'relation']),
    center: coordinatesSchema,
  }),
]);
type OsmElement = z.infer<typeof elementSchema>;

function parseCategoryFields(
  tags: OsmTags,
  datasetId: OsmDatasetId,
): Partial<PlaceRecord> {
  switch (datasetId) {
    case 'aed':
      return { operator: tags.operator, aed: parseAedDetails(tags) };
    case 'ev':
      return {
        name: selectChargerName(tags.name, tags.operator),
        operator: tags.operator,
        connectors: parseConnectors(tags),
      };
    default:
      return {};
  }
}

function toPlaceRecord(
  element: OsmElement,
  datasetId: OsmDatasetId,
): PlaceRecord {
  const { type, id, tags } = element;
  const { lat, lon } = type === 'node' ? element : element.center;
  return {
    id: createOsmPlaceId(datasetId, `${type.charAt(0)}${id}`),
    name: tags.name ?? tags.brand ?? '',
    lat: roundCoordinate(lat),
    lon: roundCoordinate(lon),
    phone: normalizePhoneNumber(
      tags.phone ?? tags['contact:phone'] ?? tags['contact:mobile'],
    ),
    openingHours: tags.opening_hours ?? null,
    address: formatAddress([
      [tags['addr:street'] ?? tags['addr:place'], tags['addr:housenumber']],
      [tags['addr:postcode'], tags['addr:city']],
    ]),
    ...parseCategoryFields(tags, datasetId),
  };
}

export function parsePlaces(
  body: string,
  datasetId: OsmDatasetId,
): ParsedFeed<PlaceRecord[]> {
  const { remark, elements } = parseEnvelope(envelopeSchema, body);
  // Overpass reports a timeout with status 200, after any elements that it had already written.
  if (remark) {
    throw new Error(`response is incomplete, with remark "${remark}"`);
  }
  const { validItems, invalidItems } = parseRows(elementSchema, elements);
  const records = validItems
    .filter(
      ({ tags }) =>
        hasTag(tags, ...OSM_DATASET_TAGS[datasetId]) &&
        isOpenToPublic(tags, datasetId),
    )
    .map(element => toPlaceRecord(element, datasetId));
  return { data: requireDistinctRecords(records), invalidItems };
}
