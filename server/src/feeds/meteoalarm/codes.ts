import type { Hazard, Level, WarningAreaCode } from '@farol/core';

export const AREA_CODES_BY_EMMA_ID = new Map<string, WarningAreaCode>([
  ['PT001', 'AOC'],
  ['PT002', 'ACE'],
  ['PT003', 'AOR'],
  ['PT005', 'BJA'],
  ['PT006', 'VCT'],
  ['PT007', 'VRL'],
  ['PT008', 'BGC'],
  ['PT009', 'PTO'],
  ['PT010', 'AVR'],
  ['PT011', 'VIS'],
  ['PT012', 'GDA'],
  ['PT013', 'CBR'],
  ['PT014', 'CBO'],
  ['PT015', 'LRA'],
  ['PT016', 'LSB'],
  ['PT017', 'STM'],
  ['PT018', 'PTG'],
  ['PT019', 'EVR'],
  ['PT020', 'STB'],
  ['PT021', 'FAR'],
  ['PT022', 'BRG'],
  ['PT023', 'MRM'],
  ['PT024', 'MCS'],
  ['PT025', 'MCN'],
  ['PT026', 'MPS'],
]);

export const LEVELS_BY_AWARENESS_LEVEL = new Map<number, Level>([
  [1, 'green'],
  [2, 'yellow'],
  [3, 'orange'],
  [4, 'red'],
]);

export const HAZARDS_BY_AWARENESS_TYPE = new Map<number, Hazard>([
  [1, 'wind'],
  [2, 'snow'],
  [3, 'thunderstorm'],
  [4, 'fog'],
  [5, 'heat'],
  [6, 'cold'],
  [7, 'coastal'],
  [10, 'rain'],
]);
