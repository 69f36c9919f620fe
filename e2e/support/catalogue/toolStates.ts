import type { FakeHeading } from '@farol/app/test/fakes/fakeHeading';
import { openRainWarning } from './homeStates';
import { openNearestPlace } from './nearbyStates';
import type { ScreenState, StepContext } from './screenState';

async function openCompass(
  { app, page, t }: StepContext,
  magnetometerState: FakeHeading['magnetometerState'],
): Promise<void> {
  await page.evaluate(state => {
    window.previewServices.heading.magnetometerState = state;
  }, magnetometerState);
  await app.pressElement(t('home.tools.Compass'));
}

export const TOOL_STATES = {
  Emergency: {
    async runSteps({ app, t }) {
      await app.pressElement(t('common.call112'));
      await app.waitForText('Coimbra ·');
    },
  },
  'Emergency, no position and a failed call': {
    launchOptions: { locationPermission: 'blocked' },
    async runSteps({ app, page, t }) {
      await page.evaluate(() => {
        window.previewServices.linking.canDial = false;
      });
      await app.pressElement(t('common.call112'));
      await app.waitForText(t('common.dialFailed', { phoneNumber: '112' }));
    },
  },
  Assistant: {
    async runSteps({ app, t }) {
      await app.pressElement(t('home.tools.Assistant'));
      await app.waitForText(t('assistant.welcomeTitle'));
    },
  },
  'Assistant, answer': {
    async runSteps(context) {
      const { app, t } = context;
      await openRainWarning(context);
      await app.pressElement(t('assistant.explain'));
      await app.pressElement(t('assistant.suggestions.advice'));
      await app.waitForText('ANEPC ·');
    },
  },
  'Assistant, failed': {
    launchOptions: { isOnline: false },
    async runSteps({ app, t }) {
      await app.pressElement(t('home.tools.Assistant'));
      await app.pressElement(t('assistant.suggestions.warnings'));
      await app.waitForText(t('assistant.failed'));
    },
  },
  'Compass, destination': {
    async runSteps(context) {
      const { app, t } = context;
      await openNearestPlace(context, 'hospital');
      await app.pressElement(t('places.detail.compass'));
      await app.waitForText(t('compass.footnote'));
      await context.page
        .getByText(t('compass.findingNorth'))
        .waitFor({ state: 'detached' });
    },
  },
  'Compass, disturbed': {
    async runSteps(context) {
      await openCompass(context, 'disturbed');
      await context.app.waitForText(context.t('compass.hint.calibrate.title'));
    },
  },
  'Compass, unavailable': {
    async runSteps(context) {
      await openCompass(context, 'absent');
      await context.app.waitForText(context.t('compass.unavailable'));
    },
  },
  'Compass, destination sheet': {
    async runSteps(context) {
      const { app, t } = context;
      await openCompass(context, 'calibrated');
      await app.pressButtonContaining(t('compass.chooseDestination'));
      await app.waitForText(t('compass.noSavedPlaces'));
    },
  },
} satisfies Record<string, ScreenState>;
