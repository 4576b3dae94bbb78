/** The app's clocks. Reanimated skips a timing under reduced motion unless it says otherwise. */
import { Easing, ReduceMotion } from 'react-native-reanimated';
import type { WithTimingConfig } from 'react-native-reanimated';

const TRANSITION_MS = 560;
const FADE_MS = 280;
const FOLLOW_MS = 450;

/** A drawing is written, or becomes another. */
export const TRANSITION: WithTimingConfig = {
  duration: TRANSITION_MS,
  easing: Easing.inOut(Easing.cubic),
};

/** Nothing moves in a fade, so it also runs under reduced motion. */
export const FADE: WithTimingConfig = {
  duration: FADE_MS,
  easing: Easing.out(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

/** A value catches up with its latest report. */
export const FOLLOW: WithTimingConfig = {
  duration: FOLLOW_MS,
  easing: Easing.out(Easing.quad),
};
