import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Returns a function that buffers values for `delayMs` and then passes them to `writeBatch` together.
 * Its promise settles as that call does.
 */
export function createBatchWriter<Value>(
  delayMs: number,
  writeBatch: (values: Value[]) => Promise<void>,
): (value: Value) => Promise<void> {
  const bufferedValues: Value[] = [];
  let nextWrite: Promise<void> | undefined;

  return value => {
    bufferedValues.push(value);
    nextWrite ??= sleep(delayMs).then(() => {
      nextWrite = undefined;
      return writeBatch(bufferedValues.splice(0));
    });
    return nextWrite;
  };
}
