import { z } from 'zod';
import { warningAreaCodeSchema } from '../areas/warningAreas';
import {
  createCollectionSchema,
  sourcedItemSchema,
} from '../collections/collection';
import { timestampSchema } from '../time/timestampSchema';

export const hazardSchema = z.enum([
  'rain',
  'wind',
  'heat',
  'cold',
  'fog',
  'snow',
  'coastal',
  'thunderstorm',
  'fire',
  'flood',
  'earthquake',
  'other',
]);
export type Hazard = z.infer<typeof hazardSchema>;

export const levelSchema = z.enum(['green', 'yellow', 'orange', 'red']);
export type Level = z.infer<typeof levelSchema>;

/** The levels that are shown and notified. */
export const alertLevelSchema = levelSchema.exclude(['green']);
export type AlertLevel = z.infer<typeof alertLevelSchema>;
export const ALERT_LEVELS = alertLevelSchema.options;

/** From 0 for green to 3 for red. */
export function getLevelRank(level: Level): number {
  return levelSchema.options.indexOf(level);
}

export const warningItemSchema = sourcedItemSchema.extend({
  id: z.string().min(1),
  hazard: hazardSchema.catch('other'),
  level: levelSchema,
  areaCode: warningAreaCodeSchema,
  startTime: timestampSchema,
  endTime: timestampSchema,
  /** The source's Portuguese description. */
  text: z.string(),
  /** The source's own English description. Only MeteoAlarm carries it. */
  englishText: z.string().nullish(),
  /** Only MeteoAlarm carries the issue time. */
  issuedAt: timestampSchema.nullish(),
});
export type WarningItem = z.infer<typeof warningItemSchema>;

export const warningCollectionSchema = createCollectionSchema(
  warningItemSchema,
).extend({
  /** Areas with an unreadable warning, for which an empty list does not mean "no warnings". */
  incompleteAreaCodes: z.array(z.string()).default([]),
});
export type WarningCollection = z.infer<typeof warningCollectionSchema>;
