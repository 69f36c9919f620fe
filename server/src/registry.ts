import type { CollectionDefinition } from './collections/collectionDefinition';
import { ConfigurationError } from './config';
import type { Feed } from './feeds/feed';
import { placeCollections } from './places/placeCollections';
import { warningCollection } from './warnings/warningCollection';
import { weatherCollection } from './weather/weatherCollection';

/** Registering a collection here serves it, and schedules and monitors its feeds. */
export const COLLECTIONS: CollectionDefinition[] = [
  warningCollection,
  weatherCollection,
  ...placeCollections,
];

export const FEEDS: Feed[] = [
  ...new Set(COLLECTIONS.flatMap(collection => collection.feeds)),
];

export function getFeed(feedId: string): Feed {
  const feed = FEEDS.find(({ id }) => id === feedId);
  if (!feed) {
    throw new ConfigurationError(
      `feedId must be one of ${FEEDS.map(({ id }) => id).join(
        ', ',
      )}, received "${feedId}"`,
    );
  }
  return feed;
}
