/**
 * Renders a Score to audio. Each sung line and each segment of the band is a clip file in the
 * checkpoint directory, so a second call renders only the clips that are missing.
 */
import { audioTags } from '../exports/marker';
import { arrange } from '../music/arranger/arrange';
import { cutIntoClips } from '../music/arranger/clips';
import type { Placed } from '../music/score/placed';
import type { Quality } from '../music/score/proposal';
import type { Score } from '../music/score/score';
import { createVocalClips } from '../music/singer/perform';
import { runInSlices } from '../music/work';
import { requirePack, usingPack } from '../packs/using';
import type { Engine, Master, Mix } from '../platform/engine';
import type { Files } from '../platform/files';
import { waitForAll } from '../promises';
import { bandWithin, vocalsWithin } from './audible';
import { openClipRenderer } from './clipRenderer';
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
  const renderAudio = (): Promise<Master> =>
    renderAndMixClips(tools, rendering, watcher);
  return rendering.quality === 'quality'
    ? usingPack(tools.engine, 'quality', renderAudio)
    : renderAudio();
}

async function renderAndMixClips(
  { engine, files }: Tools,
  { score, quality, checkpoint, audioPath, stems, gains, patch }: Rendering,
  watcher: Watcher,
): Promise<Master> {
  const renderClips = await openClipRenderer(
    { engine, files },
    checkpoint,
    watcher,
  );
  // Stems that the patched master lacks need every clip.
  const window = stems && !patch?.stems ? undefined : patch;

  async function renderBand(): Promise<Placed<string>[]> {
    const bandClips = cutIntoClips(await runInSlices(arrange(score, quality)));
    return renderClips('playing', bandWithin(window, bandClips), engine.play);
  }

  const vocalClips = await runInSlices(createVocalClips(score, quality));
  // This thread arranges the band while the engine's threads render the vocals.
  const [vocals, band] = await waitForAll([
    renderClips('singing', vocalsWithin(window, vocalClips), engine.sing),
    renderBand(),
  ]);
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
