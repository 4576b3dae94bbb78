/** A blank stave, for a canvas. */
import { Rect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { STROKE } from '../../theme/measures';

const PLACES = [0, 0.25, 0.5, 0.75, 1];

type Props = { top: number; height: number; width: number; color: string };

export function Rules({ top, height, width, color }: Props): ReactElement[] {
  return PLACES.map(place => (
    <Rect
      key={place}
      y={Math.round(top + place * height)}
      width={width}
      height={STROKE.outline}
      color={color}
    />
  ));
}
