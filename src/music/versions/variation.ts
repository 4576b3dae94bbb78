/** The same song with new turns of melody: each line keeps its rhythm and its opening, and goes on another way. */
import { cheapest } from '../../arithmetic';
import { withNewEnding } from '../composer/motif';
import { fitPitches, optionsOver } from '../composer/pitches';
import { nearestDegree } from '../composer/scale';
import type { Song } from '../composer/theme';
import { createRandom, type Random } from '../random';
import type { Chord, Line, Score, Section, SungNote } from '../score/score';
import { endOf } from '../score/time';
import type { Work } from '../work';
import { linesOf } from './lineEdit';
import { hasNotes, songOf } from './songOf';

const KEPT_OPENING = 1 / 3;
/** Of a few tries, the one that changes about this share of the line's notes is sung. */
const CHANGED_SHARE = 0.5;
const TRIES = 3;
/** In degrees of the scale. */
const LIFTS = [-2, -1, 1, 2, 2];
/** How far beyond its own highest and lowest notes a line may go, in semitones. */
const REACH = 3;
const LOYALTY = 0.7;

const isSlur = (before: SungNote | undefined, note: SungNote): boolean =>
  before?.wordIndex === note.wordIndex &&
  before.syllableIndex === note.syllableIndex;

function newPitches(
  song: Song,
  chords: readonly Chord[],
  { words, notes }: Line,
  endsSection: boolean,
  random: Random,
): number[] {
  const { tessitura } = song;
  const pitches = notes.map(({ pitchMidi }) => pitchMidi);
  const degrees = pitches.map(pitch => nearestDegree(tessitura, pitch));
  const [low, high] = [Math.min(...pitches), Math.max(...pitches)];
  const stays = (at: number): boolean =>
    at < Math.floor(notes.length * KEPT_OPENING) ||
    (endsSection && at === notes.length - 1);
  const strokes = notes.map(note => ({
    ...note,
    stressed: words[note.wordIndex].syllables[note.syllableIndex].stressed,
  }));
  const options = optionsOver(song, chords, {
    low: Math.min(low, Math.max(tessitura.low, low - REACH)),
    high: Math.max(high, Math.min(tessitura.high, high + REACH)),
  })(strokes).map((choices, at) =>
    stays(at)
      ? [
          {
            ...choices[0],
            degree: degrees[at],
            pitch: pitches[at],
            inChord: true,
          },
        ]
      : choices,
  );
  const tries = Array.from({ length: TRIES }, () => {
    const lift = random.pick(LIFTS);
    const outline = withNewEnding(
      degrees.map(degree => degree + lift),
      random,
    ).map((degree, at) => (stays(at) ? degrees[at] : degree));
    return fitPitches(options, outline, LOYALTY).map(({ pitch }) => pitch);
  });
  return cheapest(tries, tried =>
    Math.abs(
      tried.filter((pitch, at) => pitch !== pitches[at]).length -
        notes.length * CHANGED_SHARE,
    ),
  );
}

/** A slur onto the pitch that it left becomes one note. */
function repitched(line: Line, pitches: readonly number[]): Line {
  const notes: SungNote[] = [];
  line.notes.forEach((note, at) => {
    const before = notes.at(-1);
    if (before?.pitchMidi === pitches[at] && isSlur(before, note)) {
      before.beats = endOf(note) - before.beat;
    } else {
      notes.push({ ...note, pitchMidi: pitches[at] });
    }
  });
  return { ...line, notes };
}

/** What the song is known by: a hummed tune as it is first sung, or else the line that opens the chorus. */
function linesToKeep(score: Score): Set<Line> {
  const lines = linesOf(score).filter(hasNotes);
  if (score.tune) {
    let left = score.tune.notes.length;
    return new Set(
      lines.filter(({ notes }) => (left -= notes.length) + notes.length > 0),
    );
  }
  const chorus = score.sections.find(({ kind }) => kind === 'chorus');
  const hook = chorus?.lines.find(hasNotes)?.text;
  const hooks = lines.filter(({ text }) => text === hook);
  return new Set(hooks.length < lines.length ? hooks : []);
}

export function* varyMelody(score: Score, seed: number): Work<Score> {
  const song = songOf(score, seed);
  const kept = linesToKeep(score);
  /** A line that returns is varied as it was before. */
  const known = new Map<string, number[]>();
  const sections: Section[] = [];
  for (const section of score.sections) {
    const last = section.lines.filter(hasNotes).at(-1);
    const lines: Line[] = [];
    for (const [place, line] of section.lines.entries()) {
      if (kept.has(line) || line.spoken || !hasNotes(line)) {
        lines.push(line);
        continue;
      }
      const ends = line === last;
      const from = line.notes[0].beat;
      const under = score.chords.filter(
        chord =>
          endOf(chord) > Math.max(from, section.beat) &&
          chord.beat <= Math.max(section.beat, line.notes.at(-1)!.beat + 0.5),
      );
      const key = JSON.stringify([
        ends,
        line.notes.map(({ beat, pitchMidi }) => [beat - from, pitchMidi]),
        under.map(({ symbol }) => symbol),
      ]);
      const random = createRandom(seed, 'variation', section.kind, place);
      const pitches =
        known.get(key) ?? newPitches(song, under, line, ends, random);
      known.set(key, pitches);
      lines.push(repitched(line, pitches));
      yield;
    }
    sections.push({ ...section, lines });
  }
  return { ...score, sections };
}
