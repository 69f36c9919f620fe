import { z } from 'zod';
import type { Language, Localized } from '../languages';
import type { AreaTimeZone } from '../time/formatTime';

export const warningAreaCodeSchema = z.enum([
  'AVR',
  'BJA',
  'BRG',
  'BGC',
  'CBO',
  'CBR',
  'EVR',
  'FAR',
  'GDA',
  'LRA',
  'LSB',
  'PTG',
  'PTO',
  'STM',
  'STB',
  'VCT',
  'VRL',
  'VIS',
  'MCN',
  'MCS',
  'MRM',
  'MPS',
  'AOR',
  'ACE',
  'AOC',
]);
export type WarningAreaCode = z.infer<typeof warningAreaCodeSchema>;
export const WARNING_AREA_CODES = warningAreaCodeSchema.options;

const WARNING_AREA_NAMES: Record<WarningAreaCode, string | Localized> = {
  AVR: 'Aveiro',
  BJA: 'Beja',
  BRG: 'Braga',
  BGC: 'Bragança',
  CBO: 'Castelo Branco',
  CBR: 'Coimbra',
  EVR: 'Évora',
  FAR: 'Faro',
  GDA: 'Guarda',
  LRA: 'Leiria',
  LSB: 'Lisboa',
  PTG: 'Portalegre',
  PTO: 'Porto',
  STM: 'Santarém',
  STB: 'Setúbal',
  VCT: 'Viana do Castelo',
  VRL: 'Vila Real',
  VIS: 'Viseu',
  MPS: 'Porto Santo',
  MCN: {
    pt: 'Madeira, costa norte',
    en: 'Madeira, north coast',
    nl: 'Madeira, noordkust',
    de: 'Madeira, Nordküste',
    fr: 'Madère, côte nord',
    es: 'Madeira, costa norte',
  },
  MCS: {
    pt: 'Madeira, costa sul',
    en: 'Madeira, south coast',
    nl: 'Madeira, zuidkust',
    de: 'Madeira, Südküste',
    fr: 'Madère, côte sud',
    es: 'Madeira, costa sur',
  },
  MRM: {
    pt: 'Madeira, regiões montanhosas',
    en: 'Madeira, mountains',
    nl: 'Madeira, bergen',
    de: 'Madeira, Bergregionen',
    fr: 'Madère, montagnes',
    es: 'Madeira, zonas de montaña',
  },
  AOR: {
    pt: 'Açores, grupo oriental',
    en: 'Eastern Azores',
    nl: 'Oostelijke Azoren',
    de: 'Östliche Azoren',
    fr: 'Açores orientales',
    es: 'Azores orientales',
  },
  ACE: {
    pt: 'Açores, grupo central',
    en: 'Central Azores',
    nl: 'Centrale Azoren',
    de: 'Zentrale Azoren',
    fr: 'Açores centrales',
    es: 'Azores centrales',
  },
  AOC: {
    pt: 'Açores, grupo ocidental',
    en: 'Western Azores',
    nl: 'Westelijke Azoren',
    de: 'Westliche Azoren',
    fr: 'Açores occidentales',
    es: 'Azores occidentales',
  },
};

export function getWarningAreaName(
  areaCode: WarningAreaCode,
  language: Language,
): string {
  const name = WARNING_AREA_NAMES[areaCode];
  return typeof name === 'string' ? name : name[language];
}

export function getWarningAreaTimeZone(
  areaCode: WarningAreaCode,
): AreaTimeZone {
  if (['AOR', 'ACE', 'AOC'].includes(areaCode)) {
    return 'Atlantic/Azores';
  }
  return ['MCN', 'MCS', 'MRM', 'MPS'].includes(areaCode)
    ? 'Atlantic/Madeira'
    : 'Europe/Lisbon';
}
