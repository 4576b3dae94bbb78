/** Home on real SQLite: finding, playing, tagging, renaming and deleting songs. */
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { seedLibrary } from '../test/seedLibrary';
import { failCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import {
  chooseFromMenu,
  expectTitles,
  FOUR_SONGS,
  shownTitles,
  toggle,
} from './support/library';

const NEWEST_FIRST = ['Ocean Drive', 'Harbour Lantern', 'Crumb', 'Été for Mia'];
const HOSTILE = `50% "a/b"'; -- $t(x) {{y}}`;

test('songs are sorted, tagged, filtered, renamed and deleted', async ({
  app,
  page,
  home,
}) => {
  await seedLibrary(home, FOUR_SONGS);
  await page.reload();
  await expectTitles(page, NEWEST_FIRST);
  await app.press('Sort: Newest');
  await app.option('Most played').click();
  await expectTitles(page, [
    'Crumb',
    'Été for Mia',
    'Ocean Drive',
    'Harbour Lantern',
  ]);
  await app.press('Sort: Most played');
  await app.option('Title').click();
  await page.reload();
  await expectTitles(page, [
    'Crumb',
    'Été for Mia',
    'Harbour Lantern',
    'Ocean Drive',
  ]);

  await app.button('Crumb, Pop, 0:24').click({ delay: 1200 });
  await app.press('Tags');
  await app.field('New tag').fill(HOSTILE);
  await app.press('Done');
  await expect(app.button('Crumb, Pop, 0:24')).toBeVisible();
  await chooseFromMenu(page, 'Été for Mia', 'Tags');
  await toggle(page, HOSTILE).click();
  await expect(toggle(page, HOSTILE)).toBeChecked();
  await app.press('Done');
  await app.press('Like Crumb');

  const filter = async (name: string, close: string) => {
    await app.press('Filter');
    await toggle(page, name).click();
    await app.press(close);
  };
  await filter(HOSTILE, 'Show 2 songs');
  await expectTitles(page, ['Crumb', 'Été for Mia']);
  await filter('Favorites only', 'Show 1 song');
  await expectTitles(page, ['Crumb']);
  await filter('Lullaby', 'No songs match. Close');
  await app.press('Show all songs');

  await chooseFromMenu(page, 'Crumb', 'Rename');
  await app.field('Title').fill(' ');
  await app.press('Save');
  await expect(app.alert()).toHaveText('Type a name first.');
  await app.field('Title').fill(HOSTILE);
  const mend = await failCalls(page, /database\.write/, 'The disk is full');
  await app.press('Save');
  await expect(app.alert()).toContainText('The disk is full');
  mend();
  await app.press('Save');
  await chooseFromMenu(page, HOSTILE, 'Delete');
  await app.press('Keep it');
  await chooseFromMenu(page, HOSTILE, 'Delete');
  await app.press('Delete song');

  await app.press('Harbour Lantern, Folk, 0:24, 2 versions');
  await app.press('Pause');
  await chooseFromMenu(page, 'Harbour Lantern', 'Delete');
  await app.option(/Original/).click();
  await app.press('Delete this version');
  await app.press('Harbour Lantern, Folk, 0:24, Paused');
  await app.press('Play');
  await app.expectPlaying();
  expect(readdirSync(join(home, 'songs'))).toEqual([
    'drive',
    'harbour2',
    'mia',
  ]);
});

test('a tap plays the shown list, and deleting the playing song with all its versions moves on', async ({
  app,
  page,
  home,
}) => {
  await seedLibrary(home, FOUR_SONGS);
  await page.reload();
  await app.press(/^Ocean Drive, Pop/);
  await expect(app.button('Ocean Drive, Pop, 0:24, Playing')).toBeVisible();
  await app.press('Next song');
  await expect(app.button(/^Harbour Lantern, .*, Playing$/)).toBeVisible();
  await app.press('Pause');

  await chooseFromMenu(page, 'Harbour Lantern', 'Delete');
  await app.press('Delete all versions');
  await expect(app.button('Crumb, Pop, 0:24, Paused')).toBeVisible();
  await expect(page.getByText('Harbour Lantern')).toHaveCount(0);
  expect(readdirSync(join(home, 'songs'))).toEqual(['crumb', 'drive', 'mia']);
});

test('a search lists songs by their words, then by meaning, and says when it finds none', async ({
  app,
  page,
  home,
}) => {
  await seedLibrary(home, FOUR_SONGS);
  await page.reload();
  const box = page.getByRole('searchbox');
  await box.pressSequentially('ocean');
  await expectTitles(page, ['Ocean Drive', 'Harbour Lantern']);
  await expect(page.getByTestId('songs')).toContainText(
    /Ocean Drive.*By meaning.*Harbour Lantern/,
  );

  await app.option('Favorites').click();
  await expect(page.getByText('Nothing found')).toBeVisible();
  await app.press('Search all songs');
  await expectTitles(page, ['Ocean Drive', 'Harbour Lantern']);
  await box.fill(`%' --`);
  await expect(page.getByText('Nothing found')).toBeVisible();
  await app.press('Clear search');
  await expectTitles(page, NEWEST_FIRST);
});

test('a long library scrolls to its end, and draws only the rows near the screen', async ({
  app,
  page,
  home,
}) => {
  await seedLibrary(
    home,
    Array.from({ length: 130 }, (_, index) => ({ title: `Song ${index + 1}` })),
  );
  await page.reload();
  await expect(page.getByText('130 songs')).toBeVisible();
  await page.mouse.move(100, 500);
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 900);
        return shownTitles(page);
      },
      { intervals: [50], timeout: 90_000 },
    )
    .toContain('Song 1');
  expect((await shownTitles(page)).length).toBeLessThan(70);
  await app.press('Like Song 1');
  await expect(app.button('Unlike Song 1')).toBeInViewport();
});
