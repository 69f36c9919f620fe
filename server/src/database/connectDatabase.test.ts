import { pino } from 'pino';
import { startStubProvider } from '../../test/stubProvider';
import { DEV_DATABASE_URL } from '../../test/temporaryDatabase';
import { parseConfig } from '../config';
import { connectDatabase } from './connectDatabase';

const logger = pino({ level: 'silent' });

test('a missing DATABASE_URL gives a message that names it', () => {
  expect(() => parseConfig({})).toThrow(/^DATABASE_URL: must be set/);
});

test('an unreachable database gives a message that says what to set', async () => {
  const closedServer = await startStubProvider();
  await closedServer.close();

  const connection = connectDatabase(
    `postgres://farol@${new URL(closedServer.mirrorUrl).host}/farol`,
    logger,
  );

  await expect(connection).rejects.toThrow(/ECONNREFUSED.*set DATABASE_URL/);
});

test('a refused login gives a message without the password', async () => {
  const url = Object.assign(new URL(DEV_DATABASE_URL), {
    username: 'unknown_role',
    password: 'secret-value',
  });

  const error = await connectDatabase(url.href, logger).catch(reason => reason);

  expect(error.message).toMatch(/unknown_role.*set DATABASE_URL/);
  expect(error.message).not.toContain('secret-value');
});
