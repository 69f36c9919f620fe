import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  launchApp,
  pressElement,
} from '../../test/renderApp';
import version1Entries from '../../test/samples/version1.json';
import { createStores } from './stores';

describe('phone storage of format version 1', () => {
  function createOfflineServices() {
    const services = createTestServices();
    services.network.setOnline(false);
    Object.entries(version1Entries).forEach(([key, value]) =>
      services.storage.entries.set(key, value),
    );
    return services;
  }

  test.each([
    'alertSettings',
    'chat',
    'currentArea',
    'device',
    'emergencyKit',
    'receivedNotifications',
    'savedPlaces',
    'settings',
    'watchedAreas',
  ])('opens the %s store whole', async storeName => {
    const stores = await createStores(createOfflineServices());

    expect(stores[storeName].getState()).toMatchObject(
      JSON.parse(version1Entries[`farol.${storeName}`]).state,
    );
  });

  test('shows its cached warning', async () => {
    await launchApp(createOfflineServices());

    expect(
      screen.getByRole('button', { name: /^Warnstufe Rot – Wind/ }),
    ).toBeOnTheScreen();
  });

  test('shows its downloaded place', async () => {
    const services = createOfflineServices();
    services.location.permission = 'granted';
    services.location.setCoordinates({ lat: 39.68, lon: -31.11 });
    await launchApp(services);

    await pressElement('Umgebung', 'tab');
    await pressElement('Apotheken', 'radio');

    expect(await screen.findByText('Farmácia do Mercado')).toBeOnTheScreen();
  });
});
