import type { SocketService } from './socketService';

export const nativeSocket: SocketService = {
  openSocket(url, { onOpen, onMessage, onClose }) {
    const webSocket = new WebSocket(url);
    webSocket.onopen = () => onOpen();
    webSocket.onmessage = event => onMessage(event.data);
    // Every error event is followed by a close event.
    webSocket.onclose = event => onClose(event.code);
    return {
      sendText: text => webSocket.send(text),
      close() {
        // On Android, close() has no effect until the handshake has completed.
        webSocket.onopen = () => webSocket.close();
        webSocket.onmessage = null;
        webSocket.onclose = null;
        webSocket.close();
      },
    };
  },
};
