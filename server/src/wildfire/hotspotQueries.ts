import { listRecentHotspots, type Hotspot } from '@farol/core/wildfire';
import type { Database } from '../database/schema';
import type { HotspotContent } from './wildfireTables';

export interface HotspotSnapshot {
  satellite: string;
  hotspots: HotspotContent[];
}

export async function storeHotspotSnapshot(
  database: Database,
  { satellite, hotspots }: HotspotSnapshot,
  fetchedAt: Date,
): Promise<void> {
  const snapshot = { content: JSON.stringify(hotspots), fetchedAt };
  await database
    .insertInto('hotspotSnapshot')
    .values({ satellite, ...snapshot })
    .onConflict(conflict => conflict.column('satellite').doUpdateSet(snapshot))
    .execute();
}

export async function listHotspots(
  database: Database,
  now: Date,
): Promise<Hotspot[]> {
  const snapshots = await database
    .selectFrom('hotspotSnapshot')
    .select(['content', 'fetchedAt'])
    .orderBy('satellite')
    .execute();
  const hotspots = snapshots.flatMap(({ content, fetchedAt }) =>
    content.map<Hotspot>(hotspot => ({
      ...hotspot,
      sourceId: 'firms',
      fetchedAt: fetchedAt.toISOString(),
    })),
  );
  return listRecentHotspots(hotspots, now);
}
