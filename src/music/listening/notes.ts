/** From what a voice did to the notes it meant: scoops, slides, wobbles and octave slips are taken out. */
import { cheapest } from '../composer/arithmetic';
import { framesIn, median, type Frames } from './pitchTrack';
import type { Plateau } from './plateaus';

const SHORTEST_NOTE = framesIn(0.07);
/** Within a syllable, anything shorter is on its way to or from its neighbour. */
const SHORTEST_SLURRED_NOTE = framesIn(0.11);
/** A syllable's opening rise may last this long, and this share of the note that it reaches. */
const SCOOP = { frames: framesIn(0.17), share: 0.7 };
/** In semitones. */
const SMALLEST_STEP = 0.75;
const SLIP = { fromNeighbours: 8.5, fromMiddle: 13, tolerance: 1 };
const LONGEST_SLIP = framesIn(0.15);

const lengthOf = ({ from, to }: Frames): number => to - from;

function areOneNote(a: Plateau, b: Plateau, opening: boolean): boolean {
  const rise = b.pitch - a.pitch;
  return (
    Math.abs(rise) < SMALLEST_STEP ||
    Math.min(lengthOf(a), lengthOf(b)) < SHORTEST_SLURRED_NOTE ||
    (opening &&
      rise > 0 &&
      lengthOf(a) < Math.min(SCOOP.frames, SCOOP.share * lengthOf(b)))
  );
}

/** A voice takes time to leap. An octave between one frame and the next is a crack. */
function cracksAt(pitches: number[], frame: number): boolean {
  const jump = Math.abs(pitches[frame] - pitches[frame - 1]);
  return Math.abs(jump - 12) < SLIP.tolerance;
}

function joinWithin(syllable: Plateau[], pitches: number[]): Plateau[] {
  const notes = [...syllable];
  for (;;) {
    const pairs = notes
      .slice(1)
      .map((b, index) => ({ a: notes[index], b, index }))
      .filter(
        ({ a, b, index }) =>
          areOneNote(a, b, index === 0) || cracksAt(pitches, b.from),
      );
    if (pairs.length === 0) {
      return notes;
    }
    const { a, b, index } = cheapest(
      pairs,
      pair =>
        Math.abs(pair.a.pitch - pair.b.pitch) *
        Math.min(lengthOf(pair.a), lengthOf(pair.b)),
    );
    const longer = lengthOf(a) > lengthOf(b) ? a : b;
    notes.splice(index, 2, {
      from: a.from,
      to: b.to,
      pitch:
        Math.abs(a.pitch - b.pitch) < SMALLEST_STEP
          ? median(pitches.slice(a.from, b.to))
          : longer.pitch,
    });
  }
}

function mendSlips(notes: Plateau[]): Plateau[] {
  const middle = median(notes.map(({ pitch }) => pitch));
  return notes.map((note, index) => {
    const away = note.pitch - middle;
    const alone = [notes[index - 1], notes[index + 1]].every(
      other =>
        !other ||
        Math.sign(away) * (note.pitch - other.pitch) >= SLIP.fromNeighbours,
    );
    return alone &&
      (Math.abs(away) >= SLIP.fromMiddle || lengthOf(note) <= LONGEST_SLIP)
      ? { ...note, pitch: note.pitch - 12 * Math.round(away / 12) }
      : note;
  });
}

export function meantNotes(
  syllables: Plateau[][],
  pitches: number[],
): Plateau[] {
  return mendSlips(
    syllables
      .flatMap(syllable => joinWithin(syllable, pitches))
      .filter(note => lengthOf(note) >= SHORTEST_NOTE),
  );
}
