/** The Storage screen and compression. */
import fs from 'node:fs';
import path from 'node:path';
import { seedLibrary } from '../test/seedLibrary';
import { LONG_TIMEOUT, type App } from './support/app';
import { holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { openSong } from './support/library';
import { inspector, LOOKS } from './support/looks';

const DAY_MS = 86_400_000;
const AGE_FIELD = 'Older than, in days';

async function seedSongs(app: App, home: string, fontScale = 1) {
  await seedLibrary(home, [
    { id: 'a', title: 'Winter', createdAt: Date.now() - 200 * DAY_MS },
    { id: 'b', title: 'Spring', createdAt: Date.now() - 100 * DAY_MS },
    { id: 'c', title: 'Summer', createdAt: Date.now() - 80 * DAY_MS },
  ]);
  await app.page.goto(`/?fontScale=${fontScale}`);
}

async function openStorage(app: App) {
  await app.press('Settings');
  await app.press('Storage');
}

async function startCompression(app: App) {
  await app.press('Compress 2 songs');
  await app.press('Compress');
}

function expectResult(app: App, message: string) {
  return expect(app.page.getByRole('note')).toContainText(
    message,
    LONG_TIMEOUT,
  );
}

function listAudioFiles(home: string) {
  return fs
    .readdirSync(path.join(home, 'songs'), {
      recursive: true,
      encoding: 'utf8',
    })
    .filter(file => file.includes('song.'))
    .sort();
}

test('songs older than 90 days are compressed only after confirmation', async ({
  app,
  home,
}) => {
  await seedSongs(app, home);
  await openStorage(app);
  await app.press('Compress 2 songs');
  await app.press('Keep lossless');
  expect(listAudioFiles(home)).toEqual([
    'a/song.flac',
    'b/song.flac',
    'c/song.flac',
  ]);

  await startCompression(app);
  await expectResult(app, 'Compressed 2 songs and freed');
  expect(listAudioFiles(home)).toEqual([
    'a/song.m4a',
    'b/song.m4a',
    'c/song.flac',
  ]);
});

test('the age field determines which songs are offered', async ({
  app,
  home,
}) => {
  await seedSongs(app, home);
  await openStorage(app);
  await app.field(AGE_FIELD).fill(' 30 ');
  await expect(app.button('Compress 3 songs')).toBeEnabled();
  await app.field(AGE_FIELD).fill('soon');
  await expect(app.alert()).toHaveText('Give a whole number from 0 to 3650.');
  await expect(app.button('Nothing to compress')).toBeDisabled();
});

test('stopping keeps the completed songs compressed', async ({
  app,
  page,
  home,
}) => {
  await seedSongs(app, home);
  await openStorage(app);
  const releaseCalls = await holdCalls(page, /engine\.writeWav/, { after: 1 });
  await startCompression(app);
  await expect(page.getByText('Compressing 2 of 2: Spring')).toBeVisible(
    LONG_TIMEOUT,
  );
  await app.press('Stop');
  await releaseCalls();
  await expectResult(app, 'Compressed 1 song and freed');
  expect(listAudioFiles(home)).toEqual([
    'a/song.m4a',
    'b/song.flac',
    'c/song.flac',
  ]);
});

test('a song that was loaded in the player still plays after compression', async ({
  app,
  page,
  home,
}) => {
  await seedSongs(app, home);
  await openSong(page, 'Winter');
  await app.press('Back');
  await openStorage(app);
  await startCompression(app);
  await expectResult(app, 'Compressed 2 songs');
  await app.press('Back');
  await app.press('Back');

  await openSong(page, 'Winter');
  await app.lyrics().first().click();
  await app.expectPlaying();
});

for (const { name, fontScale, options } of LOOKS) {
  test.describe(name, () => {
    test.use(options);

    test('Storage is readable', async ({ app, page, home }, testInfo) => {
      const inspectScreen = inspector(page, testInfo);
      await seedSongs(app, home, fontScale);
      await openStorage(app);
      await expect(app.field(AGE_FIELD)).toHaveValue('90');
      await inspectScreen('storage');
      await holdCalls(page, /transcoder\.encode/);
      await app.press('Compress 2 songs');
      await inspectScreen('confirmation');
      await app.press('Compress');
      await app.button('Stop').scrollIntoViewIfNeeded();
      await inspectScreen('compressing');
    });
  });
}
