/**
 * From what a voice did to the notes it meant. Neighbouring plateaus are joined, the least distinct
 * first, until scoops, slides and wobbles are gone and every boundary left is a clear one.
 */
import type { Work } from '../work';
import {
  FRAMES_PER_SEC,
  framesIn,
  median,
  type Frames,
  type PitchTrack,
} from './pitchTrack';
import type { Plateau } from './plateaus';

/** `heldSec` is the time spent on the pitch, at full voice. */
type Sound = Plateau & { heldSec: number };

/** In semitones. */
const ON_PITCH = 0.6;
const SAME_NOTE = 1.6;
const TURN = 1.2;
/** A frame this far under the loudest near it is a consonant, a breath or an echo. */
const FAINT_DB = 12;
const NEAR_SEC = 0.08;

/** Either a step of this many semitones, or a dip this deep, parts two notes that are held for long. */
const CLEAR_STEP = 0.85;
const CLEAR_DIP_DB = 4;
/** Long is this many times what is usual in the tune, or this time in a slow one. */
const LONG_SHARE = 1.1;
const LONG_SEC = 0.23;
/** Shorter notes need more of both, and neither counts for more than this many times its clear size. */
const MOST_FROM_STEP = 3;
const MOST_FROM_DIP = 5;
/** A brief rise that opens a syllable is most often a scoop. A turn, or a step with a dip, is most often a note. */
const SCOOP_SHARE = 0.7;
const SCOOP_WEIGHT = 0.5;
const TURN_WEIGHT = 2.5;
const BOTH_WEIGHT = 1.8;
const SHORTEST_NOTE_SEC = 0.05;

function measure({ pitches, levelsDb }: PitchTrack, plateau: Plateau): Sound {
  const { from, to, pitch } = plateau;
  const near = framesIn(NEAR_SEC);
  const loudest = Math.max(
    ...levelsDb
      .slice(Math.max(0, from - near), to + near)
      .filter((_, index) => pitches[Math.max(0, from - near) + index] > 0),
  );
  const held = pitches
    .slice(from, to)
    .filter(
      (each, index) =>
        Math.abs(each - pitch) <= ON_PITCH &&
        levelsDb[from + index] > loudest - FAINT_DB,
    );
  return { ...plateau, heldSec: held.length / FRAMES_PER_SEC };
}

/** A voice takes time to leap. An octave between one frame and the next is a crack. */
function cracks({ pitches }: PitchTrack, { from }: Frames): boolean {
  return Math.abs(Math.abs(pitches[from] - pitches[from - 1]) - 12) < ON_PITCH;
}

/** A slide passes between its neighbours. A sound that lies above or below both was aimed at. */
function isTurn(sounds: Sound[], index: number): boolean {
  const [before, at, after] = [-1, 0, 1].map(by => sounds[index + by]);
  if (before?.to !== at.from || after?.from !== at.to) {
    return false;
  }
  const [into, outOf] = [at.pitch - before.pitch, at.pitch - after.pitch];
  return Math.min(into, outOf) > TURN || Math.max(into, outOf) < -TURN;
}

/** From 1 up, the sound at `index` and the next are two notes. */
function distinctness(
  track: PitchTrack,
  sounds: Sound[],
  index: number,
  longSec: number,
): number {
  const [a, b] = [sounds[index], sounds[index + 1]];
  if (a.to !== b?.from) {
    return Infinity;
  }
  const rise = cracks(track, b) ? 0 : b.pitch - a.pitch;
  const scooped =
    a.dipDb > 0 &&
    b.dipDb === 0 &&
    rise > 0 &&
    a.heldSec < SCOOP_SHARE * Math.min(longSec, b.heldSec);
  const step = Math.min(MOST_FROM_STEP, Math.abs(rise) / CLEAR_STEP);
  const dip = Math.min(MOST_FROM_DIP, b.dipDb / CLEAR_DIP_DB);
  const shorter = a.heldSec < b.heldSec ? index : index + 1;
  const weight = isTurn(sounds, shorter)
    ? TURN_WEIGHT
    : scooped
      ? SCOOP_WEIGHT
      : 1;
  const both = step >= 1 && dip > 0 ? BOTH_WEIGHT : 1;
  return (
    (weight * step + dip) *
    both *
    Math.min(1, sounds[shorter].heldSec / longSec) ** 2
  );
}

function join(track: PitchTrack, a: Sound, b: Sound): Sound {
  const main = a.heldSec > b.heldSec ? a : b;
  const near = track.pitches
    .slice(a.from, b.to)
    .filter(pitch => Math.abs(pitch - main.pitch) <= SAME_NOTE);
  return measure(track, { ...a, to: b.to, pitch: median(near) });
}

/** Half of the singing is in sounds that are held at least this long. */
function usualHeldSec(sounds: Sound[]): number {
  const byFrame = sounds.flatMap(({ heldSec }) =>
    new Array<number>(framesIn(heldSec)).fill(heldSec),
  );
  return median([LONG_SEC, ...byFrame]);
}

export function* findNotes(
  track: PitchTrack,
  plateaus: Plateau[],
): Work<Plateau[]> {
  const sounds = plateaus.map(plateau => measure(track, plateau));
  const longSec = Math.min(LONG_SEC, LONG_SHARE * usualHeldSec(sounds));
  const after = (index: number): number =>
    distinctness(track, sounds, index, longSec);
  const boundaries = sounds.map((_, index) => after(index));
  for (let weakest; (weakest = Math.min(...boundaries)) < 1;) {
    const index = boundaries.indexOf(weakest);
    sounds.splice(index, 2, join(track, sounds[index], sounds[index + 1]));
    boundaries.splice(index, 1);
    for (const near of [index - 2, index - 1, index, index + 1]) {
      if (sounds[near]) {
        boundaries[near] = after(near);
      }
    }
    yield;
  }
  return sounds.filter(({ heldSec }) => heldSec >= SHORTEST_NOTE_SEC);
}
