import { systemClock } from '@farol/core';
import { createNativeBackground } from './background/nativeBackground';
import { getServerUrl, hasMapsKey } from './buildSettings';
import { createNativeDevice } from './device/nativeDevice';
import { nativeHeading } from './heading/nativeHeading';
import { createNativeKeepAwake } from './keepAwake/nativeKeepAwake';
import { createNativeLifecycle } from './lifecycle/nativeLifecycle';
import { nativeLinking } from './linking/nativeLinking';
import { createNativeLocation } from './location/nativeLocation';
import { createGoogleMapView } from './map/createGoogleMapView';
import { nativeMetronome } from './metronome/nativeMetronome';
import { createNativeNetwork } from './network/nativeNetwork';
import { createNativeNotifications } from './notifications/nativeNotifications';
import type { Services } from './services';
import { nativeSocket } from './socket/nativeSocket';
import { createNativeSpeech } from './speech/nativeSpeech';
import { nativeStorage } from './storage/nativeStorage';

export function createNativeServices(): Services {
  const lifecycle = createNativeLifecycle();
  return {
    background: createNativeBackground(),
    clock: systemClock,
    device: createNativeDevice(lifecycle),
    heading: nativeHeading,
    http: { baseUrl: getServerUrl() },
    keepAwake: createNativeKeepAwake(),
    lifecycle,
    linking: nativeLinking,
    location: createNativeLocation(),
    MapView: createGoogleMapView(hasMapsKey()),
    metronome: nativeMetronome,
    network: createNativeNetwork(lifecycle),
    notifications: createNativeNotifications(),
    socket: nativeSocket,
    speech: createNativeSpeech(),
    storage: nativeStorage,
  };
}
