import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { MINUTE_MS } from '@farol/core';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { buildIpmaRow } from '../../test/warningWireFormats';
import { ingestFeed } from './ingestFeed';
import { IPMA_WARNINGS_URL, ipmaWarningsFeed } from './ipma/warningsFeed';
import { MEBIBYTE } from './providerClient';

const environment = setUpEnvironment();

function* generateEndlessBody() {
  for (;;) {
    yield ' '.repeat(65_536);
  }
}

function sendSlowly(_request, response) {
  const timer = setInterval(() => response.write(' '), 20);
  response.on('close', () => clearInterval(timer));
}

test.each([
  ['never responds', () => {}],
  ['responds slowly', sendSlowly],
])('a provider that %s fails at the timeout', async (_name, handler) => {
  environment.provider.setHandler(IPMA_WARNINGS_URL, handler);

  const result = await ingestFeed(environment.context, {
    ...ipmaWarningsFeed,
    timeoutMs: 300,
  });

  expect(result).toEqual({
    status: 'failed',
    reason: 'read exceeded timeoutMs 300',
  });
});

test.each([
  [
    'an endless body',
    (_request, response) => Readable.from(generateEndlessBody()).pipe(response),
  ],
  [
    'a small body that decompresses to a large one',
    (_request, response) =>
      response
        .writeHead(200, { 'content-encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(20 * MEBIBYTE))),
  ],
])('%s fails at the size limit', async (_name, handler) => {
  environment.provider.setHandler(IPMA_WARNINGS_URL, handler);

  const result = await environment.ingestFeed('ipma-warnings');

  expect(result).toEqual({
    status: 'failed',
    reason: expect.stringContaining('exceeds maxByteCount'),
  });
});

test('a slow read does not overwrite a later read that finished first', async () => {
  const slowResponse = new Promise(resolve =>
    environment.provider.setHandler(IPMA_WARNINGS_URL, (_request, response) =>
      resolve(response),
    ),
  );
  const slowIngest = environment.ingestFeed('ipma-warnings');
  const response = await slowResponse;
  environment.clock.advanceTime(MINUTE_MS);
  environment.provider.setResponse(IPMA_WARNINGS_URL, [
    buildIpmaRow({ level: 'red' }),
  ]);
  await environment.ingestFeed('ipma-warnings');

  response.end(JSON.stringify([buildIpmaRow({ level: 'yellow' })]));
  await slowIngest;

  expect((await environment.getJson('/warnings')).items).toMatchObject([
    { level: 'red' },
  ]);
});
