import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Repeats `assertion` until it does not throw. Rethrows its last error after `timeoutMs`. */
export async function waitUntil(
  assertion: () => unknown,
  timeoutMs = 20_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
