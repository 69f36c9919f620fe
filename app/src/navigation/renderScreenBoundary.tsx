import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/common';
import { CrashScreen } from '../screens/crash/CrashScreen';

/** A navigator's `screenLayout`: a crash replaces only the screen that threw. */
export function renderScreenBoundary({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <ErrorBoundary Fallback={CrashScreen}>{children}</ErrorBoundary>;
}
