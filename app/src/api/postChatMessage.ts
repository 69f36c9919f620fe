import { SECOND_MS } from '@farol/core';
import {
  chatResponseSchema,
  QUOTA_ERROR_CODE,
  type ChatRequest,
  type ChatResponse,
} from '@farol/core/chat';
import { isAxiosError, type AxiosInstance } from 'axios';

export async function postChatMessage(
  apiClient: AxiosInstance,
  request: ChatRequest,
): Promise<ChatResponse> {
  const response = await apiClient.post('/chat', request);
  return chatResponseSchema.parse(response.data);
}

/** Returns null unless `error` is the 429 of the daily quota. */
export function findQuotaResetTime(error: unknown, now: Date): string | null {
  if (!isAxiosError(error) || error.response?.data?.code !== QUOTA_ERROR_CODE) {
    return null;
  }
  const delaySeconds = Number(error.response.headers['retry-after']) || 0;
  return new Date(now.getTime() + delaySeconds * SECOND_MS).toISOString();
}
