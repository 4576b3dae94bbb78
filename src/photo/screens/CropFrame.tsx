/** The photo under a fixed square, to be dragged and pinched. What falls outside the cover shows faintly around it. */
import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FOLLOW } from '../../motion/timing';
import { useServices } from '../../navigation/servicesContext';
import type { Picture, Rect } from '../../platform/images';
import { SIZE, SPACE, STROKE } from '../../theme/measures';
import { themedStyles } from '../../theme/palette';
import { moved } from './crop';

/** Of the window's shorter side. The margins that are left scroll the page. */
const SQUARE_SHARE = 0.62;
const SURROUND_OPACITY = 0.3;

type Props = {
  picture: Picture;
  cover: Rect;
  label: string;
  onChange(cover: Rect): void;
};

export function CropFrame({
  picture,
  cover,
  label,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const side = Math.round(
    SQUARE_SHARE * Math.min(window.width, window.height, SIZE.page),
  );
  const square = useSharedValue(cover);
  const holds = useSharedValue(0);

  const { x, y, width } = cover;
  useEffect(() => {
    if (holds.value === 0) {
      square.value = withTiming({ x, y, width, height: width }, FOLLOW);
    }
  }, [x, y, width, holds, square]);

  const hold = (): void => {
    'worklet';
    holds.value++;
  };
  const letGo = (): void => {
    'worklet';
    holds.value--;
    scheduleOnRN(onChange, { ...square.value });
  };
  const gesture = useSimultaneousGestures(
    usePanGesture({
      minDistance: SPACE.xs,
      averageTouches: true,
      onActivate: hold,
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        const move = { across: -changeX / side, down: -changeY / side };
        square.value = moved(square.value, move, picture);
      },
      onDeactivate: letGo,
    }),
    usePinchGesture({
      onActivate: hold,
      onUpdate: ({ scaleChange, focalX, focalY }) => {
        'worklet';
        const focus = { x: focalX / side, y: focalY / side };
        const move = { zoom: scaleChange, focus };
        square.value = moved(square.value, move, picture);
      },
      onDeactivate: letGo,
    }),
  );

  const photo = <Placed picture={picture} square={square} side={side} />;
  return (
    <View style={styles.stage}>
      <View style={{ width: side, height: side }}>
        <View style={styles.surround}>{photo}</View>
        <GestureDetector gesture={gesture}>
          <View accessible role="img" aria-label={label} style={styles.square}>
            {photo}
            <View style={[StyleSheet.absoluteFill, styles.edge]} />
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}

/** The whole photo, placed so that `square` fills a box of `side`. */
function Placed({
  picture,
  square,
  side,
}: {
  picture: Picture;
  square: SharedValue<Rect>;
  side: number;
}): ReactElement {
  const styles = useStyles();
  const { files } = useServices().platform;
  const widest = Math.min(picture.width, picture.height);
  const size = {
    width: (picture.width * side) / widest,
    height: (picture.height * side) / widest,
  };
  const placed = useAnimatedStyle(() => {
    const { x, y, width } = square.value;
    return {
      transform: [
        { translateX: (-x * side) / width },
        { translateY: (-y * side) / width },
        { scale: widest / width },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.photo, size, placed]}>
      <Image
        source={{ uri: files.uri(picture.path) }}
        accessibilityIgnoresInvertColors
        // Android would otherwise decode it at its unzoomed size.
        resizeMethod="scale"
        style={size}
      />
    </Animated.View>
  );
}

const useStyles = themedStyles(palette => ({
  stage: {
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    overflow: 'hidden',
  },
  surround: { position: 'absolute', opacity: SURROUND_OPACITY },
  square: { flex: 1, overflow: 'hidden' },
  photo: {
    position: 'absolute',
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
  edge: { borderWidth: STROKE.outline, borderColor: palette.ink },
}));
