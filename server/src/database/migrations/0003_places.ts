import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A dataset is only ever replaced and served whole, so it is one row.
    create table place_dataset (
      id text primary key,
      content jsonb not null,
      fetched_at timestamptz not null,
      has_read_failed boolean not null
    );
  `.execute(database);
}
