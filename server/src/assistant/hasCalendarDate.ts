import {
  LANGUAGES,
  normalizeText,
  type Language,
  type Localized,
} from '@farol/core';

const MONTH_COUNT = 12;

function listMonthNames(language: Language): string[] {
  const formatter = new Intl.DateTimeFormat(language, { month: 'long' });
  return Array.from({ length: MONTH_COUNT }, (_value, monthIndex) =>
    normalizeText(formatter.format(new Date(2000, monthIndex))),
  );
}

const MONTH_SUBPATTERN = `(${LANGUAGES.flatMap(listMonthNames).join('|')})`;
const DAY_SUBPATTERN = '\\d{1,2}(st|nd|rd|th|er)?';
/** "15 de agosto" and "August 15th". */
const WRITTEN_DATE_PATTERN = new RegExp(
  `\\b(${DAY_SUBPATTERN} (de |of )?${MONTH_SUBPATTERN}|${MONTH_SUBPATTERN} ${DAY_SUBPATTERN})\\b`,
);
/** "15/8", "15-08" and "15.8.", but not the decimal "4.5" or the range "2-3". */
const NUMERIC_DATE_PATTERN = /\b\d{1,2}(\/\d{1,2}\b|-[01]\d\b|\.\d{1,2}\.)/;
/** "In three days", "next week" and "on the 15th". */
const RELATIVE_DATE_PATTERNS: Localized<RegExp> = {
  pt: /\b((daqui a|dentro de) \w+ (dias|semanas?)|proxim[ao] (semana|mes)|(semana|mes) que vem|para a semana|dia \d{1,2})\b/,
  en: /\b(in \w+ (days|weeks?)|next (week|month)|on the \d{1,2}(st|nd|rd|th)(?! floor))\b/,
  nl: /\b(over \w+ (dagen|week|weken)|volgende (week|maand))\b/,
  de: /\b(in \w+ (tagen|wochen?)|nae?chsten? (woche|monat))\b/,
  fr: /\b(dans \w+ (jours|semaines?)|semaine prochaine|mois prochain)\b/,
  es: /\b((en|dentro de) \w+ (dias|semanas?)|proxim[ao] (semana|mes)|(semana|mes) que viene|dia \d{1,2})\b/,
};

/** True if `text` names a date in a form that `listQuestionDates` does not resolve. */
export function hasCalendarDate(text: string): boolean {
  const normalizedText = normalizeText(text);
  return (
    NUMERIC_DATE_PATTERN.test(text) ||
    [WRITTEN_DATE_PATTERN, ...Object.values(RELATIVE_DATE_PATTERNS)].some(
      pattern => pattern.test(normalizedText),
    )
  );
}
