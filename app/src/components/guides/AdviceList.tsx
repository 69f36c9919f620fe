import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={isLargeText ? styles.stackedItem : styles.item}>
      <View style={[styles.numberCircle, isLargeText && styles.largeCircle]}>
        <AppText variant="label" tone="primary">
          {number}
        </AppText>
      </View>
      <AppText variant="step">{text}</AppText>
    </View>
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
  item: { flexDirection: 'row', gap: spacing.md },
  stackedItem: { gap: spacing.xs },
  numberCircle: {
    alignSelf: 'flex-start',
    minWidth: 28,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.primary.tint,
  },
  largeCircle: { minWidth: spacing.xxl },
}));
