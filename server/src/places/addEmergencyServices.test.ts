import { findNearestItem, MUNICIPALITIES } from '@farol/core';
import { buildPlace } from '@farol/core/test';
import { addEmergencyServices } from './addEmergencyServices';

const services = addEmergencyServices([]);
const bragaService = services.find(({ name }) => name === 'Hospital de Braga');

test('a hospital with a listed element id is marked', () => {
  const [hospital] = addEmergencyServices([
    buildPlace({ id: bragaService.id }),
  ]);

  expect(hospital).toMatchObject({
    sourceId: 'osm',
    emergencyService: 'hospital',
  });
});

test('a hospital that was redrawn under a new id is not listed twice', () => {
  const { lat, lon } = bragaService;

  expect(addEmergencyServices([buildPlace({ lat, lon })])).toHaveLength(
    services.length,
  );
});

test('a hospital 100 m from a listed service is not marked', () => {
  const [hospital] = addEmergencyServices([
    buildPlace({ lat: bragaService.lat + 0.0009, lon: bragaService.lon }),
  ]);

  expect(hospital.emergencyService).toBeUndefined();
});

test('a basic emergency unit is added with SNS as its source', () => {
  expect(services.find(({ name }) => name.endsWith('Odemira'))).toMatchObject({
    sourceId: 'sns',
    emergencyService: 'basic',
  });
});

test('every island seat has a service within 15 km', () => {
  const uncoveredSeats = MUNICIPALITIES.filter(
    seat =>
      seat.region !== 'mainland' &&
      findNearestItem(services, seat).distanceKm > 15,
  );

  expect(uncoveredSeats).toEqual([]);
});
