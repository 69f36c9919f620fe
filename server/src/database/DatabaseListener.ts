import { clearTimeout, setTimeout } from 'node:timers';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { describeError } from '../describeError';
import { CONNECTION_TIMEOUT_MS } from './connectDatabase';

const RECONNECT_DELAY_MS = 500;
const KEEP_ALIVE_DELAY_MS = 10_000;

export interface ChannelSubscription {
  channel: string;
  onMessage(payload: string): void;
  /** PostgreSQL does not replay the messages that were sent during a disconnection. */
  onReconnect(): void;
}

/** One LISTEN connection that reconnects until it is stopped. */
export class DatabaseListener {
  private readonly subscriptions: ChannelSubscription[] = [];
  private client: Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** Must be called before `start`. */
  addSubscription(subscription: ChannelSubscription): void {
    this.subscriptions.push(subscription);
  }

  async start(): Promise<void> {
    const client = new Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('error', error =>
      this.logger.warn({ reason: error.message }, 'LISTEN connection failed'),
    );
    client.on('end', () => this.scheduleReconnect());
    client.on('notification', ({ channel, payload = '' }) => {
      this.subscriptions
        .filter(subscription => subscription.channel === channel)
        .forEach(subscription => subscription.onMessage(payload));
    });
    await client.connect();
    for (const { channel } of this.subscriptions) {
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (this.isStopped) {
      return;
    }
    this.reconnectTimer = setTimeout(async () => {
      try {
        await this.start();
        this.subscriptions.forEach(subscription => subscription.onReconnect());
      } catch (error) {
        this.logger.warn(
          { reason: describeError(error) },
          'LISTEN reconnection failed',
        );
        // The client's 'end' event schedules the next attempt.
        await this.client?.end();
      }
    }, RECONNECT_DELAY_MS);
  }
}
