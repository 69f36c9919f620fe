import { Children, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, sizes, spacing, useTheme, type Colors } from '../../theme';
import { AppText } from './AppText';
import { Icon, OptionalIcon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'text'
  | 'destructive'
  | 'emergency';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(
  colors: Colors,
): Record<ButtonVariant, { backgroundColor: string; color: string }> {
  return {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    secondary: {
      backgroundColor: colors.tones.primary.tint,
      color: colors.tones.primary.text,
    },
    text: { backgroundColor: 'transparent', color: colors.primary },
    destructive: {
      backgroundColor: colors.tones.red.tint,
      color: colors.tones.red.text,
    },
    emergency: { backgroundColor: colors.emergency, color: colors.onBrand },
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { backgroundColor, color } = getVariantColors(useTheme().colors)[
    variant
  ];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <OptionalIcon name={icon} size={22} color={color} />
      )}
      <AppText variant="cardTitle" isCentered style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Two buttons to a line, or one if a label needs more than half the width. */
export function ButtonGrid({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="sm" isWrapping>
      {Children.map(
        children,
        button => button && <View style={styles.gridCell}>{button}</View>,
      )}
    </Row>
  );
}

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  isDisabled,
  isBusy,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.iconButton}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color ?? colors.primary} />
      ) : (
        <Icon name={icon} color={color ?? colors.text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  gridCell: { flexGrow: 1, minWidth: '48.5%', maxWidth: '100%' },
  iconButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
