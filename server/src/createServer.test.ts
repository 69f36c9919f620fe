import { MINUTE_MS } from '@farol/core';
import { sql } from 'kysely';
import { setUpEnvironment } from '../test/setUpEnvironment';
import { setUpNotifications } from '../test/setUpNotifications';
import { waitUntil } from '../test/waitUntil';

const environment = setUpEnvironment();

describe('with a slow database', () => {
  beforeEach(() =>
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    }),
  );
  afterEach(() => jest.useRealTimers());

  test('the server starts when its collections have loaded', async () => {
    const { database } = environment.context;
    const transaction = await database.startTransaction().execute();
    await sql`lock table warning`.execute(transaction);
    const startUp = environment.createServer().then(() => 'ready', String);
    await waitUntil(async () => {
      const { rows } = await sql`
        select from pg_locks
        where relation = 'warning'::regclass and not granted and pg_backend_pid() = any(pg_blocking_pids(pid))
      `.execute(transaction);
      expect(rows).toHaveLength(1);
    });

    jest.advanceTimersByTime(MINUTE_MS);
    await transaction.commit().execute();

    expect(await startUp).toBe('ready');
  });
});

describe('with a client that sends a default Content-Type', () => {
  const notifications = setUpNotifications(environment);

  test.each([
    ['DELETE', '/device', 'application/json'],
    ['POST', '/notifications/test', 'application/x-www-form-urlencoded'],
  ])('%s %s accepts an empty body of type %s', async (method, url, type) => {
    const device = await notifications.registerDevice();

    const response = await notifications.server.inject({
      method,
      url,
      headers: { 'x-device-id': device.id, 'content-type': type },
    });

    expect(response.statusCode).toBe(204);
  });
});
