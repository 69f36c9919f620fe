import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useLinking } from '../../hooks/useLinking';
import { useStores } from '../../runtime/RuntimeContext';
import { Button, Column, Notice } from '../common';
import { AreaPicker } from './AreaPicker';
import { LocateAreaButton, type LocateFailure } from './LocateAreaButton';

interface CurrentAreaPickerProps {
  initialFailure?: LocateFailure | null;
  onDone?(): void;
}

/** Sets the current area, by name or by position. */
export function CurrentAreaPicker({
  initialFailure = null,
  onDone,
}: CurrentAreaPickerProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const linking = useLinking();
  const isBlocked = useStore(
    stores.position,
    state => state.permission === 'blocked',
  );
  const [failure, setFailure] = useState(initialFailure);
  return (
    <AreaPicker
      onSelect={area => {
        stores.currentArea.getState().setCurrentArea(area, 'manual');
        onDone?.();
      }}
      header={
        <Column gap="md">
          {failure && (
            <Notice
              isAnnounced
              icon="location-off"
              message={t(`areas.locateFailure.${failure}`)}
            />
          )}
          {isBlocked ? (
            <Button
              variant="secondary"
              icon="settings"
              label={t('common.allowLocationInSettings')}
              onPress={linking.openSystemSettings}
            />
          ) : (
            <LocateAreaButton
              variant="secondary"
              onLocated={onDone}
              onFailure={setFailure}
            />
          )}
        </Column>
      }
    />
  );
}
