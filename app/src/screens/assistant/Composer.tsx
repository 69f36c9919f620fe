import { classifyMessage } from '@farol/core/assistant';
import { chatTextSchema, MAX_MESSAGE_LENGTH } from '@farol/core/chat';
import {
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  AppText,
  Column,
  EmergencyButton,
  FontScaleLimit,
  Icon,
  Input,
  Row,
  Touchable,
} from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../runtime/RuntimeContext';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';

interface ComposerProps {
  onSend(text: string): void;
  attachment: ReactNode;
  /** Shown while the field is empty. */
  suggestions: ReactNode;
}

const MAX_INPUT_HEIGHT = 120;
/** Bounds the work done on each keystroke after a long paste. */
const MAX_CLASSIFIED_LENGTH = 2 * MAX_MESSAGE_LENGTH;

export function Composer({
  onSend,
  attachment,
  suggestions,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const chatStore = useStores().chat;
  const [draft, setDraft] = useState(chatStore.getState().draft);
  const saveDraft = useEffectEvent(() => chatStore.getState().saveDraft(draft));
  useEffect(() => () => saveDraft(), []);

  const validText = chatTextSchema.safeParse(draft).data;
  const length = Array.from(draft.trim()).length;
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  useAnnouncement(isTooLong ? t('assistant.tooLong') : null);

  function sendDraft(): void {
    if (validText) {
      onSend(validText);
      setDraft('');
      chatStore.getState().saveDraft('');
      // The keyboard would cover most of the reply.
      Keyboard.dismiss();
    }
  }

  return (
    <Column gap="xs" style={styles.composer}>
      <FontScaleLimit>
        <Column>{draft === '' && suggestions}</Column>
        <Column gap="xs" style={styles.form}>
          {isTooLong &&
            classifyMessage(draft.slice(0, MAX_CLASSIFIED_LENGTH))
              .isEmergency && <EmergencyButton />}
          {attachment}
          <Row gap="sm" align="flex-end">
            <Input
              multiline
              aria-label={t('assistant.inputLabel')}
              placeholder={t('assistant.inputLabel')}
              value={draft}
              onChangeText={setDraft}
              enterKeyHint="send"
              submitBehavior="submit"
              onSubmitEditing={sendDraft}
              style={styles.input}
            />
            <Touchable
              aria-label={t('assistant.send')}
              disabled={!validText}
              onPress={sendDraft}
              style={styles.sendButton}
            >
              <Icon name="send" size={22} color={colors.onPrimary} />
            </Touchable>
          </Row>
          <Row style={styles.footer}>
            {isTooLong && (
              <AppText variant="caption" tone="red">
                {t('assistant.tooLong')}
              </AppText>
            )}
            <AppText
              aria-label={t('assistant.characterCount', {
                length,
                maxLength: MAX_MESSAGE_LENGTH,
              })}
              variant="caption"
              color="textSecondary"
              tone={isTooLong ? 'red' : undefined}
              style={styles.counter}
            >
              {`${length}/${MAX_MESSAGE_LENGTH}`}
            </AppText>
          </Row>
        </Column>
      </FontScaleLimit>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  form: { paddingHorizontal: spacing.base },
  input: {
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.base,
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  footer: { justifyContent: 'flex-end' },
  counter: { flexShrink: 0, minWidth: sizes.touchTarget, textAlign: 'center' },
}));
