import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { downloadItems } from './downloadItems';

/** Opens the item of a pressed notification, including the one that launched the app. */
export function useNotificationPresses(): void {
  const runtime = useRuntime();
  const navigation = useNavigation();
  useEffect(
    () =>
      runtime.services.notifications.subscribeToPresses(({ type, itemId }) => {
        downloadItems(runtime, [{ type }]);
        switch (type) {
          case 'warning':
          case 'withdrawal':
            navigation.navigate('AlertDetail', { itemId });
            break;
          case 'wildfire':
            navigation.navigate('IncidentDetail', { itemId });
            break;
          case 'test':
            navigation.navigate('Settings');
            break;
        }
      }),
    [runtime, navigation],
  );
}
