import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { CardHeading } from './CardHeading';
import type { IconName } from './Icon';

interface StatusCardProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Green is only for a confirmed, current absence of danger. */
  tone?: Tone;
  children?: ReactNode;
}

/** Stands in a section's list when it has no items, and says why. */
export function StatusCard({
  icon,
  title,
  message,
  tone = 'neutral',
  children,
}: StatusCardProps): ReactElement {
  return (
    <Card tone={tone === 'neutral' ? undefined : tone} style={styles.card}>
      <CardHeading icon={icon} iconSize={32} tone={tone} title={title} />
      {message !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
});
