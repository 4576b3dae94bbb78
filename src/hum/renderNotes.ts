/** Plays a tune on the piano, into a file, so that the user can hear what was found. */
import { mean } from '../arithmetic';
import type { BandPart } from '../music/arranger/bandClip';
import { onTheClock } from '../music/listening/listen';
import type { Tune } from '../music/score/tune';
import type { Platform } from '../platform/platform';

const PIANO: Omit<BandPart, 'notes'> = {
  instrument: { kind: 'sampled', program: 0 },
  channel: { gainDb: 0, reverb: 0.1 },
};
/** A phone's loudspeaker loses a low voice's octave, and a whistle's is shrill. */
const CLEAREST_PITCH = 67;
const VELOCITY = 0.7;
const TAIL_SEC = 1;

export async function renderNotes(
  { engine, files }: Pick<Platform, 'engine' | 'files'>,
  tune: Tune,
  path: string,
): Promise<void> {
  const middle = mean(tune.notes.map(({ pitchMidi }) => pitchMidi));
  const shift = 12 * Math.round((CLEAREST_PITCH - middle) / 12);
  const notes = onTheClock(tune).map(note => ({
    ...note,
    pitchMidi: note.pitchMidi + shift,
    velocity: VELOCITY,
  }));
  const last = notes[notes.length - 1];
  const clip = `${path}.clip`;
  await engine.play(
    {
      seed: 0,
      beatSec: 60 / tune.tempo,
      firstBeatSec: 0,
      roomSec: TAIL_SEC,
      parts: [{ ...PIANO, notes }],
    },
    clip,
  );
  await engine
    .mix(
      {
        durationSec: last.startSec + last.durSec + TAIL_SEC,
        vocals: [],
        band: [{ startSec: 0, clip }],
        tags: {},
      },
      path,
    )
    .finally(() => files.remove(clip));
}
