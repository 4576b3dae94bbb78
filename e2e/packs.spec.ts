/** Settings > Model packs, with the real downloader on a loopback server. */
import path from 'node:path';
import type { Page } from '@playwright/test';
import { fillCoversPack } from '../models/covers/fill';
import { writePack } from '../models/packs/writePack';
import { LONG_TIMEOUT } from './support/app';
import { expect, test } from './support/fixtures';

function locatePack(page: Page, name: string) {
  const group = page.getByRole('group', { name });
  const pressButton = (label: string) =>
    group.getByRole('button', { name: label, exact: true }).click();
  return { group, pressButton };
}

test.beforeEach(async ({ app }) => {
  await app.press('Settings');
  await app.press(/^Model packs/);
});

test.describe(() => {
  test.use({ packLocation: 'stand-in:dropping' });

  test('a dropped download is retried, and Create then offers Quality', async ({
    app,
    page,
  }) => {
    const { group, pressButton } = locatePack(page, 'Quality pack');
    await pressButton('Download');
    await expect(app.alert()).toContainText(
      'The connection failed.',
      LONG_TIMEOUT,
    );
    await pressButton('Try again');
    await expect(group).toContainText('MB · Installed', LONG_TIMEOUT);

    await app.press('Back');
    await app.press('Back');
    await app.create('a song about tea', 'Music');
    await expect(app.option('Quality')).toBeVisible();
  });
});

test.describe(() => {
  test.use({ packLocation: 'stand-in:slow' });

  test('a slow download shows its progress until it is cancelled', async ({
    page,
  }) => {
    const { group, pressButton } = locatePack(page, 'Quality pack');
    await pressButton('Download');
    await expect(group.getByRole('progressbar')).toHaveAttribute(
      'aria-valuenow',
      /^[1-9]/,
    );

    await pressButton('Cancel download');
    await expect(group).toContainText('MB · Not installed');
    await expect(group.getByRole('alert')).toHaveCount(0);
  });
});

test('without a pack location, a pack is installed from a file and removed', async ({
  app,
  page,
}, info) => {
  const packPath = info.outputPath('covers.linnetpack');
  await fillCoversPack(info.outputPath('contents'));
  await writePack('covers', info.outputPath('contents'), packPath);
  const { group, pressButton } = locatePack(page, 'Covers pack');
  async function installFile(file: string) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton('Install from a file');
    await (await fileChooser).setFiles(file);
  }

  await expect(group).toContainText('a file called covers.linnetpack');
  await expect(app.button('Download')).toHaveCount(0);
  await installFile(path.join(__dirname, '../app.json'));
  await expect(app.alert()).toContainText('app.json is not a Linnet pack.');
  await installFile(packPath);
  await expect(group).toContainText('MB · Installed');

  await pressButton('Remove');
  await app.press('Remove pack');
  await expect(group).toContainText('MB · Not installed');
});
