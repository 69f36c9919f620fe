import type { Area } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column } from '../../components/common';
import { useCurrentFirePoint } from './useCurrentFirePoint';
import { useWatchedAreaActions } from './useWatchedAreaActions';

interface WatchCurrentAreaButtonProps {
  currentArea: Area;
  onDone?(): void;
}

export function WatchCurrentAreaButton({
  currentArea,
  onDone,
}: WatchCurrentAreaButtonProps): ReactElement {
  const { t } = useTranslation();
  const { watchArea } = useWatchedAreaActions();
  const firePoint = useCurrentFirePoint(currentArea);
  return (
    <Column gap="sm">
      <Button
        icon="add-alert"
        label={t('saved.watchArea', { name: currentArea.name })}
        onPress={() => {
          watchArea(currentArea, firePoint);
          onDone?.();
        }}
      />
      {firePoint && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('saved.positionNote')}
        </AppText>
      )}
    </Column>
  );
}
