import type { Kysely, Transaction } from 'kysely';
import type { BoundaryTables } from '../boundaries/boundaryQueries';
import type { ChatTables } from '../chat/chatQueries';
import type { DeviceTables } from '../devices/deviceTables';
import type { EarthquakeTables } from '../earthquakes/earthquakeQueries';
import type { FeedTables } from '../feeds/feedState';
import type { PlaceTables } from '../places/placeQueries';
import type { NotificationTables } from '../notifications/notificationTables';
import type { PushTables } from '../push/pushQueries';
import type { WarningTables } from '../warnings/warningTables';
import type { WeatherTables } from '../weather/weatherQueries';
import type { WildfireTables } from '../wildfire/wildfireTables';

/** Names are camelCase here and snake_case in SQL. */
export type DatabaseSchema = BoundaryTables &
  ChatTables &
  EarthquakeTables &
  DeviceTables &
  FeedTables &
  PlaceTables &
  NotificationTables &
  PushTables &
  WildfireTables &
  WarningTables &
  WeatherTables;

export type Database = Kysely<DatabaseSchema>;
export type DatabaseTransaction = Transaction<DatabaseSchema>;
