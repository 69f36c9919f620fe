import { sql } from 'kysely';
import type { DatabaseTransaction } from './schema';

/** Serialises the transactions that use the same `lockName`, across processes. */
export async function acquireLock(
  transaction: DatabaseTransaction,
  lockName: string,
): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))
  `.execute(transaction);
}
