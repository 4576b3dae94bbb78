import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { openEngine } from '../../../desktop/engine';
import { filesUnder, newFolder } from '../../../test/folders';

/** Nested, so that a path that escapes it still lands in the test's directory. */
const OUTPUT_DIRECTORY = 'a/b/output';

const computeSha256 = bytes => createHash('sha256').update(bytes).digest('hex');

/** The trailing digest is correct whatever `index` holds. */
function encodePack(index, contents) {
  const header = Buffer.from(`Linnet pack 1\ncovers\n${index}\n\n`);
  const body = Buffer.concat([header, Buffer.from(contents)]);
  return Buffer.concat([body, Buffer.from(computeSha256(body))]);
}

async function extractParts(buffers, sha256) {
  const home = newFolder();
  const parts = buffers.map((_, index) => `part${index}`);
  parts.forEach((part, index) =>
    fs.writeFileSync(path.join(home, part), buffers[index]),
  );
  const status = await openEngine(home).unpack(
    { id: 'covers', parts, sha256 },
    OUTPUT_DIRECTORY,
  );
  const writtenFiles = filesUnder(home).filter(name => !parts.includes(name));
  return { home, status, writtenFiles };
}

test('a pack of any length, split at any offset, is extracted byte for byte', () =>
  fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ maxLength: 200, size: 'max' }),
      fc.nat(300),
      async (contents, offset) => {
        const pack = encodePack(`${contents.length} x/model.bin`, contents);
        const parts = [pack.subarray(0, offset), pack.subarray(offset)];

        const { home, status } = await extractParts(parts, computeSha256(pack));

        expect(status).toBe('valid');
        const extracted = fs.readFileSync(
          path.join(home, OUTPUT_DIRECTORY, 'x/model.bin'),
        );
        expect([...extracted]).toEqual([...contents]);
      },
    ),
    { seed: 4, numRuns: 100 },
  ));

test('a pack with any byte changed, deleted or inserted is invalid', () => {
  const original = [...encodePack('3 one\n2 two/three', 'abcde')];
  return fc.assert(
    fc.asyncProperty(
      fc.nat(original.length),
      fc.nat(3),
      fc.uint8Array({ maxLength: 3 }),
      async (offset, deleteCount, inserted) => {
        const mutated = original.toSpliced(offset, deleteCount, ...inserted);
        fc.pre(mutated.join() !== original.join());
        const { status } = await extractParts([Buffer.from(mutated)]);
        expect(status).not.toBe('valid');
      },
    ),
    { seed: 4, numRuns: 200 },
  );
});

test.each([
  ['a parent directory', '2 ../file'],
  ['a nested parent directory', '2 directory/../../file'],
  ['a trailing slash', '2 directory/'],
  ['an empty path', '2 '],
  ['a NUL character', '2 fi\0le'],
  ['a duplicate path', '1 file\n1 file'],
  ['a file used as a directory', '1 file\n1 file/child'],
  ['a negative size', '-1 first\n3 second'],
  ['sizes that overflow', '18446744073709551615 first\n3 second'],
  ['a size beyond the contents', '3 file'],
  ['an over-long line', `2 ${'n'.repeat(240)}`],
])(
  'an index with %s is rejected before any file is written',
  async (_, index) => {
    expect(await extractParts([encodePack(index, 'ab')])).toMatchObject({
      status: 'damaged',
      writtenFiles: [],
    });
  },
);
