/** What the screens and the command line call to keep a photo and to read it. */
import type { Language, Mood } from '../music/score/proposal';
import type { Images, Picture, Rect } from '../platform/images';
import type { Platform } from '../platform/platform';
import type { Recognition } from '../platform/recognition';
import { proposeCover } from './cover';
import { measureLight } from './mood/light';
import { moodOfScene, moodOfVerse } from './mood/mood';
import { KEPT_PHOTO_PIXELS } from './limits';
import { readPage, type Page } from './page/readPage';
import { isFeatureless } from './subject/featureless';
import { findSubjects } from './subject/subjects';

export { centreSquare, proposeCover } from './cover';

const LIGHT_THUMBNAIL_PX = 48;

export type PhotoReaders = Pick<Platform, 'images' | 'recognition'>;

export type SceneReading = {
  /** The best first, then the runners-up. Empty if nothing was recognised, and then there is no mood. */
  subjects: string[];
  mood?: Mood;
  cover: Rect;
};

export type PhotoReading = SceneReading & {
  page: Page;
  /** What went wrong with either half. That half then reads as if nothing was found. */
  failures: { scene?: unknown; writing?: unknown };
};

export function keepPhoto(
  images: Images,
  sourceUri: string,
  path: string,
): Promise<Picture> {
  return images.keep(sourceUri, path, KEPT_PHOTO_PIXELS);
}

export async function readScene(
  { images, recognition }: PhotoReaders,
  picture: Picture,
): Promise<SceneReading> {
  const [scene, thumbnail] = await Promise.all([
    recognition.findScene(picture),
    images.pixels(picture.path, LIGHT_THUMBNAIL_PX),
  ]);
  const subjects = isFeatureless(thumbnail) ? [] : findSubjects(scene);
  return {
    subjects,
    mood: moodOfScene(subjects, scene.labels, measureLight(thumbnail)),
    cover: await proposeCover(images, picture, scene.salient),
  };
}

export async function readWriting(
  recognition: Recognition,
  picture: Picture,
  language?: Language,
): Promise<Page> {
  return readPage(await recognition.findText(picture, language), picture);
}

export async function readPhoto(
  readers: PhotoReaders,
  picture: Picture,
  language?: Language,
): Promise<PhotoReading> {
  const failures: PhotoReading['failures'] = {};
  const [scene, page] = await Promise.all([
    readScene(readers, picture).catch(async (error): Promise<SceneReading> => {
      failures.scene = error;
      return {
        subjects: [],
        cover: await proposeCover(readers.images, picture),
      };
    }),
    readWriting(readers.recognition, picture, language).catch((error): Page => {
      failures.writing = error;
      return { lines: [] };
    }),
  ]);
  return { ...scene, mood: moodOfVerse(page) ?? scene.mood, page, failures };
}
