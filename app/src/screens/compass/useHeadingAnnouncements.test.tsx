import { screen } from '@testing-library/react-native';
import {
  openCompass,
  rotatePhone,
  selectHospital,
} from '../../../test/compassScenarios';
import {
  advanceTime,
  flushUpdates,
  pressElement,
} from '../../../test/renderApp';

function toggleSpeech() {
  return pressElement(/^Speak/, 'switch');
}

function listSpokenTexts(services) {
  return services.speech.utterances.map(utterance => utterance.text);
}

test('acceptance 10: with Speak on, a 90° rotation speaks the new cardinal direction within 2 s', async () => {
  const services = await openCompass();
  await toggleSpeech();

  services.heading.orientation = { heading: 90 };
  await advanceTime(2000);

  expect(listSpokenTexts(services)).toEqual([
    'North, 0 degrees',
    expect.stringMatching(/^East, /),
  ]);
});

test('turning from 359° to 1° is not announced', async () => {
  const services = await openCompass({
    sensors: { orientation: { heading: 359 } },
  });
  await toggleSpeech();

  await rotatePhone(services, 1);

  expect(listSpokenTexts(services)).toEqual(['North, 359 degrees']);
});

test('the heading is repeated every 10 s', async () => {
  const services = await openCompass();
  await toggleSpeech();

  await advanceTime(20_000);

  expect(listSpokenTexts(services)).toHaveLength(3);
});

test('nothing is spoken while Speak is off', async () => {
  const services = await openCompass();

  await rotatePhone(services, 90);

  expect(listSpokenTexts(services)).toEqual([]);
});

test('an announcement includes the way to the destination', async () => {
  const services = await openCompass();
  await selectHospital();

  await toggleSpeech();

  expect(listSpokenTexts(services)).toEqual([
    'North, 0 degrees. Turn right. 1.7\u00a0km in a straight line',
  ]);
});

test('an announcement says when the heading is unreliable', async () => {
  const services = await openCompass({
    sensors: { magnetometerState: 'disturbed' },
  });
  await advanceTime(1000);

  await toggleSpeech();

  expect(listSpokenTexts(services)).toEqual([
    'North, 0 degrees. The compass may be wrong',
  ]);
});

test('announcements stop while another screen covers the compass', async () => {
  const services = await openCompass();
  await toggleSpeech();

  await pressElement('Call 112');
  await advanceTime(20_000);

  expect(listSpokenTexts(services)).toHaveLength(1);
});

test('the current utterance stops in the background', async () => {
  const services = await openCompass();
  services.speech.result = 'pending';
  await toggleSpeech();

  await flushUpdates(() => services.lifecycle.setForeground(false));

  expect(services.speech.stopCount).toBe(1);
});

test('a missing voice is explained', async () => {
  const services = await openCompass();
  services.speech.result = 'voiceMissing';

  await toggleSpeech();

  expect(screen.getByText(/no voice for this language/)).toBeOnTheScreen();
});
