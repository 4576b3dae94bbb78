/** Every screen in both themes and at large text: axe finds nothing, and nothing runs off the side. Each is saved as a picture. */
import AxeBuilder from '@axe-core/playwright';
import { PATIENT } from './support/app';
import { failCalls, holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { POEM } from './support/poems';

const SMALL_PHONE = { width: 320, height: 640 };
const SETTLE_MS = 700;

const LOOKS = [
  { name: 'light', fontScale: 1, options: { deviceScaleFactor: 2 } },
  {
    name: 'dark',
    fontScale: 1,
    options: { colorScheme: 'dark', reducedMotion: 'reduce' },
  },
  { name: 'large text', fontScale: 2, options: { viewport: SMALL_PHONE } },
  { name: 'largest text', fontScale: 3.5, options: { viewport: SMALL_PHONE } },
] as const;

for (const { name, fontScale, options } of LOOKS) {
  test.describe(() => {
    test.use(options);

    test(name, async ({ app, page }, info) => {
      let count = 0;
      async function inspect(screen: string) {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
          path: info.outputPath(
            `${String(++count).padStart(2, '0')}-${screen}.png`,
          ),
        });
        const { violations } = await new AxeBuilder({ page })
          .setLegacyMode()
          .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
          .analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            screen,
          )
          .toEqual([]);
        const overflowing = await page
          .locator('[dir=auto]:visible')
          .evaluateAll(texts =>
            texts
              .filter(
                text => text.getBoundingClientRect().right > window.innerWidth,
              )
              .map(text => text.textContent),
          );
        expect.soft(overflowing, screen).toEqual([]);
      }

      await page.goto(`/?fontScale=${fontScale}`);
      await expect(page.getByText('No songs yet')).toBeVisible();
      await inspect('empty');
      await app.create(
        'A lullaby for my niece Mia, who loves the sea',
        'Source',
      );
      await inspect('source');
      await app.advance('Source', 'Format');
      await inspect('format');
      await app.advance('Format', 'Music');
      await inspect('music');
      await app.option('Light').click();
      await inspect('quality');
      const releaseLyrics = await holdCalls(page, /languageModel\.ask/, {
        after: 2,
      });
      await app.advance('Music', 'Lyrics');
      await inspect('proposing');
      await releaseLyrics();
      await expect(app.button('Another angle')).toBeVisible();
      await inspect('proposed');
      await app.option('Step-by-step').click();
      await inspect('step-by-step');
      await app.option('Paste poem').click();
      await app.field('Your poem').fill(POEM);
      await app.button('Section 2: Chorus').scrollIntoViewIfNeeded();
      await inspect('poem');
      await app.advance('Lyrics', 'Proposal');
      await app.field('Title').fill('Harbour Lantern');
      await app.field('Title').blur();
      await inspect('proposal');
      await app.press(/^Style: /);
      await inspect('styles');
      await app.press('Close');
      await app.field('Tempo').fill('300');
      await app.press('Generate');
      await expect(app.alert()).toBeInViewport();
      await inspect('refused');
      await app.field('Tempo').fill('');

      const mend = await failCalls(page, /engine\.sing/, 'The disk is full');
      const releaseMix = await holdCalls(page, /engine\.mix/);
      await app.press('Generate');
      await expect(app.button('Try again')).toBeVisible(PATIENT);
      await inspect('failed');
      mend();
      await app.press('Try again');
      await expect(page.getByText('Mixing')).toBeVisible(PATIENT);
      await inspect('generating');
      await app.setVisibility('hidden');
      await inspect('paused');
      await app.press('Back');
      await inspect('unfinished');
      await app.press(/^Harbour Lantern, Paused/);
      await app.press('Resume');
      await releaseMix();
      await app.expectPlaying();
      await app.lyrics().nth(1).click();
      await expect(app.sungWord()).toBeVisible();
      await app.press('Pause');
      await inspect('song');
      await app.press('Back');
      await app.create('A birthday song for Sam', 'Source');
      await app.press('Back');
      await inspect('library');
      await app.press('Create');
      await inspect('question');
    });
  });
}
