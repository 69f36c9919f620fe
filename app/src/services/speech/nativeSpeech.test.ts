import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Only the native module is replaced, so the library's JavaScript runs too.
const engine = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getInitStatus: jest.fn(async () => 'success'),
  setIgnoreSilentSwitch: jest.fn(async () => 'success'),
  setDefaultLanguage: jest.fn(async () => 'success'),
  setDefaultRate: jest.fn(async () => 'success'),
  stop: jest.fn(async () => true),
  speak: jest.fn(async text => `id:${text}`),
};
NativeModules.TextToSpeech = engine;
const { createNativeSpeech } = require('./nativeSpeech');

const OPTIONS = { language: 'pt', rate: 'normal' };

function createSpeech(platform = 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNativeSpeech();
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['tts-finish', 'finished'],
  ['tts-cancel', 'interrupted'],
  ['tts-error', 'engineFailed'],
])('the event %s gives the result %s', async (eventName, expectedResult) => {
  const result = createSpeech().speakText('Norte', OPTIONS);
  await flushPromises();

  DeviceEventEmitter.emit(eventName, { utteranceId: 'id:Norte' });

  expect(await result).toBe(expectedResult);
});

test('an event that arrives before the utterance id still ends the utterance', async () => {
  let resolveUtteranceId;
  engine.speak.mockReturnValueOnce(
    new Promise(resolve => {
      resolveUtteranceId = resolve;
    }),
  );
  const result = createSpeech().speakText('Norte', OPTIONS);
  await flushPromises();

  DeviceEventEmitter.emit('tts-error', { utteranceId: 'id:Norte' });
  resolveUtteranceId('id:Norte');

  expect(await result).toBe('engineFailed');
});

test('the engine gets the regional locale and the rate', async () => {
  createSpeech().speakText('Norte', { language: 'pt', rate: 'slow' });
  await flushPromises();

  expect(engine.setDefaultLanguage).toHaveBeenCalledWith('pt-PT');
  expect(engine.setDefaultRate).toHaveBeenCalledWith(0.4, false);
});

test('nothing is sent to an engine that has not started', async () => {
  engine.getInitStatus.mockReturnValueOnce(new Promise(() => {}));

  createSpeech().speakText('Norte', OPTIONS);
  await flushPromises();

  expect(engine.speak).not.toHaveBeenCalled();
});

test('a second utterance interrupts the first', async () => {
  const speech = createSpeech();
  const firstResult = speech.speakText('Norte', OPTIONS);
  await flushPromises();
  engine.stop.mockClear();

  speech.speakText('Este', OPTIONS);
  await flushPromises();

  expect(await firstResult).toBe('interrupted');
  expect(engine.stop).toHaveBeenCalledTimes(1);
});

test('a late cancel event of the first utterance does not end the second', async () => {
  const speech = createSpeech();
  speech.speakText('Norte', OPTIONS);
  await flushPromises();
  const secondResult = speech.speakText('Este', OPTIONS);
  await flushPromises();

  DeviceEventEmitter.emit('tts-cancel', { utteranceId: 'id:Norte' });
  DeviceEventEmitter.emit('tts-finish', { utteranceId: 'id:Este' });

  expect(await secondResult).toBe('finished');
});

test('stopSpeech cancels an utterance that has not reached the engine', async () => {
  const speech = createSpeech();
  const result = speech.speakText('Norte', OPTIONS);

  speech.stopSpeech();
  await flushPromises();

  expect(await result).toBe('interrupted');
  expect(engine.speak).not.toHaveBeenCalled();
});

test.each([
  ['setDefaultLanguage', 'lang_missing_data', 'voiceMissing'],
  ['setDefaultLanguage', 'lang_not_supported', 'voiceMissing'],
  ['setDefaultLanguage', 'not_found', 'voiceMissing'],
  ['getInitStatus', 'no_engine', 'engineFailed'],
  ['speak', 'service_error', 'engineFailed'],
])(
  '%s rejecting with %s gives the result %s',
  async (methodName, code, expectedResult) => {
    engine[methodName].mockRejectedValueOnce({ code });

    expect(await createSpeech().speakText('Norte', OPTIONS)).toBe(
      expectedResult,
    );
  },
);

test('iOS speaks while the phone is muted', async () => {
  createSpeech('ios').speakText('Norte', OPTIONS);
  await flushPromises();

  expect(engine.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore');
});

test('iOS gets no subscription to the unsupported tts-error event', () => {
  createSpeech('ios');

  expect(engine.addListener.mock.calls.flat()).toEqual([
    'tts-finish',
    'tts-cancel',
  ]);
});
