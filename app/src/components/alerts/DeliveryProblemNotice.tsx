import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinking } from '../../hooks/useLinking';
import type { DeliveryProblem } from '../../notifications/deliveryProblem';
import { useDeliveryProblem } from '../../notifications/useDeliveryProblem';
import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Notice } from '../common';

interface DeliveryProblemNoticeProps {
  /** For a screen that offers to watch an area by itself. */
  isHiddenWithoutAreas?: boolean;
}

/** Says why alerts cannot arrive. A press leads to the remedy. Renders nothing while they can. */
export function DeliveryProblemNotice({
  isHiddenWithoutAreas,
}: DeliveryProblemNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { notificationClient } = useRuntime();
  const navigation = useNavigation();
  const route = useRoute();
  const linking = useLinking();
  const requestPermission = useNotificationPermission();
  const problem = useDeliveryProblem();
  if (problem === null || (problem === 'noAreas' && isHiddenWithoutAreas)) {
    return null;
  }

  const openSaved =
    route.name === 'Saved'
      ? undefined
      : () => navigation.navigate('Tabs', { screen: 'Saved' }, { pop: true });
  const openSettings =
    route.name === 'Settings'
      ? undefined
      : () => navigation.navigate('Settings');
  const actions: Record<DeliveryProblem, (() => void) | undefined> = {
    noAreas: openSaved,
    areasMuted: openSaved,
    levelsOff: openSettings,
    permissionMissing: requestPermission,
    offline: undefined,
    serverFailure: () => notificationClient.synchronizeState(),
    channelBlocked: linking.openSystemSettings,
  };
  return (
    <Notice
      isAnnounced
      tone="yellow"
      icon="notifications-off"
      title={t(
        problem === 'channelBlocked'
          ? 'notifications.partialProblemTitle'
          : 'notifications.problemTitle',
      )}
      message={t(`notifications.problem.${problem}`)}
      onPress={actions[problem]}
    />
  );
}
