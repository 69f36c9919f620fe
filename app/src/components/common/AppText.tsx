import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  getMaxFontScale,
  MAX_COMPACT_FONT_SCALE,
  typography,
  useTheme,
  type TextVariant,
  type Tone,
} from '../../theme';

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

const MaxFontScaleContext = createContext<number | null>(null);

/** Limits the text scale in a bar that does not scroll, which would otherwise leave no room for the content. */
export function FontScaleLimit({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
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
  const maxFontScale =
    useContext(MaxFontScaleContext) ?? getMaxFontScale(variant);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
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
