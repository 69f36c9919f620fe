import type { Services } from '@farol/app/src/services/services';
import {
  createFakeServices,
  type FakeServices,
} from '@farol/app/test/fakeServices';
import { systemClock } from '@farol/core';
import { SvgMapView } from '../map/SvgMapView';
import { createBrowserHttp } from './browserHttp';
import { createBrowserSocket } from './browserSocket';
import { browserStorage } from './browserStorage';

type BrowserServiceName = 'http' | 'socket' | 'storage';

/** The in-memory fakes, except for the services that use the browser. */
export type PreviewServices = Omit<FakeServices, BrowserServiceName> &
  Pick<Services, BrowserServiceName>;

declare global {
  interface Window {
    /** For the control panel and the browser tests. */
    previewServices: PreviewServices;
  }
}

export function createPreviewServices(): PreviewServices {
  const fakes = createFakeServices(systemClock);
  fakes.device.localeTag = navigator.language;
  fakes.device.timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  return {
    ...fakes,
    http: createBrowserHttp(fakes.network),
    MapView: SvgMapView,
    socket: createBrowserSocket(fakes.network),
    storage: browserStorage,
  };
}
