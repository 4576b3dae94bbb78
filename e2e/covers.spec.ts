/** Covers: a song is imported or captured, and its melody is sung again. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openDatabase } from '../desktop/database';
import { fillCoversPack } from '../models/covers/fill';
import {
  ffmpeg,
  joinSounds,
  likeness,
  makeMix,
  MIX_SEC,
  notesIn,
} from '../test/mixes';
import { LONG_TIMEOUT, type App } from './support/app';
import { holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import {
  microphonePlaying,
  recordingsIn,
  untilPlayedBack,
  untilRecorded,
} from './support/microphone';

const FOLDER = path.join(os.tmpdir(), `linnet-covers-${process.pid}`);
const NEARBY = path.join(FOLDER, 'nearby.wav');
const WHOLE_SONG = path.join(
  FOLDER,
  'Kettle Song (live at the kitchen table).flac',
);
let mix: ReturnType<typeof makeMix>;

test.use({ ...microphonePlaying(NEARBY), packLocation: 'stand-in:good' });
test.beforeAll(() => {
  fs.mkdirSync(FOLDER);
  mix = makeMix(FOLDER);
  ffmpeg('-i', mix.song, NEARBY);
  joinSounds([mix.band, mix.song, mix.song, mix.song], WHOLE_SONG);
});
test.afterAll(() => fs.rmSync(FOLDER, { recursive: true }));

const part = (app: App) => app.page.getByText(/^\d:\d\d to \d:\d\d of/);

async function openWithPack(app: App, home: string) {
  await fillCoversPack(path.join(home, 'packs/covers'));
  await app.page.reload();
  await app.press('Create');
}

async function pick(app: App, file: string) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.press(/^(Choose a|Another) file$/);
  await (await choosing).setFiles(file);
}

test.describe(() => {
  test.use({ packLocation: 'stand-in:offline' });

  test('check 7: offline and without the covers pack, Import shows the download and the offline message', async ({
    app,
    page,
  }) => {
    await app.press('Create');
    await app.press('Import audio');
    await expect(app.button('Download')).toBeVisible();
    await expect(
      page.getByText(
        'Connect to download once; creation from text still works offline.',
      ),
    ).toBeVisible();

    await app.press('Back');
    await app.field('A sentence or a poem').fill('a lullaby for my niece');
    await app.advance('Source', 'Format');
  });
});

test('the pack is downloaded, and an imported song is covered from where its singing starts', async ({
  app,
  page,
  home,
}) => {
  await app.press('Create');
  await app.press('Import audio');
  await app.press('Download');
  await pick(app, WHOLE_SONG);
  await expect(part(app)).toHaveText(
    /^0:(19|2\d) to .* of 1:20$/,
    LONG_TIMEOUT,
  );
  const chosen = await part(app).innerText();
  await app.press('Play song');
  await untilPlayedBack(app);
  expect(
    await page
      .locator('video')
      .evaluate((sound: HTMLVideoElement) => sound.currentTime),
  ).toBeGreaterThan(MIX_SEC - 1);

  await app.press('Later part');
  await expect(part(app)).not.toHaveText(chosen);
  await app.press('Earlier part');
  await expect(part(app)).toHaveText(chosen);
  await app.press('Use melody');
  await app.field('A sentence or a poem').fill('a short video about the sea');
  await app.advance('Source', 'Music');
  await app.option('Light').click();
  await app.advance('Music', 'Proposal');
  await app.button('Generate').click(LONG_TIMEOUT);
  await app.expectPlaying();

  const [{ score, kind }] = await openDatabase(home).select<
    Record<string, string>
  >('SELECT score, kind FROM scores, sources');
  expect(kind).toBe('import');
  expect(
    likeness(notesIn(JSON.parse(score).sections), mix.notes.slice(0, 14)),
  ).toBeGreaterThan(0.7);
  expect(recordingsIn(home)).toEqual([expect.stringMatching(/^sources/)]);
});

test('a bad file, a cancelled one and a restart all keep the earlier melody', async ({
  app,
  page,
  home,
}) => {
  await openWithPack(app, home);
  await app.press('Import audio');
  await pick(app, mix.song);
  const chosen = await part(app).innerText(LONG_TIMEOUT);
  const kept = recordingsIn(home);

  await pick(app, path.join(FOLDER, 'lyrics.txt'));
  await expect(app.alert()).toContainText(
    /isn’t audio.*Your earlier tune is kept/,
  );
  const release = await holdCalls(page, /engine.trackMelody/);
  await pick(app, NEARBY);
  await app.press('Cancel');
  await release();
  await expect(app.button('Another file')).toBeEnabled();
  await expect.poll(() => recordingsIn(home)).toEqual(kept);

  await page.reload();
  await app.press(/^song, \d+ notes/);
  await expect(part(app)).toHaveText(chosen, LONG_TIMEOUT);
});

test('music nearby is captured and played back as notes', async ({
  app,
  home,
}) => {
  await openWithPack(app, home);
  await app.press('Capture');
  await app.press('Record');
  await untilRecorded(app, 7);
  await app.press('Stop');
  await untilPlayedBack(app);
  await app.press('Use melody');
  await expect(app.button(/^Captured song, \d+ notes/)).toBeVisible();
});

for (const { name, fontScale, options } of LOOKS) {
  test.describe(() => {
    test.use(options);

    test(`the screens in ${name}`, async ({ app, page }, info) => {
      const inspect = inspector(page, info);
      await page.goto(`/?fontScale=${fontScale}`);
      await app.press('Create');
      await app.button('Capture').scrollIntoViewIfNeeded();
      await inspect('source');
      await app.press('Capture');
      await inspect('offer');
      await app.press('Download');
      await expect(app.button('Record')).toBeVisible();
      await inspect('capture');
      await app.press('Back');
      await app.press('Import audio');
      await inspect('import');
      const release = await holdCalls(page, /engine.trackMelody/, { after: 1 });
      await pick(app, WHOLE_SONG);
      await inspect('reading');
      await release();
      await part(app).scrollIntoViewIfNeeded(LONG_TIMEOUT);
      await inspect('melody');
    });
  });
}
