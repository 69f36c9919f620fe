import isEqual from 'fast-deep-equal';
import { useStore } from 'zustand';
import { useStores } from '../runtime/RuntimeContext';

interface UnsynchronizedChanges {
  /** Covers added, edited and deleted areas, the levels and the quiet hours. */
  hasChanges: boolean;
  changedAreaIds: string[];
}

/** The changes whose upload has failed. An upload in progress is left out, so that a marker does not flash on each edit. */
export function useUnsynchronizedChanges(): UnsynchronizedChanges {
  const stores = useStores();
  const confirmed = useStore(stores.device, state => state.confirmedState);
  const { hasServerFailure } = useStore(stores.alertStatus);
  const { watchedAreas } = useStore(stores.watchedAreas);
  const { notificationLevels, quietHours } = useStore(stores.alertSettings);
  const confirmedAreas = confirmed?.watchedAreas ?? [];
  if (!hasServerFailure) {
    return { hasChanges: false, changedAreaIds: [] };
  }

  const haveSettingsChanged =
    confirmed !== null &&
    !(
      isEqual(notificationLevels, confirmed.notificationLevels) &&
      isEqual(quietHours, confirmed.quietHours)
    );
  return {
    hasChanges: haveSettingsChanged || !isEqual(watchedAreas, confirmedAreas),
    changedAreaIds: watchedAreas
      .filter(area => !confirmedAreas.some(entry => isEqual(entry, area)))
      .map(area => area.id),
  };
}
