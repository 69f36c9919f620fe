import { randomUUID } from 'node:crypto';
import {
  getDistrictArea,
  getMunicipalityArea,
  SECOND_MS,
  type Area,
} from '@farol/core';
import {
  chatRequestSchema,
  chatResponseSchema,
  DAILY_MESSAGE_LIMIT,
  QUOTA_ERROR_CODE,
  type ChatRequest,
  type ChatResponse,
} from '@farol/core/chat';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { composeAnswer } from '../assistant/composeAnswer';
import { readHazardData } from '../assistant/hazardData';
import type { CollectionCache } from '../collections/CollectionCache';
import type { ServerContext } from '../context';
import { DEVICE_ID_HEADER, deviceHeadersSchema } from '../http/deviceHeaders';
import { errorResponseSchema, HttpError } from '../http/errors';
import { buildChatResponse } from './buildChatResponse';
import {
  admitMessage,
  listPreviousTexts,
  saveResponse,
  type ChatMessage,
} from './chatQueries';

function findRequestArea({
  municipalityCode,
  districtCode,
}: ChatRequest): Area | null {
  if (municipalityCode) {
    return getMunicipalityArea(municipalityCode);
  }
  return districtCode ? getDistrictArea(districtCode) : null;
}

export function registerChatRoutes(
  server: FastifyInstance,
  { database, clock, logger, assistantModel }: ServerContext,
  collectionCache: CollectionCache,
): void {
  // A retry that arrives while the first attempt is running shares its call to the model.
  const pendingResponses = new Map<string, Promise<ChatResponse>>();

  async function answerMessage(
    message: ChatMessage,
    request: ChatRequest,
  ): Promise<ChatResponse> {
    const answer = await composeAnswer(assistantModel, {
      ...request,
      previousTexts: await listPreviousTexts(database, message),
      area: findRequestArea(request),
      hazardData: readHazardData(collectionCache),
      now: message.createdAt,
    });
    if (answer.violation) {
      logger.warn({ violation: answer.violation }, 'model answer discarded');
    }
    return saveResponse(database, message, buildChatResponse(answer));
  }

  server.withTypeProvider<ZodTypeProvider>().post(
    '/chat',
    {
      schema: {
        summary:
          'Answer a question from the current items and the bundled guidance',
        headers: deviceHeadersSchema,
        body: chatRequestSchema,
        response: { 200: chatResponseSchema, default: errorResponseSchema },
      },
      async onError(_request, _reply, error) {
        if (error instanceof HttpError && error.statusCode >= 500) {
          logger.error({ reason: error.message }, 'model request failed');
        }
      },
    },
    async ({ headers, body }, reply) => {
      const message: ChatMessage = {
        deviceId: headers[DEVICE_ID_HEADER],
        messageId: body.messageId ?? randomUUID(),
        text: body.text,
        attachedItemIds: body.attachedItemIds,
        createdAt: clock.now(),
      };
      const admission = await admitMessage(database, message);
      if (admission.status === 'answered') {
        return admission.response;
      }
      if (admission.status === 'quotaExceeded') {
        const delayMs =
          admission.resetTime.getTime() - message.createdAt.getTime();
        reply.header('retry-after', Math.ceil(delayMs / SECOND_MS));
        throw new HttpError(
          429,
          QUOTA_ERROR_CODE,
          `the device has sent its ${DAILY_MESSAGE_LIMIT} messages for this day`,
        );
      }

      const key = `${message.deviceId}:${message.messageId}`;
      const response =
        pendingResponses.get(key) ??
        answerMessage(message, body).finally(() =>
          pendingResponses.delete(key),
        );
      pendingResponses.set(key, response);
      return response;
    },
  );
}
