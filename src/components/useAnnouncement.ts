import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it appears or changes, and for each new `cause`. */
export function useAnnouncement(message: string | undefined, cause?: Error): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, cause]);
}
