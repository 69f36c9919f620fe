import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { NetworkService } from '../../src/services/network/networkService';
import type { HttpSettings } from '../../src/services/services';

export interface FakeRequest {
  /** For example `GET /warnings`. */
  route: string;
  body: unknown;
  config: InternalAxiosRequestConfig;
}

export interface FakeResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

type RouteHandler = (
  request: FakeRequest,
) => FakeResponse | Promise<FakeResponse>;

/** A route without a response gets a 404. Every request fails while the network is offline. */
export interface FakeHttp extends HttpSettings {
  setResponse(route: string, body: unknown, status?: number): void;
  setHandler(route: string, handler: RouteHandler): void;
  listRequests(route: string): FakeRequest[];
}

export function createFakeHttp(network: NetworkService): FakeHttp {
  const handlers = new Map<string, RouteHandler>();
  const requests: FakeRequest[] = [];
  return {
    baseUrl: 'http://localhost',
    setResponse: (route, body, status) =>
      handlers.set(route, () => ({ body, status })),
    setHandler: (route, handler) => handlers.set(route, handler),
    listRequests: route => requests.filter(request => request.route === route),
    async adapter(config) {
      if (!network.isOnline()) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      const request = {
        route: `${config.method?.toUpperCase()} ${config.url}`,
        body: config.data && JSON.parse(config.data),
        config,
      };
      requests.push(request);
      const {
        status = 200,
        body = '',
        headers = {},
      } = (await handlers.get(request.route)?.(request)) ?? { status: 404 };
      const response = {
        status,
        statusText: '',
        headers,
        config,
        data: typeof body === 'string' ? body : JSON.stringify(body),
      };
      if (!config.validateStatus?.(status)) {
        throw new AxiosError(
          `Request failed with status code ${status}`,
          AxiosError.ERR_BAD_RESPONSE,
          config,
          null,
          response,
        );
      }
      return response;
    },
  };
}
