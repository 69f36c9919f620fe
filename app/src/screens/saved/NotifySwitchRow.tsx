import type { WatchedArea } from '@farol/core/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';

interface NotifySwitchRowProps {
  watchedArea: WatchedArea;
  subtitle?: string;
}

export function NotifySwitchRow({
  watchedArea,
  subtitle,
}: NotifySwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const { updateWatchedArea } = useStores().watchedAreas.getState();
  return (
    <SwitchRow
      title={t('saved.notify')}
      subtitle={subtitle}
      isOn={watchedArea.notify}
      onChange={notify => updateWatchedArea(watchedArea.id, { notify })}
    />
  );
}
