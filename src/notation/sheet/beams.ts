/** Decides which notes share a beam: those within a beat, or four eighths that fill half a 4/4 bar. */
import type { Bar, Entry } from './sheet';

const EIGHTH = 1 / 2;

export function markBeams({ entries }: Bar, beatsPerBar: number): void {
  const halfOf = ({ beat }: Entry): number => Math.floor(beat / 2);
  const inFourEighths = (entry: Entry): boolean =>
    beatsPerBar % 2 === 0 &&
    entries.every(
      other =>
        halfOf(other) !== halfOf(entry) ||
        (other.beats === EIGHTH && other.note?.manner === entry.note?.manner),
    );

  entries.slice(1).forEach((entry, at) => {
    const before = entries[at];
    if (
      entry.note &&
      before.note?.manner === entry.note.manner &&
      Math.max(entry.plain, before.plain) <= EIGHTH &&
      entry.beat % (inFourEighths(entry) ? 2 : 1) !== 0
    ) {
      before.note.beam ??= before.beat;
      entry.note.beam = before.note.beam;
    }
  });
}
