/** Jobs that are cancelled, fail, or are cut off. */
import { LONG_TIMEOUT } from './support/app';
import { failCalls, holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { COUPLET } from './support/poems';

test.beforeEach(async ({ app }) => {
  await app.create(COUPLET, 'Proposal');
  await app.field('Title').fill('Sailors');
  await app.field('Length in seconds').fill('15');
});

test('cancelling returns to the proposal with its words', async ({
  app,
  page,
}) => {
  const release = await holdCalls(page, /engine\.sing/);
  await app.press('Generate');
  await app.press('Cancel');
  await release();
  await expect(app.field('Title')).toHaveValue('Sailors');
  await expect(app.field('Words of section 1')).toHaveValue(COUPLET);
  await app.press('Close and keep the draft');
  await expect(app.button(/^Sailors/)).toHaveAccessibleName('Sailors, Draft');
});

test('a failed job says why, waits on Home, and can be tried again', async ({
  app,
  page,
}) => {
  const mend = await failCalls(page, /engine\.sing/, 'The disk is full');
  await app.press('Generate');
  await expect(app.alert()).toContainText('The disk is full', LONG_TIMEOUT);
  await app.press('Back');
  await app.press('Sailors, Couldn’t be finished');
  mend();
  await app.press('Try again');
  await app.expectPlaying();
});

test('a job that a crash cut off reopens paused, and finishes when it is resumed', async ({
  app,
  page,
}) => {
  await holdCalls(page, /engine\.mix/);
  await app.press('Generate');
  await expect(page.getByText('Mixing')).toBeVisible(LONG_TIMEOUT);
  // A crash gives the app no notice.
  await page.evaluate(() =>
    window.addEventListener(
      'visibilitychange',
      event => event.stopImmediatePropagation(),
      true,
    ),
  );
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/');
  await app.press(/^Sailors, Paused at/);
  await app.press('Resume');
  await app.expectPlaying();
  await app.press('Back');
  await expect(app.button(/^Sailors, .*, 0:15/)).toBeVisible(LONG_TIMEOUT);
});

test('two quick taps on Generate start one job', async ({ app, page }) => {
  await holdCalls(page, /engine\.sing/);
  await app.button('Generate').evaluate(async (button: HTMLElement) => {
    // On a busy phone the second tap is handled after the first one's promises, but before any timer.
    button.click();
    for (let microtask = 0; microtask < 20; microtask++) {
      await Promise.resolve();
    }
    button.click();
  });
  await expect.poll(app.percent, LONG_TIMEOUT).toBeGreaterThan(0);
  await app.press('Back');
  await expect(app.button(/^Sailors/)).toHaveCount(1);
});
