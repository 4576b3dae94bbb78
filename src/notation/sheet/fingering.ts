/**
 * Puts a melody on the guitar's neck. The hand covers four frets, one finger to each, and dynamic
 * programming chooses where it lies for each note: near the nut, moving seldom, and when there is time.
 */
import { cheapest, traceBack } from '../../arithmetic';
import { TUNING } from '../../music/arranger/guitarShapes';
import { OCTAVE } from '../../music/arranger/pitches';
import type { Work } from '../../music/work';
import type { Bar } from './sheet';

/** The fret under the first finger. */
const POSITIONS = Array.from({ length: 15 }, (_, at) => at + 1);
const FINGERS = 4;
const HIGHEST = TUNING[TUNING.length - 1] + POSITIONS.length + FINGERS;

const COSTS = {
  perPosition: 0.03,
  stretch: 1.2,
  /** Against each position that the hand is away from the nut. */
  openString: 0.25,
  /** A melody is dull on the thick strings. */
  perString: 0.03,
  shift: 2,
  perFretShifted: 0.4,
  /** The share of a shift's cost that is left when a rest gives time for it. */
  afterRest: 0.3,
};

/** The first string is the highest. */
export type Fret = { string: number; fret: number };

type Struck = { beat: number; pitchMidi: number; afterRest: boolean };

function reach(pitchMidi: number, position: number): Fret & { cost: number } {
  const ways = TUNING.map((open, at) => {
    const [string, fret] = [TUNING.length - at, pitchMidi - open];
    const beyond = Math.max(0, position - fret, fret - position - FINGERS + 1);
    const stopped = fret < 0 || beyond > 1 ? Infinity : beyond * COSTS.stretch;
    const effort = fret === 0 ? (position - 1) * COSTS.openString : stopped;
    const cost =
      effort + position * COSTS.perPosition + string * COSTS.perString;
    return { string, fret, cost };
  });
  return cheapest(ways, ({ cost }) => cost);
}

/** A note beyond the guitar's range is played in the nearest octave. */
function playable(pitchMidi: number): number {
  const off = Number(pitchMidi < TUNING[0]) - Number(pitchMidi > HIGHEST);
  return off ? playable(pitchMidi + off * OCTAVE) : pitchMidi;
}

function* fingerPassage(notes: Struck[]): Work<Fret[]> {
  const reaches = new Map(
    [...new Set(notes.map(({ pitchMidi }) => pitchMidi))].map(pitch => [
      pitch,
      POSITIONS.map(position => reach(playable(pitch), position)),
    ]),
  );
  const cameFrom: number[][] = [];
  let totals = POSITIONS.map(() => 0);
  for (const { pitchMidi, afterRest } of notes) {
    const haste = afterRest ? COSTS.afterRest : 1;
    const sources = POSITIONS.map((_, at) => at);
    totals = reaches.get(pitchMidi)!.map(({ cost }, to) => {
      let best = totals[to];
      for (let from = 0; cost < Infinity && from < totals.length; from++) {
        const shift = COSTS.shift + COSTS.perFretShifted * Math.abs(to - from);
        if (totals[from] + haste * shift < best) {
          best = totals[from] + haste * shift;
          sources[to] = from;
        }
      }
      return best + cost;
    });
    cameFrom.push(sources);
    yield;
  }
  const positions = traceBack(totals, cameFrom).slice(1);
  return notes.map(
    ({ pitchMidi }, at) => reaches.get(pitchMidi)![positions[at]],
  );
}

/** By each note's beat. Sections are fingered apart, so a chorus is played the same way each time. */
export function* finger(bars: Bar[]): Work<Map<number, Fret>> {
  const passages: Struck[][] = [];
  let afterRest = true;
  for (const { opens, entries } of bars) {
    if (opens) {
      passages.push([]);
    }
    for (const { beat, note } of entries) {
      if (note && !note.tiedFrom) {
        passages.at(-1)!.push({ beat, pitchMidi: note.pitchMidi, afterRest });
      }
      afterRest = !note;
    }
  }

  const frets = new Map<number, Fret>();
  for (const notes of passages) {
    (yield* fingerPassage(notes)).forEach((fret, at) =>
      frets.set(notes[at].beat, fret),
    );
  }
  bars
    .flatMap(({ entries }) => entries)
    .forEach(({ beat, note }, at, entries) => {
      if (note?.tiedFrom) {
        frets.set(beat, frets.get(entries[at - 1].beat)!);
      }
    });
  return frets;
}
