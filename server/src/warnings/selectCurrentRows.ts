import { getAgeMs, HOUR_MS, type WarningAreaCode } from '@farol/core';
import {
  areRowsOverlapping,
  type MessageRow,
  type WarningRow,
  type WarningSnapshot,
} from './warningRow';

/** How long IPMA's file can still contain a warning that MeteoAlarm has replaced. */
const IPMA_MAX_LAG_MS = 3 * HOUR_MS;

export type Fetched<Value> = Value & { fetchedAt: string };

export interface WarningSnapshots {
  ipma: Fetched<WarningSnapshot> | null;
  meteoAlarm: Fetched<WarningSnapshot<MessageRow>> | null;
}

function listRows<Row extends WarningRow>(
  snapshot: Fetched<WarningSnapshot<Row>> | null,
): Fetched<Row>[] {
  return (
    snapshot?.rows.map(row => ({ ...row, fetchedAt: snapshot.fetchedAt })) ?? []
  );
}

function removeDuplicateRows<Row extends WarningRow>(rows: Row[]): Row[] {
  const rowsByKey = new Map(
    rows.map(row => [
      [
        row.areaCode,
        row.hazard,
        row.level,
        row.startTime,
        row.endTime,
        row.text,
      ].join(),
      row,
    ]),
  );
  return [...rowsByKey.values()];
}

/** Returns MeteoAlarm's live rows, plus the IPMA rows that MeteoAlarm neither has nor has recently replaced. */
export function selectCurrentRows(
  { ipma, meteoAlarm }: WarningSnapshots,
  now: Date,
): Fetched<WarningRow>[] {
  const isUnexpired = (row: WarningRow): boolean =>
    row.endTime > now.toISOString();
  const messageRows = listRows(meteoAlarm);
  const liveRows = messageRows.filter(
    row => row.replacedAt === null && isUnexpired(row),
  );

  const ipmaOnlyRows = listRows(ipma)
    .filter(isUnexpired)
    .filter(ipmaRow => {
      // The lag is measured at IPMA's read time, so that a failed IPMA feed cannot restore a replaced warning later.
      const replacedRows = messageRows.filter(
        row =>
          row.replacedAt !== null &&
          getAgeMs(row.replacedAt, new Date(ipmaRow.fetchedAt)) <
            IPMA_MAX_LAG_MS,
      );
      return ![...liveRows, ...replacedRows].some(
        row => row.level === ipmaRow.level && areRowsOverlapping(row, ipmaRow),
      );
    });
  return removeDuplicateRows([...liveRows, ...ipmaOnlyRows]);
}

export function listIncompleteAreaCodes(
  { ipma, meteoAlarm }: WarningSnapshots,
  now: Date,
): WarningAreaCode[] {
  const areaCodes = [ipma, meteoAlarm]
    .flatMap(snapshot => snapshot?.unreadableRows ?? [])
    .filter(({ endTime }) => endTime === null || endTime > now.toISOString())
    .flatMap(row => row.areaCodes);
  return [...new Set(areaCodes)].sort();
}
