/** List playback and the mini player, on audio that really plays. */
import type { Page } from '@playwright/test';
import { seedLibrary } from '../test/seedLibrary';
import { holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { chooseFromMenu } from './support/library';
import { hurry, sounding } from './support/sound';

const mini = (page: Page) => page.getByRole('region', { name: 'Mini player' });

function expectToHear(page: Page, id: string) {
  return expect
    .poll(() => sounding(page), { intervals: [100] })
    .toEqual([expect.stringContaining(`/songs/${id}/`)]);
}

function skipToEnd(page: Page) {
  return page.locator('video').evaluate((player: HTMLVideoElement) => {
    player.currentTime = player.duration - 0.3;
  });
}

test.beforeEach(async ({ home }) => {
  const titles = ['Dune', 'Cliff', 'Brook', 'Ash'];
  await seedLibrary(
    home,
    titles.map(title => ({ id: title, title })),
  );
});

test('a list plays on through one loudspeaker, and the Song screen follows it', async ({
  app,
  page,
}) => {
  await app.press(/^Brook, /);
  await expectToHear(page, 'Brook');
  const loudspeaker = await page.locator('video').elementHandle();
  await app.press('Next song');
  await expectToHear(page, 'Cliff');
  await expect(async () => {
    await app.press('Previous song');
    await expect(app.button('Open Ash')).toBeVisible({ timeout: 100 });
  }).toPass();
  await expectToHear(page, 'Ash');
  await skipToEnd(page);
  await expectToHear(page, 'Brook');

  await app.press('Open Brook');
  await expect(app.heading('Brook')).toBeVisible();
  await skipToEnd(page);
  await expect(app.heading('Cliff')).toBeVisible();
  await expectToHear(page, 'Cliff');
  await app.press('Notebook');
  await skipToEnd(page);
  await app.press('Play');
  await app.press('Back');
  await app.press('Back');
  await expectToHear(page, 'Cliff');

  await app.press('Next song');
  await expectToHear(page, 'Dune');
  await expect(app.button('Next song')).toBeDisabled();
  expect(await loudspeaker!.evaluate(player => player.isConnected)).toBe(true);

  await holdCalls(page, /engine\./);
  await app.create('a song about a kite', 'Music');
  await app.press('Hear Pop');
  await expect.poll(() => sounding(page), { timeout: 5000 }).toEqual([]);
});

test('the mini player follows hearts, renames and deletions', async ({
  app,
  page,
}) => {
  await app.press(/^Ash, /);
  await app.press('Pause');
  await mini(page).getByRole('button', { name: 'Like Ash' }).click();
  await expect(app.button('Unlike Ash')).toHaveCount(2);

  await chooseFromMenu(page, 'Ash', 'Rename');
  await app.field('Title').fill('Alder');
  await app.press('Save');
  await expect(mini(page)).toContainText('Alder');

  for (const title of ['Brook', 'Cliff', 'Alder']) {
    await chooseFromMenu(page, title, 'Delete');
    await app.press('Delete song');
  }
  await expect(mini(page)).toContainText('Dune');
  await app.press('Play');
  await expectToHear(page, 'Dune');
  await chooseFromMenu(page, 'Dune', 'Delete');
  await app.press('Delete song');
  await expect(mini(page)).toHaveCount(0);
  expect(await sounding(page)).toEqual([]);
});

test('hearing a song is a listen, and its screen reopens in silence', async ({
  app,
  page,
}) => {
  await app.press(/^Dune, /);
  await hurry(page);
  await app.press('Open Dune');
  await app.option('Score').click();
  await expect(app.button('Play')).toBeVisible();

  await page.reload();
  await expect(app.heading('Dune')).toBeVisible();
  await expect(app.option('Score')).toBeChecked();
  await expect(app.button('Play')).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
  await app.press('Back');
  await app.press('Settings');
  await app.press('What the app learns');
  await expect(page.getByText('1 listen', { exact: true })).toBeVisible();
});
