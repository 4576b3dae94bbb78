const DEFAULT_TIMEOUT_MS = 50;

/**
 * react-native-web's `FlatList` renders each batch from `requestIdleCallback` with no timeout, which
 * a browser may postpone for as long as scrolling lasts. React Native's own uses a timer.
 */
export function addIdleCallbackTimeout(): void {
  const request = window.requestIdleCallback?.bind(window);
  // Safari has no `requestIdleCallback`, and there react-native-web uses a timer.
  if (request) {
    window.requestIdleCallback = (callback, options) =>
      request(callback, { timeout: DEFAULT_TIMEOUT_MS, ...options });
  }
}
