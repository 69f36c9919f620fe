// SQL conditions over the aliases `device`, `area` (watched_area) and `item` (notification_item).
import { EARTH_RADIUS_KM } from '@farol/core';
import { sql, type RawBuilder } from 'kysely';
import type { DeviceRange } from './notificationQueue';

export type SqlCondition = RawBuilder<boolean>;

export function isInRange(
  column: string,
  { firstKey, lastKey }: DeviceRange,
): SqlCondition {
  return sql`${sql.ref(column)} between ${firstKey} and ${lastKey}`;
}

/** PostgreSQL does not carry a range across a join: without its own, `device` is read whole for each batch. */
export function isSameDeviceInRange(
  column: string,
  range: DeviceRange,
): SqlCondition {
  return sql`(
    device.key = ${sql.ref(column)}
    and ${isInRange(column, range)}
    and ${isInRange('device.key', range)}
  )`;
}

/** The haversine formula, as in `getDistanceKm`. */
const DISTANCE_KM = sql<number>`2 * asin(sqrt(least(1,
  sind((item.lat - area.lat) / 2) ^ 2
  + cosd(item.lat) * cosd(area.lat) * sind((item.lon - area.lon) / 2) ^ 2
))) * ${EARTH_RADIUS_KM}`;

const IS_ITEM_IN_AREA: SqlCondition = sql`case
  when item.type = 'warning' then item.area_code = any(area.warning_area_codes)
  when area.fire_radius_km is null
    then starts_with(item.municipality_code, coalesce(area.municipality_code, area.district_code))
  else area.fire_radius_km > 0 and ${DISTANCE_KM} <= area.fire_radius_km
end`;

/** Whether the device's settings and this watched area select the item at its current level. */
export const IS_ITEM_WATCHED: SqlCondition = sql`(
  area.notify
  and ${IS_ITEM_IN_AREA}
  and item.level >= area.min_level
  and item.level = any(device.notification_levels)
)`;

function isInQuietHours(now: Date): SqlCondition {
  const localTime = sql`(${now}::timestamptz at time zone device.time_zone)::time`;
  return sql`case
    when device.quiet_start_time is null then false
    when device.quiet_start_time <= device.quiet_end_time
      then ${localTime} >= device.quiet_start_time and ${localTime} < device.quiet_end_time
    else ${localTime} >= device.quiet_start_time or ${localTime} < device.quiet_end_time
  end`;
}

/** Whether the item is valid and quiet hours, which apply only to yellow and orange warnings, do not defer it. */
export function isDeliverable(now: Date): SqlCondition {
  const isQuiet = isInQuietHours(now);
  return sql`(
    item.expires_at > ${now}
    and (item.type <> 'warning' or item.level = 'red' or not ${isQuiet})
  )`;
}

/** The highest level at which the device has a notification of the item, or null. */
export const HIGHEST_NOTIFIED_LEVEL = sql`(
  select max(notified.level) from notification notified
  where notified.device_key = device.key and notified.item_key = item.key
)`;
