/** One-channel pictures, and the blobs in them. */
import type { Size } from '../../../src/platform/images';
import type { Point } from '../../../src/platform/recognition';

export type Grey = Size & { data: Uint8ClampedArray };

export const WHITE = 255;

export function paint(
  width: number,
  height: number,
  shade: (x: number, y: number) => number,
): Grey {
  const data = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data[y * width + x] = shade(x, y);
    }
  }
  return { width, height, data };
}

export function crop(image: Grey, { left, top, right, bottom }: Bounds): Grey {
  const [width, height] = [right - left, bottom - top];
  const data = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    const start = (top + y) * image.width + left;
    data.set(image.data.subarray(start, start + width), y * width);
  }
  return { width, height, data };
}

/** The shade that `share` of these pictures' pixels are darker than. */
export function shadeQuantile(images: Grey[], share: number): number {
  const counts = new Uint32Array(WHITE + 1);
  let remaining = 0;
  for (const { data } of images) {
    remaining += share * data.length;
    for (let index = 0; index < data.length; index++) {
      counts[data[index]]++;
    }
  }
  return counts.findIndex(count => (remaining -= count) < 0);
}

/** The shade between pixels, whose centres lie at halves. The border continues outwards. */
export function shadeAt(
  { width, height, data }: Grey,
  x: number,
  y: number,
): number {
  const u = Math.min(Math.max(x - 0.5, 0), width - 1);
  const v = Math.min(Math.max(y - 0.5, 0), height - 1);
  const [left, right] = [Math.floor(u), Math.ceil(u)];
  const upper = Math.floor(v) * width;
  const lower = Math.ceil(v) * width;
  const above =
    data[upper + left] +
    (data[upper + right] - data[upper + left]) * (u - left);
  const below =
    data[lower + left] +
    (data[lower + right] - data[lower + left]) * (u - left);
  return above + (below - above) * (v - Math.floor(v));
}

/** The 4-connected components of the pixels for which `isSet(index)` is true. */
export function findBlobs(
  { width, height }: Size,
  isSet: (index: number) => boolean,
): Point[][] {
  const unvisited = new Uint8Array(width * height);
  for (let index = 0; index < unvisited.length; index++) {
    unvisited[index] = isSet(index) ? 1 : 0;
  }
  const blobs: Point[][] = [];
  for (
    let index = unvisited.indexOf(1);
    index >= 0;
    index = unvisited.indexOf(1, index)
  ) {
    blobs.push(extractBlob(unvisited, width, index));
  }
  return blobs;
}

/** Flood-fills from `startIndex`, and clears each pixel of `mask` that it reaches. */
function extractBlob(
  mask: Uint8Array,
  width: number,
  startIndex: number,
): Point[] {
  const blob: Point[] = [];
  const visitPixel = (x: number, y: number): void => {
    const index = y * width + x;
    if (x >= 0 && x < width && y >= 0 && index < mask.length && mask[index]) {
      mask[index] = 0;
      blob.push({ x, y });
    }
  };
  visitPixel(startIndex % width, Math.floor(startIndex / width));
  for (const { x, y } of blob) {
    visitPixel(x - 1, y);
    visitPixel(x + 1, y);
    visitPixel(x, y - 1);
    visitPixel(x, y + 1);
  }
  return blob;
}

export type Bounds = {
  left: number;
  top: number;
  right: number;
  bottom: number;
};

/** The outer edges of these pixels. */
export function boundsOf(pixels: Point[]): Bounds {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const { x, y } of pixels) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x + 1);
    bounds.bottom = Math.max(bounds.bottom, y + 1);
  }
  return bounds;
}
