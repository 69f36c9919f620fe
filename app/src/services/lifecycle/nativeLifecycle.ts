import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand';
import type { LifecycleService } from './lifecycleService';

/** iOS reports `inactive` under a permission prompt or the control centre, while the app is still visible. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export function createNativeLifecycle(): LifecycleService {
  const store = createStore(() => isForegroundStatus(AppState.currentState));
  AppState.addEventListener('change', status =>
    store.setState(isForegroundStatus(status)),
  );
  return { isForeground: store.getState, subscribe: store.subscribe };
}
