import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  ChipRow,
  Column,
  IconCircle,
  ScrollBody,
  Touchable,
} from '../../components/common';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface SuggestionProps {
  hasAttachment: boolean;
  onSelect(question: string): void;
}

const ATTACHMENT_QUESTION_IDS = ['meaning', 'advice', 'endTime'] as const;
const GENERAL_QUESTION_IDS = [
  'warnings',
  'fires',
  'barbecue',
  'phoneNumber',
] as const;

function SuggestionButtons({
  hasAttachment,
  onSelect,
}: SuggestionProps): ReactElement[] {
  const { t } = useTranslation();
  const styles = useStyles();
  return (hasAttachment ? ATTACHMENT_QUESTION_IDS : GENERAL_QUESTION_IDS)
    .map(questionId => t(`assistant.suggestions.${questionId}`))
    .map(question => (
      <Touchable
        key={question}
        onPress={() => onSelect(question)}
        style={styles.touchTarget}
      >
        <View style={styles.suggestion}>
          <AppText variant="label" tone="primary">
            {question}
          </AppText>
        </View>
      </Touchable>
    ));
}

export function SuggestionRow(props: SuggestionProps): ReactElement {
  return (
    <ChipRow>
      <SuggestionButtons {...props} />
    </ChipRow>
  );
}

/** The body of the screen while there are no messages. */
export function Welcome(props: SuggestionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollBody>
      <Column gap="sm" style={styles.welcome}>
        <IconCircle name="forum" size={64} />
        <AppText role="heading" variant="section" isCentered>
          {t('assistant.welcomeTitle')}
        </AppText>
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('assistant.welcomeMessage')}
        </AppText>
      </Column>
      <View style={styles.suggestionColumn}>
        <SuggestionButtons {...props} />
      </View>
    </ScrollBody>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  suggestionColumn: { alignItems: 'flex-end' },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  suggestion: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.tones.primary.tint,
  },
}));
