/** The photo's screens in both themes and at large text. */
import { dogOnABeach } from '../test/scenes';
import { holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { startFromPhoto, ticked } from './support/photos';

test.use({ recognition: 'stand-in:fixed' });

for (const { name, fontScale, options } of LOOKS) {
  test.describe(() => {
    test.use(options);

    test(name, async ({ app, page }, info) => {
      const inspect = inspector(page, info);
      await page.goto(`/?fontScale=${fontScale}`);
      const release = await holdCalls(page, /recognition\.findText/);
      await startFromPhoto(app, await dogOnABeach());
      await expect(app.field('Subject')).toHaveValue('a dog on a beach');
      await inspect('picture');
      await release();
      await ticked(app).first().click();
      await inspect('words');
      await app.press('Retake');
      await inspect('retake');
      await app.press('Keep this one');
      await app.press('Use photo');
      await app.button('Remove photo').scrollIntoViewIfNeeded();
      await inspect('source');
    });
  });
}
