import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Speaks `message` when it appears or changes. On a phone, a role or live region alone does not. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message !== undefined) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
