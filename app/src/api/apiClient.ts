import { SECOND_MS } from '@farol/core';
import axios, { type AxiosInstance } from 'axios';
import type { HttpSettings } from '../services/services';
import type { DeviceStore } from '../stores/deviceStore';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const DEVICE_ID_HEADER = 'X-Device-Id';

export function createApiClient(
  { baseUrl, adapter }: HttpSettings,
  deviceStore: DeviceStore,
): AxiosInstance {
  const apiClient = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
  });
  apiClient.interceptors.request.use(request => {
    // `false` keeps an id that the caller has set.
    request.headers.set(
      DEVICE_ID_HEADER,
      deviceStore.getState().deviceId,
      false,
    );
    return request;
  });
  return apiClient;
}
