export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection cannot be established. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  sendText(text: string): void;
  /** No handler is called afterwards. */
  close(): void;
}

export interface SocketService {
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
