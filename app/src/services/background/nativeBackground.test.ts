import notifee from '@notifee/react-native';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { createNativeBackground } from './nativeBackground';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => {}),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const SERVICE_TEXT = { title: 'Title', body: 'Body' };

function createAndroidBackground() {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
  const tasks = {
    runPeriodicTask: jest.fn(async () => {}),
    runForegroundTask: serviceStopped => serviceStopped,
  };
  const { registerTasks, foregroundService } = createNativeBackground();
  registerTasks(tasks);
  const [runHeadlessTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { tasks, foregroundService, runHeadlessTask };
}

test('iOS has no foreground service', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(createNativeBackground().foregroundService).toBeNull();
});

test('a fetch is finished even if its task rejects', async () => {
  const { tasks, runHeadlessTask } = createAndroidBackground();
  tasks.runPeriodicTask.mockRejectedValue(new Error('task failed'));

  await expect(runHeadlessTask({ taskId: 'fetch' })).rejects.toThrow(
    'task failed',
  );

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a timeout event finishes the fetch without running the task', async () => {
  const { tasks, runHeadlessTask } = createAndroidBackground();

  await runHeadlessTask({ taskId: 'fetch', timeout: true });

  expect(tasks.runPeriodicTask).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('the foreground task lasts through a second start until the service is stopped', async () => {
  const { foregroundService } = createAndroidBackground();
  const [runService] = notifee.registerForegroundService.mock.lastCall;
  const onTaskEnd = jest.fn();
  await foregroundService.startService(SERVICE_TEXT);
  runService().then(onTaskEnd);
  await foregroundService.startService(SERVICE_TEXT);
  expect(onTaskEnd).not.toHaveBeenCalled();

  await foregroundService.stopService();

  expect(onTaskEnd).toHaveBeenCalled();
});

test.each([
  [31, true, 0],
  [31, false, 1],
  [30, true, 1],
])(
  'in the background at API level %i with battery optimisation %s, the service is started %i times',
  async (apiLevel, isOptimized, expectedCount) => {
    const { foregroundService } = createAndroidBackground();
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    AppState.currentState = 'background';
    notifee.isBatteryOptimizationEnabled.mockResolvedValueOnce(isOptimized);

    await foregroundService.startService(SERVICE_TEXT);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(expectedCount);
  },
);
