import { z } from 'zod';

/** ISO 8601 in UTC. */
export const timestampSchema = z.iso.datetime();
