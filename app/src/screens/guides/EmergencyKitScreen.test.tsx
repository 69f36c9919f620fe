import { screen } from '@testing-library/react-native';
import {
  createTestServices,
  pressElement,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

async function openKit() {
  await pressElement('Safety guides');
  await pressElement(/^Emergency kit/);
}

async function openKitAndCheckCash() {
  const services = createTestServices();
  await renderApp(services);
  await openKit();
  await pressElement('Cash', 'checkbox');
  return services;
}

test('a checked item stays checked after a restart', async () => {
  const services = await openKitAndCheckCash();

  await restartApp(services);
  await openKit();

  expect(screen.getByRole('checkbox', { name: 'Cash' })).toBeChecked();
});

test('a second press unchecks an item', async () => {
  await openKitAndCheckCash();

  await pressElement('Cash', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Cash' })).not.toBeChecked();
});

test('the guide list shows the progress', async () => {
  await openKitAndCheckCash();

  await pressElement('Back');

  expect(screen.getByText('1 of 13 packed')).toBeOnTheScreen();
});

test('clearing unchecks every item', async () => {
  await openKitAndCheckCash();

  await pressElement('Clear all ticks');

  expect(screen.getByText('0 of 13 packed')).toBeOnTheScreen();
});

test('Undo restores the cleared items and keeps one that was checked since', async () => {
  await openKitAndCheckCash();
  await pressElement('Clear all ticks');
  await pressElement('Penknife', 'checkbox');

  await pressElement('Undo');

  expect(screen.getByText('2 of 13 packed')).toBeOnTheScreen();
});
