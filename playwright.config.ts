/** The screens' tests: the preview in the system's Chromium, at the size of a phone. */
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const found = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => BROWSER_NAMES.map(name => join(folder, name)))
    .find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set LINNET_CHROMIUM to its program.',
    );
  }
  return found;
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  globalSetup: './e2e/support/buildOnce.ts',
  reporter: 'list',
  fullyParallel: true,
  // The engine uses several cores for each song.
  workers: 2,
  retries: process.env.CI ? 2 : 0,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.LINNET_CHROMIUM || findChromium(),
      // Skia needs WebGL, also on a machine with no graphics card.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
});
