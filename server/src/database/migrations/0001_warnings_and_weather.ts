import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table feed_state (
      feed_id text primary key,
      attempted_at timestamptz not null,
      fetched_at timestamptz,
      validators jsonb not null default '{}',
      last_error text
    );

    -- Declared in ascending order, so that levels compare with < and >.
    create type alert_level as enum ('yellow', 'orange', 'red');

    create table warning_snapshot (
      feed_id text primary key,
      content jsonb not null,
      fetched_at timestamptz not null
    );

    create table warning (
      id text primary key,
      area_code text not null,
      hazard text not null,
      level alert_level not null,
      start_time timestamptz not null,
      end_time timestamptz not null,
      text text not null,
      english_text text,
      issued_at timestamptz,
      fetched_at timestamptz not null,
      withdrawn_at timestamptz
    );

    create table weather_item (
      type text not null,
      id text not null,
      content jsonb not null,
      fetched_at timestamptz not null,
      primary key (type, id)
    );
  `.execute(database);
}
