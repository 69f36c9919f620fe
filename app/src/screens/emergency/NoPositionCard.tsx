import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LocateButton } from '../../components/areas/LocateButton';
import { StatusCard } from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';
import type { PermissionStatus } from '../../services/serviceTypes';

function getReason(
  permission: PermissionStatus | null,
  isLocating: boolean,
): 'notPermitted' | 'locating' | 'noFix' {
  if (permission === 'denied' || permission === 'blocked') {
    return 'notPermitted';
  }
  return isLocating ? 'locating' : 'noFix';
}

export function NoPositionCard(): ReactElement {
  const { t } = useTranslation();
  const { permission, isLocating } = useStore(useStores().position);
  const reason = getReason(permission, isLocating);
  return (
    <>
      <StatusCard
        icon={reason === 'locating' ? 'location-searching' : 'location-off'}
        title={t(`emergency.position.${reason}`)}
        message={t('emergency.position.describeInstead')}
      />
      <LocateButton
        label={t(
          permission === 'granted'
            ? 'emergency.position.update'
            : 'emergency.position.show',
        )}
      />
    </>
  );
}
