/** Temporary folders that go when the test file ends. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const parent = fs.mkdtempSync(path.join(os.tmpdir(), 'linnet-test-'));
afterAll(() => fs.rmSync(parent, { recursive: true, force: true }));

export function newFolder() {
  return fs.mkdtempSync(path.join(parent, 'folder-'));
}

export function filesUnder(folder) {
  return fs
    .readdirSync(folder, { recursive: true })
    .filter(name => fs.statSync(path.join(folder, name)).isFile())
    .sort();
}
