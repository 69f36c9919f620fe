import { getFireRiskDate, type FireRisk } from '@farol/core/wildfire';
import type { Database } from '../database/schema';
import type { FireRiskContent } from './wildfireTables';

export async function deletePastFireRisks(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .deleteFrom('fireRisk')
    .where('date', '<', getFireRiskDate(now, 0))
    .execute();
}

/** A stored class that `fireRisks` lacks stays. */
export async function storeFireRisks(
  database: Database,
  fireRisks: FireRiskContent[],
  fetchedAt: Date,
): Promise<void> {
  await database
    .insertInto('fireRisk')
    .values(fireRisks.map(fireRisk => ({ ...fireRisk, fetchedAt })))
    .onConflict(conflict =>
      conflict.columns(['date', 'municipalityCode']).doUpdateSet(({ ref }) => ({
        riskClass: ref('excluded.riskClass'),
        fetchedAt,
      })),
    )
    .execute();
}

export async function listFireRisks(database: Database): Promise<FireRisk[]> {
  const rows = await database
    .selectFrom('fireRisk')
    .selectAll()
    .orderBy('date')
    .orderBy('municipalityCode')
    .execute();
  return rows.map(row => ({
    ...row,
    sourceId: 'ipma',
    fetchedAt: row.fetchedAt.toISOString(),
  }));
}
