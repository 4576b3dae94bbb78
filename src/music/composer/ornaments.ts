/** Last touches to the lengths of notes that must be heard: a name, and the song's last word. */
import { roundUp } from '../../arithmetic';
import type { Chord, Line, Section } from '../score/score';
import type { Brief } from './brief';
import { toBeats, toSeconds } from './metre';
import { holdsName } from './parts';

/** A final note shorter than `min` is extended towards `target`. */
const FINAL_NOTE_SEC = { min: 0.8, target: 1.4 };
/** An extended note ends this long before the closing chord does, so that the fade-out spares its consonants. */
const END_MARGIN_SEC = 0.4;
const RESOLUTION_BEATS = 0.25;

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

/** Extends a short final sung note while the tonic chord lasts, and removes the instrumental notes that it then overlaps. */
export function sustainFinalNote(
  brief: Brief,
  sections: readonly Section[],
  chords: readonly Chord[],
): Section[] {
  const { metre } = brief;
  const finalSection = sections.filter(({ lines }) => lines.length > 0).at(-1)!;
  const sectionNotes = finalSection.lines.flatMap(({ notes }) => notes);
  const finalNote = sectionNotes.at(-1)!;
  if (toSeconds(metre, finalNote.beats) >= FINAL_NOTE_SEC.min) {
    return [...sections];
  }
  const originalEndBeat = finalNote.beat + finalNote.beats;
  const closingChord = chords.at(-1)!;
  const nextNonTonicChord = chords.find(
    ({ beat, symbol }) =>
      beat >= originalEndBeat && symbol !== closingChord.symbol,
  );
  const marginBeats = roundUp(toBeats(metre, END_MARGIN_SEC), RESOLUTION_BEATS);
  // A name keeps the longest note of its section.
  const maxBeats = holdsName(brief, finalSection.kind)
    ? Math.max(...sectionNotes.map(({ beats }) => beats)) - RESOLUTION_BEATS
    : Infinity;
  const endBeat = Math.max(
    originalEndBeat,
    Math.min(
      Math.ceil(finalNote.beat + toBeats(metre, FINAL_NOTE_SEC.target)),
      nextNonTonicChord?.beat ??
        closingChord.beat + closingChord.beats - marginBeats,
      finalNote.beat + maxBeats,
    ),
  );
  return sections.map(section => ({
    ...section,
    lines: section.lines.map(line => ({
      ...line,
      notes: line.notes.map(note =>
        note === finalNote ? { ...note, beats: endBeat - note.beat } : note,
      ),
    })),
    tune: section.tune.filter(
      ({ beat }) => beat < finalNote.beat || beat >= endBeat,
    ),
  }));
}
