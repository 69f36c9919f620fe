import { DISTRICTS, LANGUAGES, type District } from '@farol/core';
import { sql } from 'kysely';
import type { Database } from '../src/database/schema';

/**
 * Inserts devices with one watched area each, spread over the languages and over `districts`.
 * The push token of each is its id.
 */
export async function seedDevices(
  database: Database,
  deviceCount: number,
  districts: readonly District[] = DISTRICTS,
): Promise<void> {
  const districtRows = JSON.stringify(
    districts.map(({ code, warningAreaCodes }, index) => ({
      index,
      code,
      area_codes: warningAreaCodes,
    })),
  );
  await sql`
    with seeded_device as (
      insert into device (id, revision, language, time_zone, notification_levels, created_at, updated_at)
      select gen_random_uuid(), 1, (${LANGUAGES}::text[])[1 + index % ${LANGUAGES.length}],
        'Europe/Lisbon', enum_range(null::alert_level), now(), now()
      from generate_series(1, ${deviceCount}) index
      returning key, id
    ), seeded_token as (
      insert into push_token select id, sha256(id::text::bytea) from seeded_device
    )
    insert into watched_area (
      device_key, id, label, district_code, warning_area_codes, lat, lon, min_level, notify, created_at
    )
    select key, gen_random_uuid(), 'Home', code, area_codes, 40, -8, 'yellow', true, now()
    from seeded_device
    join jsonb_to_recordset(${districtRows}) district(index integer, code text, area_codes text[])
      on district.index = key % ${districts.length}
    order by key
  `.execute(database);
}
