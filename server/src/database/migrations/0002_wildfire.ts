import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table fire_risk (
      -- YYYY-MM-DD. The driver would convert a date column in the process's time zone.
      date text not null,
      municipality_code text not null,
      risk_class smallint not null check (risk_class between 1 and 5),
      fetched_at timestamptz not null,
      primary key (date, municipality_code)
    );

    create table incident (
      id text primary key,
      hazard text not null,
      status text not null,
      lat double precision not null,
      lon double precision not null,
      municipality_code text,
      parish_name text,
      started_at timestamptz not null,
      personnel_count integer,
      vehicle_count integer,
      aircraft_count integer,
      fetched_at timestamptz not null
    );

    create table hotspot_snapshot (
      satellite text primary key,
      content jsonb not null,
      fetched_at timestamptz not null
    );

    create table earthquake (
      id text primary key,
      content jsonb not null,
      fetched_at timestamptz not null
    );

    create table boundary_topology (
      content json not null
    );
  `.execute(database);
}
