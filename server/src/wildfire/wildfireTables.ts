import type { SourcedItem } from '@farol/core';
import type { FireRisk, Hotspot, Incident } from '@farol/core/wildfire';
import type { JSONColumnType } from 'kysely';

export type FireRiskContent = Omit<FireRisk, keyof SourcedItem>;
export type HotspotContent = Omit<Hotspot, keyof SourcedItem>;
export type IncidentContent = Omit<Incident, keyof SourcedItem>;

export interface WildfireTables {
  fireRisk: FireRiskContent & { fetchedAt: Date };
  /** The incidents of the latest read. A row is deleted when ANEPC no longer lists it. */
  incident: Omit<IncidentContent, 'startedAt'> & {
    startedAt: Date;
    fetchedAt: Date;
  };
  hotspotSnapshot: {
    satellite: string;
    content: JSONColumnType<HotspotContent[]>;
    fetchedAt: Date;
  };
}
