/** Getting a photo, editing what was read, and the safety of both. */
import { dogOnABeach, poemUnderALamp } from '../test/scenes';
import { LONG_TIMEOUT } from './support/app';
import { failCalls, holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import {
  chosenMood,
  coverFrame,
  goOnToLyrics,
  pickPhoto,
  picturesIn,
  startFromPhoto,
  ticked,
  untilRead,
} from './support/photos';

const SENTENCE = 'our last day of summer';

test.use({ recognition: 'stand-in:fixed' });

test('a bad file gets its message, and the draft is kept', async ({
  app,
  home,
}) => {
  const dog = await dogOnABeach();
  await app.create(SENTENCE, 'Source');
  await pickPhoto(app, Buffer.from('Milk, eggs, bread'));
  await expect(app.alert()).toContainText('isn’t a picture');
  await expect(app.field('A sentence or a poem')).toHaveValue(SENTENCE);

  await pickPhoto(app, dog);
  await ticked(app).first().click();
  const before = picturesIn(home, 'draft-photo');
  await app.press('Retake');
  await pickPhoto(app, dog.subarray(0, dog.length / 2));
  await expect(app.alert()).toContainText('cut short');
  await app.press('Keep this one');
  await expect(ticked(app)).toHaveCount(3);
  expect(picturesIn(home, 'draft-photo')).toEqual(before);
});

test('the cover is framed while the photo is read, and a late reading overrides nothing', async ({
  app,
  page,
}) => {
  const release = await holdCalls(page, /recognition\./);
  await startFromPhoto(app, await dogOnABeach());
  const { x, y, width } = (await coverFrame(app).boundingBox())!;
  const screen = await page.context().newCDPSession(page);
  /** Each finger goes from one share of the frame's width to another. */
  async function touch(...fingers: [number, number][]) {
    for (let step = 0; step <= 10; step++) {
      await screen.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map(([from, to], id) => ({
          id,
          x: x + width * (from + ((to - from) * step) / 10),
          y: y + width / 2,
        })),
      });
    }
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  await touch([0.2, 0.8]);
  await expect(coverFrame(app)).toHaveAccessibleName(/zoom 100%, 37% across/);
  await touch([0.4, 0.1], [0.6, 0.9]);
  await expect(coverFrame(app)).toHaveAccessibleName(
    /zoom (1[5-9]|[234]\d)\d%/,
  );
  const framed = (await coverFrame(app).getAttribute('aria-label'))!;
  await app.field('Subject').fill('Biscuit');
  await app.option('Dreamy').click();

  await release();
  await untilRead(app);
  await expect(coverFrame(app)).toHaveAccessibleName(framed);
  await expect(app.field('Subject')).toHaveValue('Biscuit');
  await expect(chosenMood(app)).toHaveText('Dreamy');
  await app.option('a dog on a beach').click();
  await expect(app.field('Subject')).toHaveValue('a dog on a beach');
});

test('a reading that fails says so, and can be tried again', async ({
  app,
  page,
}) => {
  const mend = await failCalls(page, /recognition\./, 'Out of memory');
  await startFromPhoto(app, await dogOnABeach());
  await expect(app.alert()).toContainText('subject couldn’t be read');
  mend();
  await app.press('Read it again');
  await expect(app.field('Subject')).toHaveValue('a dog on a beach');
});

test('the photo and its fixed lines outlive a restart and a cancelled job', async ({
  app,
  page,
  home,
}) => {
  await startFromPhoto(app, await poemUnderALamp());
  await app.press(/^Sand on your nose.*, fix/);
  await app.field('Line 1').fill('Sand on your paws');
  await ticked(app).nth(1).click();

  await page.reload();
  await app.press(/3 lines to sing$/);
  await goOnToLyrics(app, 30);
  const release = await holdCalls(page, /engine\.sing/);
  await app.press('Sing it');
  await app.press('Cancel');
  await release();
  await expect(app.field('Words of section 1')).toHaveValue(
    /^Sand on your paws/,
    LONG_TIMEOUT,
  );
  expect(picturesIn(home, 'sources')).toEqual([]);
  expect(picturesIn(home, 'draft-photo')).toHaveLength(1);

  for (let step = 0; step < 4; step++) {
    await app.press('Back');
  }
  await app.press(/3 lines to sing$/);
  await expect(
    page.getByRole('checkbox', { name: 'Sun on the water' }),
  ).not.toBeChecked();
  await app.press('Use photo');
  await app.press('Back');
  await app.press('Discard draft');
  await app.press('Discard');
  await expect.poll(() => picturesIn(home, '')).toEqual([]);
});
