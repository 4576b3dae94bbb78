/** A strip is where one line of writing lies on the photo. Cutting it out gives the line straight and level. */
import type { Point, TextBox } from '../../../src/platform/recognition';
import { rotated } from '../../../src/photo/page/geometry';
import { type Bounds, type Grey, shadeAt } from './grey';

/** In the photo's pixels. */
export type Strip = {
  centre: Point;
  /** The direction of reading, in radians clockwise from rightwards. */
  angle: number;
  length: number;
  height: number;
  /** On a curved page, the line sags by this much times the squared distance from its centre. */
  bow: number;
};

/** A strip shorter than this many heights holds one sign at most. */
export const MIN_WORD_ASPECT = 1.6;
const MAX_SAMPLES_PER_SIDE = 3;

export function turned(strip: Strip): Strip {
  return { ...strip, angle: strip.angle + Math.PI, bow: -strip.bow };
}

/** The part of a strip within `bounds`, which are measured from its centre. */
export function narrowed(
  strip: Strip,
  { left, top, right, bottom }: Bounds,
): Strip {
  return {
    ...strip,
    centre: locator(strip)((left + right) / 2, (top + bottom) / 2),
    angle: strip.angle + strip.bow * (left + right),
    length: right - left,
    height: bottom - top,
  };
}

export function cornersOf(strip: Strip): TextBox['corners'] {
  const locate = locator(strip);
  const [along, down] = [strip.length / 2, strip.height / 2];
  return [
    locate(-along, -down),
    locate(along, -down),
    locate(along, down),
    locate(-along, down),
  ];
}

export function cutOut(photo: Grey, strip: Strip, heightPx: number): Grey {
  const step = strip.height / heightPx;
  const widthPx = Math.max(1, Math.round(strip.length / step));
  const samples = Math.min(MAX_SAMPLES_PER_SIDE, Math.max(1, Math.round(step)));
  const locate = locator(strip);
  const down = rotated({ x: 0, y: step / samples }, strip.angle);
  const sums = new Float32Array(widthPx * heightPx);
  for (let column = 0; column < widthPx * samples; column++) {
    const top = locate(
      ((column + 0.5) / samples - widthPx / 2) * step,
      (0.5 / samples - heightPx / 2) * step,
    );
    for (let row = 0; row < heightPx * samples; row++) {
      sums[
        Math.floor(row / samples) * widthPx + Math.floor(column / samples)
      ] +=
        shadeAt(photo, top.x + row * down.x, top.y + row * down.y) /
        (samples * samples);
    }
  }
  return {
    width: widthPx,
    height: heightPx,
    data: new Uint8ClampedArray(sums),
  };
}

function locator({
  centre,
  angle,
  bow,
}: Strip): (along: number, down: number) => Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return (along, down) => {
    const sagged = down + bow * along * along;
    return {
      x: centre.x + along * cos - sagged * sin,
      y: centre.y + along * sin + sagged * cos,
    };
  };
}
