import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle, type IconName } from './Icon';
import { Column, Row } from './Stack';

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
    <Card tone={tone}>
      <Row>
        <IconCircle name={icon} tone={tone} />
        <Column gap="xs" isFlexible>
          <AppText variant="cardTitle">{title}</AppText>
          {message !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {message}
            </AppText>
          )}
          {children}
        </Column>
      </Row>
    </Card>
  );
}
