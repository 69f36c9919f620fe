import {
  UNKNOWN_TOKEN_CLOSE_CODE,
  type StreamMessage,
} from '@farol/core/notifications';
import type { WebSocket } from 'ws';
import type { DatabaseListener } from '../database/DatabaseListener';
import {
  PUSH_CHANNEL,
  TOKEN_REVOKED_CHANNEL,
  type PushPayload,
} from './pushChannels';

const SERVICE_RESTART_CLOSE_CODE = 1012;
/** A client with more unsent data than this is disconnected. It recovers through `GET /notifications`. */
const MAX_BUFFERED_BYTE_COUNT = 64 * 1024;

function sendMessage(sockets: WebSocket[], message: StreamMessage): void {
  const text = JSON.stringify(message);
  for (const socket of sockets) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTE_COUNT) {
      socket.terminate();
    } else {
      socket.send(text);
    }
  }
}

/** The authenticated WebSockets of one API process. */
export class StreamHub {
  private readonly socketsByDeviceId = new Map<string, WebSocket[]>();
  private readonly socketsAwaitingPong = new WeakSet<WebSocket>();

  constructor(databaseListener: DatabaseListener) {
    // A broadcast may have been missed. On reconnection each client is authenticated again and reads its pending notifications.
    const closeAllSockets = (): void =>
      this.listAllSockets().forEach(socket =>
        socket.close(SERVICE_RESTART_CLOSE_CODE),
      );

    databaseListener.addSubscription({
      channel: PUSH_CHANNEL,
      onMessage: payload => this.sendNotification(JSON.parse(payload)),
      onReconnect: closeAllSockets,
    });
    databaseListener.addSubscription({
      channel: TOKEN_REVOKED_CHANNEL,
      onMessage: deviceId =>
        this.listSockets(deviceId).forEach(socket =>
          socket.close(UNKNOWN_TOKEN_CLOSE_CODE),
        ),
      onReconnect: closeAllSockets,
    });
  }

  addSocket(deviceId: string, socket: WebSocket): void {
    this.socketsByDeviceId.set(deviceId, [
      ...this.listSockets(deviceId),
      socket,
    ]);
    socket.on('pong', () => this.socketsAwaitingPong.delete(socket));
    socket.on('close', () => this.removeSocket(deviceId, socket));
    sendMessage([socket], { type: 'ready' });
  }

  broadcastMessage(message: StreamMessage): void {
    sendMessage(this.listAllSockets(), message);
  }

  /** Terminates the sockets that have not answered the previous call's ping. */
  sendHeartbeat(): void {
    // React Native does not expose ping frames, so the phone needs a message to detect a dead socket.
    this.broadcastMessage({ type: 'heartbeat' });
    for (const socket of this.listAllSockets()) {
      if (this.socketsAwaitingPong.has(socket)) {
        socket.terminate();
      } else {
        this.socketsAwaitingPong.add(socket);
        socket.ping();
      }
    }
  }

  private sendNotification({ notification, deviceIds }: PushPayload): void {
    sendMessage(
      deviceIds.flatMap(deviceId => this.listSockets(deviceId)),
      { type: 'notification', notification },
    );
  }

  private removeSocket(deviceId: string, socket: WebSocket): void {
    const otherSockets = this.listSockets(deviceId).filter(
      other => other !== socket,
    );
    if (otherSockets.length > 0) {
      this.socketsByDeviceId.set(deviceId, otherSockets);
    } else {
      this.socketsByDeviceId.delete(deviceId);
    }
  }

  private listSockets(deviceId: string): WebSocket[] {
    return this.socketsByDeviceId.get(deviceId) ?? [];
  }

  private listAllSockets(): WebSocket[] {
    return [...this.socketsByDeviceId.values()].flat();
  }
}
