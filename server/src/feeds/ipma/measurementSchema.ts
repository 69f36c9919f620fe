import { providerNumberSchema } from '../providerSchemas';

const MISSING_VALUE = -99;

/** IPMA writes -99 for a missing value. */
export const measurementSchema = providerNumberSchema
  .nullish()
  .transform(value => (value === MISSING_VALUE ? null : value ?? null));
