/** Forwards announcements and focus events to the browser's screen reader API. */
/* eslint-env browser */
import { AccessibilityInfo as WebAccessibilityInfo } from 'react-native-web';

export const AccessibilityInfo = {
  ...WebAccessibilityInfo,

  announceForAccessibility(message) {
    document.ariaNotify?.(message);
  },

  // A browser shares one focus between keyboard and screen reader, so an active text input keeps it.
  sendAccessibilityEvent(element) {
    if (!document.activeElement.matches('input, textarea')) {
      element.tabIndex = -1;
      element.focus({ preventScroll: true, focusVisible: false });
    }
  },
};
