import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface SectionProps {
  title: string;
  /** An `IconButton` at the end of the heading. */
  action?: ReactElement;
  children: ReactNode;
}

export function Section({
  title,
  action,
  children,
}: SectionProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="sm">
      <Row isWrapping={isLargeText} style={styles.heading}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', rowGap: 0 },
  action: {
    marginLeft: 'auto',
    marginVertical: -spacing.sm,
    marginRight: -spacing.sm,
  },
});
