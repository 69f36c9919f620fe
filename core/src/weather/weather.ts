import { z } from 'zod';
import {
  createCollectionSchema,
  sourcedItemSchema,
} from '../collections/collection';
import { CARDINAL_POINTS } from '../geo/cardinalPoints';
import { coordinatesSchema } from '../geo/coordinates';
import { timestampSchema } from '../time/timestampSchema';

const skyConditionSchema = z.enum([
  'clear',
  'partlyCloudy',
  'cloudy',
  'lightRain',
  'showers',
  'rain',
  'heavyRain',
  'fog',
  'snow',
  'thunderstorm',
  'hail',
  'frost',
  'unknown',
]);
export type SkyCondition = z.infer<typeof skyConditionSchema>;

const locatedItemSchema = sourcedItemSchema.extend({
  id: z.string(),
  name: z.string(),
  ...coordinatesSchema.shape,
});

/** The latest hourly values of one station. */
export const observationSchema = locatedItemSchema.extend({
  type: z.literal('observation'),
  observedAt: timestampSchema,
  temperatureCelsius: z.number(),
  humidityPercent: z.number().nullable(),
  windSpeedKmh: z.number().nullable(),
  windDirection: z.enum(CARDINAL_POINTS).nullable(),
  precipitationMm: z.number().nullable(),
});
export type Observation = z.infer<typeof observationSchema>;

export const forecastDaySchema = z.object({
  date: z.iso.date(),
  condition: skyConditionSchema.catch('unknown'),
  minCelsius: z.number(),
  maxCelsius: z.number(),
  precipitationPercent: z.number().nullable(),
});
export type ForecastDay = z.infer<typeof forecastDaySchema>;

const forecastSchema = locatedItemSchema.extend({
  type: z.literal('forecast'),
  days: z.array(forecastDaySchema),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const weatherItemSchema = z.discriminatedUnion('type', [
  observationSchema,
  forecastSchema,
]);
export type WeatherItem = z.infer<typeof weatherItemSchema>;

export const weatherCollectionSchema =
  createCollectionSchema(weatherItemSchema);
export type WeatherCollection = z.infer<typeof weatherCollectionSchema>;
