import { preloadLexicons } from '@farol/core/assistant';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import type { StackScreenProps } from '../../navigation/routes';
import { AttachmentChip } from './AttachmentChip';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { SuggestionRow, Welcome } from './Suggestions';
import { useChat } from './useChat';

export function AssistantScreen({
  navigation,
  route,
}: StackScreenProps<'Assistant'>): ReactElement {
  const { t } = useTranslation();
  const itemId = route.params?.itemId;
  const chat = useChat(itemId);
  useEffect(
    () => navigation.addListener('transitionEnd', preloadLexicons),
    [navigation],
  );

  const hasMessages = chat.messages.length > 0;
  const suggestionProps = {
    hasAttachment: itemId !== undefined,
    onSelect: chat.sendText,
  };
  return (
    <Screen title={t('assistant.title')}>
      {hasMessages ? (
        <MessageList chat={chat} />
      ) : (
        <Welcome {...suggestionProps} />
      )}
      <Composer
        onSend={chat.sendText}
        suggestions={hasMessages && <SuggestionRow {...suggestionProps} />}
        attachment={
          itemId !== undefined && (
            <AttachmentChip
              itemId={itemId}
              onRemove={() => navigation.setParams({ itemId: undefined })}
            />
          )
        }
      />
    </Screen>
  );
}
