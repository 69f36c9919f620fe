import { MINUTE_MS, SECOND_MS } from '@farol/core';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../runtime/RuntimeContext';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the start of the current minute, and renders again when it changes. */
export function useNow(): Date {
  const { clock, lifecycle } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = lifecycle.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  const minuteIndex = useSyncExternalStore(subscribe, () =>
    Math.floor(clock.now().getTime() / MINUTE_MS),
  );
  return useMemo(() => new Date(minuteIndex * MINUTE_MS), [minuteIndex]);
}
