import { createStore } from 'zustand/vanilla';
import type { LifecycleService } from '../../src/services/lifecycle/lifecycleService';
import type { NetworkService } from '../../src/services/network/networkService';

export interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const store = createStore(() => true);
  return {
    isOnline: store.getState,
    subscribe: store.subscribe,
    setOnline: store.setState,
  };
}

export interface FakeLifecycle extends LifecycleService {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const store = createStore(() => true);
  return {
    isForeground: store.getState,
    subscribe: store.subscribe,
    setForeground: store.setState,
  };
}
