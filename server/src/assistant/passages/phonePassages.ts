import type { Area, Language } from '@farol/core';
import {
  listHealthLines,
  POISON_CENTRE_LINE,
  type PhoneLine,
} from '@farol/core/phoneNumbers';
import { ANSWER_TEXTS } from '../answerTexts';
import type { Passage } from './passage';

export function formatPhoneLine({ name, displayNumber }: PhoneLine): string {
  return `${name} (${displayNumber})`;
}

/** Without an `area`, it lists the lines of every region. */
export function createHealthLinePassage(
  area: Area | null,
  language: Language,
): Passage {
  const healthLines = listHealthLines(area?.region ?? null);
  return {
    id: 'healthLine',
    text: ANSWER_TEXTS[language].healthLine(
      healthLines.map(formatPhoneLine).join(' / '),
    ),
    sourceIds: ['sns'],
  };
}

export function createPhoneNumbersPassage(
  area: Area | null,
  language: Language,
): Passage {
  const texts = ANSWER_TEXTS[language];
  return {
    id: 'phoneNumbers',
    text: [
      texts.emergencyNumber,
      createHealthLinePassage(area, language).text,
      texts.poisonCentre(formatPhoneLine(POISON_CENTRE_LINE)),
    ].join('\n\n'),
    sourceIds: ['inem', 'sns'],
  };
}

export function createEmergencyCallPassage(text: string): Passage {
  return { id: 'phoneNumbers', text, sourceIds: ['inem'] };
}
