/** Reads back what `song.json` holds for making versions. The file may have been edited or cut short. */
import { Chord } from 'tonal';
import { z } from 'zod';
import { MAX_SEED } from '../music/random';
import { withVoice } from '../music/score/instrumental';
import { LENGTHS, TEMPO } from '../music/score/limits';
import {
  FORMATS,
  LANGUAGES,
  MOODS,
  QUALITIES,
  SECTION_KINDS,
} from '../music/score/proposal';
import type { Line, Score } from '../music/score/score';
import { hasValidTimeline } from '../music/score/timeline';
import { findVoice } from '../music/singer/voices';
import { findStyle } from '../music/styles/catalogue';
import { Problem } from '../problem';
import type { Makings } from './songJson';

const LARGEST_GAIN_DB = 80;
const MOST_BEATS = (LENGTHS.full.max * TEMPO.max) / 60;

const index = z.int().nonnegative();
const gain = z.number().min(-LARGEST_GAIN_DB).max(LARGEST_GAIN_DB);
const span = {
  beat: z.number().nonnegative().max(MOST_BEATS),
  beats: z.number().positive().max(MOST_BEATS),
};
const note = z.looseObject({ ...span, pitchMidi: z.number().min(0).max(127) });

const syllable = z.looseObject({
  text: z.string(),
  onset: z.string(),
  vowel: z.string().min(1),
  coda: z.string(),
  stressed: z.boolean(),
});
const word = z.looseObject({
  text: z.string(),
  from: index,
  to: index,
  syllables: z.array(syllable).min(1),
  soundsLike: z.string().optional(),
});

/** The notes go forward in time, and through every syllable in turn. */
function isSungThrough({ words, notes }: Line): boolean {
  const written = words.flatMap(({ syllables }, wordIndex) =>
    syllables.map((_, syllableIndex) => `${wordIndex}/${syllableIndex}`),
  );
  const sung = new Set(notes.map(at => `${at.wordIndex}/${at.syllableIndex}`));
  return (
    [...sung].join() === written.join() &&
    notes.every(({ beat }, at) => at === 0 || beat > notes[at - 1].beat)
  );
}

const line = z
  .looseObject({
    text: z.string(),
    words: z.array(word),
    notes: z.array(note.extend({ wordIndex: index, syllableIndex: index })),
  })
  .refine(isSungThrough, 'the notes do not match the words');

const chord = z.looseObject({
  ...span,
  symbol: z.string().refine(symbol => Chord.get(symbol).tonic, 'not a chord'),
});
const section = z.looseObject({
  ...span,
  kind: z.enum(SECTION_KINDS),
  lines: z.array(line),
  tune: z.array(note),
});

const key = z.object({
  tonic: z.string().regex(/^[A-G][#b]?$/),
  mode: z.enum(['major', 'minor']),
});

function hasMelody(song: Score): boolean {
  const { sections } = withVoice(song);
  return (
    sections.length === song.sections.length &&
    sections.some(({ lines }) => lines.some(({ notes }) => notes.length > 0))
  );
}

const score = z.looseObject({
  title: z.string(),
  format: z.enum(FORMATS),
  answer: z.string(),
  styleId: z.string().refine(findStyle, 'no such style'),
  voiceId: z.string().refine(findVoice, 'no such voice'),
  mood: z.enum(MOODS),
  language: z.enum(LANGUAGES),
  tempo: z.int().min(TEMPO.min).max(TEMPO.max),
  durationSec: z.int().min(LENGTHS.full.min).max(LENGTHS.full.max),
  seed: index.max(MAX_SEED),
  key,
  beatsPerBar: z.literal([3, 4]),
  swing: z.number().min(0.5).lt(1),
  sections: z.array(section).min(1),
  chords: z.array(chord).min(1),
  asSung: z.array(section).optional(),
  tune: z
    .looseObject({ tempo: z.number(), key, notes: z.array(note) })
    .optional(),
});

const makings: z.ZodType<Makings> = z.object({
  quality: z.enum(QUALITIES),
  gains: z.object({ vocalsDb: gain, bandDb: gain }),
  about: z.string(),
  score: score
    .refine(hasMelody, 'nothing is sung')
    .refine(hasValidTimeline, 'the sections, chords or notes are out of order'),
});

/** Throws a Problem that names `file` and the first thing wrong with it. */
export function readSongJson(text: string, file: string): Makings {
  try {
    return makings.parse(JSON.parse(text.trim()));
  } catch (error) {
    const issue = error instanceof z.ZodError ? error.issues[0] : undefined;
    const cause = issue
      ? [issue.path.join('.'), issue.message].filter(Boolean).join(': ')
      : (error as Error).message;
    throw new Problem('generation.notSongJson', { file, cause });
  }
}
