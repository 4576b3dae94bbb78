/** Finds where lines are written, in any script and at any tilt. PaddleOCR's detector marks a thin core along each line. */
import type { Sharp } from 'sharp';
import type { Size } from '../../../src/platform/images';
import type { Point } from '../../../src/platform/recognition';
import { rotated, sum } from '../../../src/photo/page/geometry';
import { boundsOf, findBlobs } from './grey';
import { runPaddle } from './paddleModels';
import type { Strip } from './strip';

const MODEL = 'ch_PP-OCRv4_det_infer.onnx';
const STRIDE_PX = 32;
/** The first look, and the closer one that small print gets. */
const GLANCE_PIXELS = 600_000;
const CLOSE_PIXELS = 2_000_000;
const MAX_ENLARGEMENT = 1.5;
const SMALL_PRINT_PX = 10;

const CORE_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.55;
const MIN_CORE_PIXELS = 12;
/** A core grows by this times its area over its perimeter, as in PaddleOCR. */
const GROWTH = 1.6;
/** A strip shorter than this many heights has no direction of its own. */
const MIN_ASPECT = 2.5;
const MIN_CURVED_ASPECT = 8;
/** Pieces of one line are no farther apart than this, in line heights. */
const JOIN_GAP = 0.7;
const JOIN_OFFSET = 0.3;
const JOIN_HEIGHT_RATIO = 1.7;
const MAX_STRIPS = 160;

type Core = { pixels: Point[]; strip: Strip };

/** The longest first. Which way up they read is still unknown, but all run the same way. */
export async function findStrips(photo: Sharp, size: Size): Promise<Strip[]> {
  const glance = await look(photo, size, GLANCE_PIXELS);
  return glance.smallPrint
    ? (await look(photo, size, CLOSE_PIXELS)).strips
    : glance.strips;
}

async function look(
  photo: Sharp,
  size: Size,
  pixels: number,
): Promise<{ strips: Strip[]; smallPrint: boolean }> {
  const scale = Math.min(
    MAX_ENLARGEMENT,
    Math.sqrt(pixels / (size.width * size.height)),
  );
  const strips = asStrips(await findCores(photo, size, scale));
  const small = strips.filter(
    strip =>
      strip.height < SMALL_PRINT_PX &&
      strip.length > MIN_CURVED_ASPECT * strip.height,
  );
  return {
    smallPrint:
      scale < MAX_ENLARGEMENT && small.length > Math.max(2, strips.length / 3),
    strips: strips.map(({ centre, angle, length, height, bow }) => ({
      centre: { x: centre.x / scale, y: centre.y / scale },
      angle,
      length: length / scale,
      height: height / scale,
      bow: bow * scale,
    })),
  };
}

async function findCores(
  photo: Sharp,
  size: Size,
  scale: number,
): Promise<Point[][]> {
  const [width, height] = [size.width, size.height].map(side =>
    Math.max(1, Math.round(side * scale)),
  );
  const [right, bottom] = [width, height].map(
    side => Math.ceil(side / STRIDE_PX) * STRIDE_PX - side,
  );
  const { data: rgb, info } = await photo
    .clone()
    .resize(width, height, { fit: 'fill' })
    .extend({ right, bottom, extendWith: 'copy' })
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
  return findBlobs(info, index => data[index] > CORE_PROBABILITY)
    .filter(
      blob =>
        blob.length >= MIN_CORE_PIXELS &&
        sum(blob.map(({ x, y }) => data[y * info.width + x])) >
          MIN_MEAN_PROBABILITY * blob.length,
    )
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_STRIPS);
}

function asStrips(blobs: Point[][]): Strip[] {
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

function isLong(strip: Strip): boolean {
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
