import type { ForecastDay, SkyCondition } from '@farol/core';
import { z } from 'zod';
import type { ParsedFeed } from '../feed';
import { parseEnvelope, parseRows } from '../parseResponse';
import { measurementSchema } from './measurementSchema';

const WEATHER_TYPE_IDS: [SkyCondition, number[]][] = [
  ['clear', [1]],
  ['partlyCloudy', [2, 3, 25]],
  ['cloudy', [4, 5, 24, 27]],
  ['showers', [6]],
  ['lightRain', [7, 10, 13, 15]],
  ['rain', [9, 12]],
  ['heavyRain', [8, 11, 14]],
  ['fog', [16, 17, 26]],
  ['snow', [18, 28, 29, 30]],
  ['thunderstorm', [19, 20, 23]],
  ['hail', [21]],
  ['frost', [22]],
];

const envelopeSchema = z.object({ data: z.array(z.unknown()).min(1) });

const daySchema = z.object({
  forecastDate: z.string().trim().pipe(z.iso.date()),
  tMin: measurementSchema.pipe(z.number()),
  tMax: measurementSchema.pipe(z.number()),
  precipitaProb: measurementSchema,
  idWeatherType: measurementSchema,
});

export function parseForecast(body: string): ParsedFeed<ForecastDay[]> {
  const { validItems, invalidItems } = parseRows(
    daySchema,
    parseEnvelope(envelopeSchema, body).data,
  );
  const days = validItems.map(
    (day): ForecastDay => ({
      date: day.forecastDate,
      condition:
        WEATHER_TYPE_IDS.find(([, ids]) =>
          ids.includes(day.idWeatherType ?? 0),
        )?.[0] ?? 'unknown',
      minCelsius: Math.round(day.tMin),
      maxCelsius: Math.round(day.tMax),
      precipitationPercent: day.precipitaProb,
    }),
  );
  return {
    data: days.sort((first, second) => first.date.localeCompare(second.date)),
    invalidItems,
  };
}
