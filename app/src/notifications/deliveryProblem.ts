import { getLevelRank, type AlertLevel } from '@farol/core';
import type { WatchedArea } from '@farol/core/device';
import type { AlertStatus } from '../stores/alertStatusStore';

export type DeliveryProblem =
  | 'noAreas'
  | 'areasMuted'
  | 'levelsOff'
  | 'permissionMissing'
  | 'offline'
  | 'serverFailure'
  | 'channelBlocked';

interface DeliveryConditions extends AlertStatus {
  watchedAreas: WatchedArea[];
  notificationLevels: AlertLevel[];
  isOnline: boolean;
}

/** Returns the first reason why alerts cannot arrive, in the order in which the user must resolve them. */
export function findDeliveryProblem({
  watchedAreas,
  notificationLevels,
  permission,
  blockedLevels,
  hasServerFailure,
  isOnline,
}: DeliveryConditions): DeliveryProblem | null {
  const notifyingAreas = watchedAreas.filter(area => area.notify);
  const expectedLevels = notificationLevels.filter(level =>
    notifyingAreas.some(
      area => getLevelRank(level) >= getLevelRank(area.minLevel),
    ),
  );
  if (watchedAreas.length === 0) {
    return 'noAreas';
  }
  if (notifyingAreas.length === 0) {
    return 'areasMuted';
  }
  if (expectedLevels.length === 0) {
    return 'levelsOff';
  }
  if (permission === 'denied' || permission === 'blocked') {
    return 'permissionMissing';
  }
  if (hasServerFailure) {
    return isOnline ? 'serverFailure' : 'offline';
  }
  if (expectedLevels.some(level => blockedLevels.includes(level))) {
    return 'channelBlocked';
  }
  return null;
}
