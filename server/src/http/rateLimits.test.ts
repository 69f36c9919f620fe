import { randomUUID } from 'node:crypto';
import { setUpEnvironment } from '../../test/setUpEnvironment';

const PROXY_ADDRESS = '192.0.2.1';
const environment = setUpEnvironment({
  RATE_LIMIT_PER_ADDRESS: '4',
  RATE_LIMIT_PER_DEVICE: '2',
  TRUSTED_PROXIES: '192.0.2.0/28, ::1',
});

/** Injects five requests, each from a new device unless `getOptions` sets the header. */
async function injectRequests(getOptions = () => ({})) {
  const server = await environment.createServer();
  const responses = [];
  for (let index = 0; index < 5; index++) {
    const options = getOptions(index);
    responses.push(
      await server.inject({
        method: 'DELETE',
        url: '/device/push-token',
        ...options,
        headers: { 'x-device-id': randomUUID(), ...options.headers },
      }),
    );
  }
  return responses;
}

const countAccepted = responses =>
  responses.filter(response => response.statusCode < 400).length;

test('one device is limited below its address', async () => {
  const headers = { 'x-device-id': randomUUID() };

  expect(countAccepted(await injectRequests(() => ({ headers })))).toBe(2);
});

test('devices behind one address share the higher limit', async () => {
  expect(countAccepted(await injectRequests())).toBe(4);
});

test('a limited request gets 429 with Retry-After', async () => {
  const response = (await injectRequests()).at(-1);

  expect([response.statusCode, response.json().code]).toEqual([
    429,
    'rate_limited',
  ]);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

test('collections are not limited', async () => {
  expect(
    countAccepted(
      await injectRequests(() => ({ method: 'GET', url: '/warnings' })),
    ),
  ).toBe(5);
});

test.each([
  ['identifies the client behind a trusted proxy', PROXY_ADDRESS, 5],
  ['is ignored from any other peer', '192.0.2.99', 4],
])('X-Forwarded-For %s', async (_name, remoteAddress, expectedCount) => {
  const responses = await injectRequests(index => ({
    remoteAddress,
    headers: { 'x-forwarded-for': `198.51.100.${index}` },
  }));

  expect(countAccepted(responses)).toBe(expectedCount);
});
