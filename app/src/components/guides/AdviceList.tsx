import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText, Column, Row } from '../common';

/** Numbered sentences in the large step type. */
export function NumberedList({ items }: { items: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="base">
      {items.map((item, index) => (
        <Row key={item} accessible align="flex-start">
          <View style={styles.numberCircle}>
            <AppText variant="label" tone="primary">
              {index + 1}
            </AppText>
          </View>
          <AppText variant="step">{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}

export function BulletList({ items }: { items: string[] }): ReactElement {
  return (
    <Column gap="md">
      {items.map(item => (
        <Row key={item} gap="sm" align="flex-start">
          <View aria-hidden>
            <AppText variant="step" color="primary">
              •
            </AppText>
          </View>
          <AppText variant="step">{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  numberCircle: {
    minWidth: 28,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.primary.tint,
  },
}));
