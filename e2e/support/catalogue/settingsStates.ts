import type { ScreenState, StepContext } from './screenState';

async function openSettings({ app, t }: StepContext): Promise<void> {
  await app.pressElement(t('settings.title'));
  await app.waitForText(t('settings.about'));
}

async function openSetting(
  context: StepContext,
  rowText: string,
): Promise<void> {
  await openSettings(context);
  await context.app.pressButtonContaining(rowText);
}

export const SETTINGS_STATES = {
  Settings: { runSteps: openSettings },
  'Settings, language sheet': {
    async runSteps(context) {
      await openSetting(context, context.t('settings.language'));
      await context.page.getByRole('radiogroup').waitFor();
    },
  },
  'Settings, theme sheet': {
    async runSteps(context) {
      await openSetting(context, context.t('settings.theme'));
      await context.app.waitForText(context.t('settings.themeModes.dark'));
    },
  },
  'Settings, speech rate sheet without a voice': {
    async runSteps(context) {
      const { app, page, t } = context;
      await openSetting(context, t('settings.speechRate'));
      await page.evaluate(() => {
        window.previewServices.speech.result = 'voiceMissing';
      });
      await app.pressElement(t('settings.speechRates.fast'), 'radio');
      await app.waitForText(t('common.speechFailure.voiceMissing'));
    },
  },
  'Settings, quiet hours sheet': {
    async runSteps(context) {
      const { app, page, t } = context;
      await openSettings(context);
      await page
        .getByRole('switch', { name: t('notifications.quietHours.title') })
        .click();
      await app.pressButtonContaining('22:00');
      await app.waitForText(t('common.save'));
    },
  },
  'Settings, reset confirmation': {
    async runSteps(context) {
      await openSetting(context, context.t('notifications.reset.title'));
      await context.app.waitForText(
        context.t('notifications.reset.confirmation'),
      );
    },
  },
  Privacy: {
    async runSteps(context) {
      await openSetting(context, context.t('notifications.privacy.hint'));
      await context.app.waitForText(
        context.t('notifications.privacy.server.text'),
      );
    },
  },
  Sources: {
    async runSteps(context) {
      await openSetting(context, context.t('settings.sourcesHint'));
      await context.app.waitForText(context.t('sources.introduction'));
    },
  },
  'Crash screen': {
    async runSteps({ app, page, t }) {
      await app.waitForText(t('warnings.active'));
      await page.evaluate(() => {
        window.previewServices.device.getDetails = () => {
          throw new Error('simulated render failure');
        };
      });
      await app.pressElement(t('settings.title'));
      await app.waitForText(t('common.crashTitle'));
    },
  },
} satisfies Record<string, ScreenState>;
