import { TEST_TIME } from '@farol/core/test';
import { z } from 'zod';
import { buildNotification } from '../../test/notificationServer';
import { createTestServices } from '../../test/renderApp';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';
import { createStores } from './stores';

test('one corrupt field does not discard the other settings', async () => {
  const services = createTestServices();
  services.storage.entries.set(
    STORE_KEYS.settings,
    JSON.stringify({ version: 1, state: { language: 'nl', themeMode: 7 } }),
  );

  const { settings } = await createStores(services);

  expect(settings.getState()).toMatchObject({
    language: 'nl',
    themeMode: 'system',
  });
});

test.each([
  ['emergencyKit', 'checkedItemIds', 'water'],
  ['device', 'previousDeviceIds', '3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b'],
  [
    'receivedNotifications',
    'notifications',
    { ...buildNotification(), receivedAt: TEST_TIME, isSilent: false },
  ],
  [
    'chat',
    'messages',
    {
      id: 'message-1',
      text: 'Hello',
      attachedItemIds: [],
      createdAt: TEST_TIME,
      status: 'failed',
      quotaResetTime: null,
      response: null,
    },
  ],
])(
  'one corrupt entry in %s.%s does not discard the others',
  async (storeName, fieldName, validEntry) => {
    const services = createTestServices();
    services.storage.entries.set(
      STORE_KEYS[storeName],
      JSON.stringify({ version: 1, state: { [fieldName]: [7, validEntry] } }),
    );

    const stores = await createStores(services);

    expect(stores[storeName].getState()[fieldName]).toEqual([validEntry]);
  },
);

test('an entry that is not JSON gives the defaults', async () => {
  const services = createTestServices();
  services.storage.entries.set(STORE_KEYS.settings, '{"sta');

  const { settings } = await createStores(services);

  expect(settings.getState().isOnboardingComplete).toBe(false);
});

test('an entry that could not be read is not overwritten', async () => {
  const services = createTestServices();
  services.storage.entries.set(STORE_KEYS.settings, 'stored value');
  services.storage.getItem = () =>
    Promise.reject(new Error('storage is locked'));
  const { settings } = await createStores(services);

  await settings.getState().updateSettings({ language: 'fr' });

  expect(services.storage.entries.get(STORE_KEYS.settings)).toBe(
    'stored value',
  );
});

test('only the migrations after the stored version run, in order', async () => {
  const { storage } = createTestServices();
  storage.entries.set(
    'key',
    JSON.stringify({ version: 2, state: { text: '2' } }),
  );
  const migrations = ['2', '3', '4'].map(suffix => ({ text }) => ({
    text: text + suffix,
  }));

  const store = await createPersistedStore(storage, {
    key: 'key',
    schema: z.object({ text: z.string().catch('') }),
    migrations,
    createActions: () => ({}),
  });

  expect(store.getState().text).toBe('234');
});
