/** The camera, through Chromium's fake device. */
import config from '../playwright.config';
import { expect, test } from './support/fixtures';
import { picturesIn } from './support/photos';

const { launchOptions } = config.use!;

test.use({
  recognition: 'stand-in:scene',
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions!.args!,
      '--use-fake-device-for-media-stream',
      '--deny-permission-prompts',
    ],
  },
});

test('a photo is taken, retaken and removed, and no copy is left', async ({
  app,
  page,
  context,
  home,
}) => {
  await context.grantPermissions(['camera']);
  await app.press('Create');
  await app.press('Camera');
  await expect(app.button('Take photo')).toBeEnabled();
  const stream = await page
    .locator('video')
    .evaluateHandle(
      (video: HTMLVideoElement) => video.srcObject as MediaStream,
    );
  await app.press('Take photo');
  await app.field('Subject').fill('the first try');
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
  const [first] = picturesIn(home, '');

  await app.press('Retake');
  await app.press('Camera');
  await app.press('Take photo');
  await expect(app.field('Subject')).toHaveValue('a dog on a beach');
  await expect.poll(() => picturesIn(home, '')).toHaveLength(1);
  expect(picturesIn(home, '')).not.toContain(first);

  await app.press('Use photo');
  await app.press('Remove photo');
  await app.press('Remove');
  await expect(app.button('Camera')).toBeVisible();
  await expect.poll(() => picturesIn(home, '')).toEqual([]);
});

test('a denied camera is explained, with a way to settings, and the text path works', async ({
  app,
  page,
}) => {
  await app.press('Create');
  await app.press('Camera');
  await expect(app.alert()).toContainText('isn’t allowed to use the camera');
  const [settings] = await Promise.all([
    page.waitForEvent('dialog').then(async dialog => {
      await dialog.dismiss();
      return dialog.message();
    }),
    app.press('Open settings'),
  ]);
  expect(settings).toContain('Allow the camera');

  await app.field('A sentence or a poem').fill('a lullaby for my niece');
  await app.advance('Source', 'Format');
  await expect(app.option('Lullaby')).toBeChecked();
});
