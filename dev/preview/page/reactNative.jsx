/**
 * `react-native` in the preview: react-native-web, plus the system's text size, which browsers
 * don't report. `?fontScale=2` in the address sets it.
 */
/* eslint-env browser */
import * as Web from 'react-native-web';

export * from 'react-native-web';
export { AccessibilityInfo } from './accessibilityInfo';

const fontScale = Number(
  new URLSearchParams(location.search).get('fontScale') ?? 1,
);

function scaled(Component) {
  return function Scaled({
    style,
    allowFontScaling = true,
    maxFontSizeMultiplier,
    ...props
  }) {
    const scale = allowFontScaling
      ? Math.min(fontScale, maxFontSizeMultiplier || Infinity)
      : 1;
    const { fontSize, lineHeight } = Web.StyleSheet.flatten(style) ?? {};
    const sizes = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return <Component {...props} style={[style, sizes]} />;
  };
}

export const Text = fontScale === 1 ? Web.Text : scaled(Web.Text);
export const TextInput =
  fontScale === 1 ? Web.TextInput : scaled(Web.TextInput);

export function useWindowDimensions() {
  return { ...Web.useWindowDimensions(), fontScale };
}

/** A browser's scroll container needs keyboard focus; a phone's screen reader scrolls without it. */
export function ScrollView(props) {
  return <Web.ScrollView tabIndex={0} {...props} />;
}
