/** The Notebook: reading, playing and rewriting lines, and the versions that this makes. */
import AxeBuilder from '@axe-core/playwright';
import { LONG_TIMEOUT, type App } from './support/app';
import { failCalls, holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { POEM } from './support/poems';

const UPRIGHT = { width: 390, height: 844 };
const ON_ITS_SIDE = { width: 844, height: 390 };
const OPENED_FLAT = { width: 840, height: 700 };
const SETTLE_MS = 700;

async function makeSong(app: App) {
  await app.create(POEM, 'Music');
  await app.option('Light').click();
  await app.advance('Music', 'Proposal');
  await app.press('Generate');
  await app.expectPlaying();
  await app.press('Pause');
}

const lyricsOf = (app: App) =>
  app.lyrics().evaluateAll(lines => lines.map(line => line.ariaLabel));
const lineOf = (app: App, number: number) =>
  app.page.getByRole('group', { name: `Line ${number}:` });

async function save(app: App) {
  await app.press('Save');
  await expect(app.heading('Notebook')).toBeVisible(LONG_TIMEOUT);
}

/** Saves a suggested replacement for line 2, returns to the Song screen, and returns the new text. */
async function replaceSecondLine(app: App) {
  await app.press('Notebook');
  await app.press('An idea for line 2');
  await expect(app.button('Another idea')).toBeVisible();
  const replacement = await app.field('Words').inputValue();
  await save(app);
  await app.press('Back');
  return replacement;
}

test('check 8: “An idea” on line 2 changes only line 2', async ({ app }) => {
  await makeSong(app);
  const originalLines = await lyricsOf(app);

  const replacement = await replaceSecondLine(app);

  expect(originalLines).not.toContain(replacement);
  await expect
    .poll(() => lyricsOf(app))
    .toEqual([originalLines[0], replacement, ...originalLines.slice(2)]);
});

test('a line edit keeps the original as a version of the same song', async ({
  app,
  page,
}) => {
  await makeSong(app);
  const originalLines = await lyricsOf(app);
  await replaceSecondLine(app);

  await app.press('Version: V2 · New line 2');
  await app.option('V1 · Original').click();
  await expect.poll(() => lyricsOf(app)).toEqual(originalLines);
  await app.press('Back');
  await expect(app.button(/2 versions$/)).toHaveCount(1);
  await expect(page.getByText('1 song')).toBeVisible();
});

test('a line is played, rewritten, respelled and saved, and nothing typed is lost', async ({
  app,
  page,
}) => {
  await makeSong(app);

  await test.step('turning the phone opens and closes the Notebook', async () => {
    await page.setViewportSize(ON_ITS_SIDE);
    await expect(app.heading('Notebook')).toBeVisible();
    await page.setViewportSize(UPRIGHT);
    await app.press('Notebook');
    await expect(lineOf(app, 1)).toHaveAccessibleName(
      /^Line 1: The gulls have gone to sleep at last\. \d+ notes\. The tune \w+/,
    );
  });

  await test.step('a line plays alone', async () => {
    await app.press('Play line 3');
    await expect(lineOf(app, 3).getByTestId('sung-syllable')).toBeVisible();
    await expect(app.button('Play')).toBeVisible();
    await expect(lineOf(app, 3).getByTestId('sung-syllable')).toBeHidden();
  });

  await test.step('the page follows the singer', async () => {
    await expect(lineOf(app, 6)).not.toBeInViewport();
    await app.press('Play');
    await expect(lineOf(app, 6).getByTestId('sung-syllable')).toBeInViewport();
    await app.press('Pause');
  });

  await test.step('the count is live, and too many words are refused', async () => {
    await app.press('Edit line 6');
    await expect(app.button('Save')).toBeDisabled();
    await app.field('Words').fill('la '.repeat(60));
    await expect(app.alert()).toHaveText(
      /\d+ words don.t fit; shorten the line/,
    );
    await expect(app.button('Save')).toBeDisabled();
    await app.field('Words').fill('The moon will show Bea the way');
    await expect(page.getByText(/^7 syllables · \d+ notes$/)).toBeVisible();
    await app.option('Bea').click();
    await app.field('Sing “Bea” as').fill('bay ah');
    await expect(page.getByText(/^8 syllables/)).toBeVisible();
  });

  await test.step('leaving asks first, and a failed save keeps the words', async () => {
    await app.press('Back');
    await app.press('Keep editing');
    const mend = await failCalls(page, /engine\.mix/, 'The disk is full');
    await app.press('Save');
    await expect(app.alert()).toContainText('The disk is full', LONG_TIMEOUT);
    mend();
    await save(app);
    await expect(lineOf(app, 6).getByTestId('sung-syllable')).toBeInViewport();
    await expect(lineOf(app, 6)).toHaveAccessibleName(/show Bea the way/);
  });

  await test.step('the spelling is kept, and a save that is left goes on from Home', async () => {
    await app.press('Edit line 6');
    await app.field('Words').fill('Good night, Bea');
    await expect(app.option('Bea (bay ah)')).toBeVisible();
    const release = await holdCalls(page, /engine\.mix/);
    await app.press('Save');
    await app.press('Back');
    await expect(app.heading('Notebook')).toBeVisible();
    await app.press('Back');
    await expect(app.button('Notebook')).toBeVisible();
    await app.press('Back');
    await app.press(/Being made/);
    await release();
    await expect(app.button('Version: V3 · New line 6')).toBeVisible(
      LONG_TIMEOUT,
    );
  });
});

test.describe(() => {
  test.use({ languageModel: 'stand-in:absent', viewport: OPENED_FLAT });

  test('a wide window keeps the fold clear, and with no model “An idea” gives way to its reason', async ({
    app,
    page,
  }) => {
    await makeSong(app);
    await app.press('Notebook');
    await expect(app.button('Edit line 1')).toBeVisible();
    await expect(app.button(/An idea/)).toHaveCount(0);
    const onTheFold = () =>
      page.locator('[dir=auto]:visible, button:visible').evaluateAll(all =>
        all
          .filter(each => {
            const { left, right } = each.getBoundingClientRect();
            return left < innerWidth / 2 && right > innerWidth / 2;
          })
          .map(each => each.textContent),
      );
    expect(await onTheFold()).toEqual([]);

    await app.press('Edit line 1');
    await expect(page.getByRole('note')).toContainText(
      'needs a language model',
    );
    await app.field('Words').fill('The gulls are gone');
    expect(await onTheFold()).toEqual([]);
    await app.press('Back');
    await app.press('Discard');
    await expect(lineOf(app, 1)).toHaveAccessibleName(/gone to sleep at last/);
  });
});

for (const fontScale of [1, 3.5]) {
  test(`axe finds nothing at text size ${fontScale}, in either theme and on any window`, async ({
    app,
    page,
  }, info) => {
    const upright = fontScale === 1 ? UPRIGHT : { width: 320, height: 640 };
    async function inspect(name: string) {
      await page.waitForTimeout(SETTLE_MS);
      await page.screenshot({ path: info.outputPath(`${name}.png`) });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
        .analyze();
      expect.soft(violations, name).toEqual([]);
    }
    await page.setViewportSize(upright);
    await page.goto(`/?fontScale=${fontScale}`);
    await makeSong(app);
    await app.press('Notebook');
    await inspect('upright');
    await app.press('An idea for line 2');
    await expect(app.button('Another idea')).toBeVisible();
    await inspect('editor');
    await page.getByRole('radio').first().click();
    await page.setViewportSize(ON_ITS_SIDE);
    await inspect('editor-on-its-side');
    await save(app);
    await expect(page.getByTestId('sung-syllable')).toBeVisible();
    await inspect('on-its-side');
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.setViewportSize(OPENED_FLAT);
    await app.press('Play line 2');
    await inspect('opened-flat');
    await page.setViewportSize(upright);
    await inspect('song');
  });
}
