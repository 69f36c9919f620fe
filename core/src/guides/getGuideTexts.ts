import type { Language, Localized } from '../languages';
import { de } from './content/de';
import { en } from './content/en';
import { es } from './content/es';
import { fr } from './content/fr';
import type { GuideTexts } from './content/guideTexts';
import { nl } from './content/nl';
import { pt } from './content/pt';

// With Metro's inline requires, the functions keep the other languages unloaded.
const TEXT_LOADERS: Localized<() => GuideTexts> = {
  pt: () => pt,
  en: () => en,
  nl: () => nl,
  de: () => de,
  fr: () => fr,
  es: () => es,
};

export function getGuideTexts(language: Language): GuideTexts {
  return TEXT_LOADERS[language]();
}
