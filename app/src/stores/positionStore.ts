import { createStore, type StoreApi } from 'zustand';
import type {
  LocationService,
  Position,
} from '../services/location/locationService';
import type { PermissionStatus } from '../services/serviceTypes';

interface PositionState {
  /** Null until the first check. */
  permission: PermissionStatus | null;
  /** The latest fix. It is never stored and never sent. */
  position: Position | null;
  isLocating: boolean;
  /** Gets a new fix if that is permitted, without a prompt. Resolves to null if there is none. */
  refreshPosition(): Promise<Position | null>;
  /** Like `refreshPosition`, but prompts for the permission. */
  requestPosition(): Promise<Position | null>;
  setPosition(position: Position): void;
}

export type PositionStore = StoreApi<PositionState>;

export function createPositionStore(location: LocationService): PositionStore {
  return createStore<PositionState>(setState => {
    async function locateDevice(
      permissionCheck: Promise<PermissionStatus>,
    ): Promise<Position | null> {
      setState({ isLocating: true });
      try {
        const permission = await permissionCheck;
        setState({ permission });
        const position =
          permission === 'granted' ? await location.getPosition() : null;
        setState({ position });
        return position;
      } catch {
        // The previous fix stays, with its time.
        return null;
      } finally {
        setState({ isLocating: false });
      }
    }

    return {
      permission: null,
      position: null,
      isLocating: false,
      refreshPosition: () => locateDevice(location.getPermission()),
      requestPosition: () => locateDevice(location.requestPermission()),
      setPosition: position => setState({ position }),
    };
  });
}
