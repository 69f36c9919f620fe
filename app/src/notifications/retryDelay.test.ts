import { getRetryDelayMs } from './retryDelay';

afterEach(() => jest.restoreAllMocks());

test('the longest delay doubles from 5 s and stops at one minute', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delaysMs = [0, 1, 2, 3, 4, 5000].map(getRetryDelayMs);

  expect(delaysMs).toEqual([5000, 10_000, 20_000, 40_000, 60_000, 60_000]);
});

test('the shortest delay is one second', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getRetryDelayMs(3)).toBe(1000);
});
