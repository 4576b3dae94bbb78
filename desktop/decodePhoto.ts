/** Turns whatever file the user chose into upright, opaque sRGB pixels, or says why it can't. */
import fs from 'node:fs/promises';
import sharp, { type Metadata, type Sharp } from 'sharp';
import {
  checkPhotoBytes,
  checkPhotoSize,
  reducedSize,
} from '../src/photo/limits';
import type { Size } from '../src/platform/images';
import { Problem } from '../src/problem';

/** Not SVG, which sharp also reads: it can refer to other files. */
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'heif', 'gif', 'tiff'];
/** Out of 255. Anything paler would vanish on white. */
const PALE_INK_LEVEL = 215;
/** A TIFF's index often comes last, so sharp doesn't recognise one that is cut short. */
const TIFF_STARTS = ['II*\0', 'MM\0*'];
const HEIC_BOX_HEAD_BYTES = 16;
const JPEG_START_BYTES = 2;
const JPEG_PROFILE_MARKER = 0xffe2;
const JPEG_PROFILE_PART_BYTES = 65_000;

export async function decodePhoto(
  file: string,
  maxPixels: number,
): Promise<Sharp> {
  const bytes = await readSource(file);
  try {
    const photo = await openReduced(bytes, maxPixels);
    const { data, info } = await photo
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const decoded = sharp(data, { raw: { width, height, channels } });
    return channels === 4
      ? decoded.flatten({ background: groundFor(data) })
      : decoded;
  } catch (error) {
    if (error instanceof Problem) {
      throw error;
    }
    const unknown =
      /unsupported image format|is empty/.test(String(error)) &&
      !TIFF_STARTS.includes(bytes.toString('latin1', 0, 4));
    throw new Problem(unknown ? 'photo.notAPicture' : 'photo.damaged');
  }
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

async function openReduced(bytes: Buffer, maxPixels: number): Promise<Sharp> {
  // Some phones write JPEGs that are whole and still draw warnings.
  const photo = sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: false,
  });
  const header = await photo.metadata();
  if (!PHOTO_FORMATS.includes(header.format)) {
    throw new Problem('photo.notAPicture');
  }
  checkPhotoSize(header);
  return header.compression === 'hevc'
    ? openHeic(bytes, header, maxPixels)
    : reduce(photo, header.autoOrient, maxPixels);
}

/** sharp reads a HEIC's header but lacks its codec; libheif decodes it but leaves its colours unconverted. */
async function openHeic(
  buffer: Buffer,
  { icc, hasAlpha }: Metadata,
  maxPixels: number,
): Promise<Sharp> {
  if (isCutShort(buffer)) {
    throw new Problem('photo.damaged');
  }
  const { default: decode } = await import('heic-decode');
  const { width, height, data } = await decode({ buffer });
  const photo = reduce(
    sharp(data, { raw: { width, height, channels: 4 } }),
    { width, height },
    maxPixels,
  );
  return icc && !hasAlpha ? withProfile(photo, icc) : photo;
}

/** libheif leaves missing tiles blank without a word, so the picture data's stated length is checked. */
function isCutShort(heic: Buffer): boolean {
  for (let box = 0; box + HEIC_BOX_HEAD_BYTES <= heic.length;) {
    // A length of 1 means that a longer number follows; 0, that the box runs to the end.
    const stated = heic.readUInt32BE(box);
    const length =
      stated === 1 ? Number(heic.readBigUInt64BE(box + 8)) : stated;
    if (box + length > heic.length) {
      return heic.toString('latin1', box + 4, box + 8) === 'mdat';
    }
    box += length || heic.length;
  }
  return false;
}

/** sharp honours a colour profile only inside a file, so the pixels pass through a JPEG that holds it. */
async function withProfile(photo: Sharp, profile: Buffer): Promise<Sharp> {
  const jpeg = await photo
    .jpeg({ quality: 100, optimiseCoding: false })
    .toBuffer();
  const count = Math.ceil(profile.length / JPEG_PROFILE_PART_BYTES);
  const segments = Array.from({ length: count }, (_, index) => {
    const body = Buffer.concat([
      Buffer.from('ICC_PROFILE\0'),
      Buffer.of(index + 1, count),
      profile.subarray(
        index * JPEG_PROFILE_PART_BYTES,
        (index + 1) * JPEG_PROFILE_PART_BYTES,
      ),
    ]);
    const head = Buffer.alloc(4);
    head.writeUInt16BE(JPEG_PROFILE_MARKER);
    head.writeUInt16BE(body.length + 2, 2);
    return Buffer.concat([head, body]);
  });
  return sharp(
    Buffer.concat([
      jpeg.subarray(0, JPEG_START_BYTES),
      ...segments,
      jpeg.subarray(JPEG_START_BYTES),
    ]),
  );
}

function reduce(photo: Sharp, size: Size, maxPixels: number): Sharp {
  return photo.resize({ ...reducedSize(size, maxPixels), fit: 'fill' });
}

/** The colour to put behind a transparent picture so that what is on it shows. */
function groundFor(rgba: Buffer): string {
  let paleness = 0;
  for (let at = 0; at < rgba.length; at += 4) {
    const level = (rgba[at] + rgba[at + 1] + rgba[at + 2]) / 3;
    paleness += (level - PALE_INK_LEVEL) * rgba[at + 3];
  }
  return paleness > 0 ? 'black' : 'white';
}
