import { boundaryCollection } from './boundaries/boundaryCollection';
import type { CollectionDefinition } from './collections/collectionDefinition';
import { ConfigurationError } from './config';
import { earthquakeCollection } from './earthquakes/earthquakeCollection';
import type { Feed } from './feeds/feed';
import { placeCollections } from './places/placeCollections';
import { warningCollection } from './warnings/warningCollection';
import { weatherCollection } from './weather/weatherCollection';
import {
  fireRiskCollection,
  hotspotCollection,
  incidentCollection,
} from './wildfire/wildfireCollections';

/** Registering a collection here serves it, and schedules and monitors its feeds. */
export const COLLECTIONS: CollectionDefinition[] = [
  warningCollection,
  weatherCollection,
  incidentCollection,
  fireRiskCollection,
  hotspotCollection,
  earthquakeCollection,
  boundaryCollection,
  ...placeCollections,
];

export const FEEDS: Feed[] = [
  ...new Set(COLLECTIONS.flatMap(collection => collection.feeds)),
];

export const FEED_IDS = FEEDS.map(feed => feed.id);

export function getFeed(feedId: string): Feed {
  const feed = FEEDS.find(({ id }) => id === feedId);
  if (!feed) {
    throw new ConfigurationError(
      `feedId must be one of ${FEED_IDS.join(', ')}, received "${feedId}"`,
    );
  }
  return feed;
}
