/** Text recognition on a desktop: each detected line is rectified, cleaned and passed to the recogniser for its script. */
import type { Language } from '../../../src/music/score/proposal';
import type { TextBox } from '../../../src/platform/recognition';
import type { Photo } from '../photo';
import { readStrips } from './readStrips';
import type { Strip } from './strip';
import { openTesseract } from './tesseractReader';

export type Detection = { photo: Photo; strips: Strip[] };

/** Tesseract starts while `detectText` runs. A `language` is tried first; other scripts are still recognised. */
export async function findText(
  detectText: () => Promise<Detection>,
  language: Language | undefined,
): Promise<TextBox[]> {
  const tesseract = await openTesseract(
    language && language !== 'zh' ? language : 'en',
  );
  try {
    const { photo, strips } = await detectText();
    if (strips.length === 0) {
      return [];
    }
    const greyscale = {
      width: photo.width,
      height: photo.height,
      data: new Uint8ClampedArray(
        await photo.open().greyscale().raw().toBuffer(),
      ),
    };
    return await readStrips(greyscale, strips, tesseract, language);
  } finally {
    await tesseract.close();
  }
}
