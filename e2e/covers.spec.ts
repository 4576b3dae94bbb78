/** Covers: a song is imported or captured, and its melody is sung again. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openDatabase } from '../desktop/database';
import { fillCoversPack } from '../models/covers/fill';
import {
  concatenateAudio,
  measureSimilarity,
  MIX_SEC,
  parseVocalNotes,
  renderMix,
  runFfmpeg,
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

const FIXTURE_DIRECTORY = path.join(
  os.tmpdir(),
  `linnet-covers-${process.pid}`,
);
const MICROPHONE_INPUT = path.join(FIXTURE_DIRECTORY, 'microphone.wav');
const SONG_WITH_INTRO = path.join(
  FIXTURE_DIRECTORY,
  'Kettle Song (live at the kitchen table).flac',
);
let mix: ReturnType<typeof renderMix>;

test.use({
  ...microphonePlaying(MICROPHONE_INPUT),
  packLocation: 'stand-in:good',
});
test.beforeAll(() => {
  fs.mkdirSync(FIXTURE_DIRECTORY);
  mix = renderMix(FIXTURE_DIRECTORY);
  runFfmpeg('-i', mix.songPath, MICROPHONE_INPUT);
  concatenateAudio([mix.bandPath, mix.songPath], SONG_WITH_INTRO);
});
test.afterAll(() => fs.rmSync(FIXTURE_DIRECTORY, { recursive: true }));

const getPartLabel = (app: App) => app.page.getByText(/^\d:\d\d to \d:\d\d of/);

async function openCreateWithPack(app: App, home: string) {
  await fillCoversPack(path.join(home, 'packs/covers'));
  await app.page.reload();
  await app.press('Create');
}

async function pickFile(app: App, filePath: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press(/^(Choose a|Another) file$/);
  await (await fileChooser).setFiles(filePath);
}

/** Returns the text of the selected part's label. */
async function importFile(app: App, home: string, filePath: string) {
  await openCreateWithPack(app, home);
  await app.press('Import audio');
  await pickFile(app, filePath);
  return getPartLabel(app).innerText(LONG_TIMEOUT);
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
  });
});

test('a first cover downloads the pack and sings the imported vocal melody', async ({
  app,
  home,
}) => {
  await app.press('Create');
  await app.press('Import audio');
  await app.press('Download');
  await pickFile(app, SONG_WITH_INTRO);
  await app.button('Use melody').click(LONG_TIMEOUT);
  await app.field('A sentence or a poem').fill('a short video about the sea');
  await app.advance('Source', 'Music');
  await app.option('Light').click();
  await app.advance('Music', 'Proposal');
  await app.button('Generate').click(LONG_TIMEOUT);
  await app.expectPlaying();

  const [{ score }] = await openDatabase(home).select<{ score: string }>(
    "SELECT score FROM scores, sources WHERE kind = 'import'",
  );
  expect(
    measureSimilarity(parseVocalNotes(score), mix.notes.slice(0, 14)),
  ).toBeGreaterThan(0.7);
});

test('Play song starts at the selected part', async ({ app, page, home }) => {
  await importFile(app, home, SONG_WITH_INTRO);
  await app.press('Play song');
  await untilPlayedBack(app);
  const positionSec = await page
    .locator('video')
    .evaluate((element: HTMLVideoElement) => element.currentTime);
  expect(positionSec).toBeGreaterThan(MIX_SEC - 1);
});

test('the selected part moves later and back', async ({ app, home }) => {
  const initialPart = await importFile(app, home, SONG_WITH_INTRO);
  await app.press('Later part');
  await expect(getPartLabel(app)).not.toHaveText(initialPart);
  await app.press('Earlier part');
  await expect(getPartLabel(app)).toHaveText(initialPart);
});

test('an unreadable file keeps the previous melody', async ({ app, home }) => {
  const previousPart = await importFile(app, home, mix.songPath);
  await pickFile(app, mix.lyricsPath);
  await expect(app.alert()).toContainText(
    /isn’t audio.*Your earlier tune is kept/,
  );
  await expect(getPartLabel(app)).toHaveText(previousPart);
});

test('a cancelled import keeps the previous recording', async ({
  app,
  page,
  home,
}) => {
  await importFile(app, home, mix.songPath);
  const previousRecordings = recordingsIn(home);
  const releaseCalls = await holdCalls(page, /engine.trackMelody/);
  await pickFile(app, MICROPHONE_INPUT);
  await app.press('Cancel');
  await releaseCalls();
  await expect(app.button('Another file')).toBeEnabled();
  await expect.poll(() => recordingsIn(home)).toEqual(previousRecordings);
});

test('an imported melody survives a restart', async ({ app, page, home }) => {
  const selectedPart = await importFile(app, home, mix.songPath);
  await app.press('Use melody');
  await page.reload();
  await app.press(/^song, \d+ notes/);
  await expect(getPartLabel(app)).toHaveText(selectedPart, LONG_TIMEOUT);
});

test('captured music becomes the melody of the draft', async ({
  app,
  home,
}) => {
  await openCreateWithPack(app, home);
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

    test(`the screens in ${name}`, async ({ app, page }, testInfo) => {
      const inspectScreen = inspector(page, testInfo);
      await page.goto(`/?fontScale=${fontScale}`);
      await app.press('Create');
      await app.button('Capture').scrollIntoViewIfNeeded();
      await inspectScreen('source');
      await app.press('Capture');
      await inspectScreen('offer');
      await app.press('Download');
      await expect(app.button('Record')).toBeVisible();
      await inspectScreen('capture');
      await app.press('Back');
      await app.press('Import audio');
      await inspectScreen('import');
      const releaseCalls = await holdCalls(page, /engine.trackMelody/, {
        after: 1,
      });
      await pickFile(app, SONG_WITH_INTRO);
      await inspectScreen('reading');
      await releaseCalls();
      await getPartLabel(app).scrollIntoViewIfNeeded(LONG_TIMEOUT);
      await inspectScreen('melody');
    });
  });
}
