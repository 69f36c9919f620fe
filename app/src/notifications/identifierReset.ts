import { DEVICE_ID_HEADER } from '../api/apiClient';
import type { BaseRuntime } from '../runtime/runtime';

/** Gives the phone a new id and clears the data that was linked to the previous one. Saved places and settings stay. */
export function replaceIdentity({ services, stores }: BaseRuntime): void {
  stores.device.setState(({ deviceId, previousDeviceIds }) => ({
    deviceId: services.device.createUuid(),
    previousDeviceIds: [...previousDeviceIds, deviceId],
    revision: 0,
    confirmedState: null,
    pushToken: null,
  }));
  stores.watchedAreas.setState({ watchedAreas: [] });
  stores.receivedNotifications.setState({ notifications: [] });
  stores.chat.getState().clearMessages();
}

/** Deletes each previous id's data on the server, and removes the id once that is confirmed. */
export async function deletePreviousDevices(
  { apiClient, stores }: BaseRuntime,
  pendingWrites: ReadonlySet<Promise<unknown>>,
): Promise<void> {
  for (const deviceId of stores.device.getState().previousDeviceIds) {
    // A write that arrived after the deletion would create the device again.
    await Promise.allSettled([...pendingWrites]);
    await apiClient.delete('/device', {
      headers: { [DEVICE_ID_HEADER]: deviceId },
    });
    stores.device.setState(({ previousDeviceIds }) => ({
      previousDeviceIds: previousDeviceIds.filter(id => id !== deviceId),
    }));
  }
}
