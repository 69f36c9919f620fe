import { getLocalDateTime, MINUTE_MS } from '@farol/core';
import { z } from 'zod';
import { parseEnvelope } from '../parseResponse';
import { providerEpochMsSchema } from '../providerSchemas';

interface IncidentPage {
  /** The unvalidated attributes of incidents of every nature. */
  rows: unknown[];
  hasNextPage: boolean;
}

const MAX_SNAPSHOT_AGE_MS = 30 * MINUTE_MS;

const envelopeSchema = z.object({
  features: z.array(
    z.object({ attributes: z.unknown() }).catch({ attributes: null }),
  ),
  exceededTransferLimit: z.boolean().default(false),
});

/** `DataDosDados` is Lisbon clock time, encoded as if it were UTC. */
const snapshotTimeSchema = z.object({ DataDosDados: providerEpochMsSchema });

export function parseIncidentPage(body: string): IncidentPage {
  const { features, exceededTransferLimit } = parseEnvelope(
    envelopeSchema,
    body,
  );
  return {
    rows: features.map(feature => feature.attributes),
    hasNextPage: exceededTransferLimit,
  };
}

/** The service can respond with the same frozen snapshot for hours. */
export function assertCurrentSnapshot(rows: unknown[], now: Date): void {
  if (rows.length === 0) {
    throw new Error(
      'features is empty, but ANEPC always has open incidents of some nature',
    );
  }
  const snapshotTimeMs = rows
    .map(row => snapshotTimeSchema.safeParse(row).data?.DataDosDados ?? 0)
    .reduce((latestMs, timeMs) => Math.max(latestMs, timeMs));
  const { date, time } = getLocalDateTime(now, 'Europe/Lisbon');
  if (Date.parse(`${date}T${time}Z`) - snapshotTimeMs > MAX_SNAPSHOT_AGE_MS) {
    const snapshotTime = new Date(snapshotTimeMs).toISOString().slice(0, 16);
    throw new Error(
      `response is stale: DataDosDados is ${snapshotTime} at ${date}T${time} Lisbon time`,
    );
  }
}
