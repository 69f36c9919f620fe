import { openNearestPlace } from './nearbyStates';
import type { ScreenState, StepContext } from './screenState';

const CURRENT_AREA = { name: 'Coimbra' };

async function openSavedTab({ app, t }: StepContext): Promise<void> {
  await app.pressElement(t('tabs.Saved'), 'tab');
  await app.waitForText(t('saved.emptyTitle'));
}

async function watchCurrentArea(context: StepContext): Promise<void> {
  const { app, t } = context;
  await openSavedTab(context);
  await app.pressElement(t('saved.watchArea', CURRENT_AREA));
  await app.waitForText(t('saved.notify'));
}

async function openAreaEditor(context: StepContext): Promise<void> {
  const { app, t } = context;
  await watchCurrentArea(context);
  await app.pressElement(t('saved.editArea', CURRENT_AREA));
  await app.waitForText(t('saved.deleteArea'));
}

async function openFirePointSheet(context: StepContext): Promise<void> {
  const { app, t } = context;
  await openAreaEditor(context);
  await app.pressElement(t('saved.fire.radius', { radiusKm: 5 }), 'radio');
  await app.waitForText(t('saved.fire.pointNote'));
}

export const SAVED_STATES = {
  'Saved, empty': { runSteps: openSavedTab },
  'Saved, an area and a place': {
    async runSteps(context) {
      const { app, t } = context;
      await openNearestPlace(context, 'hospital');
      await app.pressElement(t('common.save'));
      await app.pressElement(t('common.back'));
      await watchCurrentArea(context);
    },
  },
  'Saved, offline': {
    launchOptions: { isOnline: false },
    async runSteps(context) {
      await watchCurrentArea(context);
      await context.app.waitForText(context.t('saved.notSynchronized'));
    },
  },
  'Add an area': {
    async runSteps(context) {
      const { app, t } = context;
      await openSavedTab(context);
      await app.pressElement(t('saved.chooseAnotherArea'));
      await app.waitForText(t('saved.addArea'));
    },
  },
  'Watched area': {
    async runSteps(context) {
      const { app, t } = context;
      await watchCurrentArea(context);
      await app.pressElement(/^Coimbra, /);
      await app.waitForText(t('warnings.active'));
    },
  },
  'Watched area editor': { runSteps: openAreaEditor },
  'Watched area editor, name sheet': {
    async runSteps(context) {
      const { app, t } = context;
      await openAreaEditor(context);
      await app.pressElement(`${t('saved.name')}, Coimbra`);
      await app.waitForText(t('saved.nameHint'));
    },
  },
  'Fire point sheet': { runSteps: openFirePointSheet },
  'Fire point map': {
    async runSteps(context) {
      const { app, t } = context;
      await openFirePointSheet(context);
      await app.pressElement(t('saved.fire.chooseOnMap'));
      await app.waitForText(t('maps.picker.instruction'));
    },
  },
} satisfies Record<string, ScreenState>;
