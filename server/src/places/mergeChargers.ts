import { normalizeText, type Coordinates } from '@farol/core';
import type { Place } from '@farol/core/places';
import { groupConnectors } from './chargerFields';
import { SpatialIndex } from './SpatialIndex';

const SITE_RADIUS_KM = 0.05;
const PETROL_STATION_RADIUS_KM = 0.06;

/** Both providers list each charging post of a site separately. */
function mergeChargingPosts(chargers: Place[]): Place[] {
  const sites: Place[] = [];
  const siteIndex = new SpatialIndex<Place>(SITE_RADIUS_KM);
  for (const charger of chargers) {
    const site = siteIndex
      .listNeighbours(charger)
      .find(
        ({ operator = '' }) =>
          normalizeText(operator) === normalizeText(charger.operator ?? ''),
      );
    if (site) {
      site.connectors = groupConnectors(
        [site, charger].flatMap(({ connectors = [] }) => connectors),
      );
    } else {
      const newSite = { ...charger };
      sites.push(newSite);
      siteIndex.addItem(newSite);
    }
  }
  return sites;
}

/** Lists each charging site once, preferring the official record, and sets `petrolStation`. */
export function mergeChargers(
  officialChargers: Place[],
  osmChargers: Place[],
  fuelStations: Coordinates[],
): Place[] {
  const officialIndex = new SpatialIndex(SITE_RADIUS_KM, officialChargers);
  const fuelIndex = new SpatialIndex(PETROL_STATION_RADIUS_KM, fuelStations);
  const additionalChargers = osmChargers.filter(
    charger => officialIndex.listNeighbours(charger).length === 0,
  );
  return mergeChargingPosts([...officialChargers, ...additionalChargers]).map(
    site => ({
      ...site,
      petrolStation: fuelIndex.listNeighbours(site).length > 0,
    }),
  );
}
