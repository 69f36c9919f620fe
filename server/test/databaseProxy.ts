import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A TCP proxy in front of PostgreSQL. To its clients, an outage looks like a restart of the database. */
export interface DatabaseProxy {
  url: string;
  /** Closes every connection and refuses new ones. */
  startOutage(): void;
  endOutage(): void;
  close(): Promise<void>;
}

export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets: Socket[] = [];
  let isAvailable = true;
  const server = createServer(socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.push(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () =>
      socket.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function startOutage(): void {
    isAvailable = false;
    sockets.splice(0).forEach(socket => socket.destroy());
  }

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: proxyUrl.href,
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    async close() {
      startOutage();
      await once(server.close(), 'close');
    },
  };
}
