import { merge } from 'topojson-client';
import type { MultiPolygon, Topology } from 'topojson-specification';

/** `countries-10m.json` of the world-atlas package: Natural Earth, in the public domain. */
export type WorldAtlas = Topology<{
  countries: {
    type: 'GeometryCollection';
    geometries: MultiPolygon<{ name: string }>[];
  };
}>;

export function getCountryPolygons(
  atlas: WorldAtlas,
  countryName: string,
): GeoJSON.Position[][][] {
  const geometries = atlas.objects.countries.geometries.filter(
    ({ properties }) => properties?.name === countryName,
  );
  return merge(atlas, geometries).coordinates;
}
