import type {
  SpeechOptions,
  SpeechResult,
  SpeechService,
} from '../../src/services/speech/speechService';

export interface FakeSpeech extends SpeechService {
  utterances: (SpeechOptions & { text: string })[];
  /** With `pending`, an utterance lasts until it is interrupted. */
  result: SpeechResult | 'pending';
  stopCount: number;
}

export function createFakeSpeech(): FakeSpeech {
  let interruptUtterance: (() => void) | undefined;
  const speech: FakeSpeech = {
    utterances: [],
    result: 'finished',
    stopCount: 0,
    async speakText(text, options) {
      interruptUtterance?.();
      speech.utterances.push({ text, ...options });
      if (speech.result !== 'pending') {
        return speech.result;
      }
      return new Promise(resolve => {
        interruptUtterance = () => resolve('interrupted');
      });
    },
    stopSpeech() {
      speech.stopCount += 1;
      interruptUtterance?.();
    },
  };
  return speech;
}
