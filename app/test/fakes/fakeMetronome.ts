import type { MetronomeService } from '../../src/services/metronome/metronomeService';

export interface FakeMetronome extends MetronomeService {
  beatCount: number;
  openPlayerCount: number;
}

export function createFakeMetronome(): FakeMetronome {
  const metronome: FakeMetronome = {
    beatCount: 0,
    openPlayerCount: 0,
    createPlayer() {
      metronome.openPlayerCount += 1;
      return {
        playBeat() {
          metronome.beatCount += 1;
        },
        releasePlayer() {
          metronome.openPlayerCount -= 1;
        },
      };
    },
  };
  return metronome;
}
