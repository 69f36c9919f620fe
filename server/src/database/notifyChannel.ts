import { sql } from 'kysely';
import type { Database } from './schema';

/** Sends a NOTIFY. Inside a transaction, it is delivered on commit. */
export async function notifyChannel(
  database: Database,
  channel: string,
  payload: string,
): Promise<void> {
  await sql`select pg_notify(${channel}, ${payload})`.execute(database);
}
