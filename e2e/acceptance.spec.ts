/** Acceptance checks 1 to 4 and 6. `npx playwright test --grep 'check [0-9]+:'` runs all twelve. */
import { LONG_TIMEOUT } from './support/app';
import { holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { openSong } from './support/library';
import { COUPLET, POEM, STANZAS } from './support/poems';

for (const languageModel of ['stand-in:good', 'none']) {
  test.describe(`language model ${languageModel}`, () => {
    test.use({ languageModel });

    test('check 1: offline, a sentence becomes a playable song in the library', async ({
      app,
      page,
    }) => {
      await expect(app.button('Create')).toBeVisible();
      await page.evaluate(() => window.dispatchEvent(new Event('offline')));
      await app.create(
        'a short video of my dog running on the beach',
        'Proposal',
      );
      const title = await app.field('Title').inputValue();
      await app.press('Generate');
      await app.expectPlaying();

      await app.press('Back');
      await page.reload();
      await openSong(page, title);
      await expect(app.heading(title)).toBeVisible();
      await app.expectPlaying();
    });
  });
}

test('check 2: an empty library shows its message and Create', async ({
  app,
  page,
}) => {
  await expect(
    page.getByText('No songs yet. Hum, snap or type to begin.'),
  ).toBeVisible();
  await expect(app.button('Create')).toBeVisible();
});

test('check 3: a pasted poem keeps its text, and its repeated stanza is the chorus', async ({
  app,
}) => {
  await app.create('the harbour at night', 'Lyrics');
  await app.option('Paste poem').click();
  await app.field('Your poem').fill(POEM);
  await expect(app.button(/^Section \d: /)).toHaveText([
    'Verse',
    'Chorus',
    'Verse',
    'Chorus',
  ]);

  await app.advance('Lyrics', 'Proposal');
  for (const [index, stanza] of STANZAS.entries()) {
    await expect(app.field(`Words of section ${index + 1}`)).toHaveValue(
      stanza,
    );
  }
  await app.press('Generate');
  await app.expectPlaying();
  const sung = await app
    .lyrics()
    .evaluateAll(lines => lines.map(line => line.ariaLabel));
  expect([...new Set(sung)]).toEqual([...new Set(POEM.split(/\n+/))]);
});

test('check 4: "a lullaby for my niece" reads as a lullaby and asks for the name', async ({
  app,
}) => {
  await app.create('a lullaby for my niece', 'Format');
  await expect(app.option('Lullaby')).toBeChecked();
  await expect(app.field('Whose name?')).toHaveValue('');
});

test('check 6: a job pauses in the background, runs again on return, and completes', async ({
  app,
  page,
}) => {
  const releaseBand = await holdCalls(page, /engine\.play/);
  const releaseMix = await holdCalls(page, /engine\.mix/);
  await app.create(COUPLET, 'Proposal');
  await app.press('Generate');
  await expect.poll(app.percent, LONG_TIMEOUT).toBeGreaterThanOrEqual(30);

  await app.setVisibility('hidden');
  await expect(page.getByText('Paused', { exact: true })).toBeVisible();
  const pausedAt = await app.percent();
  await releaseBand();
  await page.waitForTimeout(2000);
  expect(await app.percent()).toBe(pausedAt);

  await app.setVisibility('visible');
  await expect(page.getByText('Mixing')).toBeVisible(LONG_TIMEOUT);
  await releaseMix();
  await app.expectPlaying();
});
