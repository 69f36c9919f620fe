import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say `message` once, when it appears or changes. A screen without focus waits until it has it. */
export function useAnnouncement(message: string | null): void {
  const isFocused = useIsFocused();
  const previousMessage = useRef<string | null>(null);
  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (message && message !== previousMessage.current) {
      // Without the queue, VoiceOver interrupts one banner with the next.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    }
    previousMessage.current = message;
  }, [isFocused, message]);
}
