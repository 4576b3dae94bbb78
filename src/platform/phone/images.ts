/** `Images` on a phone. The system decodes the user's photos, since it reads HEIC and can reduce as it goes. */
import { writeFile } from '@dr.pogodin/react-native-fs';
import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
import {
  checkPhotoBytes,
  checkPhotoSize,
  reducedSize,
} from '../../photo/limits';
import { Problem } from '../../problem';
import type { Images } from '../images';
import { absolute, files } from './files';
import { paintDrawing, resample, thumbnail } from './paint';
import { runSystem } from './system';

const JPEG_QUALITY = 90;

const makeFolderFor = (path: string): Promise<void> =>
  files.makeFolder(path.slice(0, path.lastIndexOf('/')));

async function read(path: string): Promise<SkImage> {
  const image = Skia.Image.MakeImageFromEncoded(
    await Skia.Data.fromURI(files.uri(path)),
  );
  if (!image) {
    throw new Problem('photo.damaged');
  }
  return image;
}

async function write(image: SkImage, path: string): Promise<void> {
  await makeFolderFor(path);
  await writeFile(
    absolute(path),
    image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
    'base64',
  );
}

export const images: Images = {
  async keep(uri, path, maxPixels) {
    const { photo } = await runSystem('measurePhoto', { uri });
    if (!photo) {
      throw new Problem('photo.notAPicture');
    }
    checkPhotoBytes(photo.bytes);
    checkPhotoSize(photo);
    const size = reducedSize(photo, maxPixels);
    await makeFolderFor(path);
    const { whole } = await runSystem('reducePhoto', {
      ...size,
      uri,
      path: absolute(path),
    });
    if (!whole) {
      throw new Problem('photo.damaged');
    }
    return { ...size, path };
  },
  pixels: async (path, maxSide) => thumbnail(await read(path), maxSide),
  async crop(from, square, side, to) {
    await write(
      resample(await read(from), square, { width: side, height: side }),
      to,
    );
    // Songs are backed up, but a cover that was cut from a photo is still that photo.
    await runSystem('keepOutOfBackups', { path: absolute(to) });
  },
  draw: (drawing, path) => write(paintDrawing(drawing), path),
};
