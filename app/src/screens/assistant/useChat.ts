import { DAILY_MESSAGE_LIMIT } from '@farol/core/chat';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { findQuotaResetTime, postChatMessage } from '../../api/postChatMessage';
import { showToast } from '../../components/common';
import { useCurrentArea } from '../../hooks/useCurrentArea';
import { useLanguage } from '../../hooks/useLanguage';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { ChatMessage } from '../../stores/chatStore';

export interface Chat {
  messages: ChatMessage[];
  sendText(text: string): void;
  retryMessage(message: ChatMessage): void;
}

export function useChat(attachedItemId: string | undefined): Chat {
  const { t } = useTranslation();
  const { apiClient, services, stores } = useRuntime();
  const { messages, addMessage, updateMessage } = useStore(stores.chat);
  const language = useLanguage();
  const area = useCurrentArea();

  async function sendMessage({
    id,
    text,
    attachedItemIds,
  }: ChatMessage): Promise<void> {
    updateMessage(id, { status: 'sending', quotaResetTime: null });
    try {
      const response = await postChatMessage(apiClient, {
        messageId: id,
        text,
        attachedItemIds,
        language,
        districtCode: area?.districtCode,
        municipalityCode: area?.municipalityCode,
      });
      updateMessage(id, { status: 'done', response });
      AccessibilityInfo.announceForAccessibility(response.answer);
    } catch (error) {
      const quotaResetTime = findQuotaResetTime(error, services.clock.now());
      updateMessage(id, { status: 'failed', quotaResetTime });
      showToast({
        message: quotaResetTime
          ? t('assistant.quotaToast', { limit: DAILY_MESSAGE_LIMIT })
          : t('assistant.failedToast'),
      });
    }
  }

  function sendText(text: string): void {
    const message: ChatMessage = {
      id: services.device.createUuid(),
      text,
      attachedItemIds: attachedItemId ? [attachedItemId] : [],
      createdAt: services.clock.now().toISOString(),
      status: 'sending',
      quotaResetTime: null,
      response: null,
    };
    addMessage(message);
    void sendMessage(message);
  }

  return { messages, sendText, retryMessage: sendMessage };
}
