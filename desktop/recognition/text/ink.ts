/** Lifts one line's ink off the photo: black on white, evenly lit, and without its neighbours' descenders. */
import type { Point } from '../../../src/platform/recognition';
import {
  type Bounds,
  boundsOf,
  findBlobs,
  type Grey,
  paint,
  shadeAt,
  WHITE,
} from './grey';
import { cutOut, narrowed, type Strip } from './strip';

export type Line = {
  /** As it is on the photo, but straight. */
  plain: Grey;
  clean: Grey;
  /** Tight around the ink. */
  strip: Strip;
};

/** Every length below is in the pixels of a line cut out at this height. */
export const LINE_PX = 48;
/** The detector's strips stop short of accents and final punctuation, so more is cut out. */
const REACH_ALONG_PX = 110;
const REACH_ACROSS_PX = 12;
/** Ink this near the middle belongs to the line; so does a mark that lies wholly within `MARK_PX` of it. */
const BODY_PX = 8;
const MARK_PX = 30;
const PUNCTUATION_GAP_PX = 34;
const HALO_PX = 2;
const PADDING_PX = 6;
const MIN_BLOB_PIXELS = 5;

/** Quantiles of shade that are taken for bare paper and for full ink. */
const PAPER_QUANTILE = 0.75;
const INK_QUANTILE = 0.03;
const INK_BELOW = 165;

export function liftLine(photo: Grey, strip: Strip): Line {
  const step = strip.height / LINE_PX;
  const wide = cutOut(
    photo,
    {
      ...strip,
      length: strip.length + 2 * REACH_ALONG_PX * step,
      height: strip.height + 2 * REACH_ACROSS_PX * step,
    },
    LINE_PX + 2 * REACH_ACROSS_PX,
  );
  const plain = withinReach(wide);
  const flat = flattened(
    isLightOnDark(plain)
      ? { ...wide, data: wide.data.map(shade => WHITE - shade) }
      : wide,
  );
  const ink = ownInk(flat);
  if (ink.length === 0) {
    return { plain, clean: withinReach(flat), strip };
  }
  const bounds = boundsOf(ink);
  return {
    plain,
    clean: isolated(flat, ink, bounds),
    strip: narrowed(strip, {
      left: (bounds.left - wide.width / 2) * step,
      right: (bounds.right - wide.width / 2) * step,
      top: (bounds.top - wide.height / 2) * step,
      bottom: (bounds.bottom - wide.height / 2) * step,
    }),
  };
}

function withinReach({ width, data }: Grey): Grey {
  return paint(
    Math.max(1, width - 2 * REACH_ALONG_PX),
    LINE_PX,
    (x, y) => data[(y + REACH_ACROSS_PX) * width + x + REACH_ALONG_PX],
  );
}

function quantile(shades: Grey['data'], share: number): number {
  return shades.slice().sort()[Math.floor(share * shades.length)];
}

/** The top and bottom rows are mostly ground, and the ink pulls the middle rows its own way. */
function isLightOnDark({ width, height, data }: Grey): boolean {
  const rim = paint(width, 2, (x, y) => data[y * (height - 1) * width + x]);
  const middle = data.subarray(data.length / 4, (3 * data.length) / 4);
  return (
    quantile(middle, 0.1) + quantile(middle, 0.9) > 2 * quantile(rim.data, 0.5)
  );
}

/** Divides by the paper's own brightness, block by block, then stretches the ink to black. */
function flattened(wide: Grey): Grey {
  const line = withinReach(wide);
  const blocks = Math.ceil(line.width / LINE_PX);
  const blockPx = Math.floor(line.width / blocks);
  const paper = paint(blocks, 1, block =>
    quantile(
      paint(
        blockPx,
        LINE_PX / 2,
        (x, y) => line.data[2 * y * line.width + block * blockPx + x],
      ).data,
      PAPER_QUANTILE,
    ),
  );
  const light = paint(wide.width, 1, x =>
    Math.max(1, shadeAt(paper, (x - REACH_ALONG_PX) / blockPx, 0)),
  );
  const even = paint(
    wide.width,
    wide.height,
    (x, y) => (WHITE * wide.data[y * wide.width + x]) / light.data[x],
  );
  const black = Math.min(
    WHITE - 1,
    quantile(withinReach(even).data, INK_QUANTILE),
  );
  return paint(
    wide.width,
    wide.height,
    (x, y) =>
      (WHITE * (even.data[y * wide.width + x] - black)) / (WHITE - black),
  );
}

function ownInk(flat: Grey): Point[] {
  const middle = flat.height / 2;
  const blobs = findBlobs(flat, index => flat.data[index] < INK_BELOW)
    .filter(pixels => pixels.length >= MIN_BLOB_PIXELS)
    .map(pixels => ({ pixels, ...boundsOf(pixels) }))
    .filter(({ left, top, right, bottom }) => {
      const inBody = top < middle + BODY_PX && bottom > middle - BODY_PX;
      const isMark = top > middle - MARK_PX && bottom < middle + MARK_PX;
      const beyondEnds =
        right < REACH_ALONG_PX + BODY_PX ||
        left > flat.width - REACH_ALONG_PX - BODY_PX;
      const cutEdges = Number(top === 0) + Number(bottom === flat.height);
      const isScenery =
        left === 0 || right === flat.width || cutEdges > (beyondEnds ? 0 : 1);
      return (inBody || isMark) && !isScenery;
    })
    .sort(
      (a, b) =>
        Math.abs(a.left + a.right - flat.width) -
        Math.abs(b.left + b.right - flat.width),
    );

  let [from, to] = [
    REACH_ALONG_PX + BODY_PX,
    flat.width - REACH_ALONG_PX - BODY_PX,
  ];
  return blobs.flatMap(({ pixels, left, right }) => {
    if (left > to + PUNCTUATION_GAP_PX || right < from - PUNCTUATION_GAP_PX) {
      return [];
    }
    [from, to] = [Math.min(from, left), Math.max(to, right)];
    return pixels;
  });
}

/** The ink with its soft edges, alone on white. */
function isolated(
  flat: Grey,
  ink: Point[],
  { left, top, right, bottom }: Bounds,
): Grey {
  const clean = paint(
    right - left + 2 * PADDING_PX,
    bottom - top + 2 * PADDING_PX,
    () => WHITE,
  );
  for (const pixel of ink) {
    for (
      let y = Math.max(0, pixel.y - HALO_PX);
      y <= Math.min(flat.height - 1, pixel.y + HALO_PX);
      y++
    ) {
      for (
        let x = Math.max(0, pixel.x - HALO_PX);
        x <= Math.min(flat.width - 1, pixel.x + HALO_PX);
        x++
      ) {
        clean.data[
          (y - top + PADDING_PX) * clean.width + x - left + PADDING_PX
        ] = flat.data[y * flat.width + x];
      }
    }
  }
  return clean;
}
