import {
  fireRiskCollectionSchema,
  hotspotCollectionSchema,
  incidentCollectionSchema,
  type FireRiskCollection,
  type HotspotCollection,
  type IncidentCollection,
} from '@farol/core/wildfire';
import type { CollectionDefinition } from '../collections/collectionDefinition';
import { anepcIncidentsFeed } from '../feeds/anepc/incidentsFeed';
import { firmsHotspotsFeed } from '../feeds/firms/hotspotsFeed';
import { ipmaFireRisksFeed } from '../feeds/ipma/fireRisksFeed';
import { listFireRisks } from './fireRiskQueries';
import { listHotspots } from './hotspotQueries';
import { listIncidents } from './incidentQueries';

export const fireRiskCollection: CollectionDefinition<FireRiskCollection> = {
  name: 'fire-risks',
  summary: 'Wildfire risk class of each mainland municipality, by date',
  responseSchema: fireRiskCollectionSchema,
  feeds: [ipmaFireRisksFeed],
  loadBody: async ({ database, fetchedAt }) => ({
    items: await listFireRisks(database),
    fetchedAt,
  }),
};

export const hotspotCollection: CollectionDefinition<HotspotCollection> = {
  name: 'hotspots',
  summary: 'Unconfirmed satellite heat detections of the last 24 hours',
  responseSchema: hotspotCollectionSchema,
  feeds: [firmsHotspotsFeed],
  loadBody: async ({ database, fetchedAt, now }) => ({
    items: await listHotspots(database, now),
    fetchedAt,
  }),
};

export const incidentCollection: CollectionDefinition<IncidentCollection> = {
  name: 'incidents',
  summary: 'Open wildfire and flood incidents on the mainland',
  responseSchema: incidentCollectionSchema,
  feeds: [anepcIncidentsFeed],
  loadBody: async ({ database, fetchedAt }) => ({
    items: await listIncidents(database),
    fetchedAt,
  }),
};
