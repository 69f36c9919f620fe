import {
  DEV_DATABASE_URL,
  executeAdminStatement,
} from '@farol/server/test/temporaryDatabase';
import { escapeIdentifier } from 'pg';

/** Live data has its own database, so that generated warnings and places are never served as real. */
export function getDevDatabaseUrl({ isLive }: { isLive: boolean }): string {
  const url = new URL(DEV_DATABASE_URL);
  if (isLive) {
    url.pathname += '_live';
  }
  return url.href;
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const databaseName = decodeURIComponent(
    new URL(databaseUrl).pathname.slice(1),
  );
  const rowCount = await executeAdminStatement(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await executeAdminStatement(
      `create database ${escapeIdentifier(databaseName)}`,
    );
  }
}
