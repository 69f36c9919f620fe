/** Runs `operation` with a signal that aborts after `timeoutMs`, with `parentSignal`, or when it settles. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  parentSignal: AbortSignal,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  parentSignal.throwIfAborted();
  // AbortSignal.any() is not used: on Node 20 its timeout signal can be garbage-collected before it fires.
  const controller = new AbortController();
  const timer = setTimeout(
    () => controller.abort(new Error(`read exceeded timeoutMs ${timeoutMs}`)),
    timeoutMs,
  );
  parentSignal.addEventListener('abort', () => controller.abort(), {
    signal: controller.signal,
  });
  try {
    return await operation(controller.signal);
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}
