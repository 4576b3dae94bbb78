/** Every screen in both themes and at large text: axe finds nothing, and nothing runs off the side. Each is saved as a picture. */
import { LONG_TIMEOUT } from './support/app';
import { failCalls, holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { POEM } from './support/poems';

for (const { name, fontScale, options } of LOOKS) {
  test.describe(() => {
    test.use(options);

    test(name, async ({ app, page }, info) => {
      const inspectScreen = inspector(page, info);

      await page.goto(`/?fontScale=${fontScale}`);
      await expect(page.getByText('No songs yet')).toBeVisible();
      await inspectScreen('empty');
      await app.create(
        'A lullaby for my niece Mia, who loves the sea',
        'Source',
      );
      await inspectScreen('source');
      await app.advance('Source', 'Format');
      await inspectScreen('format');
      await app.advance('Format', 'Music');
      await inspectScreen('music');
      await app.option('Light').click();
      await inspectScreen('quality');
      const releaseLyrics = await holdCalls(page, /languageModel\.ask/, {
        after: 2,
      });
      await app.advance('Music', 'Lyrics');
      await inspectScreen('proposing');
      await releaseLyrics();
      await expect(app.button('Another angle')).toBeVisible();
      await inspectScreen('proposed');
      await app.option('Step-by-step').click();
      await inspectScreen('step-by-step');
      await app.option('Paste poem').click();
      await app.field('Your poem').fill(POEM);
      await app.button('Section 2: Chorus').scrollIntoViewIfNeeded();
      await inspectScreen('poem');
      await app.advance('Lyrics', 'Proposal');
      await app.field('Title').fill('Harbour Lantern');
      await app.field('Title').blur();
      await inspectScreen('proposal');
      await app.press(/^Style: /);
      await inspectScreen('styles');
      await app.press('Close');
      // Closing the sheet restores focus, which scrolls the page.
      await expect(app.button(/^Style: /)).toBeFocused();
      await app.field('Tempo').fill('300');
      await app.press('Generate');
      await expect(app.alert()).toBeInViewport();
      await inspectScreen('refused');
      await app.field('Tempo').fill('');

      const restoreEngine = await failCalls(
        page,
        /engine\.sing/,
        'ENOSPC: no space left on device',
      );
      const releaseMix = await holdCalls(page, /engine\.mix/);
      await app.press('Generate');
      await expect(app.button('Try again')).toBeVisible(LONG_TIMEOUT);
      await inspectScreen('failed');
      restoreEngine();
      await app.press('Try again');
      await expect(page.getByText('Mixing')).toBeVisible(LONG_TIMEOUT);
      await inspectScreen('generating');
      await app.setVisibility('hidden');
      await inspectScreen('paused');
      await app.press('Back');
      await inspectScreen('unfinished');
      await app.press(/^Harbour Lantern, Paused/);
      await app.press('Resume');
      await releaseMix();
      await app.expectPlaying();
      await app.lyrics().nth(1).click();
      await expect(app.sungWord()).toBeVisible();
      await app.press('Pause');
      await inspectScreen('song');
      await app.press('Back');
      await app.create('A birthday song for Sam', 'Source');
      await app.press('Back');
      await inspectScreen('library');
      await app.press('Create');
      await inspectScreen('question');
    });
  });
}
