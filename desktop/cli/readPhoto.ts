/** `linnet read-photo` */
import os from 'node:os';
import type { Command } from 'commander';
import { describeError, i18n } from '../../src/i18n';
import { LANGUAGES, type Language } from '../../src/music/score/proposal';
import { pageText } from '../../src/photo/page/readPage';
import {
  keepPhoto,
  readPhoto,
  type PhotoReading,
} from '../../src/photo/readPhoto';
import type { Picture } from '../../src/platform/images';
import { openImages } from '../images';
import { openRecognition } from '../recognition/recognition';
import { PHOTO_MODEL } from '../recognition/scene/photoModel';
import { makeScratchFolder } from '../scratch';
import { choice } from './options';
import { printJson } from './print';

/** Keeps a photo at `path` in `home` and reads it, with a warning for whatever could not be read. */
export async function readPhotoFile(
  file: string,
  home: string,
  path: string,
  language?: Language,
): Promise<PhotoReading & { picture: Picture }> {
  const images = openImages(home);
  const picture = await keepPhoto(images, file, path);
  if (!PHOTO_MODEL.isInstalled()) {
    console.error(i18n.t('photo.noModel'));
  }
  const reading = await readPhoto(
    { images, recognition: openRecognition(home) },
    picture,
    language,
  );
  for (const half of ['scene', 'writing'] as const) {
    if (half in reading.failures) {
      console.error(
        i18n.t(`photo.unread.${half}`),
        describeError(reading.failures[half]),
      );
    }
  }
  return { ...reading, picture };
}

async function printReading(
  file: string,
  { language }: { language?: Language },
): Promise<void> {
  const { subjects, mood, page } = await readPhotoFile(
    file,
    makeScratchFolder(os.tmpdir()),
    'photo.jpg',
    language,
  );
  printJson({
    subject: subjects[0] ?? '',
    mood: mood ?? '',
    ocrText: pageText(page.lines),
    otherSubjects: subjects.slice(1),
    title: page.title,
    language: page.language,
  });
}

export function addReadPhoto(program: Command): void {
  program
    .command('read-photo')
    .description("print a photo's subject, mood and written lyrics, as JSON")
    .argument('<image>', 'a JPEG, HEIC, PNG or WebP')
    .addOption(
      choice(
        '--language <code>',
        "the writing's language; otherwise it is worked out",
        LANGUAGES,
      ),
    )
    .action(printReading);
}
