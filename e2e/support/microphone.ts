/** Chromium's fake microphone, which plays a file, and what the app makes of it. */
import fs from 'node:fs';
import { expect } from '@playwright/test';
import config from '../../playwright.config';
import type { App } from './app';

const { launchOptions } = config.use!;

/** For `test.use`. */
export const microphonePlaying = (wav: string) => ({
  permissions: ['microphone'],
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions!.args!,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${wav}%noloop`,
      '--deny-permission-prompts',
    ],
  },
});

export const recordingsIn = (home: string) =>
  fs
    .readdirSync(home, { recursive: true })
    .filter(name => String(name).endsWith('.wav'));

export async function untilRecorded(app: App, seconds: number) {
  const shown = async () =>
    Number((await app.page.getByRole('timer').innerText()).slice(2, 4));
  await expect
    .poll(shown, { intervals: [100] })
    .toBeGreaterThanOrEqual(seconds);
}

export async function untilPlayedBack(app: App) {
  await expect(app.button('Stop playing')).toBeVisible();
  await expect
    .poll(() =>
      app.page
        .locator('video')
        .evaluate((sound: HTMLVideoElement) => sound.currentTime),
    )
    .toBeGreaterThan(0.5);
}
