import type { ReactElement } from 'react';
import {
  AppText,
  Icon,
  Row,
  Touchable,
  type IconName,
} from '../../components/common';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';

interface OriginButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  onPress(): void;
}

/** A button in the shape of a chip, for a `ChipRow`. */
export function OriginButton({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
}: OriginButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Row gap="xs" style={styles.pill}>
        <Icon name={icon} size={18} color={colors.tones.primary.text} />
        <AppText variant="label" tone="primary">
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.tones.primary.tint,
    backgroundColor: colors.tones.primary.tint,
  },
}));
