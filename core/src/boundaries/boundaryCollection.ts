import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';
import { z } from 'zod';
import { municipalityCodeSchema } from '../areas/municipalities';
import { sourceIdSchema } from '../sources';
import { timestampSchema } from '../time/timestampSchema';
import {
  BoundaryIndex,
  type MunicipalityPolygon,
  type Ring,
} from './BoundaryIndex';

const numberPairSchema = z.tuple([z.number(), z.number()]);
const polygonArcsSchema = z.array(z.array(z.int()));

const geometrySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('Polygon'),
    id: municipalityCodeSchema,
    arcs: polygonArcsSchema,
  }),
  z.object({
    type: z.literal('MultiPolygon'),
    id: municipalityCodeSchema,
    arcs: z.array(polygonArcsSchema),
  }),
]);

/** TopoJSON with one geometry per municipality, whose `id` is the municipality code. */
export const boundaryTopologySchema = z.object({
  type: z.literal('Topology'),
  transform: z
    .object({ scale: numberPairSchema, translate: numberPairSchema })
    .optional(),
  // Validating tens of thousands of vertices one by one would block a phone's JavaScript thread.
  arcs: z.array(z.unknown()),
  objects: z.object({
    municipalities: z.object({
      type: z.literal('GeometryCollection'),
      geometries: z.array(geometrySchema).min(1),
    }),
  }),
});
export type BoundaryTopology = z.infer<typeof boundaryTopologySchema>;

export const boundaryCollectionSchema = z.object({
  topology: boundaryTopologySchema.nullable(),
  sourceId: sourceIdSchema,
  fetchedAt: timestampSchema.nullable(),
});
export type BoundaryCollection = z.infer<typeof boundaryCollectionSchema>;

export interface Boundaries {
  /** Null until the server has read the boundaries. */
  index: BoundaryIndex | null;
  fetchedAt: string | null;
}

function decodePolygons(topology: BoundaryTopology): MunicipalityPolygon[] {
  return topology.objects.municipalities.geometries.flatMap(geometry => {
    const arcs = geometry.type === 'Polygon' ? [geometry.arcs] : geometry.arcs;
    const { coordinates } = feature(topology as Topology, {
      type: 'MultiPolygon',
      arcs,
    }).geometry as GeoJSON.MultiPolygon;
    return coordinates.map(rings => ({
      municipalityCode: geometry.id,
      rings: rings as Ring[],
    }));
  });
}

/** Parses a `/boundaries` body and indexes its polygons. Throws if the topology cannot be decoded. */
export function parseBoundaries(body: unknown): Boundaries {
  const { topology, fetchedAt } = boundaryCollectionSchema.parse(body);
  return {
    index: topology && new BoundaryIndex(decodePolygons(topology)),
    fetchedAt,
  };
}
