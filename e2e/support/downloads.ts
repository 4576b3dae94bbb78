/** Captures exported files. The preview downloads what a phone passes to its share sheet. */
import type { Download } from '@playwright/test';
import { LONG_TIMEOUT, type App } from './app';
import { expect, test } from './fixtures';

/** Presses a button in the export sheet and returns the paths of the downloaded files, which keep their names. */
export async function downloadFiles(
  app: App,
  buttonName: string,
  expectedCount = 1,
) {
  const downloads: Download[] = [];
  app.page.on('download', download => downloads.push(download));
  await app.press(buttonName);
  await expect(app.page.getByRole('dialog')).toBeHidden(LONG_TIMEOUT);
  await expect.poll(() => downloads.length).toBe(expectedCount);
  return Promise.all(
    downloads.map(async download => {
      const filePath = test.info().outputPath(download.suggestedFilename());
      await download.saveAs(filePath);
      return filePath;
    }),
  );
}
