/** A melodic variation: each line keeps its rhythm and its opening pitches, and the rest are chosen again. */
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

const FIXED_OPENING_FRACTION = 1 / 3;
/** The first candidate that changes this fraction of a line's notes is used, or else the closest. */
const MIN_CHANGED_FRACTION = 0.25;
const CANDIDATE_COUNT = 3;
const SCALE_DEGREE_OFFSETS = [-2, -1, 1, 2, 2];
/** How far a line may go beyond its own lowest and highest pitch. */
const RANGE_MARGIN_SEMITONES = 3;
/** How closely `fitPitches` follows a candidate's contour. */
const CONTOUR_WEIGHT = 0.7;

function isSameSyllable(first: SungNote, second: SungNote): boolean {
  return (
    first.wordIndex === second.wordIndex &&
    first.syllableIndex === second.syllableIndex
  );
}

function chooseVariedPitches(
  song: Song,
  chords: readonly Chord[],
  { words, notes }: Line,
  endsSection: boolean,
  random: Random,
): number[] {
  const { tessitura } = song;
  const pitches = notes.map(({ pitchMidi }) => pitchMidi);
  const degrees = pitches.map(pitch => nearestDegree(tessitura, pitch));
  const isFixed = (index: number): boolean =>
    index < Math.floor(notes.length * FIXED_OPENING_FRACTION) ||
    (endsSection && index === notes.length - 1);

  const low = Math.min(...pitches);
  const high = Math.max(...pitches);
  const range = {
    low: Math.min(low, Math.max(tessitura.low, low - RANGE_MARGIN_SEMITONES)),
    high: Math.max(
      high,
      Math.min(tessitura.high, high + RANGE_MARGIN_SEMITONES),
    ),
  };
  const rhythm = notes.map(note => ({
    ...note,
    stressed: words[note.wordIndex].syllables[note.syllableIndex].stressed,
  }));
  const getPitchOptions = optionsOver(song, chords, range);
  const options = getPitchOptions(rhythm).map((choices, index) => {
    const original = { degree: degrees[index], pitch: pitches[index] };
    return isFixed(index)
      ? [{ ...choices[0], ...original, inChord: true }]
      : choices;
  });

  const candidates = Array.from({ length: CANDIDATE_COUNT }, () => {
    const offset = random.pick(SCALE_DEGREE_OFFSETS);
    const transposed = degrees.map(degree => degree + offset);
    const contour = withNewEnding(transposed, random).map((degree, index) =>
      isFixed(index) ? degrees[index] : degree,
    );
    return fitPitches(options, contour, CONTOUR_WEIGHT).map(
      ({ pitch }) => pitch,
    );
  });
  return cheapest(candidates, candidate => {
    const changed = candidate.filter(
      (pitch, index) => pitch !== pitches[index],
    );
    return Math.max(0, notes.length * MIN_CHANGED_FRACTION - changed.length);
  });
}

/** Adjacent notes of one syllable are merged if their new pitches are equal. */
function applyPitches(line: Line, pitches: readonly number[]): Line {
  const notes: SungNote[] = [];
  for (const [index, note] of line.notes.entries()) {
    const previous = notes.at(-1);
    if (
      previous?.pitchMidi === pitches[index] &&
      isSameSyllable(previous, note)
    ) {
      previous.beats = endOf(note) - previous.beat;
    } else {
      notes.push({ ...note, pitchMidi: pitches[index] });
    }
  }
  return { ...line, notes };
}

/** The fewest leading `lines` that hold `noteCount` notes. */
function takeLeadingLines(lines: readonly Line[], noteCount: number): Line[] {
  const leadingLines: Line[] = [];
  let remainingCount = noteCount;
  for (const line of lines) {
    if (remainingCount <= 0) {
      break;
    }
    leadingLines.push(line);
    remainingCount -= line.notes.length;
  }
  return leadingLines;
}

/** The lines that keep the song recognisable: the first statement of a hummed tune, or else the chorus's first line. */
function findFixedLines(score: Score): Set<Line> {
  const lines = linesOf(score).filter(hasNotes);
  if (score.tune) {
    return new Set(takeLeadingLines(lines, score.tune.notes.length));
  }
  const chorus = score.sections.find(({ kind }) => kind === 'chorus');
  const hookText = chorus?.lines.find(hasNotes)?.text;
  const hookLines = lines.filter(({ text }) => text === hookText);
  return new Set(hookLines.length < lines.length ? hookLines : []);
}

function findLineChords(score: Score, section: Section, line: Line): Chord[] {
  const startBeat = Math.max(section.beat, line.notes[0].beat);
  // A note on the off-beat anticipates the next beat's chord.
  const endBeat = Math.max(section.beat, line.notes.at(-1)!.beat + 0.5);
  return score.chords.filter(
    chord => endOf(chord) > startBeat && chord.beat <= endBeat,
  );
}

export function* varyMelody(score: Score, seed: number): Work<Score> {
  const song = songOf(score, seed);
  const fixedLines = findFixedLines(score);
  /** Gives every repeat of a melody the same variation. */
  const pitchCache = new Map<string, number[]>();
  const sections: Section[] = [];
  for (const section of score.sections) {
    const lastLine = section.lines.filter(hasNotes).at(-1);
    const lines: Line[] = [];
    for (const line of section.lines) {
      if (fixedLines.has(line) || line.spoken || !hasNotes(line)) {
        lines.push(line);
        continue;
      }
      const endsSection = line === lastLine;
      const startBeat = line.notes[0].beat;
      const chords = findLineChords(score, section, line);
      const cacheKey = JSON.stringify([
        endsSection,
        line.notes.map(({ beat, pitchMidi }) => [beat - startBeat, pitchMidi]),
        chords.map(({ symbol }) => symbol),
      ]);
      // Each line restarts the same random stream, so parallel phrases stay parallel.
      const random = createRandom(seed, 'variation', section.kind);
      const pitches =
        pitchCache.get(cacheKey) ??
        chooseVariedPitches(song, chords, line, endsSection, random);
      pitchCache.set(cacheKey, pitches);
      lines.push(applyPitches(line, pitches));
      yield;
    }
    sections.push({ ...section, lines });
  }
  return { ...score, sections };
}
