import { providerTextSchema } from '../feeds/providerSchemas';

/** OpenStreetMap's limit for a tag value. */
const MAX_TEXT_LENGTH = 255;

/** Provider text on one line, with single spaces. Blank text becomes undefined. */
export const placeTextSchema = providerTextSchema
  .transform(text => text.replace(/\s+/g, ' ').slice(0, MAX_TEXT_LENGTH))
  // The truncation can split a surrogate pair.
  .pipe(providerTextSchema)
  .transform(text => text || undefined)
  .optional();
