import { getTranslation } from '@farol/app/src/i18n/translation';
import { LANGUAGES } from '@farol/core';
import { getFirstAidTopic, getFirstAidVariant } from '@farol/core/firstAid';
import { expect, test } from './support/fixtures';

for (const language of LANGUAGES) {
  test(`infant choking is three taps from Home without scrolling in ${language}`, async ({
    app,
    page,
  }) => {
    const topic = getFirstAidTopic('choking', language);
    const variant = getFirstAidVariant(topic, 'infant');
    await app.launch({ language, isOnline: false });

    for (const target of [
      page.getByRole('tab', { name: getTranslation(language).tabs.FirstAid }),
      page.getByRole('button', { name: new RegExp(`^${topic.title}`) }),
      page.getByRole('radio', { name: variant.label }),
    ]) {
      await expect(target).toBeInViewport({ ratio: 1 });
      await target.click();
    }

    await expect(page.getByText(variant.steps[0]!.text)).toBeInViewport();
  });
}
