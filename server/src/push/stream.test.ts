import { randomUUID } from 'node:crypto';
import { UNKNOWN_TOKEN_CLOSE_CODE } from '@farol/core/notifications';
import { setUpEnvironment } from '../../test/setUpEnvironment';
import { setUpNotifications } from '../../test/setUpNotifications';
import { connectStream, listenOnLoopback } from '../../test/streamClient';
import { waitUntil } from '../../test/waitUntil';

const environment = setUpEnvironment();
const driver = setUpNotifications(environment);

let apiUrl;
let device;
let stream;
beforeEach(async () => {
  apiUrl = await listenOnLoopback(driver.server);
  device = await driver.registerDevice();
  stream = await connectStream(apiUrl, device.token);
});

test('a registered token is answered with "ready"', () => {
  expect(stream.messages).toEqual([{ type: 'ready' }]);
});

test.each([
  ['an unknown token', 'unknown-token-0123456789', UNKNOWN_TOKEN_CLOSE_CODE],
  ['binary data', Buffer.from([0, 255]), UNKNOWN_TOKEN_CLOSE_CODE],
  ['an oversized message', 'x'.repeat(10_000), 1009],
])('%s closes the socket', async (_name, token, expectedCode) => {
  const rejectedStream = await connectStream(apiUrl, token);

  expect(await rejectedStream.closeCode).toBe(expectedCode);
});

test('a request whose Upgrade header a proxy has removed gets a 426', async () => {
  const response = await driver.server.inject('/notifications/stream');

  expect([response.statusCode, response.json().code]).toEqual([
    426,
    'upgrade_required',
  ]);
});

test('each device receives its own text, on whichever API process holds its socket', async () => {
  const otherServer = await environment.createServer();
  const frenchDevice = await driver.registerDevice({ language: 'fr' });
  const frenchStream = await connectStream(
    await listenOnLoopback(otherServer),
    frenchDevice.token,
  );

  await driver.deliverWarnings([{ level: 'red' }]);

  await waitUntil(() => {
    expect(stream.notifications).toMatchObject([
      { title: 'Red warning – Rain' },
    ]);
    expect(frenchStream.notifications).toMatchObject([
      { title: 'Vigilance rouge – Pluie' },
    ]);
  });
});

test('the stream and GET /notifications carry the same notification', async () => {
  await driver.deliverWarnings([{ level: 'red' }]);

  const [expectedNotification] = await device.listNotifications();
  await waitUntil(() =>
    expect(stream.notifications).toEqual([expectedNotification]),
  );
});

test('a notification for more devices than one NOTIFY payload holds reaches the last one', async () => {
  const deviceIds = [
    ...Array.from({ length: 1000 }, () => randomUUID()),
    device.id,
  ];

  await Promise.all(
    deviceIds.map(deviceId =>
      environment.context.pushGateway.send(
        deviceId,
        'Title',
        'Body',
        'item-1',
        { id: '1' },
      ),
    ),
  );

  await waitUntil(() => expect(stream.notifications).toHaveLength(1));
});

test('a changed collection is announced', async () => {
  await driver.ingestWarnings([{ areaCode: 'FAR' }]);

  await waitUntil(() =>
    expect(stream.messages).toContainEqual({
      type: 'collectionChanged',
      collectionName: 'warnings',
    }),
  );
});

test.each(['/device', '/device/push-token'])(
  'DELETE %s closes the socket and revokes the token',
  async url => {
    await device.sendRequest('DELETE', url);
    const laterStream = await connectStream(apiUrl, device.token);

    expect(await stream.closeCode).toBe(UNKNOWN_TOKEN_CLOSE_CODE);
    expect(await laterStream.closeCode).toBe(UNKNOWN_TOKEN_CLOSE_CODE);
  },
);

test('a replaced token no longer opens the stream', async () => {
  await device.putToken(randomUUID());

  const laterStream = await connectStream(apiUrl, device.token);

  expect(await laterStream.closeCode).toBe(UNKNOWN_TOKEN_CLOSE_CODE);
});

test("a device cannot register another device's token", async () => {
  const otherDevice = await driver.registerDevice();

  expect((await otherDevice.putToken(device.token)).statusCode).toBe(409);
});

test('a closed socket no longer counts as connected', async () => {
  stream.socket.close();

  await waitUntil(async () =>
    expect(
      await environment.context.database
        .selectFrom('deviceConnection')
        .selectAll()
        .execute(),
    ).toEqual([]),
  );
});

test('a client that does not read its socket is disconnected, and others are still served', async () => {
  const otherDevice = await driver.registerDevice();
  const otherStream = await connectStream(apiUrl, otherDevice.token);
  stream.socket.pause();

  // The loop ends when the kernel's buffers are full and the server's limit is exceeded.
  while (driver.server.websocketServer.clients.size === 2) {
    await Promise.all(
      Array.from({ length: 100 }, (_value, index) =>
        environment.context.pushGateway.send(
          device.id,
          'Title',
          'x'.repeat(3000),
          'item-1',
          { id: String(index) },
        ),
      ),
    );
  }
  stream.socket.terminate();
  await driver.deliverWarnings([{ level: 'red' }]);

  await waitUntil(() => expect(otherStream.notifications).toHaveLength(1));
});
