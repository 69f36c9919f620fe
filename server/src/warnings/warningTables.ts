import type { AlertLevel, Hazard, WarningAreaCode } from '@farol/core';
import type { ColumnType, JSONColumnType } from 'kysely';
import type { WarningSnapshot } from './warningRow';

export type WarningFeedId = 'ipma-warnings' | 'meteoalarm-warnings';

type Timestamp = ColumnType<Date, Date | string, Date | string>;

export interface WarningTables {
  warningSnapshot: {
    feedId: WarningFeedId;
    content: JSONColumnType<WarningSnapshot>;
    fetchedAt: Date;
  };
  warning: {
    id: string;
    areaCode: WarningAreaCode;
    hazard: Hazard;
    level: AlertLevel;
    startTime: Timestamp;
    endTime: Timestamp;
    text: string;
    englishText: string | null;
    issuedAt: Timestamp | null;
    fetchedAt: Timestamp;
    /** Set when the feeds no longer carry the warning, whether it ended or was cancelled. */
    withdrawnAt: Date | null;
  };
}
