import { coordinatesSchema } from '@farol/core';
import { z } from 'zod';

const MAX_TEXT_LENGTH = 2000;

/** Provider text, without the NUL characters and lone surrogates that PostgreSQL rejects. */
export const providerTextSchema = z.string().transform(text =>
  text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\0\p{Surrogate}]/gu, '')
    .normalize()
    .trim(),
);

/** A number, or a number in a string. Unlike `z.coerce`, it rejects null and the empty string. */
export const providerNumberSchema = z
  .union([z.number(), z.string().trim().min(1).transform(Number)])
  .pipe(z.number());

/** Four decimals are about 10 m. Further digits would only enlarge the collections. */
function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(4));
}

export const providerLatSchema = providerNumberSchema
  .pipe(coordinatesSchema.shape.lat)
  .transform(roundDegrees);

export const providerLonSchema = providerNumberSchema
  .pipe(coordinatesSchema.shape.lon)
  .transform(roundDegrees);

const plausibleEpochMsSchema = z
  .number()
  .min(Date.parse('2000-01-01'), 'must be a time after 2000-01-01')
  .max(Date.parse('2200-01-01'), 'must be a time before 2200-01-01');

export const providerEpochMsSchema = providerNumberSchema.pipe(
  plausibleEpochMsSchema,
);

/** An ISO 8601 time, converted to UTC. A time without an offset is UTC, whatever the process's zone. */
export const providerTimestampSchema = z
  .string()
  .trim()
  .transform(text => text.replace(' ', 'T'))
  .transform(text => (/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`))
  .pipe(z.iso.datetime({ offset: true }))
  .transform(text => Date.parse(text))
  .pipe(plausibleEpochMsSchema)
  .transform(timeMs => new Date(timeMs).toISOString());
