import type { Language, Localized } from '../languages';
import { de } from './content/de';
import { en } from './content/en';
import { es } from './content/es';
import { fr } from './content/fr';
import { nl } from './content/nl';
import { pt } from './content/pt';

/** English defines the keys. Each `keywords` value is a comma-separated list of search phrases. */
export type FirstAidText = typeof en;
export type SentenceId = keyof FirstAidText['sentences'];

// Metro's inline requires evaluate a module at its first use, so the functions keep the other languages unloaded.
const TEXT_LOADERS: Localized<() => FirstAidText> = {
  pt: () => pt,
  en: () => en,
  nl: () => nl,
  de: () => de,
  fr: () => fr,
  es: () => es,
};

export function getFirstAidText(language: Language): FirstAidText {
  return TEXT_LOADERS[language]();
}
