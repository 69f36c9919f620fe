import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { waitUntil } from '../../test/waitUntil';
import { buildIpmaRow } from '../../test/warningWireFormats';
import { IPMA_WARNINGS_URL } from '../feeds/ipma/warningsFeed';

const environment = setUpEnvironment();

test('a running server serves a warning that is ingested later', async () => {
  const server = await environment.createServer();
  environment.provider.setResponse(IPMA_WARNINGS_URL, [buildIpmaRow()]);

  await environment.ingestFeed('ipma-warnings');

  await waitUntil(async () =>
    expect((await server.inject('/warnings')).json().items).toHaveLength(1),
  );
});

test('a request with the current ETag gets a 304', async () => {
  const server = await environment.createServer();
  const { etag } = (await server.inject('/warnings')).headers;

  const response = await server.inject({
    url: '/warnings',
    headers: { 'if-none-match': etag },
  });

  expect(response.statusCode).toBe(304);
});

test('a request runs no SQL', async () => {
  const transformQuery = jest.fn(({ node }) => node);
  const server = await environment.createServer({
    database: environment.context.database.withPlugin({
      transformQuery,
      transformResult: async ({ result }) => result,
    }),
  });
  const startupQueryCount = transformQuery.mock.calls.length;

  await server.inject('/warnings');

  expect(startupQueryCount).toBeGreaterThan(0);
  expect(transformQuery).toHaveBeenCalledTimes(startupQueryCount);
});

test.each([
  ['gzip, br;q=0', gunzipSync],
  ['gzip, deflate, br', brotliDecompressSync],
])(
  'Accept-Encoding "%s" selects the encoding',
  async (acceptEncoding, decompress) => {
    const server = await environment.createServer();

    const response = await server.inject({
      url: '/warnings',
      headers: { 'accept-encoding': acceptEncoding },
    });

    expect(JSON.parse(decompress(response.rawPayload))).toMatchObject({
      items: [],
    });
  },
);

test('the OpenAPI document describes the collections', async () => {
  const { paths } = await environment.getJson('/openapi.json');

  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining(['/warnings', '/weather']),
  );
});

test('an unknown route gets an error with a code and a message', async () => {
  expect(await environment.getJson('/unknown')).toEqual({
    code: 'not_found',
    message: 'no route matches GET /unknown',
  });
});
