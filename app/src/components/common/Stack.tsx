import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  isFlexible,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: spacing[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

interface RowProps extends ColumnProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch';
  isWrapping?: boolean;
}

export function Row({
  gap = 'md',
  align = 'center',
  isWrapping,
  style,
  ...columnProps
}: RowProps): ReactElement {
  return (
    <Column
      {...columnProps}
      gap={gap}
      style={[
        styles.row,
        { alignItems: align },
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1 },
  wrapping: { flexWrap: 'wrap' },
});
