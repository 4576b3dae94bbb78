/**
 * A Score becomes audio. Each sung line and each stretch of the band is a clip, kept in a file
 * named by its hash: the files are the checkpoint, so a second call does only what is left.
 */
import { digest } from 'ohash';
import pLimit from 'p-limit';
import { audioTags } from '../exports/marker';
import { arrange } from '../music/arranger/arrange';
import { cutIntoClips } from '../music/arranger/clips';
import type { Placed } from '../music/score/placed';
import type { Quality } from '../music/score/proposal';
import type { Score } from '../music/score/score';
import { perform } from '../music/singer/perform';
import { runInSlices } from '../music/work';
import { requirePack, usingPack } from '../packs/using';
import type { Engine, Master, Mix } from '../platform/engine';
import type { Files } from '../platform/files';
import type { Stage } from '../storage/records';
import { bandWithin, vocalsWithin } from './audible';
import type { Watcher } from './progress';

export type Rendering = Pick<Mix, 'stems' | 'gains' | 'patch'> & {
  score: Score;
  quality: Quality;
  checkpoint: string;
  audioPath: string;
};

type Tools = { engine: Engine; files: Files };

/** Throws a Problem if the quality needs a pack that is not installed. */
export async function requireSounds(
  engine: Engine,
  quality: Quality,
): Promise<void> {
  if (quality === 'quality') {
    await requirePack(engine, 'quality');
  }
}

export function render(
  tools: Tools,
  rendering: Rendering,
  watcher: Watcher,
): Promise<Master> {
  const work = (): Promise<Master> => recordAndMix(tools, rendering, watcher);
  return rendering.quality === 'quality'
    ? usingPack(tools.engine, 'quality', work)
    : work();
}

async function recordAndMix(
  { engine, files }: Tools,
  { score, quality, checkpoint, audioPath, stems, gains, patch }: Rendering,
  watcher: Watcher,
): Promise<Master> {
  await files.makeFolder(checkpoint);
  const claimed = new Set(await files.list(checkpoint));
  const inTurn = pLimit(await engine.threads());

  async function record<Clip>(
    stage: Stage,
    clips: Placed<Clip>[],
    write: (clip: Clip, path: string) => Promise<void>,
  ): Promise<Placed<string>[]> {
    let finished = 0;
    const recordings = clips.map(({ startSec, clip }) =>
      inTurn(async () => {
        watcher(stage, finished / clips.length);
        const name = `${digest(JSON.stringify(clip))}.clip`;
        if (!claimed.has(name)) {
          claimed.add(name);
          await write(clip, `${checkpoint}/${name}`);
        }
        finished++;
        return { startSec, clip: `${checkpoint}/${name}` };
      }),
    );
    // After a failure too, the engine must have stopped writing before anyone clears the folder.
    await Promise.allSettled(recordings);
    return Promise.all(recordings);
  }

  // Stems that the earlier master lacks need every clip.
  const window = stems && !patch?.stems ? undefined : patch;
  const vocals = await record(
    'singing',
    vocalsWithin(window, await runInSlices(perform(score, quality))),
    engine.sing,
  );
  const band = await record(
    'playing',
    bandWithin(
      window,
      cutIntoClips(await runInSlices(arrange(score, quality))),
    ),
    engine.play,
  );
  watcher('mixing', 0);
  return engine.mix(
    {
      durationSec: score.durationSec,
      vocals,
      band,
      stems,
      gains,
      patch,
      tags: audioTags(score),
    },
    audioPath,
  );
}
