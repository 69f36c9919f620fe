import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle, type IconName } from './Icon';
import { Column, Row } from './Stack';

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
      <Column gap="xs" style={styles.text}>
        <AppText role="heading" variant="section" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <Row>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <AppText color="textSecondary">{label}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  text: { alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  actions: { alignSelf: 'stretch' },
});
