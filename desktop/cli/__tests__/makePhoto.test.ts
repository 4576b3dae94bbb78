import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { newFolder } from '../../../test/folders';
import { linnet } from '../../../test/linnet';
import {
  blankWall,
  dogOnABeach,
  poemUnderALamp,
  PRINTED_POEM,
} from '../../../test/scenes';
import { PHOTO_MODEL } from '../../recognition/scene/photoModel';

const COUPLET = 'The kettle sings at seven\nThe cat is on the chair';

/** Only one test needs a subject, so the others do without the photo model. */
async function make(photo, args = [], env = { LINNET_MODELS: newFolder() }) {
  const folder = newFolder();
  const [file, out] = ['photo.jpg', 'song'].map(name =>
    path.join(folder, name),
  );
  fs.writeFileSync(file, await photo);
  const result = linnet(
    [
      'make',
      '--photo',
      file,
      ...args,
      '--quality',
      'light',
      '--seed',
      '3',
      '--out',
      out,
    ],
    env,
  );
  if (!fs.existsSync(out)) {
    return { ...result, left: fs.readdirSync(folder) };
  }
  const song = JSON.parse(fs.readFileSync(path.join(out, 'song.json')));
  const lines = song.sections.flatMap(section =>
    section.lines.map(line => line.text),
  );
  return {
    ...result,
    song,
    lines: [...new Set(lines)],
    cover: sharp(path.join(out, 'cover.jpg')),
  };
}

test('a photographed poem is sung as written, under its heading, and an option outranks its mood', async () => {
  const { song, lines } = await make(poemUnderALamp(), [
    '--mood',
    'energetic',
    '--seconds',
    '30',
  ]);
  expect(song).toMatchObject({ title: PRINTED_POEM.title, mood: 'energetic' });
  expect(lines).toEqual([...new Set(PRINTED_POEM.verse.split(/\n+/))]);
});

(PHOTO_MODEL.isInstalled() ? test : test.skip)(
  'a sentence and a subject combine, and the cover says nothing of where it was taken',
  async () => {
    const { lines, cover } = await make(
      dogOnABeach(),
      ['--text', 'Run, Biscuit', '--seconds', '15'],
      {},
    );
    expect(lines.join(' ')).toMatch(/Biscuit.* dog/);
    const { width, height, exif } = await cover.metadata();
    expect([width, exif]).toEqual([height, undefined]);
  },
);

test('with --lyrics, a photo of nothing is the cover', async () => {
  const file = path.join(newFolder(), 'lyrics.txt');
  fs.writeFileSync(file, COUPLET);
  const { lines, cover } = await make(blankWall(), [
    '--lyrics',
    file,
    '--seconds',
    '15',
  ]);
  expect(lines).toEqual(COUPLET.split('\n'));
  expect((await cover.stats()).dominant).toEqual(
    (await sharp(await blankWall()).stats()).dominant,
  );
});

test.each([
  ['a photo of nothing', blankWall, /No subject or verse.*--text or --lyrics/],
  ['a file that is no picture', () => COUPLET, /isn’t a picture/],
])('%s, given alone, is refused with its cause', async (_, photo, cause) => {
  const { status, stderr, left } = await make(photo());
  expect([status, left]).toEqual([2, ['photo.jpg']]);
  expect(stderr).toMatch(cause);
});
