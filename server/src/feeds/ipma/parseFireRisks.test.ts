import { buildFireRisk } from '@farol/core/test';
import { fireRiskSchema } from '@farol/core/wildfire';
import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/corruptRow';
import { toIpmaFireRiskFile } from '../../../test/wildfireWireFormats';
import { parseFireRisks } from './parseFireRisks';

function parseClasses(classesByCode, date = '2026-11-21') {
  return parseFireRisks(
    JSON.stringify(toIpmaFireRiskFile(date, classesByCode)),
  );
}

test('a class has the date of dataPrev and a code with its leading zero', () => {
  expect(parseClasses({ '0603': 5 }, '2026-11-20').data).toEqual([
    { municipalityCode: '0603', date: '2026-11-20', riskClass: 5 },
  ]);
});

test.each([0, 6, -99, 2.5, null, ''])('the class %j is skipped', rcm => {
  expect(parseClasses({ '0603': rcm, '0607': 3 })).toMatchObject({
    data: [{ municipalityCode: '0607' }],
    invalidItems: [{}],
  });
});

test('a file without municipalities is rejected', () => {
  expect(() => parseClasses({})).toThrow('must have a municipality');
});

test('an arbitrary entry never yields an invalid item', () => {
  const codeArbitrary = fc.oneof(fc.constant('0603'), fc.string());
  fc.assert(
    fc.property(codeArbitrary, fc.jsonValue(), (code, rcm) => {
      const { data } = parseClasses({ [code]: rcm, '0607': 3 });

      expect(
        fireRiskSchema.array().min(1).safeParse(data.map(buildFireRisk)).error,
      ).toBeUndefined();
    }),
    PROPERTY_OPTIONS,
  );
});
