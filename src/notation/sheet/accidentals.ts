/** Decides which notes show a sharp, flat or natural. */
import type { Bar, WrittenKey } from './sheet';
import { LETTERS, signedAlter } from './spelling';

/**
 * A sign lasts to the bar line. Once a letter has left the key, it is also spelled out in other
 * octaves and in the next bar, so that no reader and no ABC player has to guess.
 */
export function markAccidentals(key: WrittenKey, bar: Bar, before?: Bar): void {
  const unsettled = new Set(
    before?.entries.flatMap(({ note }) =>
      note && note.alter !== signedAlter(key, note.step)
        ? [note.step % LETTERS.length]
        : [],
    ),
  );
  const shown = new Map<number, number>();
  for (const { note } of bar.entries) {
    if (note && !note.tiedFrom) {
      const letter = note.step % LETTERS.length;
      const altered = note.alter !== signedAlter(key, note.step);
      note.accidental =
        (altered || unsettled.has(letter)) &&
        shown.get(letter) !== note.pitchMidi;
      if (note.accidental) {
        // Rap is engraved with no pitch, so a sign on it settles nothing.
        shown.set(letter, note.manner === 'spoken' ? NaN : note.pitchMidi);
        unsettled.add(letter);
      }
    }
  }
}
