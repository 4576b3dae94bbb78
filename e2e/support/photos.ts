/** Bringing a photo into the app, and seeing what became of it. */
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { LONG_TIMEOUT, type App } from './app';

export async function pickPhoto(app: App, buffer: Buffer) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.press('Gallery');
  await (
    await choosing
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** From Home to the Photo screen. */
export async function startFromPhoto(app: App, buffer: Buffer) {
  await app.press('Create');
  await pickPhoto(app, buffer);
  await expect(app.button('Use photo')).toBeVisible();
}

export async function untilRead(app: App) {
  await expect(app.page.getByRole('progressbar')).toHaveCount(0, LONG_TIMEOUT);
}

/** From the Photo screen to the Lyrics step, asking for a song that is quick to make. */
export async function goOnToLyrics(app: App, seconds: number) {
  await app.press('Use photo');
  await app.advance('Source', 'Music');
  await app.option('Light').click();
  await app.field('Length in seconds').fill(String(seconds));
  await app.advance('Music', 'Lyrics');
}

export const coverFrame = (app: App) =>
  app.page.getByRole('img', { name: /^Cover: / });

export const ticked = (app: App) =>
  app.page.getByRole('checkbox', { checked: true });

export const chosenMood = (app: App) =>
  app.page
    .getByRole('radiogroup', { name: 'Mood' })
    .getByRole('radio', { checked: true });

/** The pictures under one of the library's folders. */
export function picturesIn(home: string, folder: string) {
  return readdirSync(home, { recursive: true, encoding: 'utf8' })
    .filter(file => file.startsWith(folder) && file.endsWith('.jpg'))
    .map(file => join(home, file));
}
