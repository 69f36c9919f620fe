import { buildHotspot } from '@farol/core/test';
import { hotspotSchema } from '@farol/core/wildfire';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/corruptRow';
import { FIRMS_HEADER, toFirmsFile } from '../../../test/wildfireWireFormats';
import { parseHotspots } from './parseHotspots';

const KEYLESS_LINE =
  '40.28,-8.42,331.2,0.39,0.36,2026-11-21,0048,N20,nominal,2.0NRT,295.1,4.2,N';
const KEYLESS_FILE = `${FIRMS_HEADER}\n${KEYLESS_LINE}\n`;
const AREA_API_HEADER = FIRMS_HEADER.replace('satellite', '$&,instrument');
const AREA_API_FILE = `${AREA_API_HEADER}
40.28,-8.42,331.2,0.39,0.36,2026-11-21,48,N20,VIIRS,n,2.0NRT,295.1,4.2,N`;

async function parseFile(body) {
  return (await parseHotspots([body])).data;
}

test.each([
  ['the keyless dialect', KEYLESS_FILE],
  ['the area API dialect', AREA_API_FILE],
  [
    'a file with a BOM, mixed line ends and empty rows',
    `\ufeff${FIRMS_HEADER}\r\n\r\n,,,\n${KEYLESS_LINE}\n`,
  ],
])('%s parses', async (_description, body) => {
  expect(await parseFile(body)).toEqual([
    {
      id: 'N20_2026-11-21_00:48_40.28_-8.42',
      lat: 40.28,
      lon: -8.42,
      detectedAt: '2026-11-21T00:48:00.000Z',
      confidence: 'nominal',
    },
  ]);
});

test('a header with no rows is a valid empty result', async () => {
  expect(await parseFile(FIRMS_HEADER)).toEqual([]);
});

test.each(['', 'Invalid API call.', '<html lang="en"><h1>Error</h1></html>'])(
  'the body %j is rejected',
  async body => {
    await expect(parseFile(body)).rejects.toThrow('lacks the columns');
  },
);

test('a file that ends in the middle of a line is rejected', async () => {
  await expect(parseFile(`${KEYLESS_FILE}-16.9,18.2,33`)).rejects.toThrow(
    'truncated',
  );
});

test('a complete line with too few fields is skipped', async () => {
  expect(await parseFile(`${KEYLESS_FILE}40.3,-8.4\n`)).toHaveLength(1);
});

test('a changed date format is rejected even when no row is in Portugal', async () => {
  const body = toFirmsFile([buildHotspot({ lat: -16, lon: 18 })]).replace(
    '2026-11-21',
    '11/21/2026',
  );

  await expect(parseFile(body)).rejects.toThrow('acq_date');
});

test.each([
  ['Madeira', 1, 32.75, -17],
  ['Flores', 1, 39.45, -31.2],
  ['Spain, 20 km from the border', 1, 42.3, -8.15],
  ['Seville', 0, 37.39, -5.98],
  ['Angola', 0, -16.9, 18.2],
])('a hotspot in %s yields %i items', async (_name, itemCount, lat, lon) => {
  expect(
    await parseFile(toFirmsFile([buildHotspot({ lat, lon })])),
  ).toHaveLength(itemCount);
});

test('a corrupt field never yields an invalid item', async () => {
  const fields = KEYLESS_LINE.split(',');
  const valueArbitrary = fc.oneof(
    fc.string(),
    fc.nat(9999).map(String),
    fc.double().map(String),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.nat(fields.length - 1),
      valueArbitrary,
      async (fieldIndex, value) => {
        const corruptLine = fields
          .with(fieldIndex, `"${value.replaceAll('"', '""')}"`)
          .join(',');

        const hotspots = (await parseFile(KEYLESS_FILE + corruptLine)).map(
          buildHotspot,
        );

        expect(
          hotspotSchema.array().min(1).safeParse(hotspots).error,
        ).toBeUndefined();
      },
    ),
    PROPERTY_OPTIONS,
  );
});
