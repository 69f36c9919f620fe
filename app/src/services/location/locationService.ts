import type { Coordinates } from '@farol/core';
import type { PermissionStatus, Unsubscribe } from '../serviceTypes';

export interface Position extends Coordinates {
  /** Several kilometres when the user granted only an approximate location. */
  accuracyMetres: number;
  measuredAt: string;
}

export interface LocationService {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects when there is no fix within the adapter's timeout. */
  getPosition(): Promise<Position>;
  watchPosition(listener: (position: Position) => void): Unsubscribe;
}
