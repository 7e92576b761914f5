import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the given sentences. */
export function announce(...sentences) {
  const words = sentences.filter(Boolean).join('. ');
  if (words) AccessibilityInfo.announceForAccessibility(words);
}

export function useAnnouncement(title, message) {
  useEffect(() => announce(title, message), [title, message]);
}
