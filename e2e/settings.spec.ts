/** Settings: what the app learns and where that shows, and the pages of notes. */
import type { Page } from '@playwright/test';
import { openDatabase } from '../desktop/database';
import { openSignals } from '../src/storage/signals';
import { seedLibrary } from '../test/seedLibrary';
import { failCalls, holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { COUPLET } from './support/poems';

const switchOf = (page: Page, name: string) =>
  page.getByRole('switch', { name, exact: true });
const firstOf = (page: Page, name: string) =>
  page.getByRole('radiogroup', { name }).getByRole('radio').first();

test('check 10: forgetting ten listens zeroes the play counts and empties the smart playlist', async ({
  app,
  page,
  home,
}) => {
  const songs = await seedLibrary(home, [{ title: 'Ash' }, { title: 'Brook' }]);
  const database = openDatabase(home);
  for (let at = 0; at < 10; at++) {
    await openSignals(database).addListen({
      songId: songs[at % 2].id,
      at,
      secondsPlayed: 24,
    });
  }
  const playCounts = () =>
    database.select('SELECT DISTINCT playCount FROM songs');
  expect(await playCounts()).toEqual([{ playCount: 5 }]);
  await page.reload();
  await app.press('Settings');
  await app.press('Smart playlists');
  await switchOf(page, 'Most played').click();
  await app.press('Back');
  await app.press('Back');
  await app.option('Most played').click();
  await expect(app.button(/^(Ash|Brook), /)).toHaveCount(2);

  await app.press('Settings');
  await app.press('What the app learns');
  await app.press('Forget listens');
  await app.press('Keep them');
  await expect(page.getByText('10 listens')).toBeVisible();
  await app.press('Forget listens');
  await app.press('Forget');
  await expect(page.getByRole('group', { name: 'Listens' })).toContainText(
    'Nothing',
  );
  expect(await playCounts()).toEqual([{ playCount: 0 }]);
  expect(await database.select('SELECT * FROM listens')).toEqual([]);
  await app.press('Back');
  await app.press('Back');
  await expect(app.option('Most played')).toBeChecked();
  await expect(app.button(/^(Ash|Brook), /)).toHaveCount(0);
});

test('a misspelled style is found, and the choices of one song lead the next until they are switched off', async ({
  app,
  page,
}) => {
  async function expectFirst(format: string, music: string[], quality: string) {
    await app.create('a song about a kite', 'Format');
    await expect(firstOf(page, 'Guessed')).toHaveText(format);
    await app.advance('Format', 'Music');
    for (const [index, field] of ['Style', 'Mood', 'Singer'].entries()) {
      await expect(firstOf(page, field)).toContainText(music[index]);
    }
    await expect(app.option(quality)).toBeChecked();
    await expect(app.option('Quality')).toHaveCount(0);
    await app.press('Close and keep the draft');
    await app.press('Discard draft');
    await app.press('Discard');
  }

  await holdCalls(page, /engine\.(sing|play)/);
  await app.create(COUPLET, 'Format');
  await app.option('Short video').click();
  await app.advance('Format', 'Music');
  await page.getByRole('searchbox').fill('calipso');
  await page.getByRole('searchbox').press('Enter');
  await expect(app.option('Calypso')).toBeChecked();
  for (const choice of ['Dreamy', /^Robin/, 'Light']) {
    await app.option(choice).click();
  }
  await app.advance('Music', 'Lyrics');
  await app.press('Sing it');
  await expect(app.heading('Generating')).toBeVisible();
  await app.press('Back');
  await expectFirst('Short video', ['Calypso', 'Dreamy', 'Robin'], 'Light');

  await app.press('Settings');
  await app.press('What the app learns');
  await expect(page.getByText('Dreamy, Robin, Light')).toBeVisible();
  const mend = await failCalls(page, /database\.write/, 'The disk is full');
  await switchOf(page, 'Styles').click();
  await expect(app.alert()).toContainText('The disk is full');
  await expect(switchOf(page, 'Styles')).toBeChecked();
  mend();
  for (const signal of ['Styles', 'Sounds', 'Formats']) {
    await switchOf(page, signal).click();
  }
  await expect(page.getByText('Switched off')).toHaveCount(3);
  await page.reload();
  await expect(switchOf(page, 'Sounds')).not.toBeChecked();
  await app.press('Back');
  await app.press('Back');
  await expectFirst('Jingle', ['Pop', 'Happy', 'Wren'], 'Standard');
});

for (const { name, fontScale, options } of LOOKS) {
  test.describe(() => {
    test.use(options);

    test(`the player and Settings, in ${name}`, async ({
      app,
      page,
      home,
    }, info) => {
      const inspect = inspector(page, info);
      await seedLibrary(home, [{ title: 'The Kettle Sings at Seven' }]);
      await page.goto(`/?fontScale=${fontScale}`);
      await app.press(/^The Kettle/);
      await app.press('Pause');
      await app.press(/^Open The Kettle/);
      await app.press('Next line');
      await inspect('song');
      await app.press('Back');
      await inspect('mini-player');

      await app.press('Settings');
      await inspect('settings');
      await app.press('What the app learns');
      await inspect('learning');
      await app.press('Back');
      await app.press('Accessibility notes');
      await inspect('accessibility');
      await app.press('Back');
      await app.press('Terms and licences');
      await expect(
        page.getByText('You may publish and monetize'),
      ).toBeVisible();
      await inspect('terms');
      await app.press(/^Kokoro/);
      await expect(page.getByRole('dialog')).toContainText(
        'END OF TERMS AND CONDITIONS',
      );
      await inspect('licence');
    });
  });
}
