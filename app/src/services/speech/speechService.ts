import type { Language } from '@farol/core';

export const SPEECH_RATES = ['slow', 'normal', 'fast'] as const;
export type SpeechRate = (typeof SPEECH_RATES)[number];

export interface SpeechOptions {
  language: Language;
  rate: SpeechRate;
}

export type SpeechResult =
  | 'finished'
  | 'interrupted'
  | 'voiceMissing'
  | 'engineFailed';

export interface SpeechService {
  /** Interrupts the current utterance. Resolves when this one ends, and never rejects. */
  speakText(text: string, options: SpeechOptions): Promise<SpeechResult>;
  stopSpeech(): void;
}
