import { Platform, Vibration } from 'react-native';
import Sound from 'react-native-sound';
import type { MetronomeService } from './metronomeService';

/** `assets/sounds/` is linked as Android's raw resources and into the iOS main bundle. */
const CLICK_FILE_NAME = 'metronome_click.wav';
/** iOS ignores the duration. */
const VIBRATION_DURATION_MS = 60;

export const nativeMetronome: MetronomeService = {
  createPlayer() {
    // `Playback` overrides the iOS silent switch. On Android the call would make each click take the audio focus.
    if (Platform.OS === 'ios') {
      // During a call, iOS activates only an audio session that mixes with others.
      Sound.setCategory('Playback', true);
    }
    const click = new Sound(CLICK_FILE_NAME, Sound.MAIN_BUNDLE);
    return {
      playBeat() {
        click.play();
        Vibration.vibrate(VIBRATION_DURATION_MS);
      },
      releasePlayer() {
        click.release();
      },
    };
  },
};
