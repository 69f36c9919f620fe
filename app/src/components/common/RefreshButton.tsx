import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import { IconButton } from './Button';

interface RefreshButtonProps {
  isRefreshing: boolean;
  onPress(): void;
}

/** The alternative to pull-to-refresh for people who cannot use the gesture. */
export function RefreshButton({
  isRefreshing,
  onPress,
}: RefreshButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <IconButton
      icon="refresh"
      color={colors.primary}
      accessibilityLabel={t('common.refresh')}
      isBusy={isRefreshing}
      onPress={onPress}
    />
  );
}
