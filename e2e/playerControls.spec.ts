/** The Song screen's queue controls and lyric scrolling. */
import { seedLibrary } from '../test/seedLibrary';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ home }) => {
  await seedLibrary(home, [{ title: 'Brook' }, { title: 'Ash' }]);
});

test('Next song opens the next song of the queue', async ({ app }) => {
  await app.press(/^Ash, /);
  await app.press('Pause');
  await app.press('Open Ash');
  await expect(app.heading('Ash')).toBeVisible();
  await app.press('Next song');
  await expect(app.heading('Brook')).toBeVisible();
});

test('Previous song keeps the focus when the song changes', async ({ app }) => {
  await app.press(/^Brook, /);
  await app.press('Pause');
  await app.press('Open Brook');
  await app.position().click({ position: { x: 1, y: 1 } });
  await app.press('Previous song');
  await expect(app.heading('Ash')).toBeVisible();
  await expect(app.button('Previous song')).toBeFocused();
});

test('the lyrics open scrolled to the current line', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await app.press(/^Ash, /);
  await app.press('Pause');
  await app.press('Open Ash');
  const { width } = (await app.position().boundingBox())!;
  await app.position().click({ position: { x: width - 5, y: 1 } });
  await app.press('Back');
  await app.press('Open Ash');
  await expect(app.lyrics().last()).toBeInViewport();
});
