export interface BeatPlayer {
  /** Clicks and vibrates once. If the sound is not loaded, it only vibrates. */
  playBeat(): void;
  releasePlayer(): void;
}

export interface MetronomeService {
  /** Starts to load the click sound. */
  createPlayer(): BeatPlayer;
}
