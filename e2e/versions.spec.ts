/** One-tap versions and the Workshop, on the real composer and engine. */
import { seedLibrary } from '../test/seedLibrary';
import { LONG_TIMEOUT, type App } from './support/app';
import { holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { openSong } from './support/library';

const TITLE = 'Kettle Song';
const OLD_LINE = 'The cat is on the chair';
const NEW_LINE = 'The dog is by the fire';

async function openSeededSong(app: App, home: string, overrides = {}) {
  await seedLibrary(home, [overrides]);
  await app.page.reload();
  await openSong(app.page, TITLE);
}

async function expectVersionPlaying(app: App, name: string) {
  await expect(app.button(new RegExp(`^Version: ${name}`))).toBeVisible(
    LONG_TIMEOUT,
  );
  await app.expectPlaying();
}

async function replaceLyricLine(app: App, newLine: string) {
  const field = app.field('Lyrics');
  await field.fill((await field.inputValue()).replace(OLD_LINE, newLine));
}

test('one-tap versions join the group, and the Song screen moves between them', async ({
  app,
  page,
  home,
}) => {
  await openSeededSong(app, home);
  for (const [index, kind] of [
    'Another take',
    'Variation',
    'Longer',
  ].entries()) {
    await app.press('New version');
    await app.press(new RegExp(`^${kind}\\.`));
    await expectVersionPlaying(app, `V${index + 2} · ${kind}`);
  }

  await app.press(/^Version:/);
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(4);
  await app.option('V1 · Original').click();
  await expectVersionPlaying(app, 'V1 · Original');
});

test('a song is redone from a chosen line', async ({ app, home }) => {
  await openSeededSong(app, home);
  await app.press('New version');
  await app.press(/^Redo from a moment/);
  const moment = app.button(/Come in and close the door$/);
  const time = await moment.getByText(/^0:\d\d$/).innerText();
  await moment.click();

  await expectVersionPlaying(app, `V2 · Redone from ${time}`);
});

test.describe(() => {
  test.use({ packLocation: 'stand-in:good' });

  test('Higher quality offers the Quality pack, and then generates with it', async ({
    app,
    home,
  }) => {
    await openSeededSong(app, home, { quality: 'standard' });
    await app.press('New version');
    await app.press(/^Higher quality/);
    await app.press('Download');
    await app.button('Generate in Quality').click(LONG_TIMEOUT);

    await expectVersionPlaying(app, 'V2 · Quality');
  });
});

test.describe('the Workshop', () => {
  test.beforeEach(async ({ app, home }) => {
    await openSeededSong(app, home);
    await app.press('Workshop');
  });

  test('makes a version with another style, tempo and lyrics', async ({
    app,
    page,
  }) => {
    await app.press(/^Style:/);
    await app.option('Reggae').click();
    await app.field('Tempo').fill('96');
    await replaceLyricLine(app, NEW_LINE);
    await app.press('Generate');

    await expectVersionPlaying(app, 'V2 · Workshop, Reggae');
    await expect(page.getByText(/96 BPM/)).toBeVisible();
    await expect(app.lyrics().nth(1)).toHaveText(NEW_LINE);
  });

  test('makes an instrumental, and puts the lyrics back on it', async ({
    app,
  }) => {
    await app.option('Instrumental only').click();
    await app.press('Generate');
    await expectVersionPlaying(app, 'V2 · Instrumental, Folk');
    await expect(app.lyrics()).toHaveCount(0);

    await app.press('Workshop');
    await app.option('Lyrics on it').click();
    await app.press('Generate');
    await expectVersionPlaying(app, 'V3 · Workshop, Folk');
    await expect(app.lyrics().nth(1)).toHaveText(OLD_LINE);
  });

  test('explains why a form cannot be generated', async ({ app }) => {
    await app.press('Generate');
    await expect(app.alert()).toContainText(
      'Change the style, tempo, voice or lyrics first.',
    );

    await app.field('Tempo').fill('500');
    await replaceLyricLine(app, 'la '.repeat(40));
    await app.press('Generate');
    await expect(app.alert()).toHaveText([
      /from 40 to 220/,
      /Line 2.*words don.t fit; shorten the line/,
    ]);
  });

  test('keeps typed lyrics until they are discarded', async ({ app, page }) => {
    const releaseCalls = await holdCalls(page, /engine\.mix/);
    await replaceLyricLine(app, NEW_LINE);
    await app.press('Generate');
    await app.press('Cancel');
    await releaseCalls();
    await expect(app.field('Lyrics')).toHaveValue(new RegExp(NEW_LINE));

    await app.press('Back');
    await app.press('Discard');
    await expect(app.button('New version')).toBeVisible();
  });
});
