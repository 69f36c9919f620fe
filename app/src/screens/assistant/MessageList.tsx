import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/common';
import { spacing } from '../../theme';
import { QuotaNotice } from './QuotaNotice';
import { ReplyBubble } from './ReplyBubble';
import type { Chat } from './useChat';
import { UserBubble } from './UserBubble';

const PAGE_SIZE = 10;

/** Scrolls the newest message to the top, not the bottom, so that a long reply is seen from its start, where the 112 button is. */
export function MessageList({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [scrollTarget, setScrollTarget] = useState({ messageId: '', y: 0 });
  const visibleMessages = chat.messages.slice(-visibleCount);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: scrollTarget.y, animated: false });
  }, [scrollTarget, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
    >
      {chat.messages.length > visibleCount && (
        <Button
          variant="text"
          label={t('assistant.showEarlier')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {visibleMessages.map(message => {
        const isNewest = message === visibleMessages.at(-1);
        return (
          <View
            key={message.id}
            style={[styles.exchange, isNewest && { minHeight: viewportHeight }]}
            onLayout={event => {
              if (isNewest && message.id !== scrollTarget.messageId) {
                setScrollTarget({
                  messageId: message.id,
                  y: event.nativeEvent.layout.y,
                });
              }
            }}
          >
            <UserBubble
              message={message}
              onRetry={() => chat.retryMessage(message)}
            />
            <ReplyBubble message={message} />
            {message.quotaResetTime !== null && (
              <QuotaNotice resetTime={message.quotaResetTime} />
            )}
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  exchange: {
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
  },
});
