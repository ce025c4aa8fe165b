import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` when it changes, but not on mount. iOS lacks aria-live. */
export function useChangeAnnouncement(message: string): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== previousMessageRef.current) {
      previousMessageRef.current = message;
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
