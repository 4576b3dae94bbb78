/** Every test gets a fresh install, and fails on a page error or on any request that leaves the machine. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { App } from './app';
import { startPreview } from './preview';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

type Fixtures = {
  /** As the LINNET_LANGUAGE_MODEL setting. */
  languageModel: string;
  /** As the LINNET_RECOGNITION setting. It is real unless this names a stand-in. */
  recognition: string;
  /** As the LINNET_PACK_LOCATION setting. */
  packLocation: string;
  /** The library's folder. */
  home: string;
  app: App;
};

export const test = base.extend<Fixtures>({
  languageModel: ['stand-in:good', { option: true }],
  recognition: ['', { option: true }],
  packLocation: ['', { option: true }],

  // Playwright reads a fixture's needs from this pattern, so it must be there even when empty.
  home: async ({}, provide) => {
    const home = mkdtempSync(join(tmpdir(), 'linnet-home-'));
    await provide(home);
    rmSync(home, { recursive: true, force: true });
  },

  baseURL: async (
    { home, languageModel, recognition, packLocation },
    provide,
  ) => {
    const preview = await startPreview({
      LINNET_HOME: home,
      LINNET_LANGUAGE_MODEL: languageModel,
      LINNET_RECOGNITION: recognition,
      LINNET_PACK_LOCATION: packLocation,
    });
    await provide(preview.address);
    await preview.stop();
  },

  context: async ({ context }, provide) => {
    const faults: string[] = [];
    const outside = (url: URL) => !LOOPBACK.includes(url.hostname);
    context.on('weberror', fault =>
      faults.push(fault.error().stack || String(fault.error())),
    );
    await context.routeWebSocket(outside, socket =>
      faults.push(`Opened ${socket.url()}`),
    );
    await context.route(outside, route => {
      faults.push(`Requested ${route.request().url()}`);
      return route.abort();
    });
    await provide(context);
    expect(faults).toEqual([]);
  },

  app: async ({ page }, provide) => {
    await page.goto('/');
    await provide(new App(page));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

export { expect };
