import { formatTime } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText, Button, Column, Icon, Row } from '../../components/common';
import { useTimeFormatOptions } from '../../hooks/useTimeFormatOptions';
import type { ChatMessage } from '../../stores/chatStore';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';

interface UserBubbleProps {
  message: ChatMessage;
  onRetry(): void;
}

function MessageStatus({ message, onRetry }: UserBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const timeFormatOptions = useTimeFormatOptions();
  if (message.status === 'failed') {
    return (
      <>
        <Icon name="error-outline" size={18} color={colors.tones.red.text} />
        <AppText variant="captionStrong" tone="red">
          {t('assistant.failed')}
        </AppText>
        <Button
          variant="text"
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
        />
      </>
    );
  }
  const isSending = message.status === 'sending';
  return (
    <>
      {isSending && <ActivityIndicator aria-hidden color={colors.primary} />}
      <AppText variant="caption" color="textSecondary">
        {isSending
          ? t('assistant.sending')
          : formatTime(message.createdAt, timeFormatOptions)}
      </AppText>
    </>
  );
}

export function UserBubble({
  message,
  onRetry,
}: UserBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="xs">
      <View style={styles.bubble}>
        <AppText
          selectable
          aria-label={t('assistant.userMessage', { text: message.text })}
          color="onPrimary"
        >
          {message.text}
        </AppText>
      </View>
      <Row gap="xs" isWrapping style={styles.status}>
        <MessageStatus message={message} onRetry={onRetry} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    padding: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  status: { justifyContent: 'flex-end' },
}));
