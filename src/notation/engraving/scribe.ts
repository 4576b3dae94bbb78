/** What differs between notation and tablature. Spacing, bar lines, rests and words are the same for both. */
import type { Entry, Value, WrittenNote } from '../sheet/sheet';
import type { Mark } from './marks';

/** `x` is the middle of the notehead, the fret number or the rest. */
export type PlacedEntry = Entry & { x: number };
export type PlacedNote = PlacedEntry & { note: WrittenNote };

/** The room that something needs on each side of its place. */
export type Room = { left: number; right: number };

/** One system's notes, between `left` and `right`, and the notes on either side of it. */
export type Stretch = {
  notes: PlacedNote[];
  left: number;
  right: number;
  before?: WrittenNote;
  after?: WrittenNote;
};

export type Scribe = {
  /** From the top line to the bottom one. */
  height: number;
  /** The space in which a whole rest hangs and a half rest sits. */
  restSpace: { top: number; bottom: number };
  /** The clef and the key signature. */
  opening: { marks: Mark[]; width: number };
  roomFor(value: Value, note: WrittenNote): Room;
  /** The staff's lines, and the notes on them. */
  write(stretch: Stretch): Mark[];
};

/** Neighbours that have the same key. One with no key stands alone. */
export function runsOf<T>(items: T[], keyOf: (item: T) => unknown): T[][] {
  const runs: T[][] = [];
  items.forEach((item, at) => {
    const key = keyOf(item);
    if (at === 0 || key === undefined || key !== keyOf(items[at - 1])) {
      runs.push([]);
    }
    runs[runs.length - 1].push(item);
  });
  return runs;
}
