import { timestampSchema } from '@farol/core';
import { deviceStateSchema, type DeviceState } from '@farol/core/device';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import type { DeviceService } from '../services/device/deviceService';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';
import { createStoredListSchema } from './storedListSchema';

/** The phone's identity, and what the server has confirmed about it. */
interface Registration {
  deviceId: string;
  /** The revision of the latest upload, confirmed or not. */
  revision: number;
  /** The latest upload that the server confirmed. */
  confirmedState: DeviceState | null;
  /** Null until the server has confirmed a token. */
  pushToken: string | null;
  lastContactAt: string | null;
  /** Ids from before a reset, whose deletion the server has not confirmed. */
  previousDeviceIds: string[];
}

export type DeviceStore = StoreApi<Registration>;

export async function createDeviceStore(
  storage: StateStorage,
  device: DeviceService,
): Promise<DeviceStore> {
  const store = await createPersistedStore<Registration, object>(storage, {
    key: STORE_KEYS.device,
    schema: z.object({
      deviceId: z.uuid().catch(() => device.createUuid()),
      revision: deviceStateSchema.shape.revision.catch(0),
      confirmedState: deviceStateSchema.nullable().catch(null),
      pushToken: z.string().nullable().catch(null),
      lastContactAt: timestampSchema.nullable().catch(null),
      previousDeviceIds: createStoredListSchema(z.uuid()),
    }),
    createActions: () => ({}),
  });
  // A store is written only on a change, and a generated id must survive a restart.
  store.setState({});
  return store;
}
