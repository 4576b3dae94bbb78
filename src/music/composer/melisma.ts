/** Lets a few stressed syllables move over several notes: at most one inside a phrase, and its last. */
import { cheapest, modulo } from '../../arithmetic';
import type { Random } from '../random';
import type { Chord, SungNote } from '../score/score';
import { chordAt } from './harmony';
import { beatsNear, feltBeat, gridFor, toSeconds } from './metre';
import type { Cue } from './phrases';
import { chordScale, PENTATONIC } from './scale';
import type { Song } from './theme';

/** What a phrase does where its notes allow. */
export type Graces = { passes: boolean; ending?: 'fall' | 'turn' | 'run' };

type Setting = {
  song: Song;
  chords: readonly Chord[];
  /** The section's highest note, which no grace note may equal. */
  peak: number;
};

const GRACE_SEC = { quickest: 0.13, leaning: 0.3 };
const SHORTEST_RESOLUTION_SEC = 0.35;
const SHORTEST_PASSING_SYLLABLE_SEC = 0.35;
const WIDEST_STEP_SEMITONES = 3;
const WIDEST_FILLED_SEMITONES = 5;

/** Runs belong to the most florid styles. */
export function drawGraces(amount: number, random: Random): Graces {
  const florid = random.pick(['run', 'run', 'turn'] as const);
  const ending = random.chance(2 * amount - 0.7) ? florid : 'fall';
  return {
    passes: random.chance(amount),
    ending: random.chance(amount) ? ending : undefined,
  };
}

function quickest({ metre, format }: Song): number {
  return gridFor(
    metre,
    GRACE_SEC[format === 'lullaby' ? 'leaning' : 'quickest'],
  ).step;
}

/** The pitches between two others, in order, that sound well in passing at `beat`. */
function between(
  { song: { tessitura, manner }, chords }: Setting,
  beat: number,
  from: number,
  to: number,
): number[] {
  const { tones, scale } = chordScale(tessitura, chordAt(chords, beat).symbol);
  const colour = manner.pentatonic > 0.5 ? PENTATONIC[tessitura.mode] : scale;
  return Array.from(
    { length: Math.abs(to - from) - 1 },
    (_, index) => from + (index + 1) * Math.sign(to - from),
  ).filter(pitch => {
    const tone = modulo(pitch - tessitura.home, 12);
    return (
      tones.includes(tone) || (scale.includes(tone) && colour.includes(tone))
    );
  });
}

/** The end of a long note steps towards the next. */
function withPassingNote(
  setting: Setting,
  note: SungNote,
  next: SungNote,
): SungNote[] {
  const { metre } = setting.song;
  const step = quickest(setting.song);
  const leaning = Math.max(step, beatsNear(metre, GRACE_SEC.leaning));
  const beats = note.beats >= 2 * leaning ? leaning : step;
  const beat = note.beat + note.beats - beats;
  const pitchMidi = between(setting, beat, note.pitchMidi, next.pitchMidi).at(
    -1,
  );
  if (
    pitchMidi === undefined ||
    beat <= feltBeat(note) ||
    Math.abs(next.pitchMidi - note.pitchMidi) > WIDEST_FILLED_SEMITONES ||
    toSeconds(metre, note.beats) < SHORTEST_PASSING_SYLLABLE_SEC
  ) {
    return [note];
  }
  return [
    { ...note, beats: note.beats - beats },
    { ...note, beat, beats, pitchMidi },
  ];
}

/** The last syllable sings `pitches`, each for `beats`, on its way to its own note, if that leaves it time to rest. */
function approached(
  { song: { metre } }: Setting,
  last: SungNote,
  pitches: readonly number[],
  beats: number,
): SungNote[] | undefined {
  const edges = [
    last.beat,
    ...pitches.map((_, index) => feltBeat(last) + (index + 1) * beats),
    last.beat + last.beats,
  ];
  const notes = [...pitches, last.pitchMidi].map((pitchMidi, index) => ({
    ...last,
    beat: edges[index],
    beats: edges[index + 1] - edges[index],
    pitchMidi,
  }));
  const rests =
    toSeconds(metre, notes.at(-1)!.beats) >= SHORTEST_RESOLUTION_SEC;
  return pitches.length > 0 && rests ? notes : undefined;
}

function withEnding(
  setting: Setting,
  before: SungNote,
  last: SungNote,
  ending: NonNullable<Graces['ending']>,
): SungNote[] {
  const { metre } = setting.song;
  const step = quickest(setting.song);
  const above = between(setting, feltBeat(last), last.pitchMidi, setting.peak);
  const isNear = (pitch: number): boolean =>
    Math.abs(pitch - before.pitchMidi) <= WIDEST_FILLED_SEMITONES;
  const figure =
    ending === 'run' && isNear(above[1])
      ? [above[1], above[0]]
      : ending !== 'fall' && above.length > 0
        ? [last.pitchMidi, above[0]]
        : [];
  const fall = before.pitchMidi - last.pitchMidi;
  const leans =
    fall > 0 &&
    fall <= WIDEST_STEP_SEMITONES &&
    before.pitchMidi < setting.peak;
  return (
    approached(setting, last, figure, step) ??
    approached(
      setting,
      last,
      leans ? [before.pitchMidi] : [],
      Math.max(step, beatsNear(metre, GRACE_SEC.leaning)),
    ) ?? [last]
  );
}

/** `notes` has one for each of `cues`. Names and the insides of words are left plain, so that they are understood. */
export function embellish(
  setting: Setting,
  cues: readonly Cue[],
  notes: readonly SungNote[],
  { passes, ending }: Graces,
): SungNote[] {
  const isFree = (at: number): boolean =>
    cues[at].stressed && cues[at].endsWord && !cues[at].featured;
  const sung = notes.map(note => [note]);
  const last = notes.length - 1;
  if (passes && last > 1) {
    const ways = notes
      .slice(0, -2)
      .map((note, at) =>
        isFree(at) ? withPassingNote(setting, note, notes[at + 1]) : [note],
      );
    const roomiest = cheapest(ways, (way, at) =>
      way.length > 1 ? -notes[at].beats : 0,
    );
    sung[ways.indexOf(roomiest)] = roomiest;
  }
  if (ending && last > 0 && isFree(last)) {
    sung[last] = withEnding(setting, notes[last - 1], notes[last], ending);
  }
  return sung.flat();
}
