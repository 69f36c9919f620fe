import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- device_id has no foreign key, because POST /chat may precede PUT /device.
    create table chat_message (
      device_id uuid not null,
      message_id uuid not null,
      text text not null,
      attached_item_ids text[] not null,
      response json,
      created_at timestamptz not null,
      primary key (device_id, message_id)
    );

    create index on chat_message (created_at);
  `.execute(database);
}
