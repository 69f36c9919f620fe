import { z } from 'zod';

export const DEVICE_ID_HEADER = 'x-device-id';

/** The device id is the only credential: it must appear in no URL, log or error message. */
export const deviceHeadersSchema = z.looseObject({
  [DEVICE_ID_HEADER]: z.guid('must be a UUID').toLowerCase(),
});
