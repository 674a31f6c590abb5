import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `error` when it changes. iOS ignores `aria-live`, which does this elsewhere. */
export function useErrorAnnouncement(error: string | undefined) {
  useEffect(() => {
    if (error && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
}
