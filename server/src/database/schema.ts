import type { Kysely, Transaction } from 'kysely';
import type { FeedTables } from '../feeds/feedState';
import type { WarningTables } from '../warnings/warningTables';
import type { WeatherTables } from '../weather/weatherQueries';

/** Names are camelCase here and snake_case in SQL. */
export type DatabaseSchema = FeedTables & WarningTables & WeatherTables;

export type Database = Kysely<DatabaseSchema>;
export type DatabaseTransaction = Transaction<DatabaseSchema>;
