/** The writing on a photo, on a desktop: lines are found, straightened and cleaned, then read by whichever recogniser suits them. */
import type { Language } from '../../../src/music/score/proposal';
import type { TextBox } from '../../../src/platform/recognition';
import { findStrips } from './detector';
import { readStrips } from './readStrips';
import { openTesseract } from './tesseractReader';

/** `file` is an upright picture. A `language` is tried first; other scripts are still read. */
export async function findText(
  file: string,
  language?: Language,
): Promise<TextBox[]> {
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(file)
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const size = { width: info.width, height: info.height };
  const photo = sharp(data, { raw: { ...size, channels: 3 } });
  const strips = await findStrips(photo, size);
  if (strips.length === 0) {
    return [];
  }
  const grey = {
    ...size,
    data: new Uint8ClampedArray(await photo.greyscale().raw().toBuffer()),
  };
  const tesseract = await openTesseract();
  try {
    return await readStrips(grey, strips, tesseract, language);
  } finally {
    await tesseract.close();
  }
}
