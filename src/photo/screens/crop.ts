/** Moving and zooming the cover's square. These run on the UI thread while a finger is down. */
import type { Rect, Size } from '../../platform/images';

export const MAX_ZOOM = 4;

/** `across` and `down` are in sides of the square. A zoom keeps `focus`, from 0 to 1 within the square, where it is. */
export type Move = {
  across?: number;
  down?: number;
  zoom?: number;
  focus?: { x: number; y: number };
};

function clamp(value: number, low: number, high: number): number {
  'worklet';
  return Math.max(low, Math.min(high, value));
}

/** The square never leaves the picture. */
export function moved(square: Rect, move: Move, picture: Size): Rect {
  'worklet';
  const { across = 0, down = 0, zoom = 1, focus = { x: 0.5, y: 0.5 } } = move;
  const widest = Math.min(picture.width, picture.height);
  const side = clamp(square.width / zoom, widest / MAX_ZOOM, widest);
  const shrink = square.width - side;
  const x = square.x + focus.x * shrink + across * side;
  const y = square.y + focus.y * shrink + down * side;
  return {
    x: clamp(x, 0, picture.width - side),
    y: clamp(y, 0, picture.height - side),
    width: side,
    height: side,
  };
}
