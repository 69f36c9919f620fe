import type { PlaceCategory } from '@farol/core/places';
import type { ScreenState, StepContext } from './screenState';

const DISTANCE_PATTERN = /\d\sk?m, /;
const CORVO_COORDINATES = { lat: 39.68, lon: -31.11 };
const OFFSHORE_COORDINATES = { lat: 40, lon: -9.6 };

async function openCategory(
  { app, page, t }: StepContext,
  category: PlaceCategory,
): Promise<void> {
  await app.pressElement(t('tabs.Nearby'), 'tab');
  await app.pressElement(t(`places.categories.${category}`), 'radio');
  await page.getByRole('button', { name: DISTANCE_PATTERN }).first().waitFor();
}

export async function openNearestPlace(
  context: StepContext,
  category: PlaceCategory,
): Promise<void> {
  await openCategory(context, category);
  await context.app.pressElement(DISTANCE_PATTERN);
  await context.app.waitForText(context.t('places.detail.coordinates'));
}

async function openPlaceEditor(context: StepContext): Promise<void> {
  const { app, t } = context;
  await openNearestPlace(context, 'vet');
  await app.pressElement(t('common.save'));
  await app.pressElement(t('places.saved.edit'));
}

export const NEARBY_STATES = {
  'Nearby, hospitals': {
    runSteps: context => openCategory(context, 'hospital'),
  },
  'Nearby, chargers': { runSteps: context => openCategory(context, 'ev') },
  'Nearby, large map': {
    async runSteps(context) {
      await openCategory(context, 'pharmacy');
      await context.app.pressElement(context.t('places.expandMap'));
    },
  },
  'Nearby, location denied': {
    launchOptions: { locationPermission: 'denied' },
    async runSteps({ app, t }) {
      await app.pressElement(t('tabs.Nearby'), 'tab');
      await app.waitForText(t('maps.picker.instruction'));
    },
  },
  'Nearby, empty': {
    launchOptions: { coordinates: OFFSHORE_COORDINATES },
    async runSteps({ app, t }) {
      await app.pressElement(t('tabs.Nearby'), 'tab');
      await app.waitForText(t('places.nothingFoundHint'));
    },
  },
  'Nearby, not downloaded': {
    launchOptions: { isOnline: false },
    async runSteps({ app, t }) {
      await app.pressElement(t('tabs.Nearby'), 'tab');
      await app.waitForText(t('places.notDownloaded'));
    },
  },
  'Nearby, offline in the Azores': {
    launchOptions: { coordinates: CORVO_COORDINATES },
    async runSteps(context) {
      await openCategory(context, 'hospital');
      await context.app.setOnline(false);
      await context.app.waitForText(context.t('maps.unavailable'));
    },
  },
  'Place, hospital': {
    runSteps: context => openNearestPlace(context, 'hospital'),
  },
  'Place, defibrillator': {
    runSteps: context => openNearestPlace(context, 'aed'),
  },
  'Place, charger': { runSteps: context => openNearestPlace(context, 'ev') },
  'Place editor, invalid name': {
    async runSteps(context) {
      await openPlaceEditor(context);
      await context.app.enterText('');
      await context.app.waitForText(context.t('places.saved.nameRequired'));
    },
  },
  'Place editor, discard confirmation': {
    async runSteps(context) {
      const { app, t } = context;
      await openPlaceEditor(context);
      await app.enterText('Bobi');
      await app.pressElement(t('common.close'));
      await app.waitForText(t('common.discardTitle'));
    },
  },
} satisfies Record<string, ScreenState>;
