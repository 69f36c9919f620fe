import { useStore } from 'zustand';
import { useIsOnline } from '../hooks/useDeviceStatus';
import { useStores } from '../runtime/RuntimeContext';
import { findDeliveryProblem, type DeliveryProblem } from './deliveryProblem';

export function useDeliveryProblem(): DeliveryProblem | null {
  const stores = useStores();
  const alertStatus = useStore(stores.alertStatus);
  const { watchedAreas } = useStore(stores.watchedAreas);
  const { notificationLevels } = useStore(stores.alertSettings);
  const isOnline = useIsOnline();
  return findDeliveryProblem({
    ...alertStatus,
    watchedAreas,
    notificationLevels,
    isOnline,
  });
}
