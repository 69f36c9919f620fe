import { SECOND_MS } from '@farol/core';
import type { Config } from '../config';
import type { AssistantModel } from './assistantModel';
import { createChatCompletionsModel } from './chatCompletionsModel';
import { extractiveModel } from './extractiveModel';

/** Below the app's request timeout of 10 s. */
const MODEL_TIMEOUT_MS = 8 * SECOND_MS;

export function createAssistantModel(config: Config): AssistantModel {
  return config.ASSISTANT_MODEL_URL
    ? createChatCompletionsModel({
        url: config.ASSISTANT_MODEL_URL,
        modelName: config.ASSISTANT_MODEL_NAME,
        timeoutMs: MODEL_TIMEOUT_MS,
      })
    : extractiveModel;
}
