/** The writing on a photo, on a desktop: its lines are straightened and cleaned, then read by whichever recogniser suits them. */
import type { Language } from '../../../src/music/score/proposal';
import type { TextBox } from '../../../src/platform/recognition';
import type { Photo } from '../photo';
import { readStrips } from './readStrips';
import type { Strip } from './strip';
import { openTesseract } from './tesseractReader';

/** A `language` is tried first; other scripts are still read. */
export async function findText(
  photo: Photo,
  strips: Strip[],
  language?: Language,
): Promise<TextBox[]> {
  const grey = {
    width: photo.width,
    height: photo.height,
    data: new Uint8ClampedArray(
      await photo.open().greyscale().raw().toBuffer(),
    ),
  };
  const tesseract = await openTesseract();
  try {
    return await readStrips(grey, strips, tesseract, language);
  } finally {
    await tesseract.close();
  }
}
