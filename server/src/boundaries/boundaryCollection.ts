import {
  boundaryCollectionSchema,
  type BoundaryCollection,
} from '@farol/core/boundaries';
import type { CollectionDefinition } from '../collections/collectionDefinition';
import { dgtBoundariesFeed } from '../feeds/dgt/boundariesFeed';
import { findTopology } from './boundaryQueries';

export const boundaryCollection: CollectionDefinition<BoundaryCollection> = {
  name: 'boundaries',
  summary: 'Simplified municipality boundaries as TopoJSON',
  responseSchema: boundaryCollectionSchema,
  feeds: [dgtBoundariesFeed],
  loadBody: async ({ database, fetchedAt }) => ({
    topology: await findTopology(database),
    sourceId: 'dgt',
    fetchedAt,
  }),
};
