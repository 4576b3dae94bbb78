/** Reads the melody of a full mix with the covers pack. From there on it is read as a hum is. */
import { isolateMelody } from '../music/listening/isolateMelody';
import { isSilent, transcribeTune } from '../music/listening/listen';
import {
  cutTrack,
  joinTracks,
  type MelodyTrack,
} from '../music/listening/melodyTrack';
import { framesIn, spanOfFrames } from '../music/listening/pitchTrack';
import {
  nearestFirst,
  surveySong,
  type Stretch,
  type Survey,
} from '../music/listening/stretches';
import type { TuneReading } from '../music/score/tune';
import { runInSlices } from '../music/work';
import { usingPack } from '../packs/using';
import type { Engine } from '../platform/engine';
import { Problem } from '../problem';

export type Melody = Survey & { track: MelodyTrack };
export type StretchReading = TuneReading & { stretch: Stretch };

/** A song is tracked in chunks, each with context from its neighbours. */
const CHUNK_FRAMES = framesIn(38);
const CONTEXT_FRAMES = framesIn(1);

/**
 * `path` is a recording or the output of `importSong`, and may end before `maxFrames`.
 * `onProgress` may throw to abort.
 */
export async function trackSongMelody(
  engine: Engine,
  path: string,
  maxFrames: number,
  onProgress?: (fraction: number) => void,
): Promise<Melody> {
  const chunks: MelodyTrack[] = [];
  await usingPack(engine, 'covers', async () => {
    for (let start = 0; start < maxFrames; start += CHUNK_FRAMES) {
      const from = Math.max(0, start - CONTEXT_FRAMES);
      const to = Math.min(maxFrames, start + CHUNK_FRAMES + CONTEXT_FRAMES);
      const chunk = cutTrack(
        await engine.trackMelody(path, spanOfFrames({ from, to })),
        { from: start - from, to: start - from + CHUNK_FRAMES },
      );
      chunks.push(chunk);
      onProgress?.(to / maxFrames);
      if (chunk.pitches.length < CHUNK_FRAMES) {
        break;
      }
    }
  });
  const track = joinTracks(chunks);
  return { track, ...(await runInSlices(surveySong(track))) };
}

/** Reads the first of `choices` that holds a tune. Throws a `Problem` if none does. */
export async function readFirstTune(
  { track, leads, stretches, best }: Melody,
  choices = nearestFirst(stretches, best?.from ?? 0),
): Promise<StretchReading> {
  for (const stretch of choices) {
    try {
      return {
        ...(await runInSlices(
          transcribeTune(isolateMelody(track, leads, stretch)),
        )),
        stretch,
      };
    } catch (error) {
      if (!(error instanceof Problem)) {
        throw error;
      }
    }
  }
  throw new Problem(isSilent(track) ? 'covers.silent' : 'covers.noMelody');
}
