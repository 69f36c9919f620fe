import { addDaysToDate } from '@farol/core';
import { WEEKDAYS, type Concept } from '@farol/core/assistant';

function listDayOffsets(
  concepts: ReadonlySet<Concept>,
  today: string,
): number[] {
  const todayIndex = new Date(today).getUTCDay();
  const getOffset = (weekday: (typeof WEEKDAYS)[number]): number =>
    (WEEKDAYS.indexOf(weekday) - todayIndex + WEEKDAYS.length) %
    WEEKDAYS.length;
  // "Since Monday" names a past day.
  const offsets = concepts.has('longstanding')
    ? []
    : WEEKDAYS.filter(weekday => concepts.has(weekday)).map(getOffset);
  if (concepts.has('weekend')) {
    const sundayOffset = getOffset('sunday');
    offsets.push(Math.max(sundayOffset - 1, 0), sundayOffset);
  }
  if (concepts.has('dayAfterTomorrow')) {
    offsets.push(2);
  } else if (concepts.has('tomorrow')) {
    offsets.push(1);
  }
  return concepts.has('today') || offsets.length === 0
    ? [0, ...offsets]
    : offsets;
}

/** Lists the `YYYY-MM-DD` dates that a question names, earliest first. The default is `today`. */
export function listQuestionDates(
  concepts: ReadonlySet<Concept>,
  today: string,
): string[] {
  return [...new Set(listDayOffsets(concepts, today))]
    .map(offset => addDaysToDate(today, offset))
    .sort();
}
