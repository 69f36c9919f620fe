import {
  findNearestItem,
  type Coordinates,
  type NearestItem,
} from '../geo/coordinates';
import { getAgeMs, HOUR_MS } from '../time/durations';
import type { Forecast, Observation, WeatherItem } from './weather';

const OBSERVATION_MAX_AGE_MS = 3 * HOUR_MS;
const STATION_MAX_DISTANCE_KM = 60;
const FORECAST_MAX_DISTANCE_KM = 100;

function findNearestWithin<Item extends Coordinates>(
  items: Item[],
  origin: Coordinates,
  maxDistanceKm: number,
): NearestItem<Item> | null {
  const nearest = findNearestItem(items, origin);
  return nearest && nearest.distanceKm <= maxDistanceKm ? nearest : null;
}

/** Returns the nearest station that has a recent value. */
export function findCurrentObservation(
  items: readonly WeatherItem[],
  origin: Coordinates,
  now: Date,
): NearestItem<Observation> | null {
  const recentObservations = items.filter(
    (item): item is Observation =>
      item.type === 'observation' &&
      getAgeMs(item.observedAt, now) <= OBSERVATION_MAX_AGE_MS,
  );
  return findNearestWithin(recentObservations, origin, STATION_MAX_DISTANCE_KM);
}

/** Returns the nearest forecast, without the days before `today` (`YYYY-MM-DD`). */
export function findLocalForecast(
  items: readonly WeatherItem[],
  origin: Coordinates,
  today: string,
): NearestItem<Forecast> | null {
  const forecasts = items
    .filter(item => item.type === 'forecast')
    .map(forecast => ({
      ...forecast,
      days: forecast.days.filter(day => day.date >= today),
    }))
    .filter(forecast => forecast.days.length > 0);
  return findNearestWithin(forecasts, origin, FORECAST_MAX_DISTANCE_KM);
}
