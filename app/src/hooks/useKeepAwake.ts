import { useFocusEffect } from '@react-navigation/native';
import { useServices } from '../runtime/RuntimeContext';

/** Keeps the display on while the screen has focus. */
export function useKeepAwake(): void {
  useFocusEffect(useServices().keepAwake.acquireLock);
}
