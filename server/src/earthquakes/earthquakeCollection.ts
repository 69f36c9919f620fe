import {
  earthquakeCollectionSchema,
  type EarthquakeCollection,
} from '@farol/core/earthquakes';
import type { CollectionDefinition } from '../collections/collectionDefinition';
import { ipmaEarthquakesFeed } from '../feeds/ipma/earthquakesFeed';
import { listEarthquakes } from './earthquakeQueries';

export const earthquakeCollection: CollectionDefinition<EarthquakeCollection> =
  {
    name: 'earthquakes',
    summary:
      'Earthquakes of the last 30 days that were felt or reach magnitude 3',
    responseSchema: earthquakeCollectionSchema,
    feeds: [ipmaEarthquakesFeed],
    loadBody: async ({ database, fetchedAt }) => ({
      items: await listEarthquakes(database),
      fetchedAt,
    }),
  };
