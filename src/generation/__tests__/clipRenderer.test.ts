import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { openEngine } from '../../../desktop/engine';
import { openFiles } from '../../../desktop/files';
import { newFolder } from '../../../test/folders';
import { openClipRenderer } from '../clipRenderer';

function openRenderer(threadCount, home = newFolder()) {
  const engine = { ...openEngine(home), threads: async () => threadCount };
  return openClipRenderer(
    { engine, files: openFiles(home) },
    'clips',
    () => {},
  );
}

const placeClips = (...clips) =>
  clips.map((clip, startSec) => ({ startSec, clip }));

test('hashText equals the SHA-256 of any Unicode text', async () => {
  const engine = openEngine(newFolder());
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
      async text => {
        expect(await engine.hashText(text)).toBe(
          createHash('sha256').update(text).digest('hex'),
        );
      },
    ),
    { seed: 1 },
  );
});

test('equal clips are written once', async () => {
  const renderClips = await openRenderer(2);
  const writeClip = jest.fn();

  const [first, second] = await renderClips(
    'singing',
    placeClips('a', 'a'),
    writeClip,
  );

  expect(writeClip.mock.calls).toEqual([['a', first.clip]]);
  expect(second.clip).toBe(first.clip);
});

test('a clip that is already in the directory is not written again', async () => {
  const home = newFolder();
  const writeClip = jest.fn((clip, path) =>
    openFiles(home).writeText(path, clip),
  );

  for (const clips of [placeClips('a'), placeClips('a', 'b')]) {
    const renderClips = await openRenderer(1, home);
    await renderClips('singing', clips, writeClip);
  }

  expect(writeClip.mock.calls.map(([clip]) => clip)).toEqual(['a', 'b']);
});

test('concurrent calls share the thread limit', async () => {
  const renderClips = await openRenderer(1);
  const events = [];
  async function writeClip(clip) {
    events.push(`start ${clip}`);
    await sleep(5);
    events.push(`end ${clip}`);
  }

  await Promise.all([
    renderClips('singing', placeClips('a'), writeClip),
    renderClips('playing', placeClips('b'), writeClip),
  ]);

  expect(events).toEqual(['start a', 'end a', 'start b', 'end b']);
});

test('queued clips are not written after a failure', async () => {
  const renderClips = await openRenderer(1);
  const writeClip = jest.fn().mockRejectedValue(new Error('ENOSPC'));

  await expect(
    renderClips('singing', placeClips('a', 'b'), writeClip),
  ).rejects.toThrow('ENOSPC');

  expect(writeClip).toHaveBeenCalledTimes(1);
});

test('a failure is reported only after the running writes have ended', async () => {
  const renderClips = await openRenderer(2);
  const writtenClips = [];
  async function writeClip(clip) {
    if (clip === 'failing') {
      throw new Error('ENOSPC');
    }
    await sleep(20);
    writtenClips.push(clip);
  }

  await expect(
    renderClips('singing', placeClips('slow', 'failing'), writeClip),
  ).rejects.toThrow('ENOSPC');

  expect(writtenClips).toEqual(['slow']);
});
