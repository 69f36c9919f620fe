import type { Clock } from '@farol/core';
import { BEAT_INTERVAL_MS } from '@farol/core/firstAid';
import type { Unsubscribe } from '../../services/serviceTypes';

/**
 * Calls `onBeat` now and then at each multiple of `BEAT_INTERVAL_MS` from now, so timer delays do not accumulate.
 * Beats missed during a stall are dropped, and `beatIndex` counts only the delivered ones.
 */
export function scheduleBeats(
  clock: Clock,
  onBeat: (beatIndex: number) => void,
): Unsubscribe {
  const startTimeMs = clock.now().getTime();
  let timer: ReturnType<typeof setTimeout>;

  function deliverBeat(beatIndex: number): void {
    const elapsedMs = clock.now().getTime() - startTimeMs;
    const nextBeatMs =
      (Math.round(elapsedMs / BEAT_INTERVAL_MS) + 1) * BEAT_INTERVAL_MS;
    timer = setTimeout(
      () => deliverBeat(beatIndex + 1),
      nextBeatMs - elapsedMs,
    );
    onBeat(beatIndex);
  }

  deliverBeat(0);
  return () => clearTimeout(timer);
}
