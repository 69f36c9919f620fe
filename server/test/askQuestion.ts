import type { ChatResponse } from '@farol/core/chat';
import { TEST_TIME } from '@farol/core/test';
import {
  composeAnswer,
  type AnswerRequest,
} from '../src/assistant/composeAnswer';
import { extractiveModel } from '../src/assistant/extractiveModel';
import type { HazardData } from '../src/assistant/hazardData';
import { buildChatResponse } from '../src/chat/buildChatResponse';
import { buildAnswerRequest, buildHazardData } from './answerRequest';

interface QuestionOptions extends Partial<AnswerRequest> {
  collections?: Partial<HazardData>;
}

export const STALE_TIME = '2026-11-21T05:00:00.000Z';

/** Answers `text` with the default model. */
export async function askQuestion(
  text: string,
  { collections, ...overrides }: QuestionOptions = {},
): Promise<ChatResponse> {
  const request = buildAnswerRequest(text, {
    hazardData: buildHazardData(collections),
    ...overrides,
  });
  return buildChatResponse(await composeAnswer(extractiveModel, request));
}

export function buildCollection<Item>(
  items: Item[],
  fetchedAt = TEST_TIME,
): { items: Item[]; fetchedAt: string } {
  return { items, fetchedAt };
}
