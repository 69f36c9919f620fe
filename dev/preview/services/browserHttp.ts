import type { NetworkService } from '@farol/app/src/services/network/networkService';
import type { HttpSettings } from '@farol/app/src/services/services';
import axios, { AxiosError } from 'axios';
import { API_URL } from '../apiUrl';

/** Real requests to the development server, which fail while the simulated phone is offline. */
export function createBrowserHttp(network: NetworkService): HttpSettings {
  const sendRequest = axios.getAdapter('xhr');
  return {
    baseUrl: API_URL,
    adapter: config =>
      network.isOnline()
        ? sendRequest(config)
        : Promise.reject(
            new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
          ),
  };
}
