/** Last touches to a section's lines, made on their notes. */
import type { Line, SungNote } from '../score/score';
import { beatsNear, feltBeat, toSeconds, type Metre } from './metre';

const SUSPENSION_SEC = 0.3;
const SHORTEST_RESOLUTION_SEC = 0.6;
const WIDEST_FALL_SEMITONES = 3;

/** A melisma: where a phrase steps down to its last note, that syllable starts on the note before and falls. */
export function suspendEnding(
  metre: Metre,
  notes: readonly SungNote[],
): SungNote[] {
  const [before, last] = notes.slice(-2);
  if (!last) {
    return [...notes];
  }
  const fall = before.pitchMidi - last.pitchMidi;
  const beat = feltBeat(last) + beatsNear(metre, SUSPENSION_SEC);
  const beats = last.beat + last.beats - beat;
  if (
    fall <= 0 ||
    fall > WIDEST_FALL_SEMITONES ||
    toSeconds(metre, beats) < SHORTEST_RESOLUTION_SEC
  ) {
    return [...notes];
  }
  return [
    ...notes.slice(0, -1),
    { ...last, beats: beat - last.beat, pitchMidi: before.pitchMidi },
    { ...last, beat, beats },
  ];
}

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
