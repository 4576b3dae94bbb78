/** Exporting from the Song screen. */
import fs from 'node:fs';
import path from 'node:path';
import { MARKER, output } from '../test/inspect';
import { seedLibrary } from '../test/seedLibrary';
import { LONG_TIMEOUT, type App } from './support/app';
import { failCalls, holdCalls } from './support/calls';
import { downloadFiles } from './support/downloads';
import { expect, test } from './support/fixtures';
import { openSong } from './support/library';
import { inspector, LOOKS } from './support/looks';

const TITLE = '../100% #1 \\ 歌';
const BASE_NAME = '100% #1 - 歌';
const SUFFIXES = {
  M4A: ['.m4a'],
  FLAC: ['.flac'],
  WAV: ['.wav'],
  'PDF score': ['.pdf'],
  'PDF tablature': [' (tablature).pdf'],
  ABC: ['.abc'],
  Stems: [' (vocals).wav', ' (band).wav'],
  MIDI: ['.mid'],
  LRC: ['.lrc'],
};

async function openExportSheet(app: App, home: string, fontScale = 1) {
  await seedLibrary(home, [{ title: TITLE }]);
  await app.page.goto(`/?fontScale=${fontScale}`);
  await openSong(app.page, TITLE);
  await app.press('Pause');
  await app.press('Export');
}

test('check 9: an exported PDF has the AI marker in its metadata', async ({
  app,
  home,
}) => {
  await openExportSheet(app, home);
  const [pdfPath] = await downloadFiles(app, 'PDF score');
  expect(output('pdfinfo', pdfPath)).toContain(MARKER);
});

test('every format is shared under the song’s title', async ({ app, home }) => {
  await openExportSheet(app, home);
  for (const [format, suffixes] of Object.entries(SUFFIXES)) {
    const filePaths = await downloadFiles(app, format, suffixes.length);
    expect(filePaths.map(filePath => path.basename(filePath)).sort()).toEqual(
      suffixes.map(suffix => BASE_NAME + suffix).sort(),
    );
    await app.press('Export');
  }
});

test('a cancelled export leaves no files', async ({ app, page, home }) => {
  await openExportSheet(app, home);
  const releaseCalls = await holdCalls(page, /engine\.play/);
  await app.press('Stems');
  await expect(
    page.getByRole('progressbar', { name: 'Export progress' }),
  ).toHaveAttribute('aria-valuenow', /^[1-9]/, LONG_TIMEOUT);
  await app.press('Cancel');
  await releaseCalls();
  await expect
    .poll(() => fs.readdirSync(path.join(home, 'exports')), LONG_TIMEOUT)
    .toEqual([]);
});

test('an export that fails on a full disk can be retried', async ({
  app,
  page,
  home,
}) => {
  await openExportSheet(app, home);
  const restoreCalls = await failCalls(
    page,
    /engine\.writeWav/,
    'ENOSPC: cannot write',
  );
  await app.press('WAV');
  await expect(app.alert()).toContainText('ran out of space');
  restoreCalls();
  const [wavPath] = await downloadFiles(app, 'Try again');
  expect(path.extname(wavPath)).toBe('.wav');
});

for (const { name, fontScale, options } of LOOKS) {
  test.describe(name, () => {
    test.use(options);

    test('the export sheet is readable', async ({
      app,
      page,
      home,
    }, testInfo) => {
      const inspectScreen = inspector(page, testInfo);
      await openExportSheet(app, home, fontScale);
      await inspectScreen('formats');
      await holdCalls(page, /transcoder\.encode/);
      await app.press('M4A');
      await inspectScreen('exporting');
    });
  });
}
