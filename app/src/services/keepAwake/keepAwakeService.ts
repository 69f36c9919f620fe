export interface KeepAwakeService {
  /** Keeps the screen on until every lock is released. Returns the function that releases this one. */
  acquireLock(): () => void;
}
