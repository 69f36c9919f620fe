import type {
  SocketHandlers,
  SocketService,
} from '../../src/services/socket/socketService';

/** A test simulates the server by calling `handlers`. */
export interface FakeConnection {
  url: string;
  handlers: SocketHandlers;
  sentTexts: string[];
  isClosed: boolean;
}

export interface FakeSocket extends SocketService {
  connections: FakeConnection[];
}

export function createFakeSocket(): FakeSocket {
  const connections: FakeConnection[] = [];
  return {
    connections,
    openSocket(url, handlers) {
      const connection: FakeConnection = {
        url,
        handlers,
        sentTexts: [],
        isClosed: false,
      };
      connections.push(connection);
      return {
        sendText: text => connection.sentTexts.push(text),
        close() {
          connection.isClosed = true;
        },
      };
    },
  };
}
