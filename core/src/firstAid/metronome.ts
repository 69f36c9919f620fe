import { MINUTE_MS } from '../time/durations';

/** The middle of the guideline range of 100 to 120. */
export const COMPRESSIONS_PER_MINUTE = 110;
export const BEAT_INTERVAL_MS = MINUTE_MS / COMPRESSIONS_PER_MINUTE;

const COMPRESSIONS_PER_CYCLE = 30;
const BREATHS_PER_CYCLE = 2;
/** Gives a pause of 6 s between compressions. The guideline limit is 10 s. */
const BEATS_PER_BREATH = 5;

export const METRONOME_MODES = ['withBreaths', 'compressionsOnly'] as const;
export type MetronomeMode = (typeof METRONOME_MODES)[number];

export interface Beat {
  phase: 'compression' | 'breath';
  /** The 1-based number of the compression or breath in its cycle. */
  count: number;
}

/** Returns the action for the 0-based `beatIndex`, counted from the start of the metronome. */
export function getBeat(beatIndex: number, mode: MetronomeMode): Beat {
  const breathBeatCount =
    mode === 'withBreaths' ? BREATHS_PER_CYCLE * BEATS_PER_BREATH : 0;
  const indexInCycle = beatIndex % (COMPRESSIONS_PER_CYCLE + breathBeatCount);
  if (indexInCycle < COMPRESSIONS_PER_CYCLE) {
    return { phase: 'compression', count: indexInCycle + 1 };
  }
  const breathIndex = Math.floor(
    (indexInCycle - COMPRESSIONS_PER_CYCLE) / BEATS_PER_BREATH,
  );
  return { phase: 'breath', count: breathIndex + 1 };
}
