import type { AlertLevel } from '@farol/core';
import { createStore, type StoreApi } from 'zustand';
import type { PermissionStatus } from '../services/serviceTypes';

/** What the notification client has observed since the launch. It is not stored. */
export interface AlertStatus {
  /** Null until the first check. */
  permission: PermissionStatus | null;
  blockedLevels: AlertLevel[];
  isBatteryOptimized: boolean;
  isStreamConnected: boolean;
  /** Whether the latest synchronisation with the server failed. */
  hasServerFailure: boolean;
}

export type AlertStatusStore = StoreApi<AlertStatus>;

export function createAlertStatusStore(): AlertStatusStore {
  return createStore<AlertStatus>(() => ({
    permission: null,
    blockedLevels: [],
    isBatteryOptimized: false,
    isStreamConnected: false,
    hasServerFailure: false,
  }));
}
