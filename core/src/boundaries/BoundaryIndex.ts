import whichPolygon from 'which-polygon';
import {
  KM_PER_LAT_DEGREE,
  toRadians,
  type Coordinates,
} from '../geo/coordinates';

export type Ring = [lon: number, lat: number][];

/** One contiguous part of a municipality. */
export interface MunicipalityPolygon {
  municipalityCode: string;
  /** The outline, then the holes. */
  rings: Ring[];
}

/** `near` is within 2 km of the boundary: at sea, or just inside Spain. */
export type PositionMatch =
  | { relation: 'inside' | 'near'; municipalityCode: string }
  | { relation: 'outside'; municipalityCode: null };

const MAX_NEAR_DISTANCE_KM = 2;

function getKmPerLonDegree(lat: number): number {
  return KM_PER_LAT_DEGREE * Math.cos(toRadians(lat));
}

/** Distance to the nearest edge, on a plane with its origin at `point`. Accurate over a few kilometres. */
function getRingDistanceKm(point: Coordinates, ring: Ring): number {
  const kmPerLonDegree = getKmPerLonDegree(point.lat);
  let minSquaredDistance = Infinity;
  ring.forEach((start, index) => {
    const end = ring[index + 1] ?? start;
    const startX = (start[0] - point.lon) * kmPerLonDegree;
    const startY = (start[1] - point.lat) * KM_PER_LAT_DEGREE;
    const deltaX = (end[0] - start[0]) * kmPerLonDegree;
    const deltaY = (end[1] - start[1]) * KM_PER_LAT_DEGREE;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const projection =
      squaredLength && -(startX * deltaX + startY * deltaY) / squaredLength;
    const fraction = Math.min(1, Math.max(0, projection));
    const nearestX = startX + fraction * deltaX;
    const nearestY = startY + fraction * deltaY;
    minSquaredDistance = Math.min(
      minSquaredDistance,
      nearestX * nearestX + nearestY * nearestY,
    );
  });
  return Math.sqrt(minSquaredDistance);
}

/** Resolves positions to municipalities through an R-tree of their polygons. */
export class BoundaryIndex {
  readonly polygons: readonly MunicipalityPolygon[];
  private readonly findPolygon: ReturnType<
    typeof whichPolygon<MunicipalityPolygon>
  >;

  constructor(polygons: readonly MunicipalityPolygon[]) {
    this.polygons = polygons;
    this.findPolygon = whichPolygon({
      type: 'FeatureCollection',
      features: polygons.map(polygon => ({
        type: 'Feature',
        properties: polygon,
        geometry: { type: 'Polygon', coordinates: polygon.rings },
      })),
    });
  }

  matchPosition(point: Coordinates): PositionMatch {
    const polygon = this.findPolygon([point.lon, point.lat]);
    if (polygon) {
      return { relation: 'inside', municipalityCode: polygon.municipalityCode };
    }
    const municipalityCode = this.findNearMunicipalityCode(point);
    return municipalityCode === null
      ? { relation: 'outside', municipalityCode }
      : { relation: 'near', municipalityCode };
  }

  private findNearMunicipalityCode(point: Coordinates): string | null {
    const latMargin = MAX_NEAR_DISTANCE_KM / KM_PER_LAT_DEGREE;
    const lonMargin = MAX_NEAR_DISTANCE_KM / getKmPerLonDegree(point.lat);
    const [nearest] = this.findPolygon
      .bbox([
        point.lon - lonMargin,
        point.lat - latMargin,
        point.lon + lonMargin,
        point.lat + latMargin,
      ])
      .map(({ municipalityCode, rings }) => ({
        municipalityCode,
        distanceKm: Math.min(
          ...rings.map(ring => getRingDistanceKm(point, ring)),
        ),
      }))
      .filter(({ distanceKm }) => distanceKm <= MAX_NEAR_DISTANCE_KM)
      .sort((first, second) => first.distanceKm - second.distanceKm);
    return nearest?.municipalityCode ?? null;
  }
}
