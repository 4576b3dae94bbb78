/** Grows the thin cores that the detector marks into strips, joining the pieces of one line. */
import { sum } from '../../../src/arithmetic';
import { rotated } from '../../../src/photo/page/geometry';
import type { Point } from '../../../src/platform/recognition';
import { boundsOf } from './grey';
import type { Strip } from './strip';

/** A core grows by this times its area over its perimeter, as in PaddleOCR. */
const GROWTH = 1.6;
/** A strip shorter than this many heights has no direction of its own. */
const MIN_ASPECT = 2.5;
const MIN_CURVED_ASPECT = 8;
/** Pieces of one line are no farther apart than this, in line heights. */
const JOIN_GAP = 0.7;
const JOIN_OFFSET = 0.3;
const JOIN_HEIGHT_RATIO = 1.7;

type Core = { pixels: Point[]; strip: Strip };

/** The longest first. */
export function asStrips(blobs: Point[][]): Strip[] {
  const free = blobs.map(pixels => fitStrip(pixels, mainAxis(pixels)));
  const long = free.filter(isLong);
  const pull = (part: (angle: number) => number): number =>
    sum(long.map(strip => strip.length * part(2 * strip.angle)));
  const pageAngle = Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
  const asCore = (pixels: Point[]): Core => {
    const axis = mainAxis(pixels);
    const strip = fitStrip(
      pixels,
      Math.cos(axis - pageAngle) < 0 ? axis + Math.PI : axis,
    );
    return {
      pixels,
      strip: isLong(strip) ? strip : fitStrip(pixels, pageAngle),
    };
  };

  const start = ({ strip }: Core): number =>
    rotated(strip.centre, -pageAngle).x - strip.length / 2;
  const lines: Core[] = [];
  for (const core of blobs.map(asCore).sort((a, b) => start(a) - start(b))) {
    const index = lines.findIndex(line => inOneLine(line.strip, core.strip));
    if (index < 0) {
      lines.push(core);
    } else {
      lines[index] = asCore(lines[index].pixels.concat(core.pixels));
    }
  }
  return lines.map(line => line.strip).sort((a, b) => b.length - a.length);
}

export function isLong(strip: Strip): boolean {
  return strip.length > MIN_ASPECT * strip.height;
}

function inOneLine(a: Strip, b: Strip): boolean {
  const { angle, height } = a.length > b.length ? a : b;
  const apart = rotated(
    { x: b.centre.x - a.centre.x, y: b.centre.y - a.centre.y },
    -angle,
  );
  return (
    Math.abs(apart.y) < JOIN_OFFSET * height &&
    Math.abs(apart.x) - (a.length + b.length) / 2 < JOIN_GAP * height &&
    Math.max(a.height, b.height) <
      JOIN_HEIGHT_RATIO * Math.min(a.height, b.height)
  );
}

function mainAxis(pixels: Point[]): number {
  const mean = (of: (pixel: Point) => number): number =>
    sum(pixels.map(of)) / pixels.length;
  const [midX, midY] = [mean(({ x }) => x), mean(({ y }) => y)];
  return (
    Math.atan2(
      2 * mean(({ x, y }) => (x - midX) * (y - midY)),
      mean(({ x, y }) => (x - midX) ** 2 - (y - midY) ** 2),
    ) / 2
  );
}

function fitStrip(pixels: Point[], angle: number): Strip {
  const level = pixels.map(({ x, y }) =>
    rotated({ x: x + 0.5, y: y + 0.5 }, -angle),
  );
  const mean = (of: (pixel: Point) => number): number =>
    sum(level.map(of)) / level.length;
  const { left, right } = boundsOf(level);
  const length = right - left;
  const thickness = pixels.length / length;
  const margin = (GROWTH * pixels.length) / (length + thickness);

  // A least-squares parabola through the core.
  const midX = (left + right - 1) / 2;
  const midY = mean(({ y }) => y);
  const spread = mean(({ x }) => (x - midX) ** 2);
  const arch = (x: number): number => (x - midX) ** 2 - spread;
  const bow =
    length > MIN_CURVED_ASPECT * (thickness + margin)
      ? mean(({ x, y }) => arch(x) * (y - midY)) / mean(({ x }) => arch(x) ** 2)
      : 0;
  return {
    centre: rotated({ x: midX, y: midY - bow * spread }, angle),
    angle,
    length: length + margin,
    height: thickness + margin,
    bow,
  };
}
