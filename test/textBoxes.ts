/** The boxes that a recogniser would return for rows of type, without any picture. */
import { createRandom } from '../src/music/random';
import { rotated } from '../src/photo/page/geometry';
import { widthInEms } from '../src/photo/page/lettering';
import type { Point, TextBox } from '../src/platform/recognition';

export const PHOTO_SIZE = { width: 2000, height: 2000 };

/** `x` is in ems and `y` in lines. */
export type Row = Partial<TextBox> & {
  text: string;
  x: number;
  y: number;
  size?: number;
};
export type View = {
  tiltDegrees?: number;
  keystone?: number;
  swing?: number;
  emPx?: number;
  seed?: number;
};

const LEADING_EM = 1.4;
const JITTER_EM = 0.07;
const WIDTH_JITTER = 0.03;

/** Each leading space indents by half an em, and a blank line leaves a gap. */
export function setRows(text: string, x = 0, y = 0): Row[] {
  return text
    .split('\n')
    .map((line, index) => ({
      text: line.trim(),
      x: x + line.search(/\S/) / 2,
      y: y + index,
    }))
    .filter(row => row.text);
}

export function centred(rows: Row[]): Row[] {
  return rows.map(row => ({
    ...row,
    x: (-widthInEms(row.text) * (row.size ?? 1)) / 2,
  }));
}

/** In no particular order. */
export function boxesOf(rows: Row[], view: View = {}): TextBox[] {
  const {
    tiltDegrees = 0,
    keystone = 0,
    swing = 0,
    emPx = 36,
    seed = 1,
  } = view;
  const random = createRandom(seed, 'boxes');
  const middleY = (LEADING_EM * Math.max(...rows.map(row => row.y))) / 2;
  const project = (x: number, y: number): Point => {
    const [across, down] = [(x - 8) * emPx, (y - middleY) * emPx];
    const distance = 1 - (keystone * down + swing * across) / PHOTO_SIZE.height;
    const point = rotated(
      { x: across / distance, y: down / distance },
      (tiltDegrees * Math.PI) / 180,
    );
    return {
      x: point.x + PHOTO_SIZE.width / 2,
      y: point.y + PHOTO_SIZE.height / 2,
    };
  };
  return rows
    .map(({ x, y, size = 1, ...found }) => {
      const left = x + random.between(-JITTER_EM, JITTER_EM);
      const right =
        left +
        size *
          widthInEms(found.text) *
          (1 + random.between(-WIDTH_JITTER, WIDTH_JITTER));
      const [top, bottom] = [-size / 2, size / 2].map(
        edge => y * LEADING_EM + edge + random.between(-JITTER_EM, JITTER_EM),
      );
      const corners: TextBox['corners'] = [
        project(left, top),
        project(right, top),
        project(right, bottom),
        project(left, bottom),
      ];
      return {
        box: { confidence: 0.95, corners, ...found },
        order: random.next(),
      };
    })
    .sort((a, b) => a.order - b.order)
    .map(({ box }) => box);
}
