/** A library of many songs at the price of one. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ROOT } from '../desktop/folders';
import { copySongs, type Copy } from '../dev/copySongs';
import type { WholeSong } from '../src/storage/records';

/** The files of a library that holds one real song. */
let made: [name: string, bytes: Buffer][] | undefined;

function fillWithOneSong(home: string): void {
  for (const [name, bytes] of made ?? []) {
    fs.mkdirSync(path.join(home, name, '..'), { recursive: true });
    fs.writeFileSync(path.join(home, name), bytes);
  }
  if (!made) {
    execFileSync(
      process.execPath,
      ['--import', 'tsx', 'test/makeOneSong.ts', home],
      { cwd: ROOT },
    );
    made = fs
      .readdirSync(home, { recursive: true, encoding: 'utf8' })
      .filter(name => fs.statSync(path.join(home, name)).isFile())
      .map(name => [name, fs.readFileSync(path.join(home, name))]);
  }
}

/** See `copySongs`. The songs' files are links to one, so replace a file rather than write into it. */
export async function seedLibrary(
  home: string,
  copies: Copy[],
): Promise<WholeSong[]> {
  const from = fs.mkdtempSync(path.join(os.tmpdir(), 'linnet-seed-'));
  try {
    fillWithOneSong(from);
    return await copySongs(from, home, copies);
  } finally {
    fs.rmSync(from, { recursive: true, force: true });
  }
}
