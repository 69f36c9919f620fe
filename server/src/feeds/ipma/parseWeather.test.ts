import { forecastDaySchema, observationSchema } from '@farol/core';
import fc from 'fast-check';
import {
  createCorruptRowArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/corruptRow';
import { parseForecast } from './parseForecast';
import { parseObservations } from './parseObservations';

test('parseObservations returns only valid observations beside a row with any corrupt field', () => {
  const geometry = { coordinates: [-8.47, 40.16] };
  const properties = {
    idEstacao: 1,
    localEstacao: 'Coimbra',
    time: '2026-11-21T07:00:00',
    temperatura: 14,
    humidade: 90,
    idDireccVento: 6,
  };
  const expectedSchema = observationSchema
    .omit({ sourceId: true, fetchedAt: true })
    .array()
    .min(1);

  const property = fc.property(
    createCorruptRowArbitrary(properties),
    corruptProperties => {
      const { data } = parseObservations(
        JSON.stringify({
          features: [
            { geometry, properties },
            { geometry, properties: corruptProperties },
          ],
        }),
      );

      expect(expectedSchema.parse(data)).toEqual(data);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('parseForecast returns only valid days beside a row with any corrupt field', () => {
  const day = {
    forecastDate: '2026-11-21',
    tMin: '10.9',
    tMax: '17.3',
    precipitaProb: '78.0',
    idWeatherType: 9,
  };

  const property = fc.property(createCorruptRowArbitrary(day), corruptDay => {
    const { data } = parseForecast(JSON.stringify({ data: [day, corruptDay] }));

    expect(forecastDaySchema.array().min(1).parse(data)).toEqual(data);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
