import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A loopback server in the role of FEED_MIRROR_URL. It responds with 404 until a response is set. */
export interface StubProvider {
  mirrorUrl: string;
  /** Serves `body` for `providerUrl`, whatever the query string. A value that is not a string is sent as JSON. */
  setResponse(providerUrl: string, body: unknown, statusCode?: number): void;
  setHandler(providerUrl: string, handler: RequestListener): void;
  close(): Promise<void>;
}

export async function startStubProvider(): Promise<StubProvider> {
  const handlersByPath = new Map<string, RequestListener>();
  const server = createServer((request, response) => {
    const handler = handlersByPath.get(
      new URL(request.url ?? '', 'http://localhost').pathname,
    );
    return handler ? handler(request, response) : response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setHandler(providerUrl: string, handler: RequestListener): void {
    const { host, pathname } = new URL(providerUrl);
    handlersByPath.set(`/${host}${pathname}`, handler);
  }

  return {
    mirrorUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setHandler,
    setResponse(providerUrl, body, statusCode = 200) {
      setHandler(providerUrl, (_request, response) =>
        response
          .writeHead(statusCode)
          .end(typeof body === 'string' ? body : JSON.stringify(body)),
      );
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
