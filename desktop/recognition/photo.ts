/** A picture, decoded once for all the recognisers. */
import fs from 'node:fs/promises';
import type { Sharp } from 'sharp';
import type { Size } from '../../src/platform/images';

export type Photo = Size & {
  /** Starts a new pipeline on its RGB pixels. */
  open(): Sharp;
};

export async function loadPhoto(file: string): Promise<Photo> {
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(await fs.readFile(file))
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const size = { width: info.width, height: info.height };
  return {
    ...size,
    open: () => sharp(data, { raw: { ...size, channels: 3 } }),
  };
}
