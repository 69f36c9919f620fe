import type { Clock } from '@farol/core';
import type { MapViewComponent } from '../src/services/map/mapView';
import type { Services } from '../src/services/services';
import { createFakeBackground } from './fakes/fakeBackground';
import { createFakeDevice } from './fakes/fakeDevice';
import {
  createFakeLifecycle,
  createFakeNetwork,
} from './fakes/fakeDeviceStatus';
import { createFakeHeading } from './fakes/fakeHeading';
import { createFakeHttp } from './fakes/fakeHttp';
import { createFakeKeepAwake } from './fakes/fakeKeepAwake';
import { createFakeLinking } from './fakes/fakeLinking';
import { createFakeLocation } from './fakes/fakeLocation';
import { FakeMapView } from './fakes/FakeMapView';
import { createFakeMetronome } from './fakes/fakeMetronome';
import { createFakeNotifications } from './fakes/fakeNotifications';
import { createFakeSocket } from './fakes/fakeSocket';
import { createFakeSpeech } from './fakes/fakeSpeech';
import { createFakeStorage } from './fakes/fakeStorage';

/** In-memory device services, for the component tests and the browser preview. */
export function createFakeServices<ClockType extends Clock>(clock: ClockType) {
  const network = createFakeNetwork();
  return {
    background: createFakeBackground(),
    clock,
    device: createFakeDevice(),
    heading: createFakeHeading(clock),
    http: createFakeHttp(network),
    keepAwake: createFakeKeepAwake(),
    lifecycle: createFakeLifecycle(),
    linking: createFakeLinking(),
    location: createFakeLocation(clock),
    MapView: FakeMapView as MapViewComponent,
    metronome: createFakeMetronome(),
    network,
    notifications: createFakeNotifications(),
    socket: createFakeSocket(),
    speech: createFakeSpeech(),
    storage: createFakeStorage(),
  } satisfies Services;
}

export type FakeServices<ClockType extends Clock = Clock> = ReturnType<
  typeof createFakeServices<ClockType>
>;
