import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

export function announceText(text: string) {
  if (Platform.OS === 'ios') {
    // Without `queue`, each announcement interrupts the previous one, such as a field's error.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Announces `text` to screen readers when it appears or changes. */
export function useAnnouncement(text: string | undefined) {
  useEffect(() => {
    if (text) {
      announceText(text);
    }
  }, [text]);
}
