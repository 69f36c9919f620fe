import { fireEvent, screen, within } from '@testing-library/react-native';
import { openFirstAid } from '../../../test/openFirstAid';
import {
  createTestServices,
  flushUpdates,
  launchApp,
  pressElement,
} from '../../../test/renderApp';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function enterQuery(query) {
  await flushUpdates(() =>
    fireEvent.changeText(screen.getByLabelText('Symptom or injury'), query),
  );
}

test('a red-flag topic has a "Call 112" badge', async () => {
  await openFirstAid(services);

  const card = screen.getByRole('button', { name: /^Stroke/ });

  expect(within(card).getByText('Call 112')).toBeVisible();
});

test('another topic has no badge', async () => {
  await openFirstAid(services);

  const card = screen.getByRole('button', { name: /^Bites and stings/ });

  expect(within(card).queryByText('Call 112')).toBeNull();
});

test('a search hides the topics that do not match', async () => {
  await openFirstAid(services);

  await enterQuery('scald');

  expect(screen.getByText('Burns')).toBeVisible();
  expect(screen.queryByText('Stroke')).toBeNull();
});

test('a search result opens the variant that the query names', async () => {
  await openFirstAid(services);
  await enterQuery('baby choking');

  await pressElement(/^Choking\. Call 112\. Baby/);

  expect(screen.getByRole('radio', { name: 'Baby' })).toBeChecked();
});

test('a search without results says what to do next', async () => {
  await openFirstAid(services);

  await enterQuery('xyzzy');

  expect(screen.getByText(/If a life may be at risk, call 112/)).toBeVisible();
});

test.each([
  ['the mainland', '0603', '808242424'],
  ['the Azores', '4203', '808246024'],
])(
  'the health line button dials the number for %s',
  async (_region, municipalityCode, expectedNumber) => {
    await openFirstAid(services, { municipalityCode });

    await pressElement(/Health advice/);

    expect(services.linking.dialledNumbers).toEqual([expectedNumber]);
  },
);

test('a topic can be opened before onboarding is complete', async () => {
  await launchApp(services);
  await pressElement('Call 112');
  await pressElement(/^First aid/);

  await pressElement(/^Burns/);

  expect(screen.getByText(/running water for 20 minutes/)).toBeVisible();
});
