import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table device (
      key integer generated always as identity primary key,
      id uuid not null unique,
      revision bigint not null,
      language text not null,
      time_zone text not null,
      notification_levels alert_level[] not null,
      quiet_start_time time,
      quiet_end_time time,
      created_at timestamptz not null,
      updated_at timestamptz not null
    );

    create table watched_area (
      device_key integer not null references device on delete cascade,
      id uuid not null,
      label text not null,
      district_code text not null,
      municipality_code text,
      warning_area_codes text[] not null,
      lat double precision not null,
      lon double precision not null,
      min_level alert_level not null,
      notify boolean not null,
      fire_radius_km smallint,
      created_at timestamptz not null,
      primary key (device_key, id)
    );

    create table saved_place (
      device_key integer not null references device on delete cascade,
      id uuid not null,
      place_id text not null,
      category text not null,
      name text not null,
      lat double precision not null,
      lon double precision not null,
      note text,
      primary key (device_key, id)
    );

    create table push_token (
      device_id uuid primary key references device (id) on delete cascade,
      token_hash bytea not null unique
    );

    -- Unlogged: it only orders a fan-out, and every client reconnects after a crash.
    create unlogged table device_connection (
      device_key integer primary key references device on delete cascade,
      connection_id uuid not null
    );

    create table notification_item (
      key integer generated always as identity primary key,
      type text not null,
      item_id text not null,
      level alert_level not null,
      expires_at timestamptz not null,
      area_code text,
      municipality_code text,
      lat double precision,
      lon double precision,
      texts jsonb not null,
      unique (type, item_id)
    );

    -- A fan-out writes one row for each device to one of the next two tables, so they
    -- have one index and no foreign key. Their rows are deleted explicitly.
    create table notification (
      device_key integer not null,
      item_key integer not null,
      level alert_level not null,
      is_acknowledged boolean not null default false,
      job_id uuid,
      primary key (device_key, item_key, level)
    );

    create table deferred_match (
      device_key integer not null,
      item_key integer not null,
      primary key (device_key, item_key)
    );
  `.execute(database);
}
