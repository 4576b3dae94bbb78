/** Reads the melody of a full mix with the covers pack. From there on it is read as a hum is. */
import { isSilent, listen } from '../music/listening/listen';
import {
  cutTrack,
  joinTracks,
  type MelodyTrack,
} from '../music/listening/melodyTrack';
import { framesIn, spanOfFrames } from '../music/listening/pitchTrack';
import {
  aloneIn,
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

/** A song is heard a piece at a time, each with a little of its neighbours. */
const PIECE = framesIn(38);
const OVERLAP = framesIn(1);

/** `path` is a recording, or a song from `convertSong`. `onProgress` may throw, to stop the work. */
export async function followMelody(
  engine: Engine,
  path: string,
  frames: number,
  onProgress?: (share: number) => void,
): Promise<Melody> {
  const pieces: MelodyTrack[] = [];
  await usingPack(engine, 'covers', async () => {
    for (let start = 0; start < frames; start += PIECE) {
      const from = Math.max(0, start - OVERLAP);
      const to = Math.min(frames, start + PIECE + OVERLAP);
      const heard = await engine.trackMelody(path, spanOfFrames({ from, to }));
      pieces.push(
        cutTrack(heard, { from: start - from, to: start - from + PIECE }),
      );
      onProgress?.(to / frames);
      if (heard.pitches.length < to - from) {
        break;
      }
    }
  });
  const track = joinTracks(pieces);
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
        ...(await runInSlices(listen(aloneIn(track, leads, stretch)))),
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
