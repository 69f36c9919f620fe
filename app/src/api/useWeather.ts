import {
  CACHE_MAX_AGE_MS,
  MINUTE_MS,
  parseCollection,
  weatherItemSchema,
  type WeatherCollection,
} from '@farol/core';
import type { CollectionDefinition } from './collectionDefinition';
import { useCollection, type CollectionState } from './useCollection';

export const WEATHER: CollectionDefinition<WeatherCollection> = {
  name: 'weather',
  parseBody: body => parseCollection(weatherItemSchema, body),
  refreshIntervalMs: 30 * MINUTE_MS,
  maxAgeMs: CACHE_MAX_AGE_MS,
};

export function useWeather(): CollectionState<WeatherCollection> {
  return useCollection(WEATHER);
}
