import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { Row } from './Stack';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet. It is visible while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.dismissArea}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row style={styles.heading}>
            <AppText role="heading" variant="section">
              {title}
            </AppText>
            <IconButton
              icon="close"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} onClose={onCancel}>
      <AppText>{message}</AppText>
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  dismissArea: { flex: 1, minHeight: spacing.xxl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  heading: {
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
    paddingLeft: spacing.base,
    paddingRight: spacing.xs,
  },
  content: { gap: spacing.md, padding: spacing.base, paddingTop: spacing.xs },
}));
