import {
  addDaysToDate,
  getLocalDateTime,
  type Area,
  type AreaTimeZone,
  type Language,
  type SourceId,
  type TimeFormatOptions,
} from '@farol/core';
import type { Concept } from '@farol/core/assistant';
import type { ChatLink } from '@farol/core/chat';
import type { Reference } from '@farol/core/references';
import type { HazardData } from '../hazardData';

/** A piece of sourced text in the app language, complete enough to be shown as it is. */
export interface Passage {
  /** For example `topic:burns` or `warnings:Coimbra`. */
  id: string;
  text: string;
  sourceIds: SourceId[];
  references?: Reference[];
  /** Absent for bundled content. */
  fetchedAt?: string | null;
  /** Appended to the answer outside the model, which could otherwise omit it. */
  caveat?: string;
  link?: ChatLink;
}

export interface RetrievalContext {
  question: string;
  questionLanguage: Language;
  concepts: ReadonlySet<Concept>;
  /** The app language. */
  language: Language;
  hazardData: HazardData;
  now: Date;
}

export function formatList(heading: string, items: string[]): string {
  return [heading, ...items.map(item => `• ${item}`)].join('\n');
}

/** An answer stays in the history, so it names days by their date, never as "today". */
export function getTimeFormatOptions(
  language: Language,
  timeZone: AreaTimeZone,
): TimeFormatOptions {
  return { language, timeZone, now: null, deviceTimeZone: null };
}

/** Returns the `YYYY-MM-DD` date in `area` that the question is about. */
export function getQuestionDate(
  { concepts, now }: RetrievalContext,
  area: Area,
): string {
  return addDaysToDate(
    getLocalDateTime(now, area.timeZone).date,
    concepts.has('tomorrow') ? 1 : 0,
  );
}
