import { weatherCollectionSchema, type WeatherCollection } from '@farol/core';
import type { CollectionDefinition } from '../collections/collectionDefinition';
import { ipmaForecastsFeed } from '../feeds/ipma/forecastsFeed';
import { ipmaObservationsFeed } from '../feeds/ipma/observationsFeed';
import { listWeatherItems } from './weatherQueries';

export const weatherCollection: CollectionDefinition<WeatherCollection> = {
  name: 'weather',
  summary: 'Station observations and daily forecasts',
  responseSchema: weatherCollectionSchema,
  feeds: [ipmaObservationsFeed, ipmaForecastsFeed],
  loadBody: async ({ database, fetchedAt, now }) => ({
    items: await listWeatherItems(database, now),
    fetchedAt,
  }),
};
