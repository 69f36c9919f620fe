import type { AlertLevel, Localized, WarningAreaCode } from '@farol/core';
import type { Notification, NotificationType } from '@farol/core/notifications';
import type { Generated, GeneratedAlways } from 'kysely';

export type NotificationText = Pick<Notification, 'title' | 'body'>;

export interface NotificationTables {
  /** The current state of a warning, wildfire, withdrawal or test, shared by all its recipients. */
  notificationItem: {
    key: GeneratedAlways<number>;
    type: NotificationType;
    itemId: string;
    level: AlertLevel;
    /** Set to the present when the item is withdrawn, and restored if it returns. */
    expiresAt: Date;
    /** Set for a warning. */
    areaCode: WarningAreaCode | null;
    /** Set for a wildfire, as are `lat` and `lon`. */
    municipalityCode: string | null;
    lat: number | null;
    lon: number | null;
    texts: Localized<NotificationText>;
  };
  notification: {
    deviceKey: number;
    itemKey: number;
    /** The item's level when it matched. */
    level: AlertLevel;
    isAcknowledged: Generated<boolean>;
    /** The only job that may pass this row to the gateway. Null if a retry of that job must skip it, or while the row is deferred. */
    jobId: string | null;
  };
  /** A match that was not deliverable, because of quiet hours or because the item was withdrawn at that moment. */
  deferredMatch: { deviceKey: number; itemKey: number };
}
