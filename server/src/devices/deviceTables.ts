import type { AlertLevel, Language, WarningAreaCode } from '@farol/core';
import type { SavedPlace, WatchedArea } from '@farol/core/device';
import type { ColumnType, GeneratedAlways } from 'kysely';

export interface DeviceTables {
  device: {
    /** What jobs and other tables refer to. Unlike `id`, it is small, ordered and not a credential. */
    key: GeneratedAlways<number>;
    id: string;
    revision: ColumnType<string, number, number>;
    language: Language;
    timeZone: string;
    notificationLevels: AlertLevel[];
    quietStartTime: string | null;
    quietEndTime: string | null;
    createdAt: Date;
    updatedAt: Date;
  };
  watchedArea: Omit<WatchedArea, 'createdAt'> & {
    deviceKey: number;
    warningAreaCodes: WarningAreaCode[];
    createdAt: Date;
  };
  savedPlace: SavedPlace & { deviceKey: number };
}
