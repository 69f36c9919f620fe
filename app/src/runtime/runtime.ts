import { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { i18n as I18n } from 'i18next';
import { createApiClient } from '../api/apiClient';
import { createI18n } from '../i18n/createI18n';
import { NotificationClient } from '../notifications/NotificationClient';
import type { Services } from '../services/services';
import { createStores, type Stores } from '../stores/stores';

/** The app's long-lived objects. They do not depend on React, so background tasks can use them. */
export interface BaseRuntime {
  services: Services;
  stores: Stores;
  apiClient: AxiosInstance;
  queryClient: QueryClient;
  i18n: I18n;
}

/** Adds the objects that are built on the base ones. */
export interface Runtime extends BaseRuntime {
  notificationClient: NotificationClient;
}

async function createBaseRuntime(services: Services): Promise<BaseRuntime> {
  const stores = await createStores(services);
  return {
    services,
    stores,
    apiClient: createApiClient(services.http, stores.device),
    // The phone's network status can be wrong, so a request is always attempted.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: {
          networkMode: 'always',
          retry: false,
          gcTime: Infinity,
          // A new body has a new `fetchedAt` on every item, so a deep comparison would find nothing to share.
          structuralSharing: false,
        },
        mutations: { networkMode: 'always', gcTime: Infinity },
      },
    }),
    i18n: await createI18n(stores.settings),
  };
}

async function createRuntime(services: Services): Promise<Runtime> {
  const baseRuntime = await createBaseRuntime(services);
  return {
    ...baseRuntime,
    notificationClient: new NotificationClient(baseRuntime),
  };
}

const runtimesByServices = new WeakMap<Services, Promise<Runtime>>();

/** Returns one runtime per `services` object, so that the screens and the background tasks share their stores. */
export function loadRuntime(services: Services): Promise<Runtime> {
  const runtime = runtimesByServices.get(services) ?? createRuntime(services);
  runtimesByServices.set(services, runtime);
  return runtime;
}
