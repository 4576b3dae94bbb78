/** An icon in thin line art. It is never spoken; its control is. */
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIZE, STROKE } from '../theme/measures';
import { usePalette } from '../theme/palette';
import { ICON_PATHS } from './iconPaths';
import type { Tone } from './Text';

const GRID = 24;
/** Icons grow with the text, as far as their targets hold them. */
const MAX_SCALE = 1.5;

export type IconName = keyof typeof ICON_PATHS;

type Props = { name: IconName; tone?: Tone; size?: number; solid?: boolean };

export function Icon({
  name,
  tone = 'ink',
  size = SIZE.icon,
  solid = false,
}: Props): ReactElement {
  const color = usePalette()[tone];
  const side =
    size * Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_SCALE);
  return (
    <View aria-hidden>
      <Svg width={side} height={side} viewBox={`0 0 ${GRID} ${GRID}`}>
        <Path
          d={ICON_PATHS[name]}
          fill={solid ? color : 'none'}
          stroke={color}
          strokeWidth={STROKE.pen}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
