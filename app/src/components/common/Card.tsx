import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  radii,
  shadows,
  spacing,
  useTheme,
  type Tone,
} from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Colours the left edge. */
  tone?: Tone;
  onPress?(): void;
  /** Makes a screen reader read the card as this one sentence. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const EDGE_WIDTH = 5;

export function Card({
  children,
  tone,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const cardStyle = [styles.card, tone && styles.cardWithEdge, style];
  const edge = tone && (
    <View
      style={[styles.edge, { backgroundColor: colors.tones[tone].accent }]}
    />
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {edge}
      {children}
    </Touchable>
  ) : (
    <View
      accessible={Boolean(accessibilityLabel)}
      role={accessibilityLabel ? 'group' : undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}
    >
      {edge}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.base,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
    ...(isDark
      ? { borderWidth: 1, borderColor: colors.border }
      : { boxShadow: shadows.card }),
  },
  cardWithEdge: { paddingLeft: spacing.base + EDGE_WIDTH },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: EDGE_WIDTH },
}));
