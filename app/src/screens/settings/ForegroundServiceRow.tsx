import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SwitchRow } from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';

export function ForegroundServiceRow(): ReactElement {
  const { t } = useTranslation();
  const { isForegroundServiceEnabled, updateAlertSettings } = useStore(
    useStores().alertSettings,
  );
  return (
    <SwitchRow
      title={t('notifications.service.switch')}
      subtitle={t('notifications.service.switchHint')}
      isOn={isForegroundServiceEnabled}
      onChange={isOn =>
        updateAlertSettings({ isForegroundServiceEnabled: isOn })
      }
    />
  );
}
