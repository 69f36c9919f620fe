import { LANGUAGES } from '@farol/core';
import { getFirstAidTopic, getFirstAidVariant } from '@farol/core/firstAid';
import { fireEvent, screen } from '@testing-library/react-native';
import { openFirstAid } from '../../../test/openFirstAid';
import {
  createTestServices,
  flushUpdates,
  pressElement,
} from '../../../test/renderApp';

let services;

beforeEach(() => {
  services = createTestServices();
  services.network.setOnline(false);
});

test('acceptance 2: Burns in German has German steps, a source and a review date, offline', async () => {
  await openFirstAid(services, { language: 'de' });

  await pressElement(/^Verbrennungen/);

  expect(
    screen.getByText(
      'Kühlen Sie die Verbrennung 20 Minuten lang unter fließendem Wasser.',
    ),
  ).toBeVisible();
  expect(screen.getByText('IFRC · Nichtstaatlich')).toBeVisible();
  expect(
    screen.getByText(/^Mit den Quellen abgeglichen am \d+\. \S+ \d{4}$/),
  ).toBeVisible();
});

test.each(LANGUAGES)(
  'infant choking is three taps from Home in %s',
  async language => {
    const topic = getFirstAidTopic('choking', language);
    const { label, steps } = getFirstAidVariant(topic, 'infant');

    await openFirstAid(services, { language });
    await pressElement(new RegExp(`^${topic.title}`));
    await pressElement(label, 'radio');

    steps.forEach(step => expect(screen.getByText(step.text)).toBeVisible());
  },
);

test('infant choking leads on to infant CPR', async () => {
  await openFirstAid(services);
  await pressElement(/^Choking/);
  await pressElement('Baby', 'radio');

  await pressElement('CPR (resuscitation) · Baby');

  expect(screen.getByText(/about 4\scm/)).toBeVisible();
});

test('bites and stings shows no steps before an animal is chosen', async () => {
  await openFirstAid(services);

  await pressElement(/^Bites and stings/);

  expect(screen.getByText('Which animal?')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Guide me' })).toBeNull();
});

test('choosing an animal shows its steps', async () => {
  await openFirstAid(services);
  await pressElement(/^Bites and stings/);

  await pressElement(/^Weever fish/);

  expect(screen.getByText(/for 30 to 90 minutes/)).toBeVisible();
});

test('a topic that always needs 112 offers no health line', async () => {
  await openFirstAid(services);

  await pressElement(/^Stroke/);

  expect(screen.getByText(/^Not in this case/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /SNS 24/ })).toBeNull();
});

test('the poisoning steps dial the poison centre', async () => {
  await openFirstAid(services);
  await pressElement(/^Poisoning/);

  const [stepButton] = screen.getAllByRole('button', { name: /CIAV/ });
  await flushUpdates(() => fireEvent.press(stepButton));

  expect(services.linking.dialledNumbers).toEqual(['800250250']);
});

test('a reference shows its publisher, year and type', async () => {
  await openFirstAid(services);

  await pressElement(/^Hypothermia/);

  expect(
    screen.getByRole('button', {
      name: /^Resuscitation Council UK, .*\s2025 · Non-government$/,
    }),
  ).toBeVisible();
});

test('Speak reads the steps in order', async () => {
  const { steps } = getFirstAidTopic('burns', 'en').variants[0];
  await openFirstAid(services);
  await pressElement(/^Burns/);

  await pressElement('Speak');

  const spokenTexts = services.speech.utterances.map(({ text }) => text);
  expect(spokenTexts.slice(0, steps.length)).toEqual(
    steps.map(({ text }) => text),
  );
});

test('choosing another age stops the speech for the previous one', async () => {
  services.speech.result = 'pending';
  await openFirstAid(services);
  await pressElement(/^Choking/);
  await pressElement('Speak');

  await pressElement('Baby', 'radio');

  expect(services.speech.stopCount).toBe(1);
});
