/** Home's rows, as a screen reader meets them. */
import type { Page } from '@playwright/test';

export async function chooseFromMenu(page: Page, title: string, item: string) {
  await page
    .getByRole('button', { name: `More for ${title}`, exact: true })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: item, exact: true })
    .click();
}

export function openSong(page: Page, title: string) {
  return chooseFromMenu(page, title, 'Open song');
}
