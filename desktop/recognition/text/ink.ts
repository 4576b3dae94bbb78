/** Lifts one line's ink off the photo: black on white, evenly lit, and without its neighbours' descenders. */
import type { Point } from '../../../src/platform/recognition';
import {
  type Bounds,
  boundsOf,
  crop,
  findBlobs,
  type Grey,
  WHITE,
} from './grey';
import { evenlyLit } from './lighting';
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
  const found = {
    left: REACH_ALONG_PX,
    top: REACH_ACROSS_PX,
    right: wide.width - REACH_ALONG_PX,
    bottom: wide.height - REACH_ACROSS_PX,
  };
  const flat = evenlyLit(wide, found);
  const ink = ownInk(flat);
  if (ink.length === 0) {
    return { plain: crop(wide, found), clean: crop(flat, found), strip };
  }
  const bounds = boundsOf(ink);
  return {
    plain: crop(wide, {
      left: Math.max(0, Math.min(found.left, bounds.left - PADDING_PX)),
      top: Math.min(found.top, bounds.top),
      right: Math.min(
        wide.width,
        Math.max(found.right, bounds.right + PADDING_PX),
      ),
      bottom: Math.max(found.bottom, bounds.bottom),
    }),
    clean: isolateInk(flat, ink, bounds),
    strip: narrowed(strip, {
      left: (bounds.left - wide.width / 2) * step,
      right: (bounds.right - wide.width / 2) * step,
      top: (bounds.top - wide.height / 2) * step,
      bottom: (bounds.bottom - wide.height / 2) * step,
    }),
  };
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
  const own = blobs.filter(({ left, right }) => {
    if (left > to + PUNCTUATION_GAP_PX || right < from - PUNCTUATION_GAP_PX) {
      return false;
    }
    [from, to] = [Math.min(from, left), Math.max(to, right)];
    return true;
  });
  return ([] as Point[]).concat(...own.map(blob => blob.pixels));
}

/** Copies the pixels within `HALO_PX` of the ink onto a white background. */
function isolateInk(
  { width, height, data }: Grey,
  ink: Point[],
  { left, top, right, bottom }: Bounds,
): Grey {
  const outputWidth = right - left + 2 * PADDING_PX;
  const outputHeight = bottom - top + 2 * PADDING_PX;
  const output = new Uint8ClampedArray(outputWidth * outputHeight).fill(WHITE);
  for (const pixel of ink) {
    const minX = Math.max(0, pixel.x - HALO_PX);
    const maxX = Math.min(width - 1, pixel.x + HALO_PX);
    const maxY = Math.min(height - 1, pixel.y + HALO_PX);
    for (let y = Math.max(0, pixel.y - HALO_PX); y <= maxY; y++) {
      const inputOffset = y * width;
      const outputOffset =
        (y - top + PADDING_PX) * outputWidth - left + PADDING_PX;
      for (let x = minX; x <= maxX; x++) {
        output[outputOffset + x] = data[inputOffset + x];
      }
    }
  }
  return { width: outputWidth, height: outputHeight, data: output };
}
