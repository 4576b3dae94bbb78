/** What a photo may weigh, and the sizes that are kept. The phone's and the desktop's adapters share these. */
import type { Size } from '../platform/images';
import { Problem } from '../problem';

const MEGA = 1_000_000;

export const MAX_PHOTO_BYTES = 100 * MEGA;
/** Just above the largest phone sensors, which give 16,384 by 12,288 pixels. */
export const MAX_PHOTO_PIXELS = 210 * MEGA;
export const MIN_PHOTO_SIDE_PX = 16;

/** Enough for the small print of a book page. */
export const KEPT_PHOTO_PIXELS = 4 * MEGA;

/** Call before reading the file. */
export function checkPhotoBytes(bytes: number): void {
  if (bytes > MAX_PHOTO_BYTES) {
    throw new Problem('photo.tooManyBytes', {
      size: Math.ceil(bytes / MEGA),
      limit: MAX_PHOTO_BYTES / MEGA,
    });
  }
}

/** Call with the size in the file's header, before decoding. */
export function checkPhotoSize({ width, height }: Size): void {
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new Problem('photo.tooManyPixels', {
      size: Math.ceil((width * height) / MEGA),
      limit: MAX_PHOTO_PIXELS / MEGA,
    });
  }
  if (Math.min(width, height) < MIN_PHOTO_SIDE_PX) {
    throw new Problem('photo.tooSmall', { limit: MIN_PHOTO_SIDE_PX });
  }
}

/** The same shape within `maxPixels`. A smaller picture stays as it is. */
export function reducedSize({ width, height }: Size, maxPixels: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  };
}
