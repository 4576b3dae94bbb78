/** Screenshots and accessibility checks of New version, the Workshop and Model packs, in both themes and at the largest text size. */
import { seedLibrary } from '../test/seedLibrary';
import { holdCalls } from './support/calls';
import { test } from './support/fixtures';
import { openSong } from './support/library';
import { inspector, LOOKS } from './support/looks';

// These screens have the same layout at both large text sizes.
const DISTINCT_LOOKS = LOOKS.filter(({ name }) => name !== 'large text');

for (const { name, fontScale, options } of DISTINCT_LOOKS) {
  test.describe(name, () => {
    test.use({ ...options, packLocation: 'stand-in:dropping' });

    test('the version and pack screens pass axe and fit the viewport', async ({
      app,
      page,
      home,
    }, info) => {
      const inspectScreen = inspector(page, info);
      await seedLibrary(home, [{ quality: 'standard' }]);
      await page.goto(`/?fontScale=${fontScale}`);
      await openSong(page, 'Kettle Song');
      await app.press('Pause');

      await app.press('New version');
      await inspectScreen('new-version');
      await app.press(/^Redo from a moment/);
      await inspectScreen('moments');
      await app.press('Close');
      await app.press(/^Higher quality/);
      await inspectScreen('pack-offer');
      await app.press('Close');
      await app.press('Back');

      await app.press('Workshop');
      await inspectScreen('workshop');
      await app.field('Tempo').fill('500');
      await app.option('Instrumental only').click();
      await app.press('Generate');
      await inspectScreen('workshop-error');
      await app.press('Back');
      await app.press('Back');

      await app.press('Settings');
      await app.press(/^Model packs/);
      await app.button('Download').last().click();
      await app.button('Try again').scrollIntoViewIfNeeded();
      await inspectScreen('pack-failed');
      await app.press('Try again');
      await app.press('Remove');
      await inspectScreen('pack-removal');
      await app.press('Keep it');
      await holdCalls(page, /downloads\.fetch/, { after: 5 });
      await app.press('Download');
      await page.getByText(/^[1-9]\d*% of/).scrollIntoViewIfNeeded();
      await inspectScreen('pack-progress');
    });
  });
}
