import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../../theme';

/** Decorative: the adjacent text gives the count. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${100 * fraction}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexGrow: 1,
    minWidth: spacing.xxl,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
