/** Writes a folder as a pack, which engine/packs reads. The same files give the same bytes on any machine. */
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { writeWhole } from '../../desktop/models/writeWhole';
import type { Listing, PackId } from '../../src/packs/manifest';

async function* contentsOf(id: PackId, folder: string): AsyncGenerator<Buffer> {
  const statOf = (name: string): fs.Stats =>
    fs.statSync(path.join(folder, name));
  const names = fs
    .readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => statOf(name).isFile())
    .sort();
  const entries = names.map(name => `${statOf(name).size} ${name}\n`);
  yield Buffer.from(`Linnet pack 1\n${id}\n${entries.join('')}\n`);
  for (const name of names) {
    yield* fs.createReadStream(path.join(folder, name));
  }
}

export async function writePack(
  id: PackId,
  folder: string,
  file: string,
): Promise<Listing> {
  const hash = createHash('sha256');
  async function* sealed(): AsyncGenerator<Buffer> {
    for await (const chunk of contentsOf(id, folder)) {
      hash.update(chunk);
      yield chunk;
    }
    const seal = Buffer.from(hash.copy().digest('hex'));
    hash.update(seal);
    yield seal;
  }
  await writeWhole(file, sealed());
  return { sizeBytes: fs.statSync(file).size, sha256: hash.digest('hex') };
}
