import { EMERGENCY_NUMBER } from '@farol/core/phoneNumbers';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../runtime/RuntimeContext';

/** Returns the action of every 112 button: it opens the dialler and leaves the Emergency screen underneath. */
export function useEmergencyCall(): () => void {
  const { linking } = useServices();
  const navigation = useNavigation();
  return () => {
    // The dialler comes first, so that no navigation or render error can prevent the call.
    linking
      .dialNumber(EMERGENCY_NUMBER)
      .catch(() => navigation.navigate('Emergency', { hasDialFailed: true }));
    navigation.navigate('Emergency');
  };
}
