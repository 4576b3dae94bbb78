/** `npm run preview`. With `--page FOLDER` it serves a page that `buildPage` has already built. */
import fs from 'node:fs';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { LIBRARY_HOME } from '../../desktop/folders';
import { makeScratchFolder } from '../../desktop/scratch';
import { openAdapters } from './adapters';
import { serve } from './server';

const USUAL_PORT = 8090;

async function main(): Promise<void> {
  let { page } = parseArgs({ options: { page: { type: 'string' } } }).values;
  const scratch = makeScratchFolder(os.tmpdir());
  if (!page) {
    page = path.join(scratch, 'page');
    await (await import('./build')).buildPage(page);
  }
  fs.mkdirSync(LIBRARY_HOME, { recursive: true });
  const server = await serve({
    adapters: openAdapters(LIBRARY_HOME, scratch),
    page,
    home: LIBRARY_HOME,
    port: Number(process.env.PORT || USUAL_PORT),
  });
  console.log(
    `Linnet is at http://localhost:${(server.address() as AddressInfo).port}`,
  );
}

main().catch((error: Error) => {
  console.error(`The preview could not start: ${error.message}`);
  process.exit(1);
});
