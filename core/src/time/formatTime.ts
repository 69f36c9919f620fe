import { LOCALE_TAGS, type Language, type Localized } from '../languages';
import { DAY_MS } from './durations';
import { getDateTimeFormatter } from './getDateTimeFormatter';
import { getLocalDateTime } from './localTime';

export type AreaTimeZone =
  | 'Europe/Lisbon'
  | 'Atlantic/Madeira'
  | 'Atlantic/Azores';

export interface TimeFormatOptions {
  language: Language;
  /** Null for text that is read later, such as a notification: every day is then named by its date. */
  now: Date | null;
  /** Zone of the area that the time refers to. Times are always shown in this zone. */
  timeZone: AreaTimeZone;
  /** Zone of the reader's phone. `timeZone` is labelled if this differs or is null. */
  deviceTimeZone: string | null;
}

/** For text that can be read on another day and in any zone: it names both the date and the zone. */
export function getAbsoluteTimeOptions(
  language: Language,
  timeZone: AreaTimeZone,
): TimeFormatOptions {
  return { language, timeZone, now: null, deviceTimeZone: null };
}

const RELATIVE_DAY_NAMES: Localized<
  [yesterday: string, today: string, tomorrow: string]
> = {
  pt: ['ontem', 'hoje', 'amanhã'],
  en: ['yesterday', 'today', 'tomorrow'],
  nl: ['gisteren', 'vandaag', 'morgen'],
  de: ['gestern', 'heute', 'morgen'],
  fr: ['hier', 'aujourd’hui', 'demain'],
  es: ['ayer', 'hoy', 'mañana'],
};

const TIME_ZONE_LABELS: Record<AreaTimeZone, Localized> = {
  'Europe/Lisbon': {
    pt: 'hora de Lisboa',
    en: 'Lisbon time',
    nl: 'tijd in Lissabon',
    de: 'Ortszeit Lissabon',
    fr: 'heure de Lisbonne',
    es: 'hora de Lisboa',
  },
  'Atlantic/Madeira': {
    pt: 'hora da Madeira',
    en: 'Madeira time',
    nl: 'tijd op Madeira',
    de: 'Ortszeit Madeira',
    fr: 'heure de Madère',
    es: 'hora de Madeira',
  },
  'Atlantic/Azores': {
    pt: 'hora dos Açores',
    en: 'Azores time',
    nl: 'tijd op de Azoren',
    de: 'Ortszeit Azoren',
    fr: 'heure des Açores',
    es: 'hora de las Azores',
  },
};

/** Names a `YYYY-MM-DD` date as "yesterday", "today", "tomorrow" or "Sat 21 Nov". */
export function formatDay(
  date: string,
  { language, now, timeZone }: TimeFormatOptions,
): string {
  const getDayOffset = (today: Date): number =>
    (Date.parse(date) - Date.parse(getLocalDateTime(today, timeZone).date)) /
    DAY_MS;
  return (
    (now && RELATIVE_DAY_NAMES[language][getDayOffset(now) + 1]) ??
    formatCalendarDate(date, language, {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
    })
  );
}

/** Formats a `YYYY-MM-DD` date, by default as "21 November 2026". */
export function formatCalendarDate(
  date: string,
  language: Language,
  fields: Intl.DateTimeFormatOptions = {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  },
): string {
  return getDateTimeFormatter(LOCALE_TAGS[language], {
    ...fields,
    timeZone: 'UTC',
  }).format(new Date(date));
}

function formatDayAndTime(instant: string, options: TimeFormatOptions): string {
  const { date, time } = getLocalDateTime(instant, options.timeZone);
  const isToday =
    options.now !== null &&
    date === getLocalDateTime(options.now, options.timeZone).date;
  return isToday ? time : `${formatDay(date, options)} ${time}`;
}

function formatTimeZoneSuffix(
  instant: string,
  { language, timeZone, deviceTimeZone }: TimeFormatOptions,
): string {
  const hasSameOffset =
    deviceTimeZone !== null &&
    getLocalDateTime(instant, timeZone).time ===
      getLocalDateTime(instant, deviceTimeZone).time;
  return hasSameOffset ? '' : ` (${TIME_ZONE_LABELS[timeZone][language]})`;
}

/** Formats as "14:05", "tomorrow 06:00" or "14:05 (Azores time)". */
export function formatTime(
  instant: string,
  options: TimeFormatOptions,
): string {
  return (
    formatDayAndTime(instant, options) + formatTimeZoneSuffix(instant, options)
  );
}

/** Formats as "today 09:00–18:00" or "today 21:00 – tomorrow 06:00". */
export function formatTimeRange(
  startTime: string,
  endTime: string,
  options: TimeFormatOptions,
): string {
  const start = getLocalDateTime(startTime, options.timeZone);
  const end = getLocalDateTime(endTime, options.timeZone);
  const startText = `${formatDay(start.date, options)} ${start.time}`;
  const endText =
    start.date === end.date
      ? `–${end.time}`
      : ` – ${formatDay(end.date, options)} ${end.time}`;
  return startText + endText + formatTimeZoneSuffix(endTime, options);
}
