import { z } from 'zod';
import type { Coordinates } from '../geo/coordinates';
import type { AreaTimeZone } from '../time/formatTime';
import { getDistrict, type Region } from './districts';
import { MUNICIPALITY_ROWS } from './content/municipalityRows';
import type { WarningAreaCode } from './warningAreas';

/** `lat` and `lon` are the position of the seat. */
export interface Municipality extends Coordinates {
  /** Four-digit DICO code. Names are not unique: Lagoa and Calheta each occur twice. */
  code: string;
  name: string;
  districtCode: string;
  districtName: string;
  region: Region;
  timeZone: AreaTimeZone;
  warningAreaCodes: WarningAreaCode[];
}

// Madeira's warning areas cut across municipalities, so each has its coast and the mountains.
const MADEIRA_WARNING_AREA_CODES: Record<string, WarningAreaCode[]> = {
  '3101': ['MCN', 'MCS', 'MRM'],
  '3102': ['MCS', 'MRM'],
  '3103': ['MCS', 'MRM'],
  '3104': ['MCN', 'MCS', 'MRM'],
  '3105': ['MCS', 'MRM'],
  '3106': ['MCN', 'MRM'],
  '3107': ['MCS', 'MRM'],
  '3108': ['MCS', 'MRM'],
  '3109': ['MCN', 'MRM'],
  '3110': ['MCN', 'MRM'],
};

export const MUNICIPALITIES: readonly Municipality[] = MUNICIPALITY_ROWS.map(
  ([code, name, lat, lon]) => {
    const district = getDistrict(code.slice(0, 2));
    return {
      code,
      name,
      lat,
      lon,
      districtCode: district.code,
      districtName: district.name,
      region: district.region,
      timeZone: district.timeZone,
      warningAreaCodes:
        MADEIRA_WARNING_AREA_CODES[code] ?? district.warningAreaCodes,
    };
  },
);

const municipalitiesByCode = new Map(
  MUNICIPALITIES.map(municipality => [municipality.code, municipality]),
);

export const municipalityCodeSchema = z
  .string()
  .max(4, { abort: true })
  .refine(code => municipalitiesByCode.has(code), {
    error: issue =>
      `municipalityCode must be the 4-digit code of a municipality, received "${issue.input}"`,
  });

export function getMunicipality(municipalityCode: string): Municipality {
  const municipality = municipalitiesByCode.get(municipalityCode);
  if (!municipality) {
    throw new RangeError(
      `municipalityCode is unknown, received "${municipalityCode}"`,
    );
  }
  return municipality;
}
