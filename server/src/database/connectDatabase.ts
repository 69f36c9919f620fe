import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { ConfigurationError } from '../config';
import { describeError } from '../describeError';
import type { Database } from './schema';

export const CONNECTION_TIMEOUT_MS = 5000;

export function createConnectionError(
  databaseUrl: string,
  cause: unknown,
): ConfigurationError {
  const { username, host, pathname } = new URL(databaseUrl);
  const reason = describeError(cause);
  return new ConfigurationError(
    `Cannot connect to PostgreSQL at ${host}${pathname} as "${username}": ${reason}. ` +
      'Start PostgreSQL and set DATABASE_URL, in the environment or in .env, to postgres://<user>:<password>@<host>:<port>/<database>.',
  );
}

export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // Without listeners, a lost connection would terminate the process. Its pending query rejects by itself.
  pool.on('error', error =>
    logger.warn({ reason: error.message }, 'idle database connection failed'),
  );
  pool.on('connect', client =>
    client.on('error', error =>
      logger.debug({ reason: error.message }, 'database connection failed'),
    ),
  );
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(databaseUrl, error);
  }
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
