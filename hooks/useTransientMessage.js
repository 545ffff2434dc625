import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` to a screen reader, and calls `onTimeout` after `durationMs`. */
export function useTransientMessage(text, durationMs, onTimeout) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
    const timeoutId = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timeoutId);
  }, [text, durationMs, onTimeout]);
}
