import {
  addDaysToDate,
  getLocalDateTime,
  getWarningAreaTimeZone,
  listAlerts,
  type Alert,
  type WarningItem,
} from '@farol/core';

/** Returns the alerts that are in force at any time of the day `dayOffset` days from `now`, in their area's zone. */
export function listAlertsOnDay(
  warnings: readonly WarningItem[],
  dayOffset: number,
  now: Date,
): Alert[] {
  return listAlerts(warnings, now).filter(
    ({ areaCode, startTime, endTime }) => {
      const timeZone = getWarningAreaTimeZone(areaCode);
      const date = addDaysToDate(
        getLocalDateTime(now, timeZone).date,
        dayOffset,
      );
      // endTime is exclusive, so a warning that ends at midnight does not reach the next day.
      const lastInstant = new Date(Date.parse(endTime) - 1);
      return (
        getLocalDateTime(startTime, timeZone).date <= date &&
        getLocalDateTime(lastInstant, timeZone).date >= date
      );
    },
  );
}
