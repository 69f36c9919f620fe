import { z } from 'zod';
import type { AreaTimeZone } from '../time/formatTime';
import { getWarningAreaTimeZone, type WarningAreaCode } from './warningAreas';

export type Region = 'mainland' | 'madeira' | 'azores';

/** A mainland district, or an island of Madeira or the Azores. */
export interface District {
  /** The first two digits of its municipalities' codes. */
  code: string;
  name: string;
  region: Region;
  timeZone: AreaTimeZone;
  capitalCode: string;
  warningAreaCodes: WarningAreaCode[];
}

type DistrictRow = [
  name: string,
  region: Region,
  capitalCode: string,
  warningAreaCodes: [WarningAreaCode, ...WarningAreaCode[]],
];

const DISTRICT_ROWS: DistrictRow[] = [
  ['Aveiro', 'mainland', '0105', ['AVR']],
  ['Beja', 'mainland', '0205', ['BJA']],
  ['Braga', 'mainland', '0303', ['BRG']],
  ['Bragança', 'mainland', '0402', ['BGC']],
  ['Castelo Branco', 'mainland', '0502', ['CBO']],
  ['Coimbra', 'mainland', '0603', ['CBR']],
  ['Évora', 'mainland', '0705', ['EVR']],
  ['Faro', 'mainland', '0805', ['FAR']],
  ['Guarda', 'mainland', '0907', ['GDA']],
  ['Leiria', 'mainland', '1009', ['LRA']],
  ['Lisboa', 'mainland', '1106', ['LSB']],
  ['Portalegre', 'mainland', '1214', ['PTG']],
  ['Porto', 'mainland', '1312', ['PTO']],
  ['Santarém', 'mainland', '1416', ['STM']],
  ['Setúbal', 'mainland', '1512', ['STB']],
  ['Viana do Castelo', 'mainland', '1609', ['VCT']],
  ['Vila Real', 'mainland', '1714', ['VRL']],
  ['Viseu', 'mainland', '1823', ['VIS']],
  ['Madeira', 'madeira', '3103', ['MCN', 'MCS', 'MRM']],
  ['Porto Santo', 'madeira', '3201', ['MPS']],
  ['Santa Maria', 'azores', '4101', ['AOR']],
  ['São Miguel', 'azores', '4203', ['AOR']],
  ['Terceira', 'azores', '4301', ['ACE']],
  ['Graciosa', 'azores', '4401', ['ACE']],
  ['São Jorge', 'azores', '4502', ['ACE']],
  ['Pico', 'azores', '4602', ['ACE']],
  ['Faial', 'azores', '4701', ['ACE']],
  ['Flores', 'azores', '4802', ['AOC']],
  ['Corvo', 'azores', '4901', ['AOC']],
];

export const DISTRICTS: readonly District[] = DISTRICT_ROWS.map(
  ([name, region, capitalCode, warningAreaCodes]) => ({
    code: capitalCode.slice(0, 2),
    name,
    region,
    timeZone: getWarningAreaTimeZone(warningAreaCodes[0]),
    capitalCode,
    warningAreaCodes,
  }),
);

const districtsByCode = new Map(
  DISTRICTS.map(district => [district.code, district]),
);

export const districtCodeSchema = z
  .string()
  .max(2, { abort: true })
  .refine(code => districtsByCode.has(code), {
    error: issue =>
      `districtCode must be the 2-digit code of a district or island, received "${issue.input}"`,
  });

export function getDistrict(districtCode: string): District {
  const district = districtsByCode.get(districtCode);
  if (!district) {
    throw new RangeError(`districtCode is unknown, received "${districtCode}"`);
  }
  return district;
}
