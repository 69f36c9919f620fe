import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { IconCircle, type IconName } from './Icon';
import { Column } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="base" style={styles.container}>
      <IconCircle name={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.fullWidth}>
        <AppText role="heading" variant="section" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      <Column gap="sm" style={styles.fullWidth}>
        {children}
      </Column>
    </Column>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText color="textSecondary" isCentered>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  fullWidth: { alignSelf: 'stretch' },
});
