import { SECOND_MS } from '@farol/core';
import {
  HEARTBEAT_INTERVAL_MS,
  streamMessageSchema,
  type StreamMessage,
} from '@farol/core/notifications';
import type { BaseRuntime } from '../runtime/runtime';
import type { Socket } from '../services/socket/socketService';
import { getRetryDelayMs } from './retryDelay';

const CONNECT_TIMEOUT_MS = 20 * SECOND_MS;
/** A connection that a mobile network has dropped emits no close event. */
export const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

interface StreamHandlers {
  onMessage(message: StreamMessage): void;
  /** An attempt ended before the server had accepted the token. */
  onConnectFailure(closeCode: number | undefined): void;
}

/** Returns null for a message that this version of the app does not know. */
function parseMessage(text: string): StreamMessage | null {
  try {
    return streamMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** The WebSocket of `GET /notifications/stream`. Once opened, it reconnects until it is closed. */
export class NotificationStream {
  private socket: Socket | null = null;
  /** The socket's timeout, or the delay before the next attempt. Undefined while the stream is closed. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private timerDeadlineMs = 0;
  private retryCount = 0;

  constructor(
    private readonly runtime: BaseRuntime,
    private readonly handlers: StreamHandlers,
  ) {}

  /** Does nothing without a push token, or if the stream is open or waiting to reconnect. */
  open(): void {
    if (this.timer === undefined) {
      this.openSocket();
    }
  }

  close(): void {
    this.closeSocket();
    this.retryCount = 0;
  }

  /** Android's timers stop while the phone sleeps, so a timeout or a retry delay can last for hours. */
  reopenIfOverdue(): void {
    const nowMs = this.runtime.services.clock.now().getTime();
    if (this.timer !== undefined && nowMs > this.timerDeadlineMs) {
      this.close();
      this.open();
    }
  }

  private openSocket(): void {
    const { services, stores } = this.runtime;
    const { pushToken } = stores.device.getState();
    if (pushToken === null) {
      return;
    }
    const baseUrl = services.http.baseUrl.replace(/^http/, 'ws');
    this.socket = services.socket.openSocket(
      `${baseUrl}/notifications/stream`,
      {
        onOpen: () => this.socket?.sendText(pushToken),
        onMessage: text => this.handleText(text),
        onClose: code => this.handleDisconnect(code),
      },
    );
    this.restartTimer(() => this.handleDisconnect(), CONNECT_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.socket?.close();
    this.socket = null;
    this.runtime.stores.alertStatus.setState({ isStreamConnected: false });
  }

  private handleText(text: string): void {
    this.restartTimer(() => this.handleDisconnect(), IDLE_TIMEOUT_MS);
    const message = parseMessage(text);
    if (message === null) {
      return;
    }
    if (message.type === 'ready') {
      this.retryCount = 0;
      this.runtime.stores.alertStatus.setState({ isStreamConnected: true });
    }
    this.handlers.onMessage(message);
  }

  private handleDisconnect(closeCode?: number): void {
    const wasConnected =
      this.runtime.stores.alertStatus.getState().isStreamConnected;
    this.closeSocket();
    this.restartTimer(
      () => this.openSocket(),
      getRetryDelayMs(this.retryCount),
    );
    this.retryCount += 1;
    if (!wasConnected) {
      this.handlers.onConnectFailure(closeCode);
    }
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timerDeadlineMs =
      this.runtime.services.clock.now().getTime() + delayMs;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      callback();
    }, delayMs);
  }
}
