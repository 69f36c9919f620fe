import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText, Column, Row } from '../common';

interface NumberedItemProps {
  number: number;
  text: string;
}

/** A numbered sentence in the large step type. */
export function NumberedItem({
  number,
  text,
}: NumberedItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Row accessible align="flex-start">
      <View style={styles.numberCircle}>
        <AppText variant="label" tone="primary">
          {number}
        </AppText>
      </View>
      <AppText variant="step">{text}</AppText>
    </Row>
  );
}

export function NumberedList({ items }: { items: string[] }): ReactElement {
  return (
    <Column gap="base">
      {items.map((text, index) => (
        <NumberedItem key={text} number={index + 1} text={text} />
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
