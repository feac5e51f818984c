import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toSpokenText } from '@/domain/length/measurementText';

/**
 * Has a screen reader speak `text` whenever it changes and is not null. iOS has no live regions,
 * and `Text` ignores `aria-live` on both platforms.
 */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(toSpokenText(text));
  }, [text]);
}
