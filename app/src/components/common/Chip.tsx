import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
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
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          role === 'button' && styles.buttonChip,
          isSelected && styles.selectedChip,
        ]}
      >
        {icon && (
          <Icon
            name={icon}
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
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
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
