/** Favorites, the playlist editor and smart playlists, on real SQLite. */
import { seedLibrary } from '../test/seedLibrary';
import { expect, test } from './support/fixtures';
import {
  chooseFromMenu,
  expectTitles,
  FOUR_SONGS,
  toggle,
} from './support/library';

test.beforeEach(async ({ app, home }) => {
  await seedLibrary(home, FOUR_SONGS);
  await app.page.reload();
});

test('a playlist is made, ordered, played in its order, made smart and deleted', async ({
  app,
  page,
}) => {
  await app.press('No thanks');
  await app.press('New playlist');
  await app.press('Add songs');
  await toggle(page, 'Ocean Drive').click();
  await page.getByRole('searchbox').fill('bread');
  await expect(toggle(page, 'Ocean Drive')).toBeHidden();
  await toggle(page, 'Crumb').click();
  await app.press('Done');
  await app.press('Move Crumb up');
  await app.field('Name').fill('favorites');
  await app.press('Save');
  await expect(app.alert()).toContainText('already have a playlist');
  await app.field('Name').fill('Road trip');
  await app.press('Back');
  await app.press('Keep editing');
  await app.press('Save');
  await expect(app.option('Road trip')).toBeChecked();
  await expectTitles(page, ['Crumb', 'Ocean Drive']);

  await page.reload();
  await app.press('Like Harbour Lantern');
  await expect(app.button('Add them')).toBeHidden();
  await chooseFromMenu(page, 'Été for Mia', 'Add to playlist');
  await toggle(page, 'Road trip').click();
  await app.field('New playlist').fill('Bedtime');
  await app.press('Create playlist');
  await expect(toggle(page, 'Bedtime')).toBeChecked();
  await app.press('Done');
  await app.option('Favorites').click();
  await expectTitles(page, ['Harbour Lantern']);
  await app.option('Road trip').click();
  await app.press('Edit playlist');
  await app.press('Remove Ocean Drive');
  await app.press('Move Crumb down');
  await app.press('Save');
  await expectTitles(page, ['Été for Mia', 'Crumb']);
  await app.press(/^Été for Mia, Folk/);
  await app.press('Next song');
  await expect(app.button('Crumb, Pop, 0:24, Playing')).toBeVisible();

  await app.press('Edit playlist');
  await toggle(page, 'Smart playlist').click();
  await expect(page.getByText('1 song fits now.')).toBeVisible();
  await app.press('Save');
  await expectTitles(page, ['Harbour Lantern']);

  await app.press('Edit playlist');
  await app.press('Delete playlist');
  await app.press('Delete');
  await expect(app.option('All songs')).toBeChecked();
  await expect(page.getByText('4 songs')).toBeVisible();
});

test('smart playlists are offered once, follow hearts, and are switched in Settings', async ({
  app,
  page,
}) => {
  await app.press('Add them');
  await expect(app.button('Add them')).toBeHidden();
  await page.reload();
  await expect(page.getByText('4 songs')).toBeVisible();
  await expect(app.button('Add them')).toBeHidden();
  await app.option('Top favorites').click();
  await expect(page.getByText('This playlist is empty')).toBeVisible();
  await app.option('Most played').click();
  await expectTitles(page, ['Crumb', 'Été for Mia']);
  await app.press('Like Été for Mia');
  await app.option('Top favorites').click();
  await expectTitles(page, ['Été for Mia']);

  await app.press('Settings');
  await app.press(/^Smart playlists/);
  await toggle(page, 'Top favorites').click();
  await expect(toggle(page, 'Top favorites')).not.toBeChecked();
  await app.press('Back');
  await app.press(/^What the app learns/);
  await toggle(page, 'Listens').click();
  await app.press('Back');
  await app.press('Back');
  await expect(app.option('Top favorites')).toBeHidden();
  await app.option('Most played').click();
  await expect(
    page.getByText('your listens, which are switched off'),
  ).toBeVisible();
});
