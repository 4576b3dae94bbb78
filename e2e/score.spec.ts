/** The Score tab of the Song screen. */
import { output } from '../test/inspect';
import { seedLibrary } from '../test/seedLibrary';
import type { App } from './support/app';
import { downloadFiles } from './support/downloads';
import { expect, test } from './support/fixtures';
import { openSong } from './support/library';
import { inspector, LOOKS } from './support/looks';

const getCursor = (app: App) => app.page.getByTestId('score-cursor');
const getBar = (app: App, barNumber: number) =>
  app.button(new RegExp(`^Bar ${barNumber}\\. `)).first();

/** Leaves playback paused, and returns the seeded song. */
async function openScore(app: App, home: string, fontScale = 1) {
  const [song] = await seedLibrary(home, [{}]);
  await app.page.goto(`/?fontScale=${fontScale}`);
  await openSong(app.page, song.title);
  await app.press('Pause');
  await app.option('Score').click();
  await expect(getCursor(app)).toBeVisible();
  return song;
}

test('the score scrolls to keep the cursor visible during playback', async ({
  app,
  home,
}) => {
  await openScore(app, home);
  await getBar(app, 1).click();
  await expect(getBar(app, 1)).not.toBeInViewport();
  await expect(getCursor(app)).toBeInViewport();
});

test('the score follows a seek while paused', async ({ app, home }) => {
  await openScore(app, home);
  for (let lineIndex = 0; lineIndex < 4; lineIndex++) {
    await app.press('Next line');
  }
  await expect(getBar(app, 1)).not.toBeInViewport();
  await expect(getCursor(app)).toBeInViewport();
});

test('tapping a bar plays from its start', async ({ app, home }) => {
  const { score } = await openScore(app, home);
  const barSec = (60 * score.beatsPerBar) / score.tempo;
  await getBar(app, 7).click();
  // The timeout is four bars, so playback from the beginning would not reach bar 7.
  await expect
    .poll(app.seconds, { timeout: 4000 * barSec })
    .toBeGreaterThanOrEqual(Math.floor(6 * barSec));
  await app.expectPlaying();
});

test('the score can be switched to tablature and exported as such', async ({
  app,
  home,
}) => {
  await openScore(app, home);
  await app.option('Tablature').click();
  await expect(app.button(/string \d fret \d/).first()).toBeVisible();
  await app.press('Export score');
  const [pdfPath] = await downloadFiles(app, 'PDF tablature');
  expect(output('pdftotext', pdfPath, '-')).toContain('standard tuning');
});

for (const { name, fontScale, options } of LOOKS) {
  test.describe(name, () => {
    test.use(options);

    test('the score is readable', async ({ app, page, home }, testInfo) => {
      const inspectScreen = inspector(page, testInfo);
      await openScore(app, home, fontScale);
      await app.press('Next line');
      await inspectScreen('notation');
      if (fontScale > 1) {
        await app.press('Shown as: Notation');
      }
      await app.option('Tablature').click();
      await expect(getCursor(app)).toBeInViewport();
      await inspectScreen('tablature');
    });
  });
}
