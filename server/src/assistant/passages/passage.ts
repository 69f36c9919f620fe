import {
  formatDay,
  getAbsoluteTimeOptions,
  getLocalDateTime,
  isOutdated,
  type Area,
  type Language,
  type SourceId,
} from '@farol/core';
import type { Concept } from '@farol/core/assistant';
import type { ChatLink } from '@farol/core/chat';
import type { Reference } from '@farol/core/references';
import { ANSWER_TEXTS } from '../answerTexts';
import type { HazardData } from '../hazardData';
import { listQuestionDates } from '../listQuestionDates';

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

export function getOutdatedCaveat(
  { language, now }: RetrievalContext,
  fetchedAt: string,
): string | undefined {
  return isOutdated(fetchedAt, now)
    ? ANSWER_TEXTS[language].outdated
    : undefined;
}

/** Lists the `YYYY-MM-DD` dates in `area` that the question is about, earliest first. */
export function listAreaDates(
  { concepts, now }: RetrievalContext,
  area: Area,
): string[] {
  return listQuestionDates(concepts, getLocalDateTime(now, area.timeZone).date);
}

/** An answer stays in the history, so it names a day by its date, never as "today". */
export function formatDate(
  date: string,
  area: Area,
  language: Language,
): string {
  return formatDay(date, getAbsoluteTimeOptions(language, area.timeZone));
}
