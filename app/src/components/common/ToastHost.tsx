import { SECOND_MS } from '@farol/core';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import {
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../theme';
import { AppText, FontScaleLimit } from './AppText';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ToastContent {
  message: string;
  action?: { label: string; onPress(): void };
}

/** Clears the tab bar. */
const BOTTOM_OFFSET = 76;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: (content.action ? 10 : 5) * SECOND_MS,
  });
}

function ToastMessage({ message, action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.toast}>
      <AppText variant="secondary" color="onBrand" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <AppText variant="label" color="onBrand" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const toastConfig: ToastConfig = {
  message: ({ props, isVisible }) =>
    isVisible && (
      <FontScaleLimit>
        <ToastMessage {...props} />
      </FontScaleLimit>
    ),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={toastConfig}
      position="bottom"
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.base,
    paddingHorizontal: spacing.base,
    borderRadius: radii.control,
    backgroundColor: colors.brand,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md + 2 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
