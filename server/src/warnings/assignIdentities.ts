import { randomUUID } from 'node:crypto';
import { getLevelRank } from '@farol/core';
import { areRowsOverlapping, type WarningRow } from './warningRow';

export interface StoredWarning extends WarningRow {
  id: string;
  isWithdrawn: boolean;
}

export interface IdentifiedRow<Row extends WarningRow> {
  id: string;
  row: Row;
  /** Null if the row must not notify. */
  change: 'new' | 'raised' | null;
}

export interface IdentityAssignment<Row extends WarningRow> {
  identifiedRows: IdentifiedRow<Row>[];
  unpairedWarnings: StoredWarning[];
}

interface CandidatePair {
  row: WarningRow;
  storedWarning: StoredWarning;
}

/** Intersection of the two windows divided by their union: 1 for equal windows. */
function getOverlapRatio({ row, storedWarning }: CandidatePair): number {
  const startTimes = [row.startTime, storedWarning.startTime].map(Date.parse);
  const endTimes = [row.endTime, storedWarning.endTime].map(Date.parse);
  return (
    (Math.min(...endTimes) - Math.max(...startTimes)) /
    (Math.max(...endTimes) - Math.min(...startTimes))
  );
}

function comparePairs(first: CandidatePair, second: CandidatePair): number {
  const hasEqualLevel = ({ row, storedWarning }: CandidatePair): boolean =>
    row.level === storedWarning.level;
  return (
    Number(hasEqualLevel(second)) - Number(hasEqualLevel(first)) ||
    getOverlapRatio(second) - getOverlapRatio(first) ||
    Number(first.storedWarning.isWithdrawn) -
      Number(second.storedWarning.isWithdrawn)
  );
}

/** Pairs one to one: equal levels first, then the most similar windows. */
function pairRows(
  rows: WarningRow[],
  storedWarnings: StoredWarning[],
): Map<WarningRow, StoredWarning> {
  const candidatePairs = rows
    .flatMap(row =>
      storedWarnings
        .filter(storedWarning => areRowsOverlapping(row, storedWarning))
        .map(storedWarning => ({ row, storedWarning })),
    )
    .sort(comparePairs);
  const pairs = new Map<WarningRow, StoredWarning>();
  const pairedIds = new Set<string>();
  for (const { row, storedWarning } of candidatePairs) {
    if (!pairs.has(row) && !pairedIds.has(storedWarning.id)) {
      pairs.set(row, storedWarning);
      pairedIds.add(storedWarning.id);
    }
  }
  return pairs;
}

function isCoveredBy(row: WarningRow, storedWarning: StoredWarning): boolean {
  return (
    areRowsOverlapping(row, storedWarning) &&
    getLevelRank(storedWarning.level) >= getLevelRank(row.level) &&
    storedWarning.startTime <= row.startTime &&
    row.endTime <= storedWarning.endTime
  );
}

/**
 * Gives each current row the id of the stored warning that it continues, or a new id.
 * IPMA rewrites startTime on each publication, so identity rests on overlap and not on equal times.
 */
export function assignIdentities<Row extends WarningRow>(
  rows: Row[],
  storedWarnings: StoredWarning[],
): IdentityAssignment<Row> {
  const pairs = pairRows(rows, storedWarnings);
  const identifiedRows = rows.map((row): IdentifiedRow<Row> => {
    const pairedWarning = pairs.get(row);
    if (pairedWarning) {
      const isRaised =
        getLevelRank(row.level) > getLevelRank(pairedWarning.level);
      return { id: pairedWarning.id, row, change: isRaised ? 'raised' : null };
    }
    const isCovered = storedWarnings.some(storedWarning =>
      isCoveredBy(row, storedWarning),
    );
    return { id: randomUUID(), row, change: isCovered ? null : 'new' };
  });
  const pairedWarnings = new Set(pairs.values());
  return {
    identifiedRows,
    unpairedWarnings: storedWarnings.filter(
      storedWarning => !pairedWarnings.has(storedWarning),
    ),
  };
}
