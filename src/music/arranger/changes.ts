/** The Score's chords as the pitch classes that players pick from. */
import { Chord as Chords, Interval, Note, Scale } from 'tonal';
import type { Key } from '../score/key';
import type { Chord } from '../score/score';
import { classOf } from './pitches';

export type Tones = {
  symbol: string;
  root: number;
  bass: number;
  /** Or the note suspended in its place. */
  third: number;
  fifth: number;
  /** Every tone, those that most define the chord first: a small voicing drops the last. */
  classes: number[];
};

export type Change = Tones & { beat: number; end: number };

export function tonesOf(symbol: string): Tones {
  const [upper, over] = symbol.split(/\/(?=[A-G])/);
  const { notes, intervals } = Chords.get(upper);
  const root = Note.chroma(notes[0]);
  const degree = (...numbers: number[]): number[] =>
    intervals
      .filter(interval => numbers.includes(Interval.num(interval)))
      .map(interval => classOf(root + Interval.semitones(interval)));
  const [fifth = root] = degree(5);
  const [third = fifth] = degree(2, 3, 4);
  const colours = degree(4, 6, 7, 9, 11, 13);
  // The bass has the root, so a rich chord can spare it; a plain one spares its fifth.
  const frame = colours.length > 0 ? [fifth, root] : [root, fifth];
  return {
    symbol,
    root,
    third,
    fifth,
    bass: over ? Note.chroma(over) : root,
    classes: [...new Set([third, ...colours, ...frame])],
  };
}

/** The last change never ends, so that every beat has one. */
export function readChanges(chords: readonly Chord[]): Change[] {
  const symbols = [...new Set(chords.map(chord => chord.symbol))];
  const tones = symbols.map(tonesOf);
  return chords.map(({ symbol, beat }, index) => ({
    ...tones[symbols.indexOf(symbol)],
    beat,
    end: chords[index + 1]?.beat ?? Infinity,
  }));
}

export function changeAt(changes: readonly Change[], beat: number): Change {
  let [low, high] = [0, changes.length - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (beat < changes[middle].end) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return changes[low];
}

export function scaleOf({ tonic, mode }: Key): number[] {
  return Scale.get([tonic, mode]).notes.map(note => Note.chroma(note));
}
