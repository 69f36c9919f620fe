import {
  createContext,
  useContext,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
  /** `radio` for one choice of several; `checkbox` for an independent filter; `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  accessibilityLabel?: string;
  icon?: IconName;
}

/** Scrolls the enclosing `ChipRow`, if there is one, so that `offsetX` is in its centre. */
const ChipRowContext = createContext<((offsetX: number) => void) | null>(null);

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  accessibilityLabel = label,
  icon,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const scrollToCenter = useContext(ChipRowContext);
  const centerX = useRef(0);
  const iconName = role === 'checkbox' && isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onLayout={({ nativeEvent: { layout } }) => {
        centerX.current = layout.x + layout.width / 2;
      }}
      onPress={() => {
        scrollToCenter?.(centerX.current);
        onPress();
      }}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          role === 'button' && styles.buttonChip,
          isSelected && styles.selectedChip,
        ]}
      >
        {iconName && (
          <Icon
            name={iconName}
            size={18}
            color={isSelected ? colors.onPrimary : colors.textSecondary}
          />
        )}
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls from edge to edge. It has the screen padding itself. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  function scrollToCenter(offsetX: number): void {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, offsetX - width / 2),
      animated: !isMotionReduced,
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <ChipRowContext value={scrollToCenter}>{children}</ChipRowContext>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  buttonChip: { backgroundColor: colors.tones.primary.tint },
  selectedChip: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.base },
}));
