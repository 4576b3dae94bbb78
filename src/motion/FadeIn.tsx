/** Fades its content in when it is mounted. Give it a key to fade each new content. */
import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { FADE } from './timing';

export function FadeIn({
  style,
  children,
}: {
  style?: ViewStyle;
  children: ReactNode;
}): ReactElement {
  const opacity = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withTiming(1, FADE);
  }, [opacity]);
  return <Animated.View style={[style, fading]}>{children}</Animated.View>;
}
