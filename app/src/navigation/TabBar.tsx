import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';
import { AppText, Icon, Touchable, type IconName } from '../components/common';
import { createThemedStyles, radii, spacing, useTheme } from '../theme';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  RiskMap: 'map',
  FirstAid: 'medical-services',
  Nearby: 'near-me',
  Saved: 'bookmark',
};

// iOS has no trait for `tablist` or `tab`. VoiceOver names tabs by the `tabbar` trait of their container.
const TAB_LIST_ROLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      {...TAB_LIST_ROLE}
      style={[
        styles.tabBar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`tabs.${name}`);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]} color={colors[color]} />
            <AppText
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
            <View
              style={[styles.indicator, isSelected && styles.activeIndicator]}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  label: { letterSpacing: -0.2 },
  indicator: { width: 28, height: 3, borderRadius: radii.pill },
  activeIndicator: { backgroundColor: colors.primary },
}));
