import 'dotenv/config';
import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import {
  CONNECTION_TIMEOUT_MS,
  createConnectionError,
} from '../src/database/connectDatabase';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/farol_dev';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs a statement on the development server, and returns its row count. */
export async function executeAdminStatement(
  statement: string,
  values: unknown[] = [],
  databaseName = 'postgres',
): Promise<number> {
  const client = new Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch(error => {
      throw createConnectionError(DEV_DATABASE_URL, error);
    });
    return (await client.query(statement, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(
  sqlDump?: string,
): Promise<TemporaryDatabase> {
  const databaseName = `farol_test_${randomBytes(6).toString('hex')}`;
  await executeAdminStatement(`create database ${databaseName}`);
  if (sqlDump) {
    await executeAdminStatement(sqlDump, [], databaseName);
  }
  return {
    url: getDatabaseUrl(databaseName),
    async drop() {
      await executeAdminStatement(`drop database ${databaseName} with (force)`);
    },
  };
}
