/** Renders clips into a checkpoint directory. A file is named by its clip's hash, so no clip is rendered twice. */
import pLimit from 'p-limit';
import type { Placed } from '../music/score/placed';
import type { Platform } from '../platform/platform';
import { waitForAll } from '../promises';
import type { Stage } from '../storage/records';
import type { Watcher } from './progress';

type ClipWriter<Clip> = (clip: Clip, path: string) => Promise<void>;

/** Resolves to the clips' paths. Concurrent calls share one queue, which has a slot for each engine thread. */
export type ClipRenderer = <Clip>(
  stage: Stage,
  clips: Placed<Clip>[],
  writeClip: ClipWriter<Clip>,
) => Promise<Placed<string>[]>;

export async function openClipRenderer(
  { engine, files }: Pick<Platform, 'engine' | 'files'>,
  directory: string,
  watcher: Watcher,
): Promise<ClipRenderer> {
  await files.makeFolder(directory);
  const claimedNames = new Set(await files.list(directory));
  const limitConcurrency = pLimit(await engine.threads());
  const errors: unknown[] = [];

  async function renderClip<Clip>(
    clip: Clip,
    writeClip: ClipWriter<Clip>,
  ): Promise<string> {
    const name = `${await engine.hashText(JSON.stringify(clip))}.clip`;
    const path = `${directory}/${name}`;
    if (!claimedNames.has(name)) {
      claimedNames.add(name);
      await writeClip(clip, path);
    }
    return path;
  }

  /** Once a task has failed, the queued ones reject with its error and do not run. */
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return limitConcurrency(async () => {
      if (errors.length > 0) {
        throw errors[0];
      }
      try {
        return await task();
      } catch (error) {
        errors.push(error);
        throw error;
      }
    });
  }

  return (stage, clips, writeClip) => {
    let finishedCount = 0;
    return waitForAll(
      clips.map(({ startSec, clip }) =>
        enqueueTask(async () => {
          watcher(stage, finishedCount / clips.length);
          const path = await renderClip(clip, writeClip);
          finishedCount++;
          return { startSec, clip: path };
        }),
      ),
    );
  };
}
