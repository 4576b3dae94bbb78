/** Turns the page until its lines run level from left to right, undoing tilt, a quarter turn and lines that fan out. */
import { median, sum } from '../../arithmetic';
import type { Point, TextBox } from '../../platform/recognition';
import { rotated, trend, weightedMedian } from './geometry';
import { letterCount } from '../../music/lyrics/language';
import { widthInEms } from './lettering';
import type { Run } from './run';
import { mendOpeningCapitals, wordingOf } from './wording';

const MAX_SKEW_RADIANS = (25 * Math.PI) / 180;
/** Only lines this many heights long show their direction well. */
const LONG_ASPECT = 5;
const MIN_LINES_FOR_PERSPECTIVE = 4;
const MIN_WIDTH_EM = 0.5;

type Placed = {
  box: TextBox;
  centre: Point;
  angle: number;
  length: number;
  height: number;
};

/** `askew` is the writing that runs across the page's own. */
export function level(boxes: TextBox[]): { runs: Run[]; askew: Run[] } {
  const placed = boxes
    .map(place)
    .filter(
      ({ box, length, height }) => box.text.trim() && length > 0 && height > 0,
    );
  const tilt = pageTilt(placed);
  const turned = placed.map(item => ({
    ...item,
    centre: rotated(item.centre, -tilt),
    angle: turnBetween(tilt, item.angle),
  }));
  const aligned = turned.filter(
    item => Math.abs(item.angle) <= MAX_SKEW_RADIANS,
  );

  const long = aligned.filter(item => item.length > LONG_ASPECT * item.height);
  const slopeAt = trend(
    long.length < MIN_LINES_FOR_PERSPECTIVE
      ? []
      : long.map(item => ({ x: item.centre.y, y: Math.tan(item.angle) })),
  );
  const middle = median(turned.map(item => item.centre.x));
  const asRun = ({ box, centre, length, height }: Placed): Run => {
    const wording = wordingOf(box);
    return {
      ...wording,
      outlines: [box.corners],
      letters: letterCount(wording.text),
      left: centre.x - length / 2,
      right: centre.x + length / 2,
      y: centre.y - slopeAt(centre.y) * (centre.x - middle),
      height,
      em: length / Math.max(MIN_WIDTH_EM, widthInEms(wording.text)),
    };
  };
  return {
    runs: mendOpeningCapitals(aligned.map(asRun)),
    askew: turned
      .filter(item => Math.abs(item.angle) > MAX_SKEW_RADIANS)
      .map(asRun),
  };
}

function place(box: TextBox): Placed {
  const [a, b, c, d] = box.corners;
  const along = {
    x: (b.x + c.x - a.x - d.x) / 2,
    y: (b.y + c.y - a.y - d.y) / 2,
  };
  const down = {
    x: (c.x + d.x - a.x - b.x) / 2,
    y: (c.y + d.y - a.y - b.y) / 2,
  };
  const angle = Math.atan2(along.y, along.x);
  return {
    box,
    centre: { x: (a.x + b.x + c.x + d.x) / 4, y: (a.y + b.y + c.y + d.y) / 4 },
    angle,
    length: Math.hypot(along.x, along.y),
    height: Math.abs(rotated(down, -angle).y),
  };
}

/** The direction that most of the well-read letters share. */
function pageTilt(placed: Placed[]): number {
  const around = (angle: number): { value: number; weight: number }[] =>
    placed
      .map(item => ({
        value: turnBetween(angle, item.angle),
        weight: item.box.text.length * item.box.confidence,
      }))
      .filter(({ value }) => Math.abs(value) <= MAX_SKEW_RADIANS);
  const [rough] = Array.from(
    { length: Math.ceil((2 * Math.PI) / MAX_SKEW_RADIANS) },
    (_, step) => step * MAX_SKEW_RADIANS,
  )
    .map(angle => ({
      angle,
      support: sum(around(angle).map(item => item.weight)),
    }))
    .sort((a, b) => b.support - a.support);
  return rough.angle + (weightedMedian(around(rough.angle)) || 0);
}

function turnBetween(from: number, to: number): number {
  return Math.atan2(Math.sin(to - from), Math.cos(to - from));
}
