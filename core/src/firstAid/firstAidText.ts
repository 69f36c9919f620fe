import type { Language, Localized } from '../languages';
import { en } from './content/en';

/** English defines the keys. Each `keywords` value is a comma-separated list of search phrases. */
export type FirstAidText = typeof en;
export type SentenceId = keyof FirstAidText['sentences'];

// Metro's inline requires evaluate a module at its first use, so the functions keep the other languages unloaded.
const TEXT_LOADERS: Partial<Localized<() => FirstAidText>> = {
  en: () => en,
};

export function getFirstAidText(language: Language): FirstAidText {
  return TEXT_LOADERS[language]?.() ?? en;
}
