import axios, { type AxiosInstance } from 'axios';

/** Returns a live set of the requests of `apiClient` that are in flight and can create rows on the server. */
export function trackPendingWrites(
  apiClient: AxiosInstance,
): ReadonlySet<Promise<unknown>> {
  const pendingWrites = new Set<Promise<unknown>>();
  const sendRequest = axios.getAdapter(apiClient.defaults.adapter);
  apiClient.defaults.adapter = config => {
    const response = sendRequest(config);
    if (config.method !== 'get') {
      pendingWrites.add(response);
    }
    return response.finally(() => pendingWrites.delete(response));
  };
  return pendingWrites;
}
