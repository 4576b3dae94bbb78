/** Screen reader behaviour of Create: accessible names, focus and announcements. */
import type { Page } from '@playwright/test';
import { LONG_TIMEOUT } from './support/app';
import { holdCalls } from './support/calls';
import { expect, test } from './support/fixtures';
import { COUPLET } from './support/poems';

const STEP_TITLES = [
  'What is the song about?',
  'What kind of song?',
  'How should it sound?',
  'What should it sing?',
  'Ready to be sung',
];
const UNNAMED_CONTROL =
  /^\s*- (button|textbox|radio|radiogroup|checkbox|switch|slider|progressbar)\b(?! ")/;

async function findUnnamedControls(page: Page) {
  const accessibilityTree = await page.locator('body').ariaSnapshot();
  return accessibilityTree
    .split('\n')
    .filter(line => UNNAMED_CONTROL.test(line));
}

/** Returns an array that receives each later announcement. */
async function recordAnnouncements(page: Page) {
  const announcements: string[] = [];
  await page.exposeFunction('recordAnnouncement', (message: string) =>
    announcements.push(message),
  );
  await page.evaluate('void (document.ariaNotify = recordAnnouncement)');
  return announcements;
}

test('check 11: creation is completed by role and label, and every control has a name', async ({
  app,
  page,
}) => {
  const releaseMix = await holdCalls(page, /engine\.mix/);
  await app.create('a jingle for the corner bakery', 'Source');
  for (const title of STEP_TITLES) {
    const advanceButton = app.button(/^(Next|Generate)$/);
    await expect(app.heading(title)).toBeVisible();
    await expect(advanceButton).toBeEnabled(LONG_TIMEOUT);
    expect(await findUnnamedControls(page), title).toEqual([]);
    await advanceButton.press('Enter');
  }

  await expect(app.progress()).toBeVisible();
  expect(await findUnnamedControls(page), 'Generating').toEqual([]);
  await releaseMix();
  await app.expectPlaying();
  expect(await findUnnamedControls(page), 'Song').toEqual([]);
});

test('focus moves to the title of each step', async ({ app }) => {
  await app.press('Create');
  await expect(app.heading(STEP_TITLES[0])).toBeFocused();
  await app.field('A sentence or a poem').fill(COUPLET);
  for (const title of STEP_TITLES.slice(1)) {
    await app.press('Next');
    await expect(app.heading(title)).toBeFocused();
  }
});

test('a validation error is announced', async ({ app, page }) => {
  await app.press('Create');
  const announcements = await recordAnnouncements(page);

  await app.press('Next');

  await expect
    .poll(() => announcements)
    .toEqual([
      'Type a sentence, paste a poem, hum a tune or add a photo to begin.',
    ]);
});

test('the stages of generation are announced', async ({ app, page }) => {
  await app.create(COUPLET, 'Proposal');
  const announcements = await recordAnnouncements(page);

  await app.press('Generate');
  await app.expectPlaying();

  expect(announcements).toEqual(
    expect.arrayContaining(['Singing the words', 'Playing the band', 'Mixing']),
  );
});
