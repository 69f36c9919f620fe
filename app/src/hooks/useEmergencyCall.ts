import { useLinking } from './useLinking';

export const EMERGENCY_NUMBER = '112';

/** Returns the action of every 112 button. */
export function useEmergencyCall(): () => void {
  const linking = useLinking();
  return () => linking.dialNumber(EMERGENCY_NUMBER);
}
