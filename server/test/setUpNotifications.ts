import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import type { DeviceState } from '@farol/core/device';
import type { Notification } from '@farol/core/notifications';
import { buildDeviceState } from '@farol/core/test';
import type {
  FastifyInstance,
  InjectOptions,
  LightMyRequestResponse,
} from 'fastify';
import { IPMA_WARNINGS_URL } from '../src/feeds/ipma/warningsFeed';
import {
  NOTIFICATION_QUEUE,
  type NotificationJob,
} from '../src/notifications/notificationQueue';
import { runNotificationJob } from '../src/notifications/notificationWorkers';
import { planDeferredBatches } from '../src/notifications/planBatches';
import type { WarningRow } from '../src/warnings/warningRow';
import { FakePushGateway, type RecordedSend } from './fakePushGateway';
import type { TestEnvironment } from './testEnvironment';
import { buildIpmaRow } from './warningWireFormats';

/** A phone, as the API and the gateway see it. */
export class TestDevice {
  readonly id = randomUUID();
  readonly token = randomUUID();

  constructor(
    private readonly server: FastifyInstance,
    private readonly gateway: FakePushGateway,
  ) {}

  get sends(): RecordedSend[] {
    return this.gateway.sends.filter(send => send.deviceId === this.id);
  }

  sendRequest(
    method: InjectOptions['method'],
    url: string,
    payload?: object,
  ): Promise<LightMyRequestResponse> {
    return this.server.inject({
      method,
      url,
      payload,
      headers: { 'x-device-id': this.id },
    });
  }

  putState(
    overrides: Partial<DeviceState> = {},
  ): Promise<LightMyRequestResponse> {
    return this.sendRequest('PUT', '/device', buildDeviceState(overrides));
  }

  putToken(token: string = this.token): Promise<LightMyRequestResponse> {
    return this.sendRequest('PUT', '/device/push-token', { token });
  }

  async listNotifications(): Promise<Notification[]> {
    return (await this.sendRequest('GET', '/notifications')).json().items;
  }

  acknowledgeNotifications(
    notifications: Notification[],
  ): Promise<LightMyRequestResponse> {
    return this.sendRequest('POST', '/notifications/ack', {
      notificationIds: notifications.map(({ id }) => id),
    });
  }
}

/** An API instance and a recording gateway. Jobs run only when a method runs them. */
export class NotificationDriver {
  server!: FastifyInstance;
  gateway!: FakePushGateway;

  constructor(private readonly environment: TestEnvironment) {}

  createDevice(): TestDevice {
    return new TestDevice(this.server, this.gateway);
  }

  async registerDevice(
    overrides: Partial<DeviceState> = {},
  ): Promise<TestDevice> {
    const device = this.createDevice();
    const response = await device.putState(overrides);
    assert.equal(response.statusCode, 204, response.body);
    await device.putToken();
    return device;
  }

  /** Ingests an IPMA file with exactly these warnings. */
  async ingestWarnings(rows: Partial<WarningRow>[]): Promise<void> {
    this.environment.provider.setResponse(IPMA_WARNINGS_URL, [
      buildIpmaRow({ level: 'green' }),
      ...rows.map(buildIpmaRow),
    ]);
    const result = await this.environment.ingestFeed('ipma-warnings');
    assert.deepEqual(result, { status: 'stored' });
  }

  async deliverWarnings(rows: Partial<WarningRow>[]): Promise<void> {
    await this.ingestWarnings(rows);
    await this.runJobs();
  }

  /** Does what the workers do within a minute. */
  async runJobs(): Promise<void> {
    await planDeferredBatches(this.environment.context);
    while (await this.runNextJob()) {}
  }

  /** Returns false if no job is due. */
  async runNextJob(): Promise<boolean> {
    const { context } = this.environment;
    const { name } = NOTIFICATION_QUEUE;
    const [job] = await context.jobQueue.fetch<NotificationJob>(name);
    if (job) {
      await runNotificationJob({ ...context, pushGateway: this.gateway }, job);
      await context.jobQueue.complete(name, job.id);
    }
    return job !== undefined;
  }
}

/** Registers a Jest hook. Must be called after `setUpEnvironment`. */
export function setUpNotifications(
  environment: TestEnvironment,
): NotificationDriver {
  const driver = new NotificationDriver(environment);
  beforeEach(async () => {
    driver.gateway = new FakePushGateway(environment.context.pushGateway);
    driver.server = await environment.createServer({
      pushGateway: driver.gateway,
    });
  });
  return driver;
}
