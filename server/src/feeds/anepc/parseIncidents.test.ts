import { buildIncident, TEST_TIME } from '@farol/core/test';
import { incidentSchema } from '@farol/core/wildfire';
import fc from 'fast-check';
import {
  createCorruptRowArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/corruptRow';
import { toAnepcRow } from '../../../test/wildfireWireFormats';
import { parseIncidentPage } from './parseIncidentPage';
import { parseIncidents } from './parseIncidents';

const ROW = toAnepcRow(buildIncident(), new Date(TEST_TIME));

function parseRowsWith(...rowOverrides) {
  const rows = rowOverrides.map(overrides => ({ ...ROW, ...overrides }));
  return parseIncidents(rows, new Date(TEST_TIME)).data.incidents;
}

test.each([
  [3101, 'fire'],
  [3103, 'fire'],
  [3105, 'fire'],
  [1101, 'flood'],
  [1115, 'flood'],
  [3315, 'flood'],
])('the nature %i is a %s', (CodNatureza, hazard) => {
  expect(parseRowsWith({ CodNatureza })).toMatchObject([{ hazard }]);
});

test.each([3107, 3109, 3111, 4335, 2401])(
  'the nature %i is left out',
  CodNatureza => {
    expect(parseRowsWith({ CodNatureza })).toEqual([]);
  },
);

test.each([
  ['Em Despacho', 'dispatched'],
  [' EM  CURSO ', 'inProgress'],
  ['Em Resolucao', 'resolving'],
  ['Em Conclusão', 'concluding'],
  ['Reativação', 'unknown'],
])('the status %j is %s', (EstadoAgrupado, status) => {
  expect(parseRowsWith({ EstadoAgrupado })).toMatchObject([{ status }]);
});

test.each([
  [{ DICO: 188, DICOFRE: '131024' }, '1310'],
  [{ DICOFRE: 80903 }, '0809'],
  [{ DICOFRE: null, Concelho: 'LAGOA' }, '0806'],
  [{ DICOFRE: null, Concelho: 'Espanha' }, null],
])('the municipality of %j is %s', (overrides, municipalityCode) => {
  expect(parseRowsWith(overrides)).toMatchObject([{ municipalityCode }]);
});

test('a fire with an unreadable responder count is kept', () => {
  expect(parseRowsWith({ Operacionais: '---' })).toMatchObject([
    { personnelCount: null },
  ]);
});

test('a response whose only fire is invalid is rejected, so that it does not read as no fires', () => {
  expect(() => parseRowsWith({ CodNatureza: 2401 }, { Latitude: 0 })).toThrow(
    'Latitude',
  );
});

test('an ArcGIS error body is rejected', () => {
  expect(() => parseIncidentPage('{"error":{"code":499}}')).toThrow(
    'unexpected structure',
  );
});

test('a corrupt row never yields an invalid item', () => {
  fc.assert(
    fc.property(createCorruptRowArbitrary(ROW), corruptRow => {
      const incidents = parseRowsWith(ROW, corruptRow).map(buildIncident);

      expect(
        incidentSchema.array().min(1).safeParse(incidents).error,
      ).toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});
