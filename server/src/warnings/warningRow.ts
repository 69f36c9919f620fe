import type { AlertLevel, Hazard, WarningAreaCode } from '@farol/core';

/** A warning as a provider states it, before the server assigns an id. Times are `Date.toISOString()` values, which compare as strings. */
export interface WarningRow {
  areaCode: WarningAreaCode;
  hazard: Hazard;
  level: AlertLevel;
  startTime: string;
  endTime: string;
  text: string;
  englishText: string | null;
  issuedAt: string | null;
}

/** What is known about a row that is not green and did not parse. */
export interface UnreadableRow {
  areaCodes: WarningAreaCode[];
  endTime: string | null;
}

/** A row of a MeteoAlarm message. */
export interface MessageRow extends WarningRow {
  messageId: string;
  /** When a later message updated or cancelled this one. */
  replacedAt: string | null;
}

/** The last successful read of one warning feed. */
export interface WarningSnapshot<Row extends WarningRow = WarningRow> {
  rows: Row[];
  unreadableRows: UnreadableRow[];
}

/** Whether the rows have the same area and hazard, and overlapping windows. Windows that only touch do not overlap. */
export function areRowsOverlapping(
  first: WarningRow,
  second: WarningRow,
): boolean {
  return (
    first.areaCode === second.areaCode &&
    first.hazard === second.hazard &&
    first.startTime < second.endTime &&
    second.startTime < first.endTime
  );
}
