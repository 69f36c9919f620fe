import { useEffect, useReducer } from 'react';
import type { PreviewServices } from '../services/createPreviewServices';
import { getPhoneServices } from './getPhoneServices';

const POLL_INTERVAL_MS = 500;

/** Returns the services of the app in the frame, and renders again at intervals, because the fakes emit no events. */
export function usePhoneServices(): PreviewServices | undefined {
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  useEffect(() => {
    const timer = setInterval(forceRender, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return getPhoneServices();
}
