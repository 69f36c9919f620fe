import { ALERT_LEVELS } from '@farol/core';
import { buildWatchedArea } from '@farol/core/test';
import { findDeliveryProblem } from './deliveryProblem';

const WORKING_CONDITIONS = {
  watchedAreas: [buildWatchedArea({ minLevel: 'orange' })],
  notificationLevels: ALERT_LEVELS,
  permission: 'granted',
  blockedLevels: [],
  hasServerFailure: false,
  isOnline: true,
};

test.each([
  ['noAreas', { watchedAreas: [] }],
  ['areasMuted', { watchedAreas: [buildWatchedArea({ notify: false })] }],
  ['levelsOff', { notificationLevels: ['yellow'] }],
  ['permissionMissing', { permission: 'blocked' }],
  ['offline', { hasServerFailure: true, isOnline: false }],
  ['serverFailure', { hasServerFailure: true }],
  ['channelBlocked', { blockedLevels: ['red'] }],
])('findDeliveryProblem detects %s', (expected, conditions) => {
  expect(findDeliveryProblem({ ...WORKING_CONDITIONS, ...conditions })).toBe(
    expected,
  );
});

test('a blocked channel that no area uses is not a problem', () => {
  expect(
    findDeliveryProblem({ ...WORKING_CONDITIONS, blockedLevels: ['yellow'] }),
  ).toBeNull();
});
