import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';
import { FontScaleLimit } from './AppText';

interface ToolbarProps {
  children: ReactNode;
}

/** A search field or rows of chips, fixed under the header. */
export function TopToolbar({ children }: ToolbarProps): ReactElement {
  return <View style={useStyles().top}>{children}</View>;
}

/** Controls that are fixed at the bottom of a screen. */
export function BottomToolbar({ children }: ToolbarProps): ReactElement {
  return (
    <View style={useStyles().bottom}>
      <FontScaleLimit>{children}</FontScaleLimit>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  top: {
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  bottom: {
    gap: spacing.xs,
    paddingHorizontal: spacing.base,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
