import type { Clock } from '@farol/core';
import type { AxiosAdapter } from 'axios';
import type { BackgroundService } from './background/backgroundService';
import type { DeviceService } from './device/deviceService';
import type { HeadingService } from './heading/headingService';
import type { KeepAwakeService } from './keepAwake/keepAwakeService';
import type { LifecycleService } from './lifecycle/lifecycleService';
import type { LinkingService } from './linking/linkingService';
import type { LocationService } from './location/locationService';
import type { MapViewComponent } from './map/mapView';
import type { MetronomeService } from './metronome/metronomeService';
import type { NetworkService } from './network/networkService';
import type { NotificationService } from './notifications/notificationService';
import type { SocketService } from './socket/socketService';
import type { SpeechService } from './speech/speechService';
import type { StorageService } from './storage/storageService';

export interface HttpSettings {
  /** Address of the Farol server, without a trailing slash. */
  baseUrl: string;
  /** Defaults to the platform's XMLHttpRequest. */
  adapter?: AxiosAdapter;
}

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Services {
  background: BackgroundService;
  clock: Clock;
  device: DeviceService;
  heading: HeadingService;
  http: HttpSettings;
  keepAwake: KeepAwakeService;
  lifecycle: LifecycleService;
  linking: LinkingService;
  location: LocationService;
  MapView: MapViewComponent;
  metronome: MetronomeService;
  network: NetworkService;
  notifications: NotificationService;
  socket: SocketService;
  speech: SpeechService;
  storage: StorageService;
}
