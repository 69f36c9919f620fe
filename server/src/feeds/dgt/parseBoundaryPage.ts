import { municipalityCodeSchema } from '@farol/core';
import { z } from 'zod';
import { parseEnvelope } from '../parseResponse';

/** Rejects projected coordinates and the [lat, lon] order that a WFS server may use. */
function isPositionInPortugal(position: unknown): boolean {
  if (!Array.isArray(position) || !position.every(Number.isFinite)) {
    return false;
  }
  const [lon, lat] = position;
  return lon > -32 && lon < -6 && lat > 29.5 && lat < 42.5;
}

// One check per ring instead of a schema per vertex: a page has hundreds of thousands.
const ringSchema = z.custom<number[][]>(
  ring => Array.isArray(ring) && ring.every(isPositionInPortugal),
  'must be a list of [lon, lat] positions in Portugal',
);

const featureSchema = z.object({
  type: z.literal('Feature'),
  properties: z.object({ dtmn: municipalityCodeSchema }),
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: z.array(ringSchema) }),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(z.array(ringSchema)),
    }),
  ]),
});
export type BoundaryFeature = z.infer<typeof featureSchema>;

const pageSchema = z.object({
  features: z.array(featureSchema),
  links: z.array(z.object({ rel: z.string(), href: z.string() })).default([]),
});

export interface BoundaryPage {
  features: BoundaryFeature[];
  /** The query string of the next page. The link's host is ignored, so that a response cannot redirect the server. */
  nextQuery: string | null;
}

/** Throws on any invalid feature, since the boundaries are usable only when complete. */
export function parseBoundaryPage(body: string): BoundaryPage {
  const { features, links } = parseEnvelope(pageSchema, body);
  const nextUrl = links.find(link => link.rel === 'next')?.href;
  return {
    features,
    nextQuery: features.length > 0 ? nextUrl?.split('?')[1] ?? null : null,
  };
}
