import type {
  NotificationPress,
  NotificationService,
} from './notificationService';

interface PressBuffer extends Pick<NotificationService, 'subscribeToPresses'> {
  emitPress(press: NotificationPress): void;
}

/** Holds the latest press until there is a listener, because a press can precede the app's first render. */
export function createPressBuffer(): PressBuffer {
  let activeListener: ((press: NotificationPress) => void) | null = null;
  let pendingPress: NotificationPress | null = null;

  function flushPress(): void {
    if (activeListener && pendingPress) {
      activeListener(pendingPress);
      pendingPress = null;
    }
  }

  return {
    emitPress(press) {
      pendingPress = press;
      flushPress();
    },
    subscribeToPresses(listener) {
      activeListener = listener;
      flushPress();
      return () => {
        activeListener = null;
      };
    },
  };
}
