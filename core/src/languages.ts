import { z } from 'zod';

export const LANGUAGES = ['pt', 'en', 'nl', 'de', 'fr', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** One value for each supported language. */
export type Localized<Value = string> = Record<Language, Value>;

export const LOCALE_TAGS: Localized = {
  pt: 'pt-PT',
  en: 'en-GB',
  nl: 'nl-NL',
  de: 'de-DE',
  fr: 'fr-FR',
  es: 'es-ES',
};

export const LANGUAGE_ENDONYMS: Localized = {
  pt: 'Português',
  en: 'English',
  nl: 'Nederlands',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
};

/** Returns the language of a tag such as `de-AT` or `pt_BR`, or English if it is unsupported. */
export function matchLanguage(localeTag: string): Language {
  const [primarySubtag] = localeTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language === primarySubtag) ?? 'en';
}
