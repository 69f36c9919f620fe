import { MINUTE_MS, SECOND_MS, systemClock } from '@farol/core';
import { BEAT_INTERVAL_MS } from '@farol/core/firstAid';
import { scheduleBeats } from './scheduleBeats';

/** Moves the clock without running timers, as a blocked JavaScript thread does. */
function blockThread(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

afterEach(() => jest.clearAllTimers());

test('there are 110 beats in a minute', () => {
  const onBeat = jest.fn();
  scheduleBeats(systemClock, onBeat);

  jest.advanceTimersByTime(MINUTE_MS - BEAT_INTERVAL_MS / 2);

  expect(onBeat).toHaveBeenCalledTimes(110);
});

test('timer delays do not accumulate over 10 minutes', () => {
  const timerDelayMs = 40;
  const startTimeMs = Date.now();
  scheduleBeats(systemClock, jest.fn());

  for (let beatIndex = 0; beatIndex < 1100; beatIndex++) {
    blockThread(timerDelayMs);
    jest.advanceTimersToNextTimer();
  }

  const driftMs = Date.now() - startTimeMs - 10 * MINUTE_MS;
  expect(Math.abs(driftMs)).toBeLessThanOrEqual(timerDelayMs + 1);
});

test('a stall causes neither a burst of beats nor a gap in the count', () => {
  const onBeat = jest.fn();
  scheduleBeats(systemClock, onBeat);

  blockThread(5 * SECOND_MS);
  jest.advanceTimersByTime(BEAT_INTERVAL_MS * 1.4);

  expect(onBeat.mock.calls).toEqual([[0], [1]]);
});

test('no beat follows the unsubscribe call', () => {
  const onBeat = jest.fn();
  const unsubscribe = scheduleBeats(systemClock, onBeat);

  unsubscribe();
  jest.advanceTimersByTime(MINUTE_MS);

  expect(onBeat).toHaveBeenCalledTimes(1);
});
