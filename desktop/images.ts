/** Pictures on a desktop, through sharp. It writes sRGB and no metadata unless asked to, so no copy carries a location. */
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Sharp, SharpOptions } from 'sharp';
import { checkPhotoBytes, checkPhotoSize } from '../src/photo/limits';
import type { Drawing, Images, Size } from '../src/platform/images';
import { Problem } from '../src/problem';
import { resolveInside } from './files';

const JPEG_QUALITY = 90;
/** Not SVG, which sharp also reads: it can refer to other files. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];

export function openImages(home: string): Images {
  async function read(file: string): Promise<Sharp> {
    return open(await fs.readFile(resolveInside(home, file)));
  }

  async function write(file: string, jpeg: Buffer): Promise<void> {
    const target = resolveInside(home, file);
    await fs.mkdir(path.dirname(target), { recursive: true });
    await fs.writeFile(target, jpeg);
  }

  return {
    async keep(sourceUri, file, maxPixels) {
      const bytes = await readSource(sourceUri);
      const { data, info } = await decodePhoto(bytes, maxPixels)
        .then(photo => asJpeg(photo).toBuffer({ resolveWithObject: true }))
        .catch(error => {
          throw explainDecoding(error);
        });
      await write(file, data);
      return { path: file, width: info.width, height: info.height };
    },

    async pixels(file, maxSide) {
      const { data, info } = await (
        await read(file)
      )
        .resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true })
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
      return { width: info.width, height: info.height, data };
    },

    async crop(from, square, side, to) {
      const image = await read(from);
      const { width, height } = await image.metadata();
      const span = clamp(square.width, 1, Math.min(width, height));
      image
        .extract({
          left: clamp(square.x, 0, width - span),
          top: clamp(square.y, 0, height - span),
          width: span,
          height: span,
        })
        .resize(side, side);
      await write(to, await asJpeg(image).toBuffer());
    },

    async draw(drawing, file) {
      const image = await open(Buffer.from(asSvg(drawing)));
      await write(file, await asJpeg(image).toBuffer());
    },
  };
}

async function open(
  bytes: Uint8Array | Uint8ClampedArray,
  options?: SharpOptions,
): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  return sharp(bytes, options);
}

async function readSource(file: string): Promise<Buffer> {
  const missing = (): never => {
    throw new Problem('photo.missing', { name: file });
  };
  const stats = await fs.stat(file).catch(missing);
  if (!stats.isFile()) {
    throw new Problem('photo.notAPicture');
  }
  checkPhotoBytes(stats.size);
  return fs.readFile(file).catch(missing);
}

/** The photo upright, opaque and within `maxPixels`. */
async function decodePhoto(bytes: Buffer, maxPixels: number): Promise<Sharp> {
  // Some phones write JPEGs that are whole and still draw warnings.
  const image = await open(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const header = await image.metadata();
  if (!PHOTO_FORMATS.includes(header.format)) {
    throw new Problem('photo.notAPicture');
  }
  checkPhotoSize(header);
  const photo = header.compression === 'hevc' ? await decodeHeic(bytes) : image;
  return photo
    .resize({ ...reduced(header.autoOrient, maxPixels), fit: 'fill' })
    .flatten({ background: 'white' });
}

/** sharp reads a HEIC's header but lacks its codec. */
async function decodeHeic(buffer: Buffer): Promise<Sharp> {
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer });
  return open(data, { raw: { width, height, channels: 4 } });
}

function explainDecoding(error: Error): Problem {
  if (error instanceof Problem) {
    return error;
  }
  const unknown = /unsupported image format|is empty/.test(error.message);
  return new Problem(unknown ? 'photo.notAPicture' : 'photo.damaged');
}

function reduced({ width, height }: Size, maxPixels: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}

function asJpeg(image: Sharp): Sharp {
  return image.jpeg({ quality: JPEG_QUALITY });
}

function asSvg({ side, background, shapes }: Drawing): string {
  const paths = shapes.map(({ path: data, colour, strokeWidth }) =>
    strokeWidth === undefined
      ? `<path d="${data}" fill="${colour}"/>`
      : `<path d="${data}" fill="none" stroke="${colour}" stroke-width="${strokeWidth}"/>`,
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" stroke-linecap="round" stroke-linejoin="round">`,
    `<rect width="${side}" height="${side}" fill="${background}"/>`,
    ...paths,
    '</svg>',
  ].join('');
}

/** The nearest whole pixel from `low` to `high`. */
function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, Math.round(value)));
}
