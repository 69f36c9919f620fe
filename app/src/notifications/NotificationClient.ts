import { getAgeMs, MINUTE_MS } from '@farol/core';
import {
  UNKNOWN_TOKEN_CLOSE_CODE,
  type StreamMessage,
} from '@farol/core/notifications';
import { HttpStatusCode, isAxiosError } from 'axios';
import { WARNINGS } from '../api/useWarnings';
import type { BaseRuntime } from '../runtime/runtime';
import type { Unsubscribe } from '../services/serviceTypes';
import { DeviceRegistration } from './DeviceRegistration';
import { deletePreviousDevices, replaceIdentity } from './identifierReset';
import { NotificationInbox } from './NotificationInbox';
import { NotificationStream } from './NotificationStream';
import { trackPendingWrites } from './pendingWrites';
import { createRefreshScheduler } from './refreshScheduler';
import { RetryingTask } from './RetryingTask';
import { synchronizeSystemState } from './systemState';

/** Limits the storage writes that heartbeats cause. */
const CONTACT_RECORD_INTERVAL_MS = 5 * MINUTE_MS;

/** Coordinates registration and delivery. The screens and the background tasks share one instance. */
export class NotificationClient {
  private readonly registration: DeviceRegistration;
  private readonly inbox: NotificationInbox;
  private readonly stream: NotificationStream;
  private readonly scheduleRefresh: (collectionName: string) => void;
  private readonly systemTask: RetryingTask;
  private readonly serverTask: RetryingTask;
  private readonly deletionTask: RetryingTask;
  private referenceCount = 0;

  constructor(private readonly runtime: BaseRuntime) {
    const pendingWrites = trackPendingWrites(runtime.apiClient);
    this.registration = new DeviceRegistration(runtime);
    this.inbox = new NotificationInbox(runtime);
    this.stream = new NotificationStream(runtime, {
      onMessage: message => this.handleMessage(message),
      onConnectFailure: closeCode => this.handleConnectFailure(closeCode),
    });
    this.scheduleRefresh = createRefreshScheduler(runtime);
    this.systemTask = this.createTask(() => synchronizeSystemState(runtime));
    this.serverTask = this.createTask(() => this.synchronizeWithServer());
    this.deletionTask = this.createTask(() =>
      deletePreviousDevices(runtime, pendingWrites),
    );
    this.subscribeToChanges();
  }

  /** Keeps the stream open and retries failures, until every caller has called the returned function. */
  retainConnection(): Unsubscribe {
    this.referenceCount += 1;
    this.stream.open();
    this.synchronizeState();
    return () => {
      this.referenceCount -= 1;
      if (!this.isActive()) {
        this.stream.close();
      }
    };
  }

  /** Checks the stream and the system settings, sends pending changes and shows missed notifications. Never rejects. */
  async synchronizeState(): Promise<void> {
    this.stream.reopenIfOverdue();
    await Promise.all([
      this.systemTask.requestRun(),
      this.serverTask.requestRun(),
      this.deletionTask.requestRun(),
    ]);
  }

  /** The notification takes the path of a real one. Rejects if the server does not accept the request. */
  async sendTestNotification(): Promise<void> {
    await this.serverTask.requestRun();
    await this.runtime.apiClient.post('/notifications/test', {});
  }

  /** Takes effect on the phone at once. The deletion on the server is retried until it is confirmed. */
  resetIdentifier(): void {
    this.stream.close();
    replaceIdentity(this.runtime);
    this.synchronizeState();
  }

  private isActive(): boolean {
    return this.referenceCount > 0;
  }

  private createTask(action: () => Promise<void>): RetryingTask {
    return new RetryingTask(action, () => this.isActive());
  }

  private subscribeToChanges(): void {
    const { services, stores } = this.runtime;
    const handleUserChange = (): void => {
      if (this.isActive()) {
        this.synchronizeState();
      }
    };
    stores.settings.subscribe(handleUserChange);
    stores.alertSettings.subscribe(handleUserChange);
    stores.watchedAreas.subscribe(handleUserChange);
    stores.savedPlaces.subscribe(handleUserChange);

    services.network.subscribe(() => {
      if (this.isActive()) {
        // A socket does not survive a loss of the network, and a new network ends the back-off.
        this.stream.close();
        this.stream.open();
        this.synchronizeState();
      }
    });
  }

  private async synchronizeWithServer(): Promise<void> {
    const { alertStatus } = this.runtime.stores;
    try {
      await this.registerAndFetch();
      alertStatus.setState({ hasServerFailure: false });
    } catch (error) {
      alertStatus.setState({ hasServerFailure: true });
      if (isAxiosError(error) && error.status === HttpStatusCode.NotFound) {
        this.registration.clearRegistration();
        this.stream.close();
      }
      throw error;
    }
  }

  private async registerAndFetch(): Promise<void> {
    try {
      await this.registration.updateRegistration();
      if (this.isActive()) {
        this.stream.open();
      }
    } finally {
      // A failed upload must not block the notifications of an earlier registration.
      await this.inbox.fetchNotifications();
      this.recordContact();
    }
  }

  private handleMessage(message: StreamMessage): void {
    switch (message.type) {
      case 'ready':
        // The stream replays nothing, so only requests after this message leave no gap.
        this.serverTask.requestRun();
        this.scheduleRefresh(WARNINGS.name);
        break;
      case 'heartbeat':
        this.recordHeartbeat();
        break;
      case 'notification':
        this.inbox
          .receiveNotifications([message.notification])
          .catch(() => this.serverTask.requestRun());
        break;
      case 'collectionChanged':
        this.scheduleRefresh(message.collectionName);
        break;
    }
  }

  private handleConnectFailure(closeCode: number | undefined): void {
    if (closeCode === UNKNOWN_TOKEN_CLOSE_CODE) {
      this.registration.clearRegistration();
    }
    // On a network that blocks WebSockets, this polls at the rate of the attempts.
    this.serverTask.requestRun();
  }

  private recordContact(): void {
    const { services, stores } = this.runtime;
    stores.device.setState({
      lastContactAt: services.clock.now().toISOString(),
    });
  }

  private recordHeartbeat(): void {
    const { services, stores } = this.runtime;
    const { lastContactAt } = stores.device.getState();
    if (
      lastContactAt === null ||
      getAgeMs(lastContactAt, services.clock.now()) >=
        CONTACT_RECORD_INTERVAL_MS
    ) {
      this.recordContact();
    }
  }
}
