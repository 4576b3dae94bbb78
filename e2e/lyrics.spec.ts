/** The three ways to lyrics, with a language model that works, fails or isn't there. */
import { holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { POEM } from './support/poems';

const SENTENCE = 'the kettle sings at seven';

test('Another angle asks before it replaces edits', async ({ app }) => {
  await app.create(SENTENCE, 'Proposal');
  const words = app.field('Words of section 1');
  await app.field('Title').fill('My own title');
  await words.fill('My own line');

  await app.press('Another angle');
  await app.press('Keep my edits');
  await expect(words).toHaveValue('My own line');

  await app.press('Another angle');
  await app.press('Replace them');
  await expect(words).toHaveValue(/\n/);
  await expect(app.field('Title')).toHaveValue('My own title');
});

test('lines show as they arrive, and stopping keeps the lyrics from before', async ({
  app,
  page,
}) => {
  await app.create(SENTENCE, 'Proposal');
  const before = await app.field('Words of section 1').inputValue();
  await holdCalls(page, /languageModel\.ask/, { after: 2 });
  await app.press('Another angle');
  await expect(
    page.getByRole('progressbar', { name: 'Writing the lyrics' }),
  ).toBeVisible();
  await expect(page.getByText(/^(Verse|Chorus)$/).first()).toBeVisible();

  await app.press('Stop');
  await expect(app.field('Words of section 1')).toHaveValue(before);
});

test('a poem typed as the source arrives in sections, whose kinds can be changed', async ({
  app,
}) => {
  await app.create(POEM, 'Lyrics');
  await expect(app.option('Paste poem')).toBeChecked();
  await app.press('Section 3: Verse');
  await app.option('Bridge').click();
  await app.advance('Lyrics', 'Proposal');
  await expect(app.button(/^Section \d: /)).toHaveText([
    'Verse',
    'Chorus',
    'Bridge',
    'Chorus',
  ]);
});

test.describe('with no model', () => {
  test.use({ languageModel: 'none' });

  test('the sentence is on the page, one tap from being sung', async ({
    app,
    page,
  }) => {
    await app.create(SENTENCE, 'Lyrics');
    await expect(page.getByRole('radio')).toHaveText([
      'Paste poem',
      'Step-by-step',
    ]);
    await expect(page.getByRole('note')).toContainText('switched off');
    await expect(app.field('Words of section 1')).toHaveValue(SENTENCE);
    await app.press('Sing it');
    await app.expectPlaying();
    await expect(app.lyrics().first()).toHaveAccessibleName(SENTENCE);
  });

  test('sections are added step by step, and removed only after a question', async ({
    app,
  }) => {
    await app.create(SENTENCE, 'Lyrics');
    await app.press('Add a section');
    await expect(app.field('Words of section 2')).toBeFocused();
    await app.field('Words of section 2').fill('Pour me one more cup');
    await app.press('Repeat the chorus');
    await expect(app.field('Words of section 3')).toHaveValue(
      'Pour me one more cup',
    );
    await app.press('Remove section 1');
    await app.press('Remove');
    await expect(app.button(/^Section \d: /)).toHaveText(['Chorus', 'Chorus']);
  });
});

for (const [behaviour, message] of [
  ['refusing', 'won’t write about this'],
  ['malformed', 'wasn’t lyrics'],
]) {
  test.describe(`with a ${behaviour} model`, () => {
    test.use({ languageModel: `stand-in:${behaviour}` });

    test('the failure is explained and the draft is intact', async ({
      app,
    }) => {
      await app.create(SENTENCE, 'Lyrics');
      await expect(app.alert()).toContainText(message);
      await expect(app.button('Propose lyrics')).toBeVisible();
      await app.press('Write them myself');
      await expect(app.field('Words of section 1')).toHaveValue(SENTENCE);
    });
  });
}
