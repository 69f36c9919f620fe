import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import type { DeviceService } from '../services/device/deviceService';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';

export type DeviceStore = StoreApi<{ deviceId: string }>;

export async function createDeviceStore(
  storage: StateStorage,
  device: DeviceService,
): Promise<DeviceStore> {
  const store = await createPersistedStore(storage, {
    key: STORE_KEYS.device,
    schema: z.object({ deviceId: z.uuid().catch(() => device.createUuid()) }),
    createActions: () => ({}),
  });
  // A store is written only on a change, and a generated id must survive a restart.
  store.setState({});
  return store;
}
