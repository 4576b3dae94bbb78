/** Writing words for a tune that has already been hummed. */
import fs from 'node:fs';
import path from 'node:path';
import { emptyDraft } from '../src/create/draft';
import { ODE_TO_JOY, pitchesOf, writeHum } from '../test/hums';
import { LONG_TIMEOUT, type App } from './support/app';
import { holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';

const TUNE = {
  tempo: 120,
  key: { tonic: 'C', mode: 'major' },
  notes: pitchesOf(ODE_TO_JOY).map((pitchMidi, index) => ({
    beat: index < 8 ? index : index + 4,
    beats: 1,
    pitchMidi,
  })),
};
const SENTENCE = 'The kettle sings at seven, the cat is on the chair';
const LONG_LINE =
  'I count the red and green and gold and blue doors on the hill as we go by';

async function openLyrics(app: App, home: string, fontScale = 1) {
  const hum = { tune: TUNE, path: 'draft-hum/take.wav' };
  const state = { ...emptyDraft(7), step: 'lyrics', text: SENTENCE, hum };
  await expect(app.button('Create')).toBeVisible();
  await app.page.evaluate(
    json => localStorage.setItem('draft', json),
    JSON.stringify({ state, version: 1 }),
  );
  fs.mkdirSync(path.join(home, 'draft-hum'), { recursive: true });
  writeHum(path.join(home, hum.path), ODE_TO_JOY);
  await app.page.goto(`/?fontScale=${fontScale}`);
  await app.press(/Draft$/);
}

test.describe('with no language model', () => {
  test.use({ languageModel: 'none' });

  test('the sentence fits the tune, and a cancelled job gives the hum back', async ({
    app,
    page,
    home,
  }) => {
    await openLyrics(app, home);
    await expect(app.field('Words of section 1')).toHaveValue(
      SENTENCE.replace(', ', ',\n'),
    );
    const release = await holdCalls(page, /engine\.sing/);
    await app.press(/^Sing/);
    await app.press('Cancel');
    await release();
    await expect(page.getByRole('listitem')).toHaveText([
      /7 of 8 notes/,
      /6 of 7 notes/,
    ]);
    const recordings = () =>
      fs
        .readdirSync(home, { recursive: true })
        .filter(name => String(name).endsWith('.wav'));
    await expect
      .poll(recordings)
      .toEqual([expect.stringMatching(/^draft-hum/)]);
  });
});

for (const { name, fontScale, options } of LOOKS) {
  test.describe(name, () => {
    test.use(options);

    test('each line shows its notes, and one that is too long its warning', async ({
      app,
      page,
      home,
    }, info) => {
      const inspect = inspector(page, info);
      await openLyrics(app, home, fontScale);
      await page
        .getByRole('listitem')
        .nth(fontScale > 1 ? 0 : 3)
        .scrollIntoViewIfNeeded(LONG_TIMEOUT);
      await inspect('proposed');

      await app.option('Step-by-step').click();
      await app
        .field('Words of section 1')
        .fill(`The kettle sings at seven\n${LONG_LINE}`);
      await expect(app.alert()).toHaveText(
        "3 words don't fit; shorten the line",
      );
      await app.alert().scrollIntoViewIfNeeded();
      await inspect('too-long');
    });
  });
}
