import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { AppText, FontScaleLimit } from './AppText';
import { IconButton } from './Button';
import { HeaderEmergencyButton } from './EmergencyButton';

function useIsTabScreen(): boolean {
  return useNavigation().getState()?.type === 'tab';
}

interface ScreenFrameProps {
  variant: 'plain' | 'brand';
  /** The header's content before the 112 button. */
  header: ReactNode;
  children: ReactNode;
}

/** Handles the status bar, the safe areas and the keyboard. `brand` is a navy header under a rounded sheet. */
export function ScreenFrame({
  variant,
  header,
  children,
}: ScreenFrameProps): ReactElement {
  const { isDark } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  // The tab bar takes the bottom inset itself.
  const paddingBottom = useIsTabScreen() ? 0 : insets.bottom;
  const isBrand = variant === 'brand';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      {isFocused && (
        <StatusBar
          barStyle={isBrand || isDark ? 'light-content' : 'dark-content'}
        />
      )}
      <View
        style={[
          isBrand ? styles.brandFrame : styles.plainFrame,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={styles.header}>
          <FontScaleLimit>{header}</FontScaleLimit>
          <HeaderEmergencyButton />
        </View>
        <View
          style={[
            styles.screen,
            isBrand ? styles.sheet : styles.plainBody,
            { paddingBottom },
          ]}
        >
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps {
  title: string;
  /** An `IconButton` before the 112 button. */
  headerAction?: ReactNode;
  children: ReactNode;
}

/** A screen with the standard header: back, title and 112. */
export function Screen({
  title,
  headerAction,
  children,
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const hasBackButton = !useIsTabScreen() && navigation.canGoBack();
  const isCompact = useIsLargeText() || hasBackButton;
  const styles = useStyles();
  return (
    <ScreenFrame
      variant="plain"
      header={
        <>
          {hasBackButton && <BackButton onPress={navigation.goBack} />}
          <AppText
            role="heading"
            variant={isCompact ? 'section' : 'title'}
            // Between three buttons, a larger title would wrap inside a word.
            allowFontScaling={!(hasBackButton && headerAction)}
            numberOfLines={2}
            style={[styles.title, isCompact && styles.compactTitle]}
          >
            {title}
          </AppText>
          {headerAction}
        </>
      }
    >
      {children}
    </ScreenFrame>
  );
}

export function BackButton({
  onPress,
  color,
}: {
  onPress(): void;
  color?: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.backButton}>
      <IconButton
        icon="arrow-back"
        color={color}
        accessibilityLabel={t('common.back')}
        onPress={onPress}
      />
    </View>
  );
}

/** `content` is the padding and spacing of a screen's body, also for a list's `contentContainerStyle`. */
export const screenStyles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.base, padding: spacing.base },
});

export function ScrollBody(scrollViewProps: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.content}
      {...scrollViewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  plainFrame: { flex: 1, backgroundColor: colors.card },
  brandFrame: { flex: 1, backgroundColor: colors.brand },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.xs,
  },
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1 },
  compactTitle: { lineHeight: 23 },
  plainBody: { borderTopWidth: 1, borderTopColor: colors.border },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
}));
