import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Icon,
  Row,
  Touchable,
  type IconName,
} from '../../components/common';
import { sizes, spacing, useTheme } from '../../theme';

interface CaptionedButtonProps {
  icon: IconName;
  label: string;
  isDisabled?: boolean;
  onPress(): void;
}

function CaptionedButton({
  icon,
  label,
  isDisabled,
  onPress,
}: CaptionedButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = isDisabled ? 'textSecondary' : 'primary';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.captionedButton}
    >
      <Icon name={icon} color={colors[color]} />
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface GuidedControlsProps {
  isFirstPage: boolean;
  isLastPage: boolean;
  onPrevious(): void;
  onRepeat(): void;
  onNext(): void;
  onClose(): void;
}

export function GuidedControls({
  isFirstPage,
  isLastPage,
  onPrevious,
  onRepeat,
  onNext,
  onClose,
}: GuidedControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isWrapping>
      <CaptionedButton
        icon="arrow-back"
        label={t('firstAid.previous')}
        isDisabled={isFirstPage}
        onPress={onPrevious}
      />
      <CaptionedButton
        icon="replay"
        label={t('firstAid.repeat')}
        onPress={onRepeat}
      />
      {isLastPage ? (
        <Button
          variant="secondary"
          label={t('common.close')}
          onPress={onClose}
          style={styles.mainButton}
        />
      ) : (
        <Button
          label={t('firstAid.next')}
          onPress={onNext}
          style={styles.mainButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  captionedButton: {
    minWidth: sizes.button + spacing.md,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mainButton: { flexGrow: 1, marginLeft: spacing.sm },
});
