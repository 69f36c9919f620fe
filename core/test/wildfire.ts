import type { BoundaryCollection } from '../src/boundaries';
import type { Earthquake } from '../src/earthquakes';
import type { FireRisk, Hotspot, Incident } from '../src/wildfire';
import { TEST_TIME } from './index';

/** By default class 4 for Coimbra on the day of `TEST_TIME`. */
export function buildFireRisk(overrides: Partial<FireRisk> = {}): FireRisk {
  return {
    municipalityCode: '0603',
    date: '2026-11-21',
    riskClass: 4,
    sourceId: 'ipma',
    fetchedAt: TEST_TIME,
    ...overrides,
  };
}

/** By default a wildfire in progress, about 4 km south-east of Coimbra, that started 42 minutes before `TEST_TIME`. */
export function buildIncident(overrides: Partial<Incident> = {}): Incident {
  return {
    id: 'anepc-20261330262',
    hazard: 'fire',
    status: 'inProgress',
    lat: 40.18,
    lon: -8.385,
    municipalityCode: '0603',
    parishName: 'Ceira',
    startedAt: '2026-11-21T06:30:00.000Z',
    personnelCount: 86,
    vehicleCount: 24,
    aircraftCount: 3,
    sourceId: 'anepc',
    fetchedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildHotspot(overrides: Partial<Hotspot> = {}): Hotspot {
  return {
    id: 'hotspot-1',
    lat: 40.28,
    lon: -8.42,
    detectedAt: '2026-11-21T02:48:00.000Z',
    confidence: 'nominal',
    sourceId: 'firms',
    fetchedAt: TEST_TIME,
    ...overrides,
  };
}

export function buildEarthquake(
  overrides: Partial<Earthquake> = {},
): Earthquake {
  return {
    id: 'earthquake-1',
    lat: 40.25,
    lon: -8.5,
    occurredAt: '2026-11-21T04:10:00.000Z',
    magnitude: 4.2,
    depthKm: 16,
    regionName: 'NW Coimbra',
    wasFelt: true,
    intensity: 'III',
    sourceId: 'ipma',
    fetchedAt: TEST_TIME,
    ...overrides,
  };
}

/** Two rectangles from 40° to 40.4° N: Coimbra from 8.6° to 8.3° W, and Lousã from there to 8° W. */
export function buildBoundaryCollection(): BoundaryCollection {
  const buildArc = (west: number, east: number) => [
    [west, 40],
    [west, 40.4],
    [east, 40.4],
    [east, 40],
    [west, 40],
  ];
  return {
    topology: {
      type: 'Topology',
      arcs: [buildArc(-8.6, -8.3), buildArc(-8.3, -8)],
      objects: {
        municipalities: {
          type: 'GeometryCollection',
          geometries: [
            { type: 'Polygon', id: '0603', arcs: [[0]] },
            { type: 'MultiPolygon', id: '0607', arcs: [[[1]]] },
          ],
        },
      },
    },
    sourceId: 'dgt',
    fetchedAt: TEST_TIME,
  };
}
