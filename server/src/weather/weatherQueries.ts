import {
  CACHE_MAX_AGE_MS,
  type Forecast,
  type Observation,
  type SourcedItem,
  type WeatherItem,
} from '@farol/core';
import type { JSONColumnType } from 'kysely';
import type { Database } from '../database/schema';

export type ObservationContent = Omit<Observation, keyof SourcedItem>;
export type ForecastContent = Omit<Forecast, keyof SourcedItem>;
type WeatherContent = ObservationContent | ForecastContent;

export interface WeatherTables {
  weatherItem: {
    type: WeatherContent['type'];
    id: string;
    content: JSONColumnType<WeatherContent>;
    fetchedAt: Date;
  };
}

export async function upsertWeatherItems(
  database: Database,
  items: WeatherContent[],
  fetchedAt: Date,
): Promise<void> {
  await database
    .insertInto('weatherItem')
    .values(
      items.map(item => ({
        type: item.type,
        id: item.id,
        content: JSON.stringify(item),
        fetchedAt,
      })),
    )
    .onConflict(conflict =>
      conflict.columns(['type', 'id']).doUpdateSet(({ ref }) => ({
        content: ref('excluded.content').$castTo<string>(),
        fetchedAt,
      })),
    )
    .execute();
}

export async function listWeatherItems(
  database: Database,
  now: Date,
): Promise<WeatherItem[]> {
  const rows = await database
    .selectFrom('weatherItem')
    .select(['content', 'fetchedAt'])
    .where('fetchedAt', '>', new Date(now.getTime() - CACHE_MAX_AGE_MS))
    .orderBy('type')
    .orderBy('id')
    .execute();
  return rows.map(({ content, fetchedAt }) => ({
    ...content,
    sourceId: 'ipma',
    fetchedAt: fetchedAt.toISOString(),
  }));
}
