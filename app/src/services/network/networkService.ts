import type { Unsubscribe } from '../serviceTypes';

export interface NetworkService {
  /** Whether the phone has a network connection; true while that is unknown. Says nothing about the server. */
  isOnline(): boolean;
  /** `listener` is called only when the value changes. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
