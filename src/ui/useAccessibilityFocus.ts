import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';
import { FADE } from '../motion/timing';
import type { TextInstance } from './Text';

/**
 * Moves screen reader focus to the text that receives the returned ref, on mount and whenever
 * `content` changes. The event is delayed by one fade, because both platforms ignore a transparent view.
 */
export function useAccessibilityFocus(
  content: string,
): RefObject<TextInstance | null> {
  const textRef = useRef<TextInstance>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (textRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(textRef.current, 'focus');
      }
    }, FADE.duration);
    return () => clearTimeout(timer);
  }, [content]);
  return textRef;
}
