/** The Music step: finding a style, and hearing styles and singers on audio that really plays. */
import type { Page } from '@playwright/test';
import { LONG_TIMEOUT } from './support/app';
import { failCalls, holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { sounding } from './support/sound';

async function heard(page: Page) {
  await expect.poll(() => sounding(page), LONG_TIMEOUT).toHaveLength(1);
  return (await sounding(page))[0];
}

test('one excerpt sounds at a time, is made once, and stops with the step', async ({
  app,
  page,
}) => {
  await app.create('a song about a kite', 'Music');
  await app.press('Hear Reggae');
  const reggae = await heard(page);
  await expect(app.option('Pop')).toBeChecked();

  await app.press(/^Hear Thrush/);
  await expect(app.button('Hear Reggae')).toBeVisible();
  expect(await heard(page)).not.toBe(reggae);
  await app.press(/^Stop Thrush/);
  await expect(page.locator('video')).toHaveCount(0);

  await failCalls(page, /engine\./, 'It should have been kept');
  await app.press('Hear Reggae');
  expect(await heard(page)).toBe(reggae);
  await app.advance('Music', 'Lyrics');
  await expect(page.locator('video')).toHaveCount(0);
});

test('an excerpt that fails says so, and plays on another try', async ({
  app,
  page,
}) => {
  await app.create('a song about a kite', 'Music');
  const mend = await failCalls(page, /engine\.play/, 'The disk is full');
  await app.press('Hear Pop');
  await expect(app.alert()).toBeVisible(LONG_TIMEOUT);
  mend();
  await app.press('Hear Pop');
  await expect(app.button('Stop Pop')).toBeVisible();
  await heard(page);
  await expect(app.alert()).toHaveCount(0);
});

for (const { name, fontScale, options } of LOOKS) {
  test.describe(() => {
    test.use(options);

    test(`a style is found among the families, in ${name}`, async ({
      app,
      page,
    }, info) => {
      const inspectScreen = inspector(page, info);
      await page.goto(`/?fontScale=${fontScale}`);
      await holdCalls(page, /engine\.(sing|play|mix)/);
      await app.create('a song about a kite', 'Music');
      await app.press('Hear Soul');
      await inspectScreen('suggested');
      await app.press(/^All \d+ styles/);
      const amapiano = page
        .getByRole('radiogroup', { name: 'African' })
        .getByRole('radio', { name: 'Amapiano' });
      await amapiano.scrollIntoViewIfNeeded();
      await inspectScreen('families');
      await amapiano.click();
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(app.option('Amapiano')).toBeChecked();
      await app.option(/^Thrush/).click();
      await inspectScreen('singers');
    });
  });
}
