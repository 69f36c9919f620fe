import { z } from 'zod';
import type { Coordinates } from '../geo/coordinates';
import type { AreaTimeZone } from '../time/formatTime';
import { districtCodeSchema, getDistrict, type Region } from './districts';
import { getMunicipality, municipalityCodeSchema } from './municipalities';
import type { WarningAreaCode } from './warningAreas';

/** Identifies a municipality, or a whole district when `municipalityCode` is null. */
export const areaCodesSchema = z.object({
  districtCode: districtCodeSchema,
  municipalityCode: municipalityCodeSchema.nullable(),
});
export type AreaCodes = z.infer<typeof areaCodesSchema>;

export interface Area extends AreaCodes {
  name: string;
  districtName: string;
  region: Region;
  timeZone: AreaTimeZone;
  warningAreaCodes: WarningAreaCode[];
  /** Seat of the municipality, or of the district's capital. */
  seat: Coordinates;
}

export function getArea({ districtCode, municipalityCode }: AreaCodes): Area {
  const district = getDistrict(districtCode);
  const municipality = getMunicipality(
    municipalityCode ?? district.capitalCode,
  );
  const { name, warningAreaCodes } =
    municipalityCode === null ? district : municipality;
  return {
    districtCode,
    municipalityCode,
    name,
    districtName: district.name,
    region: district.region,
    timeZone: district.timeZone,
    warningAreaCodes,
    seat: { lat: municipality.lat, lon: municipality.lon },
  };
}

export function getMunicipalityArea(municipalityCode: string): Area {
  return getArea({
    districtCode: getMunicipality(municipalityCode).districtCode,
    municipalityCode,
  });
}

export function getDistrictArea(districtCode: string): Area {
  return getArea({ districtCode, municipalityCode: null });
}
