import { warningCollectionSchema, type WarningCollection } from '@farol/core';
import type { CollectionDefinition } from '../collections/collectionDefinition';
import { ipmaWarningsFeed } from '../feeds/ipma/warningsFeed';
import { meteoAlarmWarningsFeed } from '../feeds/meteoalarm/warningsFeed';
import { listIncompleteAreaCodes } from './selectCurrentRows';
import { loadSnapshots } from './snapshotQueries';
import { listCurrentWarnings } from './warningQueries';

export const warningCollection: CollectionDefinition<WarningCollection> = {
  name: 'warnings',
  summary: 'Active and upcoming weather warnings',
  responseSchema: warningCollectionSchema,
  feeds: [meteoAlarmWarningsFeed, ipmaWarningsFeed],
  async loadBody({ database, fetchedAt, now }) {
    return {
      items: await listCurrentWarnings(database, now),
      fetchedAt,
      incompleteAreaCodes: listIncompleteAreaCodes(
        await loadSnapshots(database),
        now,
      ),
    };
  },
};
