import type { Language, Localized } from '@farol/core';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { nl } from './nl';
import { pt } from './pt';

/** English defines the keys. */
export type Translation = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

// Metro's inline requires evaluate a module at its first use, so the functions keep the other languages unloaded.
const TRANSLATION_LOADERS: Localized<() => Translation> = {
  pt: () => pt,
  en: () => en,
  nl: () => nl,
  de: () => de,
  fr: () => fr,
  es: () => es,
};

export function getTranslation(language: Language): Translation {
  return TRANSLATION_LOADERS[language]();
}
