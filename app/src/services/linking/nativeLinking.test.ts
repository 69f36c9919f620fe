import { Linking, Platform, Share } from 'react-native';
import { nativeLinking } from './nativeLinking';

const DESTINATION = {
  name: 'São João & Filhos (Porto)',
  lat: 41.18,
  lon: -8.6,
};

test('dialNumber keeps only the digits and the plus sign', async () => {
  await nativeLinking.dialNumber('+351 (239) 400-400');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+351239400400');
});

test('dialNumber opens the dialler even when canOpenURL is false', async () => {
  Linking.canOpenURL.mockResolvedValue(false);

  await nativeLinking.dialNumber('112');

  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:112');
});

test('dialNumber rejects when the device has no dialler', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(nativeLinking.dialNumber('112')).rejects.toThrow(
    'No Activity found',
  );
});

test('openDirections opens Apple Maps on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await nativeLinking.openDirections(DESTINATION);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://maps.apple.com/?daddr=41.18,-8.6',
  );
});

test('openDirections opens a geo URL with an escaped label on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativeLinking.openDirections(DESTINATION);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'geo:41.18,-8.6?q=41.18,-8.6(S%C3%A3o%20Jo%C3%A3o%20%26%20Filhos%20Porto)',
  );
});

test('shareText passes the text to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeLinking.shareText('40.2033, -8.4103');

  expect(Share.share).toHaveBeenCalledWith({ message: '40.2033, -8.4103' });
});
