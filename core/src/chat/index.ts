import { z } from 'zod';
import { districtCodeSchema } from '../areas/districts';
import { municipalityCodeSchema } from '../areas/municipalities';
import { createBoundedArraySchema } from '../device/boundedArraySchema';
import { clientTextSchema } from '../device/clientTextSchema';
import { firstAidTopicIdSchema } from '../firstAid/firstAidTopic';
import { GUIDE_IDS } from '../guides/safetyGuide';
import { languageSchema } from '../languages';
import { sourceIdSchema } from '../sources';
import { timestampSchema } from '../time/timestampSchema';
import { fireRiskClassSchema } from '../wildfire/fireRisk';

export const MAX_MESSAGE_LENGTH = 500;
export const DAILY_MESSAGE_LIMIT = 30;
export const CHAT_RETENTION_DAYS = 30;
/** Tells the 429 of the daily limit from that of the rate limit. */
export const QUOTA_ERROR_CODE = 'quota_exceeded';
const MAX_ATTACHED_ITEM_COUNT = 10;
const MAX_ITEM_ID_LENGTH = 200;

export const chatTextSchema = clientTextSchema.min(1).max(MAX_MESSAGE_LENGTH);

export const chatRequestSchema = z.object({
  text: chatTextSchema,
  language: languageSchema,
  attachedItemIds: createBoundedArraySchema(
    clientTextSchema.max(MAX_ITEM_ID_LENGTH),
    MAX_ATTACHED_ITEM_COUNT,
  ).default([]),
  /** A repeated id is answered once and counted once. */
  messageId: z.guid().optional(),
  municipalityCode: municipalityCodeSchema.nullish(),
  /** Used when `municipalityCode` is absent. */
  districtCode: districtCodeSchema.nullish(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

/** A screen that holds the full text of what an answer quotes. */
const chatLinkSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('topic'),
    topicId: firstAidTopicIdSchema,
    variantId: z.string().optional(),
  }),
  z.object({ type: z.literal('guide'), guideId: z.enum(GUIDE_IDS) }),
  z.object({
    type: z.literal('fireRules'),
    riskClass: fireRiskClassSchema,
    date: z.iso.date(),
  }),
  z.object({ type: z.literal('emergencyKit') }),
  z.object({ type: z.literal('nearby') }),
]);
export type ChatLink = z.infer<typeof chatLinkSchema>;

const refusalReasonSchema = z.enum(['diagnosis', 'dosing']);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

export const chatResponseSchema = z.object({
  answer: z.string().min(1),
  sourceIds: z.array(sourceIdSchema),
  emergency: z.boolean(),
  refusalReason: refusalReasonSchema.nullable(),
  topicIds: z.array(firstAidTopicIdSchema),
  /** For each source of live data, its oldest fetch time. */
  fetchTimes: z.partialRecord(sourceIdSchema, timestampSchema).default({}),
  /** The cited publishers that are not in the fixed source list. */
  references: z
    .array(
      z.object({
        publisher: z.string(),
        type: z.enum(['official', 'nonGovernment']),
      }),
    )
    .default([]),
  links: z.array(chatLinkSchema).default([]),
});
export type ChatResponse = z.infer<typeof chatResponseSchema>;
