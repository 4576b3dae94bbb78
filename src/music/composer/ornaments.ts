/** Last touches to the lengths of notes that must be heard: a name, and the song's last word. */
import type { Chord, Line, Section } from '../score/score';
import { toBeats, toSeconds, type Metre } from './metre';

const LAST_NOTE_SEC = { clipped: 0.8, held: 1.4 };

/** Shortens whatever would outlast a name. `featured` holds the index of its word in each line. */
export function giveNameLongestNote(
  lines: readonly Line[],
  featured: readonly number[],
  step: number,
): Line[] {
  const named = lines.flatMap(({ notes }, index) =>
    notes.filter(({ wordIndex }) => wordIndex === featured[index]),
  );
  const longest = Math.max(0, ...named.map(({ beats }) => beats));
  const limit = longest > step ? Math.max(step, longest - step) : Infinity;
  return lines.map(line => ({
    ...line,
    notes: line.notes.map(note =>
      named.includes(note)
        ? note
        : { ...note, beats: Math.min(note.beats, limit) },
    ),
  }));
}

/** Holds the song's last word for as long as the tonic lasts, if it would be clipped. The band's tune waits for it. */
export function holdLastNote(
  metre: Metre,
  sections: readonly Section[],
  chords: readonly Chord[],
): Section[] {
  const last = sections
    .flatMap(({ lines }) => lines.flatMap(({ notes }) => notes))
    .at(-1)!;
  if (toSeconds(metre, last.beats) >= LAST_NOTE_SEC.clipped) {
    return [...sections];
  }
  const closing = chords.at(-1)!;
  const away = chords.find(
    ({ beat, symbol }) =>
      beat >= last.beat + last.beats && symbol !== closing.symbol,
  );
  const end = Math.min(
    Math.ceil(last.beat + toBeats(metre, LAST_NOTE_SEC.held)),
    Math.max(
      last.beat + last.beats,
      away?.beat ?? closing.beat + Math.floor(closing.beats / 2),
    ),
  );
  return sections.map(section => ({
    ...section,
    lines: section.lines.map(line => ({
      ...line,
      notes: line.notes.map(note =>
        note === last ? { ...note, beats: end - note.beat } : note,
      ),
    })),
    tune: section.tune.filter(({ beat }) => beat < last.beat || beat >= end),
  }));
}
