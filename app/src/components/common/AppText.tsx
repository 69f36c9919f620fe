import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, useTheme, type TextVariant, type Tone } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?:
    | 'text'
    | 'textSecondary'
    | 'primary'
    | 'onPrimary'
    | 'onBrand'
    | 'onBrandSecondary';
  /** Takes the tone's text colour instead of `color`. */
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        styles[variant],
        { color: tone ? colors.tones[tone].text : colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
