import { getFirstAidTopic, type FirstAidTopicId } from '@farol/core/firstAid';
import { getSafetyGuide } from '@farol/core/guides';
import type { ScreenState, StepContext } from './screenState';

async function openTopic(
  { app, language, t }: StepContext,
  topicId: FirstAidTopicId,
): Promise<void> {
  await app.pressElement(t('tabs.FirstAid'), 'tab');
  await app.pressButtonContaining(getFirstAidTopic(topicId, language).summary);
}

async function openGuides({ app, t }: StepContext): Promise<void> {
  await app.pressElement(t('home.tools.SafetyGuides'));
  await app.waitForText(t('guides.offlineHint'));
}

export const ADVICE_STATES = {
  'First aid': {
    async runSteps({ app, t }) {
      await app.pressElement(t('tabs.FirstAid'), 'tab');
      await app.waitForText(t('firstAid.phoneAdvice'));
    },
  },
  'First aid, no match': {
    async runSteps({ app, t }) {
      await app.pressElement(t('tabs.FirstAid'), 'tab');
      await app.enterText('zzzz');
      await app.waitForText(t('firstAid.noMatch'));
    },
  },
  'First aid topic': {
    async runSteps(context) {
      await openTopic(context, 'choking');
      await context.app.waitForText(context.t('firstAid.guideMe'));
    },
  },
  'First aid topic, choice of animal': {
    async runSteps(context) {
      await openTopic(context, 'bitesAndStings');
      await context.app.waitForText(context.t('firstAid.selectAnimal'));
    },
  },
  'Guided first aid': {
    async runSteps(context) {
      const { app, t } = context;
      await openTopic(context, 'allergicReaction');
      await app.pressElement(t('firstAid.guideMe'));
      await app.waitForText(t('firstAid.repeat'));
    },
  },
  'Guided first aid, metronome': {
    async runSteps(context) {
      const { app, t } = context;
      await openTopic(context, 'cpr');
      await app.pressElement(t('firstAid.metronome.start'));
      await app.waitForText(t('firstAid.metronome.mode.withBreaths'));
    },
  },
  'Safety guides': { runSteps: openGuides },
  'Safety guide': {
    async runSteps(context) {
      const { app, language, t } = context;
      await openGuides(context);
      await app.pressButtonContaining(getSafetyGuide('fire', language).summary);
      await app.waitForText(t('guides.topActions'));
    },
  },
  'Emergency kit': {
    async runSteps(context) {
      const { app, page, t } = context;
      await openGuides(context);
      await app.pressButtonContaining(t('guides.kit.title'));
      await page.getByRole('checkbox').first().click();
      await app.waitForText(t('guides.kit.clear'));
    },
  },
} satisfies Record<string, ScreenState>;
