import { nativeSocket } from './nativeSocket';

function openSocket() {
  const webSocket = { close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => webSocket);
  const handlers = {
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  };
  const socket = nativeSocket.openSocket('ws://localhost', handlers);
  return { socket, webSocket, handlers };
}

test("the server's close code reaches onClose", () => {
  const { webSocket, handlers } = openSocket();

  webSocket.onclose({ code: 4401 });

  expect(handlers.onClose).toHaveBeenCalledWith(4401);
});

test('a handshake that completes after close() is closed again and not reported', () => {
  const { socket, webSocket, handlers } = openSocket();
  socket.close();

  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
  expect(handlers.onOpen).not.toHaveBeenCalled();
});
