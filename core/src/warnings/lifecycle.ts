import type { WarningAreaCode } from '../areas/warningAreas';
import {
  getEmptyResultStatus,
  type EmptyResultStatus,
} from '../collections/freshness';
import {
  getLevelRank,
  type AlertLevel,
  type WarningCollection,
  type WarningItem,
} from './warning';

export type WarningStatus = 'upcoming' | 'active' | 'expired';

/** A warning that is not green. */
export type Alert = WarningItem & { level: AlertLevel };

export function getWarningStatus(
  { startTime, endTime }: Pick<WarningItem, 'startTime' | 'endTime'>,
  now: Date,
): WarningStatus {
  if (now.getTime() >= Date.parse(endTime)) {
    return 'expired';
  }
  return now.getTime() < Date.parse(startTime) ? 'upcoming' : 'active';
}

/** Orders by level, highest first, then by start time. */
export function compareBySeverity(
  first: WarningItem,
  second: WarningItem,
): number {
  return (
    getLevelRank(second.level) - getLevelRank(first.level) ||
    Date.parse(first.startTime) - Date.parse(second.startTime)
  );
}

/** Returns the warnings that are neither green nor expired, worst first. */
export function listAlerts(
  warnings: readonly WarningItem[],
  now: Date,
): Alert[] {
  return warnings
    .filter(
      (warning): warning is Alert =>
        warning.level !== 'green' &&
        getWarningStatus(warning, now) !== 'expired',
    )
    .sort(compareBySeverity);
}

export interface AreaWarnings {
  active: Alert[];
  upcoming: Alert[];
  /** How far the lists can be trusted to be complete. Only `current` permits "No warnings". */
  coverage: EmptyResultStatus | 'incomplete';
}

export function getAreaWarnings(
  collection: WarningCollection | null,
  areaCodes: readonly WarningAreaCode[],
  now: Date,
): AreaWarnings {
  if (collection === null) {
    return { active: [], upcoming: [], coverage: 'unavailable' };
  }
  const alerts = listAlerts(
    collection.items.filter(warning => areaCodes.includes(warning.areaCode)),
    now,
  );
  const isIncomplete = areaCodes.some(areaCode =>
    collection.incompleteAreaCodes.includes(areaCode),
  );
  return {
    active: alerts.filter(alert => getWarningStatus(alert, now) === 'active'),
    upcoming: alerts.filter(
      alert => getWarningStatus(alert, now) === 'upcoming',
    ),
    coverage: isIncomplete
      ? 'incomplete'
      : getEmptyResultStatus(collection.fetchedAt, now),
  };
}
