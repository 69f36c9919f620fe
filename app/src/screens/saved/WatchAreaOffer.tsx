import type { Area } from '@farol/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';
import { useCurrentFirePoint } from './useCurrentFirePoint';
import { useWatchedAreaActions } from './useWatchedAreaActions';

/** Home's offer to watch the current area. Renders nothing once any area is watched. */
export function WatchAreaOffer({
  currentArea,
}: {
  currentArea: Area;
}): ReactElement | null {
  const { t } = useTranslation();
  const { watchedAreas } = useStore(useStores().watchedAreas);
  const { watchArea } = useWatchedAreaActions();
  const firePoint = useCurrentFirePoint(currentArea);
  if (watchedAreas.length > 0) {
    return null;
  }
  return (
    <Notice
      tone="primary"
      icon="add-alert"
      title={t('saved.watchArea', { name: currentArea.name })}
      message={
        firePoint
          ? `${t('saved.offerMessage')} ${t('saved.positionNote')}`
          : t('saved.offerMessage')
      }
      onPress={() => watchArea(currentArea, firePoint)}
    />
  );
}
