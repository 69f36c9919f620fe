import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import {
  createTestServices,
  flushUpdates,
  pressElement,
  renderApp,
} from '../../../test/renderApp';

const announceMessage = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

function countOfflineAnnouncements() {
  return announceMessage.mock.calls.filter(([message]) =>
    message.startsWith('Offline'),
  ).length;
}

async function callFromThemeSheet() {
  await pressElement('Settings');
  await pressElement(/^Theme/);
  const sheet = within(screen.UNSAFE_getByType(Modal));
  await flushUpdates(() =>
    fireEvent.press(sheet.getByRole('button', { name: 'Call 112' })),
  );
}

beforeEach(() => announceMessage.mockClear());

test('only the focused screen announces its offline banner', async () => {
  const services = createTestServices();
  await renderApp(services);
  await pressElement('Map', 'tab');

  await flushUpdates(() => services.network.setOnline(false));

  expect(countOfflineAnnouncements()).toBe(1);
});

test('returning to a screen does not repeat its announcement', async () => {
  const services = createTestServices();
  await renderApp(services);
  await flushUpdates(() => services.network.setOnline(false));

  await pressElement('First aid', 'tab');
  await pressElement('Home', 'tab');

  expect(countOfflineAnnouncements()).toBe(1);
});

test('112 can be dialled while a sheet is open', async () => {
  const services = createTestServices();
  await renderApp(services);

  await callFromThemeSheet();

  expect(services.linking.dialledNumbers).toEqual(['112']);
});

test('a sheet does not cover the Emergency screen that opens above it', async () => {
  await renderApp(createTestServices());

  await callFromThemeSheet();

  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});
