import {
  PLACE_CATEGORIES,
  placeCollectionSchema,
  type Place,
  type PlaceCategory,
  type PlaceCollection,
} from '@farol/core/places';
import type { CollectionDefinition } from '../collections/collectionDefinition';
import type { Database } from '../database/schema';
import { mobieChargersFeed } from '../feeds/mobie/chargersFeed';
import { osmPlacesFeed } from '../feeds/osm/placesFeed';
import { addEmergencyServices } from './addEmergencyServices';
import { mergeChargers } from './mergeChargers';
import { findPlaceDataset, type PlaceDataset } from './placeQueries';
import { ALWAYS_OPEN_HOURS } from './placeRecord';

function toCollection(
  category: PlaceCategory,
  dataset: PlaceDataset | undefined,
): PlaceCollection {
  if (!dataset) {
    return { items: [], fetchedAt: null, openingCalendar: null };
  }
  const { records, openingCalendar } = dataset.content;
  const fetchedAt = dataset.fetchedAt.toISOString();
  const items = records.map(
    (record): Place => ({
      category,
      sourceId: dataset.id === 'mobie' ? 'mobie' : 'osm',
      fetchedAt,
      petrolStation: false,
      openNow: record.openingHours === ALWAYS_OPEN_HOURS ? true : null,
      ...record,
    }),
  );
  return { items, fetchedAt, openingCalendar };
}

async function addOfficialChargers(
  database: Database,
  osmChargers: PlaceCollection,
): Promise<PlaceCollection> {
  const officialChargers = toCollection(
    'ev',
    await findPlaceDataset(database, 'mobie'),
  );
  const fuelDataset = await findPlaceDataset(database, 'fuel');
  const fetchTimes = [officialChargers.fetchedAt, osmChargers.fetchedAt];
  return {
    items: mergeChargers(
      officialChargers.items,
      osmChargers.items,
      fuelDataset?.content.records ?? [],
    ),
    fetchedAt: fetchTimes.filter(Boolean).sort().at(-1) ?? null,
    openingCalendar: osmChargers.openingCalendar,
  };
}

/** `fetchedAt` comes from the datasets and not from the feed, because each category can fail alone. */
async function loadPlaces(
  database: Database,
  category: PlaceCategory,
): Promise<PlaceCollection> {
  const dataset = await findPlaceDataset(database, category);
  const collection = toCollection(category, dataset);
  if (category === 'ev') {
    return addOfficialChargers(database, collection);
  }
  if (category === 'hospital' && dataset) {
    return { ...collection, items: addEmergencyServices(collection.items) };
  }
  return collection;
}

export const placeCollections = PLACE_CATEGORIES.map(
  (category): CollectionDefinition<PlaceCollection> => ({
    name: `places/${category}`,
    summary: `Every place of the category "${category}", with opening intervals`,
    responseSchema: placeCollectionSchema,
    feeds:
      category === 'ev' ? [osmPlacesFeed, mobieChargersFeed] : [osmPlacesFeed],
    loadBody: ({ database }) => loadPlaces(database, category),
  }),
);
