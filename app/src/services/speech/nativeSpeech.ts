import { LOCALE_TAGS } from '@farol/core';
import { Platform } from 'react-native';
import Tts, { type TtsError, type TtsEvent } from 'react-native-tts';
import type {
  SpeechOptions,
  SpeechRate,
  SpeechResult,
  SpeechService,
} from './speechService';

/** The library's scale is 0 to 1, exclusive, and 0.5 is the normal rate on both platforms. */
const ENGINE_RATES: Record<SpeechRate, number> = {
  slow: 0.4,
  normal: 0.5,
  fast: 0.56,
};

const MISSING_VOICE_ERROR_CODES: TtsError['code'][] = [
  'lang_missing_data',
  'lang_not_supported',
  'not_installed_yet',
  'not_found',
];

interface SpeechRequest {
  /** Set once the text is sent to the engine. An event can arrive before it resolves. */
  utteranceId?: Promise<string | number>;
  resolve(result: SpeechResult): void;
}

/** Ducking stays off: Android refuses the audio focus during a call, and iOS would stop the app's other sounds. */
async function prepareEngine({ language, rate }: SpeechOptions): Promise<void> {
  // Android rejects every call until the engine has started.
  await Tts.getInitStatus();
  // Both platforms queue utterances.
  await Tts.stop(false);
  await Tts.setIgnoreSilentSwitch('ignore');
  await Tts.setDefaultLanguage(LOCALE_TAGS[language]);
  await Tts.setDefaultRate(ENGINE_RATES[rate]);
}

export function createNativeSpeech(): SpeechService {
  let activeRequest: SpeechRequest | null = null;

  function resolveOnEvent(eventName: string, result: SpeechResult): void {
    Tts.addListener(eventName, async (event: TtsEvent) => {
      const request = activeRequest;
      const utteranceId = await request?.utteranceId?.catch(() => null);
      if (utteranceId === event.utteranceId) {
        request?.resolve(result);
      }
    });
  }

  function replaceActiveRequest(request: SpeechRequest | null): void {
    activeRequest?.resolve('interrupted');
    activeRequest = request;
  }

  resolveOnEvent('tts-finish', 'finished');
  resolveOnEvent('tts-cancel', 'interrupted');
  // iOS has no such event, and logs an error for a subscription to it.
  if (Platform.OS === 'android') {
    resolveOnEvent('tts-error', 'engineFailed');
  }

  async function startUtterance(
    request: SpeechRequest,
    text: string,
    options: SpeechOptions,
  ): Promise<void> {
    replaceActiveRequest(request);
    await prepareEngine(options);
    if (request === activeRequest) {
      // `speak` returns a promise, although its declared type is the id itself.
      request.utteranceId = Promise.resolve(Tts.speak(text));
      await request.utteranceId;
    }
  }

  return {
    speakText: (text, options) =>
      new Promise(resolve => {
        startUtterance({ resolve }, text, options).catch(({ code }: TtsError) =>
          resolve(
            MISSING_VOICE_ERROR_CODES.includes(code)
              ? 'voiceMissing'
              : 'engineFailed',
          ),
        );
      }),
    stopSpeech() {
      replaceActiveRequest(null);
      // `stop` rejects only when the engine has not started, and then nothing is being spoken.
      Tts.stop(false).catch(() => {});
    },
  };
}
