/** A rule that is inked in as work advances. */
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEased } from '../motion/useEased';
import { STROKE } from '../theme/measures';
import { themedStyles } from '../theme/palette';
import { percent } from './figures';

export function ProgressBar({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  const styles = useStyles();
  const eased = useEased(progress);
  const inked = useAnimatedStyle(() => ({
    transform: [{ scaleX: eased.value }],
  }));
  return (
    <View
      accessible
      tabIndex={0}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent(progress)}
      style={styles.rule}
    >
      <Animated.View style={[styles.ink, inked]} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  rule: { height: STROKE.bold, backgroundColor: palette.rule },
  ink: { flex: 1, transformOrigin: 'left', backgroundColor: palette.ink },
}));
