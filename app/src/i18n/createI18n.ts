// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { LOCALE_TAGS, type Language } from '@farol/core';
import { createInstance, type i18n as I18n } from 'i18next';
import type { SettingsStore } from '../stores/settingsStore';
import { getTranslation } from './translation';

/** Creates an i18next instance that follows the language setting and holds only the languages used so far. */
export async function createI18n(settingsStore: SettingsStore): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    resources: {},
    fallbackLng: false,
    interpolation: { escapeValue: false },
  });

  function applyLanguage(language: Language): Promise<unknown> {
    i18n.addResourceBundle(
      LOCALE_TAGS[language],
      'translation',
      getTranslation(language),
    );
    return i18n.changeLanguage(LOCALE_TAGS[language]);
  }

  await applyLanguage(settingsStore.getState().language);
  settingsStore.subscribe(({ language }, previousSettings) => {
    if (language !== previousSettings.language) {
      applyLanguage(language);
    }
  });
  return i18n;
}
