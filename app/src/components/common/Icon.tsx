import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, useTheme, type Tone } from '../../theme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.textSecondary}
    />
  );
}

/** An icon beside text that says the same. It gives its width to large text. */
export function OptionalIcon(props: IconProps): ReactElement | null {
  return useIsLargeText() ? null : <Icon {...props} />;
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  name,
  tone = 'primary',
  size = 44,
}: IconCircleProps): ReactElement {
  const { tint, text } = useTheme().colors.tones[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
