import { ALERT_LEVELS, type AlertLevel } from '@farol/core';
import { deviceStateSchema } from '@farol/core/device';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';

const stateSchema = z.object({
  notificationLevels:
    deviceStateSchema.shape.notificationLevels.catch(ALERT_LEVELS),
  quietHours: deviceStateSchema.shape.quietHours.catch(null),
  isForegroundServiceEnabled: z.boolean().catch(true),
});
type AlertSettings = z.infer<typeof stateSchema>;

interface AlertSettingsActions {
  updateAlertSettings(update: Partial<AlertSettings>): void;
  setLevelEnabled(level: AlertLevel, isEnabled: boolean): void;
}

export type AlertSettingsStore = StoreApi<AlertSettings & AlertSettingsActions>;

export function createAlertSettingsStore(
  storage: StateStorage,
): Promise<AlertSettingsStore> {
  return createPersistedStore<AlertSettings, AlertSettingsActions>(storage, {
    key: STORE_KEYS.alertSettings,
    schema: stateSchema,
    createActions: (setState, getState) => ({
      updateAlertSettings: setState,
      setLevelEnabled: (changedLevel, isEnabled) =>
        setState({
          notificationLevels: ALERT_LEVELS.filter(level =>
            level === changedLevel
              ? isEnabled
              : getState().notificationLevels.includes(level),
          ),
        }),
    }),
  });
}
