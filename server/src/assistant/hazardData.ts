import type { WarningCollection, WeatherCollection } from '@farol/core';
import type { EarthquakeCollection } from '@farol/core/earthquakes';
import type {
  FireRiskCollection,
  HotspotCollection,
  IncidentCollection,
} from '@farol/core/wildfire';
import type { CollectionCache } from '../collections/CollectionCache';
import type { EncodedCollection } from '../collections/encodeCollection';

/** A collection is null while it cannot be loaded. */
export interface HazardData {
  warnings: WarningCollection | null;
  weather: WeatherCollection | null;
  fireRisks: FireRiskCollection | null;
  incidents: IncidentCollection | null;
  hotspots: HotspotCollection | null;
  earthquakes: EarthquakeCollection | null;
}

const bodiesByEntry = new WeakMap<EncodedCollection, unknown>();

/** Reads the copies that the collection routes serve, so that an answer agrees with the other screens. */
export function readHazardData(collectionCache: CollectionCache): HazardData {
  function readBody<Body>(collectionName: string): Body | null {
    const entry = collectionCache.findEntry(collectionName);
    if (!entry) {
      return null;
    }
    if (!bodiesByEntry.has(entry)) {
      bodiesByEntry.set(entry, JSON.parse(entry.bodies.identity.toString()));
    }
    return bodiesByEntry.get(entry) as Body;
  }

  return {
    warnings: readBody('warnings'),
    weather: readBody('weather'),
    fireRisks: readBody('fire-risks'),
    incidents: readBody('incidents'),
    hotspots: readBody('hotspots'),
    earthquakes: readBody('earthquakes'),
  };
}
