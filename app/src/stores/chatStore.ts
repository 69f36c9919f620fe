import { timestampSchema } from '@farol/core';
import { chatResponseSchema } from '@farol/core/chat';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { STORE_KEYS } from '../services/storage/storageKeys';
import { createPersistedStore } from './createPersistedStore';
import { createStoredListSchema } from './storedListSchema';

/** Keeps the entry far below the size limit of AsyncStorage on Android. */
const MAX_MESSAGE_COUNT = 100;

/** A message of the user, with the reply to it. */
const chatMessageSchema = z.object({
  id: z.string(),
  text: z.string(),
  attachedItemIds: z.array(z.string()),
  createdAt: timestampSchema,
  // No request survives a restart, so a stored `sending` is loaded as `failed`.
  status: z
    .enum(['sending', 'done', 'failed'])
    .overwrite(status => (status === 'sending' ? 'failed' : status)),
  /** Set if the latest attempt exceeded the daily quota. */
  quotaResetTime: timestampSchema.nullable(),
  response: chatResponseSchema.nullable(),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const stateSchema = z.object({
  /** Oldest first. */
  messages: createStoredListSchema(chatMessageSchema),
  /** Text that was typed but not sent when the screen closed. */
  draft: z.string().catch(''),
});
type ChatState = z.infer<typeof stateSchema>;

interface ChatActions {
  addMessage(message: ChatMessage): void;
  /** Does nothing if the message has been cleared. */
  updateMessage(messageId: string, update: Partial<ChatMessage>): void;
  saveDraft(draft: string): void;
  clearMessages(): void;
}

export type ChatStore = StoreApi<ChatState & ChatActions>;

export function createChatStore(storage: StateStorage): Promise<ChatStore> {
  return createPersistedStore<ChatState, ChatActions>(storage, {
    key: STORE_KEYS.chat,
    schema: stateSchema,
    createActions: (setState, getState) => ({
      addMessage: message =>
        setState({
          messages: [...getState().messages, message].slice(-MAX_MESSAGE_COUNT),
        }),
      updateMessage: (messageId, update) =>
        setState({
          messages: getState().messages.map(message =>
            message.id === messageId ? { ...message, ...update } : message,
          ),
        }),
      saveDraft: draft => setState({ draft }),
      clearMessages: () => setState({ messages: [], draft: '' }),
    }),
  });
}
