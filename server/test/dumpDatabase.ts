import { sql } from 'kysely';
import type { Database } from '../src/database/schema';

/** Returns the rows of every table that has any, pg-boss's included, as JSON text by table name. */
export async function dumpDatabase(
  database: Database,
): Promise<Record<string, string>> {
  const { rows: tables } = await sql<{ name: string }>`
    select relid::regclass::text as name from pg_stat_user_tables
  `.execute(database);
  const dump: Record<string, string> = {};
  for (const { name } of tables) {
    const { rows } = await sql`select * from ${sql.raw(name)}`.execute(
      database,
    );
    if (rows.length > 0) {
      dump[name] = JSON.stringify(rows);
    }
  }
  return dump;
}
