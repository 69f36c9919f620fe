import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { StatusCard } from '../../components/common';
import { useStores } from '../../runtime/RuntimeContext';
import type { PermissionStatus } from '../../services/serviceTypes';
import { LocateButton } from './LocateButton';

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
      <LocateButton />
    </>
  );
}
