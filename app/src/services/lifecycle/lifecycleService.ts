import type { Unsubscribe } from '../serviceTypes';

export interface LifecycleService {
  isForeground(): boolean;
  /** `listener` is called only when the value changes. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
