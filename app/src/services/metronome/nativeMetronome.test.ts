import { Platform, Vibration } from 'react-native';
import Sound from 'react-native-sound';
import { nativeMetronome } from './nativeMetronome';

const mockClick = { play: jest.fn(), release: jest.fn() };

jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(() => mockClick),
    { MAIN_BUNDLE: '/bundle', setCategory: jest.fn() },
  ),
);

beforeEach(() => jest.clearAllMocks());

test('a beat clicks and vibrates', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation();

  nativeMetronome.createPlayer().playBeat();

  expect(mockClick.play).toHaveBeenCalledTimes(1);
  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('the click overrides the silent switch on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  nativeMetronome.createPlayer();

  expect(Sound.setCategory).toHaveBeenCalledWith('Playback', true);
});

test('the click keeps the default audio mixing on Android', () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  nativeMetronome.createPlayer();

  expect(Sound.setCategory).not.toHaveBeenCalled();
});

test('releasing the player frees the sound', () => {
  nativeMetronome.createPlayer().releasePlayer();

  expect(mockClick.release).toHaveBeenCalled();
});
