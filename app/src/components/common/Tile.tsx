import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radii, spacing, useTheme, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  label: string;
  /** A figure, shown large above the label. */
  value?: string;
  tone?: Tone;
  onPress?(): void;
}

export function Tile({
  icon,
  label,
  value,
  tone = 'primary',
  onPress,
}: TileProps): ReactElement {
  const { tint, text } = useTheme().colors.tones[tone];
  const isLargeText = useIsLargeText();
  const style = [
    styles.tile,
    isLargeText && styles.fullWidth,
    { backgroundColor: tint },
  ];
  const content = (
    <>
      <Icon name={icon} size={26} color={text} />
      {value !== undefined && <AppText variant="title">{value}</AppText>}
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

/** Two columns of tiles, or one with large text. */
export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row align="stretch" isWrapping>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.xs,
    padding: spacing.base,
    borderRadius: radii.card,
  },
  fullWidth: { flexBasis: '100%' },
});
