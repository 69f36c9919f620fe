import { DAY_MS } from '@farol/core';
import { buildPlace } from '@farol/core/test';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createPlaceServices,
  openNearby,
  servePlaces,
} from '../../../test/placeScenarios';
import {
  flushUpdates,
  pressElement,
  restartApp,
} from '../../../test/renderApp';
import { deleteCachedResponses } from '../../api/responseCache';

async function saveHospital() {
  const services = createPlaceServices([
    buildPlace({
      category: 'hospital',
      name: 'Central',
      phone: '+351 239 000 001',
    }),
  ]);
  await openNearby(services);
  await pressElement(/^Central, /);
  await pressElement('Save');
  await pressElement('Back');
  await pressElement('Saved', 'tab');
  return services;
}

async function restartOnSavedTab(services) {
  await restartApp(services);
  await pressElement('Saved', 'tab');
}

async function editField(label, text) {
  await pressElement('Edit Central');
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('acceptance 8: an added place persists after a restart', async () => {
  const services = await saveHospital();

  await restartOnSavedTab(services);

  expect(screen.getByText('Central')).toBeOnTheScreen();
});

test('acceptance 8: a new name persists after a restart', async () => {
  const services = await saveHospital();
  await editField('Name', '  My hospital ');
  await pressElement('Save');

  await restartOnSavedTab(services);

  expect(
    screen.getByRole('button', { name: 'My hospital, Hospital' }),
  ).toBeOnTheScreen();
});

test('acceptance 8: a deletion persists after a restart', async () => {
  const services = await saveHospital();
  await pressElement('Edit Central');
  await pressElement('Delete');

  await restartOnSavedTab(services);

  expect(screen.getByText('No saved places')).toBeOnTheScreen();
});

test('"Undo" restores a deleted place with its note', async () => {
  await saveHospital();
  await editField('Note', 'Side entrance');
  await pressElement('Save');
  await pressElement('Edit Central');
  await pressElement('Delete');

  await pressElement('Undo');

  expect(
    screen.getByRole('button', { name: 'Central, Side entrance' }),
  ).toBeOnTheScreen();
});

test.each([
  ['Name', 'Enter a name.', '   '],
  ['Note', 'Use at most 200 characters. This has 201.', 'x'.repeat(201)],
])(
  'an invalid %s is refused with "%s"',
  async (label, expectedMessage, text) => {
    await saveHospital();

    await editField(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  },
);

test('typed text is kept when the user declines to discard it', async () => {
  await saveHospital();
  await editField('Note', 'Side entrance');
  await pressElement('Close');

  await pressElement('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Side entrance');
});

test('a saved place keeps its details and source without the cache', async () => {
  const services = await saveHospital();
  await flushUpdates(() => services.network.setOnline(false));
  await deleteCachedResponses(services.storage);
  await restartOnSavedTab(services);

  await pressElement('Central, Hospital');

  expect(screen.getByText('+351 239 000 001')).toBeOnTheScreen();
  expect(screen.getByText('OpenStreetMap · Non-government')).toBeOnTheScreen();
});

test('a saved place that the provider removed opens with a warning', async () => {
  const services = await saveHospital();
  services.clock.advanceTime(DAY_MS);
  servePlaces(services, []);
  await restartOnSavedTab(services);

  await pressElement('Central, Hospital');

  expect(screen.getByText(/^The source no longer lists/)).toBeOnTheScreen();
});
