import { isNativeError } from 'node:util/types';

/** Joins the messages of an error and its causes: `fetch` and `net` keep the useful one in a nested error. */
export function describeError(error: unknown): string {
  if (!isNativeError(error)) {
    return String(error);
  }
  const cause =
    'errors' in error && Array.isArray(error.errors)
      ? error.errors[0]
      : error.cause;
  return [error.message, cause && describeError(cause)]
    .filter(Boolean)
    .join(': ');
}
