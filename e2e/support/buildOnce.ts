/** Builds the preview's page once, for every test's preview to serve. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPage } from '../../dev/preview/build';

export default async function buildOnce() {
  const folder = mkdtempSync(join(tmpdir(), 'linnet-page-'));
  await buildPage(folder);
  process.env.LINNET_TEST_PAGE = folder;
  return () => rmSync(folder, { recursive: true });
}
