import fs from 'node:fs/promises';
import path from 'node:path';
import { FileMigrationProvider, Migrator } from 'kysely';
import type { Database } from './schema';

/** Applies pending migrations. Kysely holds an advisory lock, so concurrent processes are safe. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = new FileMigrationProvider({
    fs,
    path,
    migrationFolder: path.join(__dirname, 'migrations'),
  });
  const { error } = await new Migrator({
    db: database,
    provider,
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
