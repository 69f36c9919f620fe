import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { HeaderEmergencyButton } from './EmergencyButton';
import { Row } from './Stack';

interface BottomSheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A modal sheet. It is hidden while its screen lacks focus, since it would cover the screen above. */
export function BottomSheet({
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { paddingTop: insets.top }]}
      >
        <Pressable
          accessible={false}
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
        {/* Drawn over the header's own 112 button, which the modal blocks. */}
        <View style={[styles.emergencyButton, { top: insets.top }]}>
          <HeaderEmergencyButton />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface FormSheetProps extends BottomSheetProps {
  hasChanges: boolean;
}

/** A sheet that asks before it discards changes. The form's state must be held outside `children`. */
export function FormSheet({
  title,
  hasChanges,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const resumeEditing = (): void => setIsConfirming(false);
  useAnnouncement(isConfirming ? t('common.discardTitle') : null);

  // The question replaces the content of the same sheet: iOS does not present a modal while it dismisses another.
  return isConfirming ? (
    <BottomSheet title={t('common.discardTitle')} onClose={resumeEditing}>
      <Button label={t('common.keepEditing')} onPress={resumeEditing} />
      <Button
        variant="destructive"
        label={t('common.discard')}
        onPress={onClose}
      />
    </BottomSheet>
  ) : (
    <BottomSheet
      title={title}
      onClose={hasChanges ? () => setIsConfirming(true) : onClose}
    >
      {children}
    </BottomSheet>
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
  dismissArea: { flex: 1, minHeight: sizes.header },
  emergencyButton: {
    position: 'absolute',
    right: spacing.base,
    height: sizes.header,
    justifyContent: 'center',
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    // Separates a dark sheet from the scrim.
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  heading: {
    justifyContent: 'space-between',
    paddingTop: spacing.sm,
    paddingLeft: spacing.base,
    paddingRight: spacing.xs,
  },
  content: { gap: spacing.md, padding: spacing.base, paddingTop: spacing.xs },
}));
