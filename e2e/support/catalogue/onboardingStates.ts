import { LANGUAGE_ENDONYMS } from '@farol/core';
import type { ScreenState, StepContext } from './screenState';

async function selectLanguage({
  app,
  language,
  t,
}: StepContext): Promise<void> {
  await app.pressElement(LANGUAGE_ENDONYMS[language], 'radio');
  await app.waitForText(t('onboarding.welcomeMessage'));
}

async function openLocationPage(context: StepContext): Promise<void> {
  const { app, t } = context;
  await selectLanguage(context);
  await app.pressElement(t('common.continue'));
  await app.waitForText(t('onboarding.locationTitle'));
}

async function requestLocation(context: StepContext): Promise<void> {
  await openLocationPage(context);
  await context.app.pressElement(context.t('areas.useMyLocation'));
}

export const ONBOARDING_STATES = {
  'Onboarding, language': {
    launchOptions: { isFreshInstall: true },
    runSteps: selectLanguage,
  },
  'Onboarding, location': {
    launchOptions: { isFreshInstall: true },
    runSteps: openLocationPage,
  },
  'Onboarding, area confirmation': {
    launchOptions: { isFreshInstall: true, isOnline: false },
    async runSteps(context) {
      await requestLocation(context);
      await context.app.waitForText(context.t('areas.confirm'));
    },
  },
  'Onboarding, location denied': {
    launchOptions: { isFreshInstall: true, locationPermission: 'denied' },
    async runSteps(context) {
      await requestLocation(context);
      await context.app.waitForText(context.t('areas.locateFailure.denied'));
    },
  },
  'Onboarding, notifications': {
    launchOptions: { isFreshInstall: true, isOnline: false },
    async runSteps(context) {
      const { app, t } = context;
      await requestLocation(context);
      await app.pressElement(t('areas.confirm'));
      await app.waitForText(t('onboarding.notificationTitle'));
    },
  },
} satisfies Record<string, ScreenState>;
