/** The Create flow's choices, its checks, and the draft's safety. */
import { expect, test } from './support/fixtures';
import { COUPLET, POEM } from './support/poems';

test('each step refuses what is wrong, beside its field', async ({ app }) => {
  await app.press('Create');
  await app.press('Next');
  await expect(app.alert()).toContainText('Type a sentence');
  await app.field('A sentence or a poem').fill(POEM);
  await app.advance('Source', 'Music');

  await app.field('Length in seconds').fill('400');
  await app.press('Next');
  await expect(app.alert()).toContainText('15 to 360');
  await expect(app.alert()).toBeInViewport();
  await app.field('Length in seconds').fill('15');
  await app.advance('Music', 'Proposal');

  await app.press('Generate');
  await expect(app.alert()).toContainText(/These words need \d+ seconds/);
  const lastSection = app.field('Words of section 4');
  const message = await app.alert().innerText();
  await lastSection.fill('Come home');
  await expect(app.alert()).not.toHaveText(message);
  await expect(lastSection).toBeInViewport();
  await app.button('Repeat the chorus').scrollIntoViewIfNeeded();
  await app.press('Generate');
  await expect(app.alert()).toBeInViewport();
  await app.field('Length in seconds').fill('');

  await app.field('Key').fill('H');
  await app.field('Tempo').fill('300');
  await app.press('Generate');
  await expect(app.alert()).toContainText(['is not a key', '40 to 220']);
  await app.field('Key').fill('f#m');
  await expect(app.alert()).toHaveText([/40 to 220/]);
});

test('empty lyrics are refused before generation', async ({ app }) => {
  await app.create(COUPLET, 'Proposal');
  await app.field('Words of section 1').fill(' ');
  await app.press('Generate');
  await expect(app.alert()).toContainText('no words to sing');
});

test('a changed format asks its own question, and a searched style reaches the proposal', async ({
  app,
  page,
}) => {
  await app.create('fresh bread every morning', 'Format');
  await app.option('Jingle').click();
  await app.field('Brand and slogan?').fill('Crumb');
  await app.advance('Format', 'Music');
  await expect(page.getByText('A jingle is exactly 15 seconds.')).toBeVisible();
  await page.getByRole('searchbox').fill('bossanova');
  await page
    .getByRole('radiogroup', { name: 'Style' })
    .getByRole('radio')
    .click();
  await app.advance('Music', 'Proposal');
  await expect(app.button(/^Style: Bossa nova/i)).toBeVisible();
  await expect(app.field(/^Words of section/).last()).toHaveValue(/Crumb/);
});

test('a draft outlives a restart, and is discarded only after a question', async ({
  app,
  page,
}) => {
  await app.create(COUPLET, 'Proposal');
  await app.field('Title').fill('Sailors');
  await page.reload();
  await app.press('Close and keep the draft');
  await app.press('Create');
  await app.press('Continue the draft');
  await expect(app.field('Title')).toHaveValue('Sailors');
  await expect(app.field('Words of section 1')).toHaveValue(COUPLET);

  await app.press('Close and keep the draft');
  await app.press('Discard draft');
  await app.press('Keep it');
  await expect(app.button('Sailors, Draft')).toBeVisible();
  await app.press('Discard draft');
  await app.press('Discard');
  await app.press('Create');
  await expect(app.field('A sentence or a poem')).toHaveValue('');
});
