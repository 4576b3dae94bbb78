/** The app's icons: thin line art on a grid of 24. They are never spoken; their control is. */
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SIZE, STROKE } from '../theme/measures';
import { usePalette } from '../theme/palette';
import type { Tone } from './Text';

const GRID = 24;
/** Icons grow with the text, as far as their targets hold them. */
const MAX_SCALE = 1.5;

const PATHS = {
  add: 'M12 5v14M5 12h14',
  again: 'M19.5 12a7.5 7.5 0 1 1-2.4-5.5L19.5 9M19.5 4v5h-5',
  alert: 'M12 3.5 21.5 20h-19zM12 10v4.5M12 17.2v.1',
  back: 'M11 5l-7 7 7 7M4 12h16',
  camera:
    'M3 7h4.5L9 4.5h6L16.5 7H21v12.5H3zM12 9.5a3.5 3.5 0 1 0 0 7 3.5 3.5 0 0 0 0-7z',
  check: 'M4.5 12.5l5 5 10-11',
  close: 'M6 6l12 12M18 6 6 18',
  down: 'M6 9l6 6 6-6',
  download: 'M12 4v11M7.5 10.5 12 15l4.5-4.5M5 20h14',
  file: 'M6 3h8l4 4v14H6zM14 3v4h4',
  filter: 'M4 7h16M7 12h10M10 17h4',
  forward: 'M9 5l7 7-7 7',
  gallery: 'M3 4.5h18v15H3zM3 16l5.5-6 6 6.5L17 14l4 4M16 9v.1',
  heart:
    'M12 20C6.5 16 3.5 12.8 3.5 9.2A4.5 4.5 0 0 1 12 7.1a4.5 4.5 0 0 1 8.5 2.1c0 3.6-3 6.8-8.5 10.8z',
  idea: 'M9 17v-2.3a6 6 0 1 1 6 0V17zM10 20.5h4',
  info: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 11v5.5M12 7.7v.1',
  left: 'M15 5l-7 7 7 7',
  list: 'M4 6h16M4 12h16M4 18h10',
  microphone:
    'M9 6a3 3 0 0 1 6 0v5.5a3 3 0 0 1-6 0zM5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21',
  more: 'M5 12v.1M12 12v.1M19 12v.1',
  next: 'M6 6v12l9.5-6zM18 6v12',
  notebook:
    'M12 7v13M12 7C10 5.3 7 4.8 3 5v13c4-.2 7 .3 9 2 2-1.7 5-2.2 9-2V5c-4-.2-7 .3-9 2',
  pause: 'M7 5h3v14H7zM14 5h3v14h-3z',
  pencil: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  play: 'M8 5v14l11-7z',
  previous: 'M18 6v12l-9.5-6zM6 6v12',
  search: 'M10.5 4a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13zM15.2 15.2 20 20',
  settings: 'M4 8h9M17 8h3M4 16h3M11 16h9M13 5.5h4v5h-4zM7 13.5h4v5H7z',
  share: 'M12 15V3.5M8 7.5l4-4 4 4M8 11H5v9.5h14V11h-3',
  stop: 'M6.5 6.5h11v11h-11z',
  subtract: 'M5 12h14',
  tag: 'M4 4h8l8.5 8.5-8 8L4 12zM8.5 8.5v.1',
  trash: 'M4.5 7h15M9.5 7V4h5v3M6.5 7l1 13h9l1-13',
  up: 'M6 15l6-6 6 6',
  wave: 'M4 10v4M8 6v12M12 9v6M16 4v16M20 10v4',
} as const;

export type IconName = keyof typeof PATHS;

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
          d={PATHS[name]}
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
