/** The Score tab: reading, following, jumping and exporting. */
import { readFileSync } from 'node:fs';
import type { App } from './support/app';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { POEM } from './support/poems';

async function openScore(app: App) {
  await app.create(POEM, 'Music');
  await app.option('Light').click();
  await app.advance('Music', 'Proposal');
  await app.press('Generate');
  await app.expectPlaying();
  await app.option('Score').click();
  await expect(cursorOf(app)).toBeVisible();
}

const cursorOf = (app: App) => app.page.getByTestId('score-cursor');

test('the score follows the song, plays from a tapped bar, turns to tablature and exports', async ({
  app,
  page,
}) => {
  await openScore(app);
  const cursor = cursorOf(app);
  const place = () => cursor.evaluate(({ style }) => style.transform);
  await expect.poll(place).not.toBe(await place());
  await app.press('Pause');

  const score = page.getByRole('region', { name: 'Score' });
  await score.evaluate(list => (list.scrollTop = 0));
  await expect(score.getByRole('img')).toHaveAccessibleName(
    /(major|minor), \d beats to the bar/,
  );
  const first = app.button(/^Bar 1\. /);
  await expect(first).toHaveAccessibleName(/Chords?: [A-G]/);

  const later = app.button(/^Bar 7\. /).first();
  await later.click();
  await app.expectPlaying();
  expect(await app.seconds()).toBeGreaterThan(5);
  await score.evaluate(list => (list.scrollTop = 0));
  await expect(first).not.toBeInViewport({ timeout: 15_000 });
  await expect(cursor).toBeInViewport();
  await app.press('Pause');

  await app.option('Tablature').click();
  await expect(app.button(/string \d fret \d/).first()).toBeVisible();
  await expect(cursor).toBeInViewport();

  await app.press('Export score');
  await expect(app.button(/^PDF/)).toHaveAccessibleName(/^PDF tablature/);
  const download = page.waitForEvent('download');
  await app.press(/^ABC/);
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/^%abc/);
});

for (const { name, fontScale, options } of LOOKS) {
  test.describe(name, () => {
    test.use(options);

    test('the score is readable', async ({ app, page }, info) => {
      const inspect = inspector(page, info);
      await page.goto(`/?fontScale=${fontScale}`);
      await openScore(app);
      await app.press('Pause');
      await app.press('Next line');
      await inspect('notation');
      if (fontScale > 1) {
        await app.press('Shown as: Notation');
      }
      await app.option('Tablature').click();
      await expect(cursorOf(app)).toBeInViewport();
      await inspect('tablature');
    });
  });
}
