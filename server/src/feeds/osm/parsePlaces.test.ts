import { placeSchema } from '@farol/core/places';
import { buildPlace } from '@farol/core/test';
import fc from 'fast-check';
import {
  buildOsmNode,
  buildOverpassBody,
} from '../../../test/placeWireFormats';
import { OSM_DATASET_IDS, OSM_DATASET_TAGS } from './osmDatasets';
import { parsePlaces } from './parsePlaces';

/** Parses a node with `tags` beside a valid one. Returns undefined if the node is left out. */
function parseNode(datasetId, tags) {
  const [key, value] = OSM_DATASET_TAGS[datasetId];
  const body = buildOverpassBody([
    buildOsmNode({ [key]: value }),
    buildOsmNode({ [key]: value, ...tags }, { id: 2 }),
  ]);
  return parsePlaces(body, datasetId).data[1];
}

test('a way takes the position of its centre', () => {
  const way = {
    type: 'way',
    id: 7,
    center: { lat: 41.1, lon: -8.6 },
    tags: { amenity: 'hospital' },
  };

  expect(parsePlaces(buildOverpassBody([way]), 'hospital').data).toMatchObject([
    { id: 'osm-hospital-w7', lat: 41.1, lon: -8.6 },
  ]);
});

test('the address joins the parts that are present', () => {
  const tags = {
    'addr:street': ' Rua  da\nSofia',
    'addr:housenumber': '10',
    'addr:postcode': ' ',
    'addr:city': 'Coimbra',
  };

  expect(parseNode('vet', tags).address).toBe('Rua da Sofia 10, Coimbra');
});

test.each([
  ['hospital', { disused: 'yes' }],
  ['hospital', { name: 'Instituto de Medicina Legal' }],
  ['pharmacy', { name: 'ERVANÁRIA do Mercado' }],
  ['pharmacy', { name: 'Loja de Saúde', dispensing: 'no' }],
  ['vet', { opening_hours: 'closed' }],
  ['aed', { access: 'no' }],
  ['ev', { access: ' Private ' }],
  ['ev', { motorcar: 'no' }],
])('dataset %s leaves out %j', (datasetId, tags) => {
  expect(parseNode(datasetId, tags)).toBeUndefined();
});

test('a "Farmácia" with dispensing=no is kept', () => {
  expect(
    parseNode('pharmacy', { name: 'Farmácia Central', dispensing: 'no' }),
  ).toBeDefined();
});

test('an AED has its access and its position in the building', () => {
  const tags = {
    access: 'customers',
    indoor: 'yes',
    level: '-1',
    'defibrillator:location': 'Receção',
  };

  expect(parseNode('aed', tags).aed).toEqual({
    access: 'restricted',
    isIndoor: true,
    level: '-1',
    location: 'Receção',
  });
});

test.each([
  ['22 kW', 22],
  ['7,4KW', 7.4],
  ['3700 W', 3.7],
  ['22000', null],
  ['fast', null],
])('the output "%s" gives powerKw %p', (output, powerKw) => {
  const tags = { 'socket:type2': '2', 'socket:type2:output': output };

  expect(parseNode('ev', tags).connectors).toEqual([
    { type: 'type2', powerKw, count: 2 },
  ]);
});

test('arbitrary tag values give a valid place that PostgreSQL can store', () => {
  const tagsArbitrary = fc.dictionary(
    fc.constantFrom(
      'name',
      'phone',
      'operator',
      'level',
      'addr:street',
      'opening_hours',
      'socket:type2',
      'socket:type2:output',
    ),
    fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.double().map(String),
      fc.jsonValue(),
      fc.constantFrom('\0', '\ud83d', '🚑'.repeat(200)),
    ),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...OSM_DATASET_IDS),
      tagsArbitrary,
      (datasetId, tags) => {
        const place = placeSchema.parse(buildPlace(parseNode(datasetId, tags)));

        expect(JSON.stringify(place)).not.toMatch(/\\u0000|\\ud[89a-f]/);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('arbitrary invalid elements are reported and do not hide a valid one', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue()), invalidElements => {
      const body = buildOverpassBody([
        ...invalidElements,
        buildOsmNode({ amenity: 'fuel' }),
      ]);

      const { data, invalidItems } = parsePlaces(body, 'fuel');

      expect([data.length, invalidItems.length]).toEqual([
        1,
        invalidElements.length,
      ]);
    }),
    { seed: 1 },
  );
});
