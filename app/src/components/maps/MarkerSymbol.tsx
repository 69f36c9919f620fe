import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../services/map/mapView';
import { lightColors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export type MarkerAppearance = Pick<MapMarker, 'tone' | 'icon' | 'text'>;

/** A marker's picture, centred in a transparent square of the minimum touch size. It is the same in both themes. */
export function MarkerSymbol({
  tone,
  icon,
  text,
}: MarkerAppearance): ReactElement {
  const toneColors = lightColors.tones[tone];
  const isDot = !icon && text === undefined;
  return (
    <View collapsable={false} style={styles.touchTarget}>
      <View
        style={[
          styles.circle,
          icon && styles.iconCircle,
          isDot && styles.dot,
          { backgroundColor: isDot ? toneColors.accent : toneColors.text },
        ]}
      >
        {icon && <Icon name={icon} size={18} color={lightColors.onBrand} />}
        {text !== undefined && (
          <AppText
            variant="captionStrong"
            color="onBrand"
            allowFontScaling={false}
          >
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    minWidth: spacing.lg,
    height: spacing.lg,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: lightColors.onBrand,
  },
  iconCircle: { minWidth: spacing.xl, height: spacing.xl },
  dot: { minWidth: spacing.base, height: spacing.base },
});
