/** Pictures on a desktop, through sharp. It writes sRGB and no metadata unless asked to, so no copy carries a location. */
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Sharp } from 'sharp';
import { clamp } from '../src/arithmetic';
import type { Drawing, Images } from '../src/platform/images';
import { resolveInside } from './files';

const JPEG_QUALITY = 90;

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
      const { decodePhoto } = await import('./decodePhoto');
      const photo = await decodePhoto(sourceUri, maxPixels);
      const { data, info } = await asJpeg(photo).toBuffer({
        resolveWithObject: true,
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
      const span = clamp(Math.round(square.width), 1, Math.min(width, height));
      image
        .extract({
          left: clamp(Math.round(square.x), 0, width - span),
          top: clamp(Math.round(square.y), 0, height - span),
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

async function open(bytes: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  return sharp(bytes);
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
