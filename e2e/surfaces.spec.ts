/** The lock screen and quick capture, as far as the native boundary: dev/preview/page/surfaces.ts stands beyond it. */
import type { Page } from '@playwright/test';
import { seedLibrary } from '../test/seedLibrary';
import { App, LONG_TIMEOUT } from './support/app';
import { failCalls, holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { inspector, LOOKS } from './support/looks';
import { COUPLET } from './support/poems';

/** A page can't press the Media Session's buttons or count wake locks, so both are noted as the app asks for them. */
function watchSystem(page: Page) {
  return page.addInitScript(() => {
    const { mediaSession, wakeLock } = navigator;
    const setHandler = mediaSession.setActionHandler.bind(mediaSession);
    window.buttons = {};
    window.wakeLocks = 0;
    mediaSession.setActionHandler = (action, handler) => {
      window.buttons[action] = handler;
      setHandler(action, handler);
    };
    wakeLock.request = async () => {
      window.wakeLocks++;
      return { release: () => window.wakeLocks-- };
    };
  });
}

const pressOutside = (page: Page, action: string, details = {}) =>
  page.evaluate(
    ([name, given]) => window.buttons[name](given),
    [action, details],
  );

const lockScreen = (page: Page) =>
  page.evaluate(() => {
    const { metadata, playbackState } = navigator.mediaSession;
    const sound = document.querySelector('video');
    return {
      title: metadata?.title,
      cover: metadata?.artwork[0]?.src,
      playbackState,
      offersNext: Boolean(window.buttons.nexttrack),
      sounding: sound?.paused === false,
      seconds: sound?.currentTime,
    };
  });

const follow = (page: Page, link: string) =>
  page.evaluate(hash => (window.location.hash = hash), link);

async function playTwoSongs(page: Page, home: string) {
  await seedLibrary(home, [
    { id: 'second', title: 'Crumb' },
    { id: 'first', title: 'Harbour' },
  ]);
  await watchSystem(page);
  await page.goto('/');
  await page.getByRole('button', { name: /^Harbour, / }).click();
  await expect
    .poll(() => lockScreen(page))
    .toMatchObject({
      title: 'Harbour',
      playbackState: 'playing',
      sounding: true,
    });
  return new App(page);
}

test('check 5: with the screen locked the audio continues, and a like from the lock screen sets the heart', async ({
  page,
  home,
}) => {
  const app = await playTwoSongs(page, home);
  const shown = () => lockScreen(page);
  const seconds = async () => (await shown()).seconds;
  await app.setVisibility('hidden');
  await expect.poll(seconds).toBeGreaterThan((await seconds()) + 0.5);
  await pressOutside(page, 'pause');
  await expect
    .poll(shown)
    .toMatchObject({ playbackState: 'paused', sounding: false });
  await expect(await page.request.get((await shown()).cover)).toBeOK();
  await pressOutside(page, 'seekto', { seekTime: 5 });
  await expect.poll(seconds).toBeCloseTo(5);

  // The like is still being saved when the next song starts.
  const release = await holdCalls(page, /database\.write/);
  await page.keyboard.press('Alt+KeyL');
  await pressOutside(page, 'nexttrack');
  await expect
    .poll(shown)
    .toMatchObject({ title: 'Crumb', sounding: true, offersNext: false });
  await release();

  await app.setVisibility('visible');
  await expect(app.button('Unlike Harbour')).toBeVisible();
  await page.reload();
  await expect(app.button('Unlike Harbour')).toBeVisible();
  await expect(app.button('Like Crumb')).toBeVisible();
});

test('a like that could not be saved is reported on return', async ({
  page,
  home,
}) => {
  const app = await playTwoSongs(page, home);
  await pressOutside(page, 'pause');
  await failCalls(page, /database\.write/, 'disk full');
  await page.keyboard.press('Alt+KeyL');
  await expect(app.heading('That heart wasn’t saved')).toBeVisible();
  await app.press('Close');
  await expect(app.button('Unlike Harbour')).toHaveCount(0);
});

test('progress shows outside the app, and the screen stays on only while the job runs', async ({
  page,
}) => {
  await watchSystem(page);
  await page.goto('/');
  const app = new App(page);
  const wakeLocks = () => page.evaluate(() => window.wakeLocks);
  const title = await page.title();
  const release = await holdCalls(page, /engine\.sing/);
  await app.create(COUPLET, 'Proposal');
  await app.field('Title').fill('Kettle');
  await app.press('Generate');
  await expect(page).toHaveTitle(/^\d+% · Kettle · /, LONG_TIMEOUT);
  await expect.poll(wakeLocks).toBe(1);

  await app.setVisibility('hidden');
  await expect(page).toHaveTitle(/Paused\. Open Linnet to carry on\.$/);
  await expect.poll(wakeLocks).toBe(0);
  await app.setVisibility('visible');
  await expect.poll(wakeLocks).toBe(1);
  await app.press('Cancel');
  await expect(page).toHaveTitle(title);
  await expect.poll(wakeLocks).toBe(0);
  await release();
});

test('quick capture opens its way from a cold start, and leaves the microphone off', async ({
  page,
}) => {
  await page.goto('/#create/hum');
  const app = new App(page);
  await expect(app.heading('Hum, sing or whistle')).toBeVisible();
  await expect(app.button('Record')).toBeVisible();

  await follow(page, 'create/erase');
  await follow(page, 'create/hum');
  await follow(page, 'create/capture');
  await expect(app.heading('Capture')).toBeVisible();
  await app.press('Back');
  await expect(app.field('A sentence or a poem')).toBeVisible();
  await app.press('Back');
  await expect(app.button('Create')).toBeVisible();
});

test('quick capture keeps a draft unless it is told to discard it', async ({
  app,
  page,
}) => {
  const sentence = app.field('A sentence or a poem');
  await app.create('a lullaby for my niece', 'Format');
  await follow(page, 'create/hum');
  await app.press('Close');
  await expect(app.heading('Step 2 of 5')).toBeVisible();

  await follow(page, 'create/hum');
  await app.press('Continue the draft');
  await expect(app.heading('Hum, sing or whistle')).toBeVisible();
  await app.press('Back');
  await expect(sentence).toHaveValue('a lullaby for my niece');

  await follow(page, 'create');
  await app.press('Discard and start anew');
  await expect(sentence).toHaveValue('');
});

for (const { name, fontScale, options } of [LOOKS[1], LOOKS[3]]) {
  test.describe(() => {
    test.use(options);
    test(`quick capture of a photo explains a missing camera: ${name}`, async ({
      page,
    }, info) => {
      await page.goto(`/?fontScale=${fontScale}#create/photo`);
      const app = new App(page);
      await expect(app.alert()).toContainText('camera');
      await inspector(page, info)('no-camera');
      await app.press('Close');
      await expect(app.field('A sentence or a poem')).toBeVisible();
    });
  });
}
