import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../common';
import { useLinking } from '../../hooks/useLinking';
import { useStores } from '../../runtime/RuntimeContext';

/** Gets a new fix, with a permission prompt if needed, or opens the system settings if the permission is blocked. */
export function LocateButton({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  const linking = useLinking();
  const { permission, isLocating, requestPosition } = useStore(
    useStores().position,
  );
  return permission === 'blocked' ? (
    <Button
      icon="settings"
      label={t('common.allowLocationInSettings')}
      onPress={linking.openSystemSettings}
    />
  ) : (
    <Button
      icon="my-location"
      label={label}
      isBusy={isLocating}
      onPress={requestPosition}
    />
  );
}
