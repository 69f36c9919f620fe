import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { LifecycleService } from '../lifecycle/lifecycleService';
import type { NetworkService } from './networkService';

export function createNativeNetwork(
  lifecycle: LifecycleService,
): NetworkService {
  const store = createStore(() => true);
  // The reachability check polls a Google host. The app's own requests show whether its server responds.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is false for the type `unknown` too.
  NetInfo.addEventListener(({ type }) => store.setState(type !== 'none'));
  // iOS delivers no network events to a suspended app.
  lifecycle.subscribe(isForeground => {
    if (isForeground) {
      NetInfo.refresh();
    }
  });
  return { isOnline: store.getState, subscribe: store.subscribe };
}
