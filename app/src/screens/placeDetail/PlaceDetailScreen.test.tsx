import { buildPlace } from '@farol/core/test';
import { screen } from '@testing-library/react-native';
import { createPlaceServices, openNearby } from '../../../test/placeScenarios';
import { pressElement } from '../../../test/renderApp';

async function openPlaceDetail(overrides, categoryLabel = 'Pharmacies') {
  const services = createPlaceServices([
    buildPlace({ name: 'Central', ...overrides }),
  ]);
  await openNearby(services, categoryLabel);
  await pressElement(/^Central, /);
  return services;
}

test('"Call" dials the number without spaces', async () => {
  const services = await openPlaceDetail({ phone: '+351 239 000 001' });

  await pressElement('Call');

  expect(services.linking.dialledNumbers).toEqual(['+351239000001']);
});

test('"Directions" opens the maps app', async () => {
  const services = await openPlaceDetail({ lat: 40.2, lon: -8.4 });

  await pressElement('Directions');

  expect(services.linking.destinations).toEqual([
    { name: 'Central', lat: 40.2, lon: -8.4 },
  ]);
});

test("the week's hours are listed", async () => {
  await openPlaceDetail({ openingHours: 'Sa 07:00-19:00' });

  expect(screen.getByText('07:00–19:00')).toBeOnTheScreen();
  expect(screen.getAllByText('Closed')).toHaveLength(6);
});

test('unparseable hours are shown as the provider wrote them', async () => {
  await openPlaceDetail({ openingHours: 'Por marcação' });

  expect(screen.getByText('Por marcação')).toBeOnTheScreen();
});

test('an AED shows its access and its position in the building', async () => {
  await openPlaceDetail(
    {
      category: 'aed',
      aed: {
        access: 'public',
        isIndoor: true,
        level: '1',
        location: 'Receção',
      },
    },
    'AEDs',
  );

  expect(screen.getByText('Open to the public')).toBeOnTheScreen();
  expect(screen.getByText('Indoors · Floor 1')).toBeOnTheScreen();
  expect(screen.getByText('Receção')).toBeOnTheScreen();
});

test('a charger shows its connectors and their power', async () => {
  const connectors = [
    { type: 'ccs', powerKw: 50, count: 1 },
    { type: 'type2', powerKw: 7.4, count: 2 },
  ];

  await openPlaceDetail({ category: 'ev', connectors }, 'EV charging');

  expect(screen.getByText('2 × Type 2')).toBeOnTheScreen();
  expect(screen.getByText('7.4 kW')).toBeOnTheScreen();
});
