/** Humming, through Chromium's fake microphone, which plays a file. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { openDatabase } from '../desktop/database';
import type { Score } from '../src/music/score/score';
import { intervalsOf, ODE_TO_JOY, pitchesOf, writeHum } from '../test/hums';
import { LONG_TIMEOUT, type App } from './support/app';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import {
  microphonePlaying,
  recordingsIn,
  untilPlayedBack,
  untilRecorded,
} from './support/microphone';

const HUM = path.join(os.tmpdir(), `linnet-hum-${process.pid}.wav`);
const WHOLE_HUM_SEC = 11;

test.use(microphonePlaying(HUM));
test.beforeAll(() => {
  const manner = { transpose: -5, scoop: 1, vibrato: 0.15, drift: -0.4 };
  writeHum(HUM, [[null, 3], ...ODE_TO_JOY], manner);
});
test.afterAll(() => fs.rmSync(HUM));

async function startRecording(app: App) {
  await app.press('Create');
  await app.press('Hum');
  await app.press('Record');
}

test('a hum is played back as notes, and becomes the melody of a song', async ({
  app,
  page,
  home,
}) => {
  await startRecording(app);
  await untilRecorded(app, WHOLE_HUM_SEC);
  await app.press('Stop');
  await expect(page.getByText('15 notes · G major').last()).toBeVisible();
  await untilPlayedBack(app);

  await app.press('Use tune');
  await app.field('A sentence or a poem').fill('a short video about the sea');
  await app.advance('Source', 'Proposal');
  await app.button('Generate').click(LONG_TIMEOUT);
  await app.expectPlaying();

  const [row] = await openDatabase(home).select<{ score: string }>(
    'SELECT score FROM scores',
  );
  const sung = (JSON.parse(row.score) as Score).sections
    .flatMap(({ lines }) => lines)
    .flatMap(({ notes }) => notes.map(({ pitchMidi }) => pitchMidi));
  const hummed = pitchesOf(ODE_TO_JOY);
  expect(intervalsOf(sung.slice(0, hummed.length))).toEqual(
    intervalsOf(hummed),
  );
  expect(recordingsIn(home)).toEqual([expect.stringMatching(/^sources/)]);
});

test('an interrupted recording is kept, and every discarded one is deleted', async ({
  app,
  page,
  home,
}) => {
  await startRecording(app);
  await untilRecorded(app, 4);
  await app.setVisibility('hidden');
  await app.setVisibility('visible');
  await expect(page.getByText('The recording was interrupted')).toBeVisible();
  const first = recordingsIn(home);
  expect(first).toHaveLength(1);

  await page.reload();
  await app.press(/^Your tune, \d+ notes/);
  await app.press('Retake');
  await app.button('Stop').dispatchEvent('click');
  await expect(app.alert()).toContainText('Your earlier tune is kept');
  await expect.poll(() => recordingsIn(home)).toEqual(first);

  await app.press('Retake');
  await untilRecorded(app, 4);
  await app.press('Stop');
  await app.press('Use tune');
  await expect.poll(() => recordingsIn(home)).toHaveLength(1);
  expect(recordingsIn(home)).not.toEqual(first);

  await app.press('Remove tune');
  await app.press('Remove');
  await expect(app.button('Hum')).toBeVisible();
  await expect
    .poll(() => fs.readdirSync(path.join(home, 'draft-hum')))
    .toEqual([]);
});

test('check 12: a denied microphone is explained, with a way to settings, and the text path works', async ({
  app,
  page,
  context,
}) => {
  await context.clearPermissions();
  await app.press('Create');
  await app.press('Hum');
  await expect(app.alert()).toContainText(
    'isn’t allowed to use the microphone',
  );
  const dialogMessages: string[] = [];
  page.on('dialog', dialog => {
    dialogMessages.push(dialog.message());
    return dialog.dismiss();
  });
  await app.press('Open settings');
  expect(dialogMessages).toEqual([
    expect.stringContaining('Allow the microphone'),
  ]);

  await app.field('A sentence or a poem').fill('a lullaby for my niece');
  await app.advance('Source', 'Proposal');
  await expect(app.button('Generate')).toBeEnabled();
});

for (const { name, fontScale, options } of LOOKS) {
  test.describe(() => {
    test.use(options);

    test(`the screens in ${name}`, async ({ app, page }, info) => {
      const inspect = inspector(page, info);
      await page.goto(`/?fontScale=${fontScale}`);
      await app.press('Create');
      await app.press('Hum');
      await inspect('ready');
      await app.press('Record');
      await untilRecorded(app, 4);
      await inspect('recording');
      await app.press('Stop');
      await untilPlayedBack(app);
      await inspect('notes');
      await app.press('Use tune');
      await app.button('Remove tune').scrollIntoViewIfNeeded();
      await inspect('source');
    });
  });
}
