/** A library of many songs at the price of one. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { copySongs, type Copy } from '../dev/copySongs';
import { anOrder, jobEnded, servicesAt } from './services';

/** See `copySongs`. The songs' files are links to one, so replace a file rather than write into it. */
export async function seedLibrary(home: string, copies: Copy[]) {
  const from = fs.mkdtempSync(path.join(os.tmpdir(), 'linnet-seed-'));
  try {
    const { jobs } = await servicesAt(from);
    const { id } = await jobs.start(anOrder());
    const { error } = await jobEnded(jobs, id);
    if (error) {
      throw new Error(error);
    }
    return await copySongs(from, home, copies);
  } finally {
    fs.rmSync(from, { recursive: true, force: true });
  }
}
