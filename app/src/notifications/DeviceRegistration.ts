import {
  deviceStateSchema,
  revisionConflictSchema,
  type DeviceState,
} from '@farol/core/device';
import { isAxiosError } from 'axios';
import isEqual from 'fast-deep-equal';
import type { BaseRuntime } from '../runtime/runtime';

// A value that the server rejects would block the whole upload, and with it every alert.
const timeZoneSchema = deviceStateSchema.shape.timeZone.catch('Europe/Lisbon');

function buildDeviceState({ services, stores }: BaseRuntime): DeviceState {
  const { notificationLevels, quietHours } = stores.alertSettings.getState();
  return {
    revision: stores.device.getState().revision,
    language: stores.settings.getState().language,
    timeZone: timeZoneSchema.parse(services.device.getTimeZone()),
    notificationLevels,
    quietHours,
    watchedAreas: stores.watchedAreas.getState().watchedAreas,
    savedPlaces: stores.savedPlaces.getState().savedPlaces,
  };
}

/** Returns the server's revision if `error` is a 409 from `PUT /device`. */
function getConflictingRevision(error: unknown): number | undefined {
  return isAxiosError(error)
    ? revisionConflictSchema.safeParse(error.response?.data).data?.revision
    : undefined;
}

/** Keeps the server's copy of the device state and its push token up to date. */
export class DeviceRegistration {
  /** Each launch uploads once, which repairs a server that was restored from an older backup. */
  private hasUploadedSinceLaunch = false;

  constructor(private readonly runtime: BaseRuntime) {}

  /** Sends whatever the server has not confirmed. */
  async updateRegistration(): Promise<void> {
    const { device } = this.runtime.stores;
    if (
      !this.hasUploadedSinceLaunch ||
      !isEqual(buildDeviceState(this.runtime), device.getState().confirmedState)
    ) {
      await this.uploadState().catch(error => this.resolveConflict(error));
      this.hasUploadedSinceLaunch = true;
    }
    const { confirmedState, pushToken } = device.getState();
    if (confirmedState !== null && pushToken === null) {
      await this.registerPushToken();
    }
  }

  /** Makes the next update send the state and a new token. */
  clearRegistration(): void {
    this.runtime.stores.device.setState({
      confirmedState: null,
      pushToken: null,
    });
  }

  private async uploadState(): Promise<void> {
    const { device } = this.runtime.stores;
    // A request that timed out can still be applied, so each attempt takes a new revision.
    device.setState(({ revision }) => ({ revision: revision + 1 }));
    const state = buildDeviceState(this.runtime);
    await this.putResource('/device', state, () =>
      device.setState({ confirmedState: state }),
    );
  }

  /** The phone owns the data, so it repeats its state above the server's revision. Rethrows any other error. */
  private async resolveConflict(error: unknown): Promise<void> {
    const revision = getConflictingRevision(error);
    if (revision === undefined) {
      throw error;
    }
    this.runtime.stores.device.setState({ revision });
    await this.uploadState();
  }

  private async registerPushToken(): Promise<void> {
    const { services, stores } = this.runtime;
    const token = services.device.createUuid();
    await this.putResource('/device/push-token', { token }, () =>
      stores.device.setState({ pushToken: token }),
    );
  }

  /** Skips `onConfirmed` if the identifier was reset meanwhile, because the response concerns the previous one. */
  private async putResource(
    path: string,
    body: object,
    onConfirmed: () => void,
  ): Promise<void> {
    const { apiClient, stores } = this.runtime;
    const { deviceId } = stores.device.getState();
    await apiClient.put(path, body);
    if (stores.device.getState().deviceId === deviceId) {
      onConfirmed();
    }
  }
}
