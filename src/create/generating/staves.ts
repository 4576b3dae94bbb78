/** Sets a song's melody on a few staves, in a box one unit wide and high. */
import type { Note, Score } from '../../music/score/score';

const NOTES_PER_STAVE = 30;
/** A note takes room for its length up to this, so that a held one doesn't crowd the rest. */
const WIDEST_NOTE_BEATS = 2;
const PHRASE_GAP_BEATS = 1.5;

/** From 0 to 1 across and down the stave. */
export type Dot = { x: number; y: number };
/** A stave is its phrases, and a phrase is the dots that one stroke joins. */
export type Stave = Dot[][];

function spread(phrases: Note[][], low: number, high: number): Stave {
  let beats = 0;
  const placed = phrases.map(notes => {
    beats += PHRASE_GAP_BEATS;
    return notes.map(note => {
      const x = beats;
      beats += Math.min(note.beats, WIDEST_NOTE_BEATS);
      return {
        x,
        y: high === low ? 0.5 : (high - note.pitchMidi) / (high - low),
      };
    });
  });
  return placed.map(dots => dots.map(({ x, y }) => ({ x: x / beats, y })));
}

/** A long song shows the phrases that it opens with, each only the first time that it is heard. */
export function setMelody(score: Score, count: number): Stave[] {
  const heard = new Map<string, Note[]>();
  for (const { notes } of score.sections.flatMap(section => section.lines)) {
    heard.set(notes.map(note => note.pitchMidi).join(), notes);
  }
  const phrases = [...heard.values()].filter(notes => notes.length > 0);
  const pitches = phrases.flat().map(note => note.pitchMidi);
  const perStave = Math.max(
    1,
    Math.min(
      phrases.length / count,
      Math.floor((NOTES_PER_STAVE * phrases.length) / pitches.length),
    ),
  );
  return Array.from({ length: count }, (_, index) =>
    phrases.slice(
      Math.round(index * perStave),
      Math.round((index + 1) * perStave),
    ),
  )
    .filter(some => some.length > 0)
    .map(some => spread(some, Math.min(...pitches), Math.max(...pitches)));
}
