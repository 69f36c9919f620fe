import type { NetworkService } from '@farol/app/src/services/network/networkService';
import { nativeSocket } from '@farol/app/src/services/socket/nativeSocket';
import type { SocketService } from '@farol/app/src/services/socket/socketService';

const ABNORMAL_CLOSE_CODE = 1006;

/** Real sockets to the development server, which fail while the simulated phone is offline. */
export function createBrowserSocket(network: NetworkService): SocketService {
  return {
    openSocket(url, handlers) {
      if (network.isOnline()) {
        return nativeSocket.openSocket(url, handlers);
      }
      const timer = setTimeout(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
      return { sendText: () => {}, close: () => clearTimeout(timer) };
    },
  };
}
