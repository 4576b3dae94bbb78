/** Finds where lines are written, in any script and at any tilt. PaddleOCR's detector marks a thin core along each line. */
import { sum } from '../../../src/arithmetic';
import type { Size } from '../../../src/platform/images';
import type { Point } from '../../../src/platform/recognition';
import { weightedMedian } from '../../../src/photo/page/geometry';
import type { Photo } from '../photo';
import { asStrips, isLong } from './cores';
import { findBlobs } from './grey';
import { runPaddle } from './paddleModels';
import type { Strip } from './strip';

const MODEL = 'ch_PP-OCRv4_det_infer.onnx';
const STRIDE_PX = 32;
/** The first look, and the closer one that small print gets. */
const GLANCE_PIXELS = 520_000;
const CLOSE_PIXELS = 1_500_000;
const MAX_ENLARGEMENT = 1.5;
const SMALL_PRINT_PX = 9;
const MIN_SMALL_PRINT_LINES = 3;
/** Large writing is looked at again from farther off, where its words join up and petals or pebbles stop passing for letters. */
const LARGE_WRITING_PX = 50;
const BEST_LINE_PX = 24;

/** Lets writing that touches the photo's edge be found whole. */
const BORDER_PX = 8;
/** Nothing lower than this, on the photo itself, can be read. */
const MIN_LINE_PX = 7;

const CORE_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.55;
/** Leaves, waves and fur draw faint cores; a photo with writing has at least one this clear. */
const SURE_PROBABILITY = 0.92;
const MIN_CORE_PIXELS = 12;
const MAX_STRIPS = 160;

/** A card with a picture and a few lines, or a street with its signs, has less writing than this. */
const MIN_PAGE_LINES = 8;
const MIN_PAGE_COVERAGE = 0.07;
/** Fewer lines than a page has must be large to crowd out everything else. */
const MIN_CARD_COVERAGE = 0.25;

/** The longest first. Which way up they read is still unknown, but all run the same way. */
export async function findStrips(photo: Photo): Promise<Strip[]> {
  const scaleFor = (pixels: number): number =>
    Math.min(MAX_ENLARGEMENT, Math.sqrt(pixels / (photo.width * photo.height)));
  const scale = scaleFor(GLANCE_PIXELS);
  const strips = await look(photo, scale);
  const linePx =
    scale *
    weightedMedian(
      strips.map(strip => ({ value: strip.height, weight: strip.length })),
    );
  if (linePx > LARGE_WRITING_PX) {
    return look(photo, (scale * BEST_LINE_PX) / linePx);
  }
  const isSmallPrint =
    linePx < SMALL_PRINT_PX &&
    strips.filter(isLong).length >= MIN_SMALL_PRINT_LINES;
  return isSmallPrint && scale < MAX_ENLARGEMENT
    ? look(photo, scaleFor(CLOSE_PIXELS))
    : strips;
}

/** Whether the writing is all that there is to see. */
export function fillsPage(strips: Strip[], { width, height }: Size): boolean {
  const lines = strips.filter(isLong);
  const coverage =
    sum(lines.map(line => line.length * line.height)) / (width * height);
  return (
    coverage >
    (lines.length >= MIN_PAGE_LINES ? MIN_PAGE_COVERAGE : MIN_CARD_COVERAGE)
  );
}

async function look(photo: Photo, scale: number): Promise<Strip[]> {
  return asStrips(await findCores(photo, scale))
    .filter(strip => strip.height >= MIN_LINE_PX * scale)
    .map(({ centre, angle, length, height, bow }) => ({
      centre: {
        x: (centre.x - BORDER_PX) / scale,
        y: (centre.y - BORDER_PX) / scale,
      },
      angle,
      length: length / scale,
      height: height / scale,
      bow: bow * scale,
    }));
}

async function findCores(photo: Photo, scale: number): Promise<Point[][]> {
  const [width, height] = [photo.width, photo.height].map(side =>
    Math.max(1, Math.round(side * scale)),
  );
  const [right, bottom] = [width, height].map(
    side =>
      Math.ceil((side + 2 * BORDER_PX) / STRIDE_PX) * STRIDE_PX -
      side -
      BORDER_PX,
  );
  const { data: rgb, info } = await photo
    .open()
    .resize(width, height, { fit: 'fill' })
    .extend({
      left: BORDER_PX,
      top: BORDER_PX,
      right,
      bottom,
      extendWith: 'copy',
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const area = info.width * info.height;
  const planes = new Float32Array(3 * area);
  for (let plane = 0; plane < 3; plane++) {
    for (let index = 0; index < area; index++) {
      planes[plane * area + index] = rgb[index * 3 + 2 - plane] / 127.5 - 1;
    }
  }
  const { data } = await runPaddle(MODEL, planes, info);
  const blobs = findBlobs(info, index => data[index] > CORE_PROBABILITY).filter(
    blob => blob.length >= MIN_CORE_PIXELS,
  );
  const probability = (blob: Point[]): number =>
    sum(blob.map(({ x, y }) => data[y * info.width + x])) / blob.length;
  if (!blobs.some(blob => probability(blob) > SURE_PROBABILITY)) {
    return [];
  }
  return blobs
    .filter(blob => probability(blob) > MIN_MEAN_PROBABILITY)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_STRIPS);
}
