import { getBeat, type Beat, type MetronomeMode } from '@farol/core/firstAid';
import { useEffect, useRef, useState } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../runtime/RuntimeContext';
import type { BeatPlayer } from '../../services/metronome/metronomeService';
import { scheduleBeats } from './scheduleBeats';

/** Plays the compression beats while `isEnabled` and the screen is visible. Returns the current beat, or null while stopped. */
export function useMetronome(
  mode: MetronomeMode,
  isEnabled: boolean,
): Beat | null {
  const { clock, metronome } = useServices();
  const isScreenActive = useIsScreenActive();
  const isRunning = isEnabled && isScreenActive;
  const player = useRef<BeatPlayer>(null);
  const [beat, setBeat] = useState<Beat | null>(null);

  useEffect(() => {
    player.current = metronome.createPlayer();
    return player.current.releasePlayer;
  }, [metronome]);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    return scheduleBeats(clock, beatIndex => {
      const currentBeat = getBeat(beatIndex, mode);
      if (currentBeat.phase === 'compression') {
        player.current?.playBeat();
      }
      setBeat(currentBeat);
    });
  }, [clock, isRunning, mode]);

  return isRunning ? beat : null;
}
