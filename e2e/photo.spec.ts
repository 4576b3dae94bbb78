/** The photo path's two stories and its fallbacks, on real recognition. */
import sharp from 'sharp';
import { openDatabase } from '../desktop/database';
import { PHOTO_MODEL } from '../desktop/recognition/scene/photoModel';
import {
  blankWall,
  dogOnABeach,
  poemUnderALamp,
  PRINTED_POEM,
} from '../test/scenes';
import { LONG_TIMEOUT } from './support/app';
import { expect, test } from './support/fixtures';
import {
  chosenMood,
  coverFrame,
  goOnToLyrics,
  picturesIn,
  startFromPhoto,
  ticked,
  untilRead,
} from './support/photos';

const CENTRED = 'Cover: zoom 100%, 50% across, 50% down';

test('a dog on a beach becomes a bright song about it, with the dog on the cover', async ({
  app,
  page,
  home,
}) => {
  test.skip(
    !PHOTO_MODEL.isInstalled(),
    'Set-up could not fetch the photo model.',
  );
  await startFromPhoto(app, await dogOnABeach());
  await untilRead(app);
  await expect(app.field('Subject')).toHaveValue(/dog.* beach/);
  await expect(chosenMood(app)).toHaveText(/Happy|Playful/);
  await expect(coverFrame(app)).toHaveAccessibleName(/(5[5-9]|[67]\d)% across/);

  const subject = await app.field('Subject').inputValue();
  const asked = page.waitForRequest(
    request => !!request.postData()?.includes(subject),
    LONG_TIMEOUT,
  );
  await goOnToLyrics(app, 20);
  await asked;
  await app.advance('Lyrics', 'Proposal');
  await expect(app.field('Key')).toHaveValue(/major/);
  await app.press('Generate');
  await app.expectPlaying();

  expect(picturesIn(home, 'draft-photo')).toEqual([]);
  const kept = await Promise.all(
    picturesIn(home, '').map(file => sharp(file).metadata()),
  );
  expect(kept.map(({ exif }) => exif)).toEqual([undefined, undefined]);
});

test('a poem askew under a lamp is sung word for word, under its heading', async ({
  app,
  page,
  home,
}) => {
  const { title, verse } = PRINTED_POEM;
  await startFromPhoto(app, await poemUnderALamp());
  await expect(app.option('Words, 6 lines')).toBeChecked(LONG_TIMEOUT);
  await expect(app.field('Title')).toHaveValue(title);
  await expect(app.button('Language: English')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: title })).not.toBeChecked();

  await goOnToLyrics(app, 40);
  await expect(app.button(/^Section \d: /)).toHaveText(
    ['Chorus', 'Verse', 'Chorus'],
    LONG_TIMEOUT,
  );
  await app.press('Sing it');
  await app.expectPlaying();
  await expect(app.heading(title)).toBeVisible();
  const sung = await app
    .lyrics()
    .evaluateAll(lines => lines.map(line => line.ariaLabel));
  expect([...new Set(sung)]).toEqual([...new Set(verse.split(/\n+/))]);
  expect(
    await openDatabase(home).select('SELECT kind, ocrText FROM sources'),
  ).toEqual([{ kind: 'photo', ocrText: verse }]);
});

test('a photo in which nothing is recognised is the cover only', async ({
  app,
  page,
  home,
}) => {
  await startFromPhoto(app, await blankWall());
  await untilRead(app);
  await expect(page.getByRole('note')).toContainText('the cover only');
  await expect(chosenMood(app)).toHaveCount(0);

  await goOnToLyrics(app, 15);
  await app.field('Words of section 1').fill('We painted the kitchen red');
  await app.press('Sing it');
  await app.expectPlaying();
  const { dominant } = await sharp(picturesIn(home, 'songs')[0]).stats();
  expect(dominant).toEqual((await sharp(await blankWall()).stats()).dominant);
});

test.describe('with no language model', () => {
  test.use({ languageModel: 'none' });

  test('the user sets the cover and the mood, and writes by hand', async ({
    app,
    page,
  }) => {
    await startFromPhoto(app, await dogOnABeach());
    await untilRead(app);
    await expect(page.getByText('yours to set')).toBeVisible();
    await expect(coverFrame(app)).toHaveAccessibleName(CENTRED);
    await expect(chosenMood(app)).toHaveCount(0);

    await app.press('Move right');
    await expect(coverFrame(app)).toHaveAccessibleName(/59% across/);
    await app.option('Sad').click();
    await goOnToLyrics(app, 15);
    await expect(page.getByRole('radio')).toHaveText([
      'Paste poem',
      'Step-by-step',
    ]);
    await app.field('Words of section 1').fill('The summer is over');
    await app.advance('Lyrics', 'Proposal');
    await expect(app.field('Key')).toHaveValue(/minor/);
  });

  test('the words on a photo are still sung', async ({ app }) => {
    await startFromPhoto(app, await poemUnderALamp());
    await expect(ticked(app)).toHaveCount(6, LONG_TIMEOUT);
    for (let line = 0; line < 4; line++) {
      await ticked(app).last().click();
    }
    await goOnToLyrics(app, 15);
    await app.button('Sing it').click(LONG_TIMEOUT);
    await app.expectPlaying();
    const sung = await app
      .lyrics()
      .evaluateAll(lines => lines.map(line => line.ariaLabel));
    expect([...new Set(sung)]).toEqual(PRINTED_POEM.verse.split('\n', 2));
  });
});
