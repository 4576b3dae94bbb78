/** Takes the lighting out of a line: whatever its colours and shadows, it becomes dark writing on white. */
import { sum } from '../../../src/arithmetic';
import {
  type Bounds,
  crop,
  type Grey,
  shadeAt,
  shadeQuantile,
  WHITE,
} from './grey';

/** The darkest share of a line that is taken for full ink. */
const INK_SHARE = 0.03;
const RIM_PX = 6;
/** The paper's shade is judged in cells, and read across strokes up to twice the reach wide. */
const CELL_PX = 4;
const REACH_CELLS = 3;

/** `line` is where the writing lies within `image`. */
export function evenlyLit(image: Grey, line: Bounds): Grey {
  const data = isLightOnDark(image, line)
    ? image.data.map(shade => WHITE - shade)
    : image.data.slice();
  const even = { ...image, data };
  const paper = paperUnder(even);
  for (let y = 0; y < image.height; y++) {
    for (let x = 0; x < image.width; x++) {
      data[y * image.width + x] *=
        WHITE /
        Math.max(1, shadeAt(paper, (x + 0.5) / CELL_PX, (y + 0.5) / CELL_PX));
    }
  }
  const black = Math.min(
    WHITE - 1,
    shadeQuantile([crop(even, line)], INK_SHARE),
  );
  for (let index = 0; index < data.length; index++) {
    data[index] = (WHITE * (data[index] - black)) / (WHITE - black);
  }
  return even;
}

/** The rows just above and below are mostly ground, and ink pulls the line's shades its own way. Judged square by square, since a shadow pulls too. */
function isLightOnDark(
  image: Grey,
  { left, top, right, bottom }: Bounds,
): boolean {
  const side = bottom - top;
  const votes = Array.from(
    { length: Math.ceil((right - left) / side) },
    (_, square) => {
      const rows = (from: number, to: number): Grey =>
        crop(image, {
          left: left + square * side,
          right: Math.min(right, left + (square + 1) * side),
          top: from,
          bottom: to,
        });
      const writing = [rows(top, bottom)];
      const ground = shadeQuantile(
        [rows(top - RIM_PX, top), rows(bottom, bottom + RIM_PX)],
        0.5,
      );
      return Math.sign(
        shadeQuantile(writing, INK_SHARE) +
          shadeQuantile(writing, 1 - INK_SHARE) -
          2 * ground,
      );
    },
  );
  return sum(votes) > 0;
}

/** A morphological closing: it wipes out the strokes and keeps the edges of shadows. */
function paperUnder(image: Grey): Grey {
  const [width, height] = [image.width, image.height].map(side =>
    Math.floor(side / CELL_PX),
  );
  const means = new Float32Array(width * height);
  for (let y = 0; y < height * CELL_PX; y++) {
    for (let x = 0; x < width * CELL_PX; x++) {
      means[Math.floor(y / CELL_PX) * width + Math.floor(x / CELL_PX)] +=
        image.data[y * image.width + x] / (CELL_PX * CELL_PX);
    }
  }
  return [1, 1, -1, -1].reduce(spreadAndTranspose, {
    width,
    height,
    data: new Uint8ClampedArray(means),
  });
}

/** Gives each cell the brightest shade (1) or the darkest (-1) near it in its row; done twice, it covers a square. */
function spreadAndTranspose({ width, height, data }: Grey, sign: number): Grey {
  const spread = new Uint8ClampedArray(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let extreme = -WHITE;
      for (
        let near = Math.max(0, x - REACH_CELLS);
        near <= Math.min(width - 1, x + REACH_CELLS);
        near++
      ) {
        extreme = Math.max(extreme, sign * data[y * width + near]);
      }
      spread[x * height + y] = sign * extreme;
    }
  }
  return { width: height, height: width, data: spread };
}
