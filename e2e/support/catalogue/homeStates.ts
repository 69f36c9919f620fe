import { formatWarningTitle } from '@farol/core';
import type { NotificationPress } from '@farol/app/src/services/notifications/notificationService';
import type { ScreenState, StepContext } from './screenState';

/** The parish of the wildfire scenario's fire near Coimbra. */
const FIRE_PARISH_NAME = 'Ceira';

async function waitForHomeData({ app, page, t }: StepContext): Promise<void> {
  await app.waitForText(t('home.tools.title'));
  for (const loadingText of [
    t('warnings.loading'),
    t('wildfire.fires.loading'),
    t('wildfire.risk.loading'),
    t('weather.loading'),
  ]) {
    await page.getByText(loadingText).waitFor({ state: 'detached' });
  }
}

export async function openRainWarning({
  app,
  language,
  t,
}: StepContext): Promise<void> {
  await app.pressButtonContaining(
    formatWarningTitle({ level: 'orange', hazard: 'rain' }, language),
  );
  await app.waitForText(t('guides.openGuide'));
}

async function pressNotificationOfUnknownItem(
  { app, page, t }: StepContext,
  type: NotificationPress['type'],
): Promise<void> {
  await app.waitForText(t('home.tools.title'));
  await page.evaluate(
    press => window.previewServices.notifications.pressNotification(press),
    { id: '1', type, itemId: 'unknown' },
  );
}

export const HOME_STATES = {
  'Home, storm': { runSteps: waitForHomeData },
  'Home, wildfire': {
    controls: { scenario: 'wildfire' },
    runSteps: waitForHomeData,
  },
  'Home, no warnings in the Azores': {
    controls: { scenario: 'calm' },
    launchOptions: { municipalityCode: '4802' },
    runSteps: waitForHomeData,
  },
  'Home, loading': {
    controls: { apiFault: 'delay' },
    runSteps: ({ app, t }) => app.waitForText(t('warnings.loading')),
  },
  'Home, unavailable': {
    controls: { apiFault: 'unavailable' },
    runSteps: waitForHomeData,
  },
  'Home, offline': {
    async runSteps(context) {
      const { app, t } = context;
      await waitForHomeData(context);
      await app.setOnline(false);
      await app.waitForText(t('common.offlineDataFrom', { time: '' }));
    },
  },
  'Area picker': {
    async runSteps({ app, t }) {
      await app.pressButtonContaining(t('areas.changeArea'));
      await app.pressElement('Aveiro');
      await app.waitForText(t('areas.allDistricts'));
    },
  },
  'Area picker, no match': {
    async runSteps({ app, t }) {
      await app.pressButtonContaining(t('areas.changeArea'));
      await app.enterText('zzzz');
      await app.waitForText(t('areas.noMatch'));
    },
  },
  Warning: { runSteps: openRainWarning },
  'Warning, ended': {
    async runSteps(context) {
      await pressNotificationOfUnknownItem(context, 'warning');
      await context.app.waitForText(context.t('alertDetail.ended'));
    },
  },
  Incident: {
    controls: { scenario: 'wildfire' },
    async runSteps({ app, t }) {
      await app.pressButtonContaining(FIRE_PARISH_NAME);
      await app.waitForText(t('wildfire.incident.pointHint'));
    },
  },
  'Incident, unavailable': {
    launchOptions: { isOnline: false },
    async runSteps(context) {
      await pressNotificationOfUnknownItem(context, 'wildfire');
      await context.app.waitForText(context.t('wildfire.incident.unavailable'));
    },
  },
  'Fire rules': {
    controls: { scenario: 'wildfire' },
    async runSteps({ app, t }) {
      await app.pressButtonContaining(t('wildfire.risk.showRules'));
      await app.waitForText(t('fireRules.currentRules'));
    },
  },
} satisfies Record<string, ScreenState>;
