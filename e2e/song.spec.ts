/** The Song screen, on audio that really plays. */
import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { failCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { openSong } from './support/library';
import { COUPLET } from './support/poems';

test.beforeEach(async ({ app }) => {
  await app.create(COUPLET, 'Proposal');
  await app.field('Title').fill('Sailors');
  await app.field('Length in seconds').fill('20');
  await app.press('Generate');
  await app.expectPlaying();
});

test('words light up in order as the audio plays, and no word moves', async ({
  app,
  page,
}) => {
  await app.press('Pause');
  const watcher = await app
    .lyrics()
    .first()
    .evaluateHandle(line => {
      const seen = {
        words: [] as string[],
        looks: new Set<string>(),
        layouts: new Set<string>(),
      };
      new MutationObserver(() => {
        seen.layouts.add(
          [...line.children].map(word => word.getBoundingClientRect().x).join(),
        );
        const word = line.querySelector('[data-testid=sung-word]');
        if (word && word.textContent !== seen.words.at(-1)) {
          const { fontFamily, textDecorationLine } = getComputedStyle(word);
          seen.words.push(word.textContent);
          seen.looks.add(`${fontFamily} ${textDecorationLine}`);
        }
      }).observe(line, { childList: true, subtree: true });
      return seen;
    });
  await app.lyrics().first().click();
  await expect
    .poll(() => watcher.evaluate(({ words }) => words.at(-1)))
    .toBe('water');

  const { words, looks, layouts } = await watcher.evaluate(seen => ({
    words: seen.words,
    looks: [...seen.looks],
    layouts: seen.layouts.size,
  }));
  // A busy machine may drop the frames of a short word.
  expect(words.length).toBeGreaterThanOrEqual(3);
  expect(words).toEqual(
    COUPLET.split(/\s/).filter(word => words.includes(word)),
  );
  expect(looks).toEqual(['Spectral-Bold underline']);
  expect(layouts).toBe(1);
  const heard = await page
    .locator('video')
    .evaluate((media: HTMLMediaElement) => media.currentTime);
  expect(Math.abs(heard - (await app.seconds()))).toBeLessThan(2);
});

test('the waveform is dragged, tapped and adjusted, and the song ends and plays again', async ({
  app,
  page,
}) => {
  const heard = () =>
    page
      .locator('video')
      .evaluate((media: HTMLMediaElement) => Math.floor(media.currentTime));
  await app.press('Pause');
  const { x, y, width, height } = (await app.position().boundingBox())!;
  const at = (seconds: number) =>
    [x + (width * seconds) / 20, y + height / 2] as const;

  await page.mouse.move(...at(2));
  await page.mouse.down();
  await page.mouse.move(...at(10.5), { steps: 5 });
  await page.mouse.up();
  await expect.poll(heard).toBe(10);
  await page.mouse.click(...at(13.5));
  await expect.poll(heard).toBe(13);
  await app.position().press('ArrowRight');
  await expect(app.position()).toHaveAttribute(
    'aria-valuetext',
    '0:18 of 0:20',
  );

  await app.press('Play');
  await expect.poll(app.seconds).toBe(20);
  await app.press('Play');
  await expect.poll(app.seconds).toBeLessThan(10);
  await app.expectPlaying();
});

test('a heart is kept, one that fails says so, and so does a lost audio file', async ({
  app,
  page,
  home,
}) => {
  await app.press('Like Sailors');
  await app.press('Back');
  await expect(app.button('Unlike Sailors')).toHaveCount(2);
  await page.reload();
  await expect(app.button('Unlike Sailors')).toBeVisible();

  await failCalls(page, /database\.write/, 'The disk is full');
  await app.press('Unlike Sailors');
  await expect(app.alert()).toContainText('The disk is full');
  await app.press('Close');
  await expect(app.button('Unlike Sailors')).toBeVisible();

  readdirSync(home, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.flac'))
    .forEach(file => rmSync(join(home, file)));
  await openSong(page, 'Sailors');
  await expect(app.alert()).toContainText('couldn’t be played');
});
