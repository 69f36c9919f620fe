import { HOUR_MS, SECOND_MS } from '@farol/core';
import { TEST_TIME } from '@farol/core/test';
import { buildNotification } from '../../test/notificationServer';
import {
  isRedundant,
  PUBLICATION_WINDOW_MS,
  shouldBeSilent,
} from './displayRules';

function isSilentAfter(earlier, later, elapsedMs = SECOND_MS) {
  return shouldBeSilent(
    buildNotification({ itemId: 'warning-2', ...later }),
    [buildNotification({ receivedAt: TEST_TIME, isSilent: false, ...earlier })],
    new Date(Date.parse(TEST_TIME) + elapsedMs),
  );
}

test.each([
  ['red', 'red', true],
  ['red', 'yellow', true],
  ['yellow', 'orange', false],
  ['yellow', 'red', false],
])(
  'just after %s has sounded, shouldBeSilent for %s is %s',
  (earlierLevel, level, expected) => {
    expect(isSilentAfter({ level: earlierLevel }, { level })).toBe(expected);
  },
);

test('the next publication sounds again', () => {
  expect(isSilentAfter({}, {}, PUBLICATION_WINDOW_MS)).toBe(false);
});

test('a silent notification does not extend the silence', () => {
  expect(isSilentAfter({ isSilent: true }, {})).toBe(false);
});

test('a clock that was set back silences nothing', () => {
  expect(isSilentAfter({}, {}, -HOUR_MS)).toBe(false);
});

test.each(['warning', 'test'])('a red %s does not silence a wildfire', type => {
  expect(
    isSilentAfter({ type, level: 'red' }, { type: 'wildfire', level: 'red' }),
  ).toBe(false);
});

test('a repeated test sounds each time', () => {
  expect(isSilentAfter({ type: 'test' }, { type: 'test' })).toBe(false);
});

test('a withdrawal never sounds', () => {
  expect(isSilentAfter({}, { type: 'withdrawal' }, HOUR_MS)).toBe(true);
});

test('a level that arrives after a higher level of its item is redundant', () => {
  const history = [buildNotification({ id: 'raised', level: 'red' })];

  expect(isRedundant(buildNotification({ level: 'orange' }), history)).toBe(
    true,
  );
});

test('a known id with another item is not redundant', () => {
  const notification = buildNotification({ itemId: 'warning-2' });

  expect(isRedundant(notification, [buildNotification()])).toBe(false);
});
