import {
  assessFix,
  formatCoordinates,
  formatMapUrl,
  listEmergencyPhrases,
  spellCoordinatesInPortuguese,
} from '.';

const NOW = new Date('2026-11-21T07:12:00Z');

function assessTestFix(overrides) {
  return assessFix(
    { accuracyMetres: 10, measuredAt: NOW.toISOString(), ...overrides },
    NOW,
  );
}

test('formatCoordinates gives a negative longitude as west, without a sign', () => {
  expect(formatCoordinates({ lat: 40.2033, lon: -8.4103 })).toEqual({
    latitude: '40.20330° N',
    longitude: '8.41030° W',
  });
});

test('formatCoordinates names the southern and eastern hemispheres', () => {
  expect(formatCoordinates({ lat: -25.9692, lon: 32.5732 })).toEqual({
    latitude: '25.96920° S',
    longitude: '32.57320° E',
  });
});

test('formatMapUrl keeps the sign of the longitude', () => {
  const url = new URL(formatMapUrl({ lat: 40.2033, lon: -8.4103 }));

  expect(url.searchParams.get('query')).toBe('40.20330,-8.41030');
});

test('spellCoordinatesInPortuguese keeps the leading zeros of the fraction', () => {
  expect(spellCoordinatesInPortuguese({ lat: 37.01469, lon: -8.00025 })).toBe(
    'Latitude: três sete vírgula zero um quatro seis nove graus norte.\n' +
      'Longitude: oito vírgula zero zero zero dois cinco graus oeste.',
  );
});

test('assessFix rounds the accuracy up', () => {
  expect(assessTestFix({ accuracyMetres: 3 }).accuracyKm).toBe(0.01);
});

test.each([
  [100, false],
  [101, true],
])('an accuracy of %i m gives isApproximate %s', (accuracyMetres, expected) => {
  expect(assessTestFix({ accuracyMetres }).isApproximate).toBe(expected);
});

test.each([
  ['2026-11-21T07:10:00Z', false],
  ['2026-11-21T07:09:00Z', true],
])('at 07:12 a fix from %s gives isStale %s', (measuredAt, expected) => {
  expect(assessTestFix({ measuredAt }).isStale).toBe(expected);
});

test('a phrase pairs the Portuguese with the app language', () => {
  expect(listEmergencyPhrases('nl')).toContainEqual({
    portuguese: 'Há um incêndio.',
    translation: 'Er is brand.',
  });
});

test('a Portuguese speaker is not offered "I do not speak Portuguese"', () => {
  expect(JSON.stringify(listEmergencyPhrases('pt'))).not.toContain('Não falo');
});
