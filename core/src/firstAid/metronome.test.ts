import { BEAT_INTERVAL_MS, getBeat } from '.';

function listBeats(beatCount, mode) {
  return Array.from({ length: beatCount }, (_, index) => getBeat(index, mode));
}

test.each([
  [0, 'compression', 1],
  [29, 'compression', 30],
  [30, 'breath', 1],
  [39, 'breath', 2],
  [40, 'compression', 1],
])('beat %i with breaths is %s %i', (beatIndex, phase, count) => {
  expect(getBeat(beatIndex, 'withBreaths')).toEqual({ phase, count });
});

test('the breaths interrupt compressions for under 10 seconds', () => {
  const breathBeats = listBeats(60, 'withBreaths').filter(
    beat => beat.phase === 'breath',
  );

  expect((breathBeats.length + 1) * BEAT_INTERVAL_MS).toBeLessThan(10_000);
});

test('the count restarts after 30 without a pause in compressions-only mode', () => {
  expect(getBeat(30, 'compressionsOnly')).toEqual({
    phase: 'compression',
    count: 1,
  });
});
