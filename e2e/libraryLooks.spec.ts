/** Home, its sheets and the playlist editor, in both themes and at large text. */
import { seedLibrary } from '../test/seedLibrary';
import { expect, test } from './support/fixtures';
import { chooseFromMenu, FOUR_SONGS, toggle } from './support/library';
import { inspector, LOOKS } from './support/looks';

const LONG_TITLE = 'The Very Long Way Round to Grandmother’s House by the Sea';

for (const { name, fontScale, options } of LOOKS) {
  test.describe(() => {
    test.use(options);

    test(`the library: ${name}`, async ({ app, page, home }, info) => {
      const inspect = inspector(page, info);
      await seedLibrary(home, [
        ...FOUR_SONGS,
        { title: LONG_TITLE, hearted: true },
      ]);
      await page.goto(`/?fontScale=${fontScale}`);
      await expect(app.button('Add them')).toBeVisible();
      await inspect('offer');
      await app.press('Add them');
      await app.press(/^Harbour Lantern, Folk/);
      await inspect('playing');
      await app.press('Pause');
      await app.press('More for Crumb');
      await inspect('menu');
      await app.press('Tags');
      await app.field('New tag').fill('breakfast');
      await app.press('Add tag');
      await inspect('tags');
      await app.press('Done');
      await chooseFromMenu(page, 'Harbour Lantern', 'Delete');
      await inspect('delete');
      await app.press('Keep it');
      await page.getByRole('searchbox').fill('ocean');
      await inspect('search');
      await app.press('Filter');
      await toggle(page, 'breakfast').click();
      await inspect('filters');
      await app.press('No songs match. Close');
      await inspect('nothing');

      await app.press('New playlist');
      await app.field('Name').fill('Road trip');
      await app.press('Add songs');
      await toggle(page, LONG_TITLE).click();
      await toggle(page, 'Crumb').click();
      await inspect('picker');
      await app.press('Done');
      await app.press('Move Crumb up');
      await inspect('editor');
      await toggle(page, 'Smart playlist').click();
      await inspect('rules');
    });
  });
}
