import { Readable } from 'node:stream';
import { placeSchema } from '@farol/core/places';
import { buildPlace } from '@farol/core/test';
import fc from 'fast-check';
import { buildMobieBody } from '../../../test/placeWireFormats';
import { parseChargers } from './parseChargers';

const parseBody = body => parseChargers(Readable.from([Buffer.from(body)]));
const parseSites = async (...sites) =>
  (await parseBody(buildMobieBody(sites))).data;

test('a site is converted to a place record', async () => {
  expect(await parseSites({ name: 'Mercado & Feira' })).toEqual([
    {
      id: 'mobie-CBR-00001',
      name: 'Mercado & Feira',
      lat: 40.21,
      lon: -8.42,
      phone: '+351 239 000 000',
      openingHours: '24/7',
      address: 'Rua da Sofia 10, 3000-389 Coimbra',
      operator: 'Carga Atlântica',
      connectors: [{ type: 'type2', powerKw: 22, count: 1 }],
    },
  ]);
});

test.each(['CBR-00001', ''])(
  'a site named "%s" takes the name of its operator',
  async name => {
    expect(await parseSites({ name, operator: 'Volta Verde' })).toMatchObject([
      { name: 'Volta Verde' },
    ]);
  },
);

test('an hours specification gives unknown hours', async () => {
  expect(await parseSites({ isAlwaysOpen: false })).toMatchObject([
    { openingHours: null },
  ]);
});

test('connectors are grouped, the most powerful first', async () => {
  const [site] = await parseSites({
    connectors: [
      ['iec62196T2', 7400],
      ['iec62196T2COMBO', 50_000],
      ['iec62196T2', 7400],
      ['cee5', 0],
    ],
  });

  expect(site.connectors).toEqual([
    { type: 'ccs', powerKw: 50, count: 1 },
    { type: 'type2', powerKw: 7.4, count: 2 },
    { type: 'other', powerKw: null, count: 1 },
  ]);
});

test.each([
  ['in Madrid', { lat: 40.42, lon: -3.7 }],
  ['without a latitude', { lat: '' }],
])('a site %s is left out', async (_name, fields) => {
  expect(await parseSites({ id: 'A', ...fields }, { id: 'B' })).toMatchObject([
    { id: 'mobie-B' },
  ]);
});

test('namespace prefixes do not affect the result', async () => {
  const body = buildMobieBody([{}]);

  expect(await parseBody(body.replace(/\bns(\d)/g, 'prefix$1'))).toEqual(
    await parseBody(body),
  );
});

test('an HTML page is rejected', async () => {
  await expect(
    parseBody('<html><body>Maintenance</body></html>'),
  ).rejects.toThrow('received 0');
});

test('an endless text node is rejected', async () => {
  async function* generateEndlessBody() {
    yield Buffer.from('<payload>');
    for (;;) {
      yield Buffer.alloc(1_000_000, 'x');
    }
  }

  await expect(parseChargers(generateEndlessBody())).rejects.toThrow(
    'no energyInfrastructureSite element ends',
  );
});

test('the result does not depend on the chunk size', async () => {
  const bytes = Buffer.from(buildMobieBody([{ name: 'Estação 🚗 São João' }]));
  const expectedResult = await parseBody(bytes);

  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 64 }), async chunkSize => {
      const chunks = Array.from(
        { length: Math.ceil(bytes.length / chunkSize) },
        (_value, index) =>
          bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
      );

      expect(await parseChargers(Readable.from(chunks))).toEqual(
        expectedResult,
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a document that is truncated at any index is rejected', async () => {
  const body = buildMobieBody([{ id: 'A' }, { id: 'B' }]);

  await fc.assert(
    fc.asyncProperty(fc.nat(body.length - 1), async length => {
      await expect(parseBody(body.slice(0, length))).rejects.toThrow();
    }),
    { seed: 1 },
  );
});

test('arbitrary text fields give a valid place', async () => {
  const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
  const siteArbitrary = fc.record({
    name: textArbitrary,
    street: textArbitrary,
    operator: textArbitrary,
    phone: textArbitrary,
  });

  await fc.assert(
    fc.asyncProperty(siteArbitrary, async site => {
      const [record] = await parseSites(site);

      expect(placeSchema.safeParse(buildPlace(record)).error).toBeUndefined();
    }),
    { seed: 1 },
  );
});
