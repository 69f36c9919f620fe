import { coordinatesSchema } from '@farol/core';
import { providerNumberSchema } from './providerSchemas';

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
