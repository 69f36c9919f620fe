import { EMERGENCY_NUMBER } from '@farol/core/phoneNumbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEmergencyCall } from '../../hooks/useEmergencyCall';
import {
  createThemedStyles,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The full-width "Call 112" button. */
export function EmergencyButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="emergency"
      icon="call"
      label={t('common.call112')}
      onPress={useEmergencyCall()}
    />
  );
}

/** The 112 button of every header. */
export function HeaderEmergencyButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('common.call112')}
      onPress={useEmergencyCall()}
      style={styles.touchTarget}
    >
      <View style={styles.pill}>
        <Icon name="call" size={18} color={colors.onBrand} />
        <AppText
          variant="cardTitle"
          color="onBrand"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {EMERGENCY_NUMBER}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - 1,
    borderRadius: radii.pill,
    backgroundColor: colors.emergency,
  },
}));
