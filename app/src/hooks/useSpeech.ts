import type { Language } from '@farol/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';

export interface Utterance {
  text: string;
  /** Defaults to the app language. */
  language?: Language;
}

export type SpeechFailure = 'voiceMissing' | 'engineFailed';

export interface Speech {
  isSpeaking: boolean;
  /** Why the latest attempt was not heard. `SpeechFailureNotice` explains it. */
  failure: SpeechFailure | null;
  /** Speaks the utterances in order, and interrupts earlier ones. */
  speakUtterances(utterances: Utterance[]): Promise<void>;
  stopSpeech(): void;
}

/** Speech at the user's rate. It stops when the screen loses focus. */
export function useSpeech(): Speech {
  const { services, stores } = useRuntime();
  const [status, setStatus] = useState<'idle' | 'speaking' | SpeechFailure>(
    'idle',
  );
  const activeRequest = useRef<symbol | null>(null);

  const speakUtterances = useCallback(
    async (utterances: Utterance[]) => {
      const request = Symbol('speech request');
      const settings = stores.settings.getState();
      activeRequest.current = request;
      setStatus('speaking');
      let failure: SpeechFailure | null = null;
      for (const { text, language = settings.language } of utterances) {
        const result = await services.speech.speakText(text, {
          language,
          rate: settings.speechRate,
        });
        if (activeRequest.current !== request) {
          return;
        }
        if (result === 'interrupted') {
          break;
        }
        failure = result === 'finished' ? failure : result;
      }
      activeRequest.current = null;
      setStatus(failure ?? 'idle');
    },
    [services, stores],
  );

  const stopSpeech = useCallback(() => {
    if (activeRequest.current) {
      activeRequest.current = null;
      services.speech.stopSpeech();
      setStatus('idle');
    }
  }, [services]);

  useFocusEffect(useCallback(() => stopSpeech, [stopSpeech]));

  return {
    isSpeaking: status === 'speaking',
    failure: status === 'idle' || status === 'speaking' ? null : status,
    speakUtterances,
    stopSpeech,
  };
}
