/** Sets a run of phrases to music: rhythm first, then chords, then pitches. The result can be sung again to other words. */
import type { Random } from '../random';
import type { Key } from '../score/key';
import type { Chord, Note } from '../score/score';
import type { Work } from '../work';
import type { Brief } from './brief';
import { chooseFeel } from './feel';
import { closeAt, leadTo, loopChords, spellAll, type Changes } from './harmony';
import type { Aim } from './judge';
import { followMotif, motifOf, searchTune, type Frame } from './melody';
import { feltBeat, type Grid } from './metre';
import type { Motif } from './motif';
import type { Role } from './parts';
import { optionsOver, type Option, type Palette } from './pitches';
import type { Feel } from './rhythmCosts';
import { chooseScheme } from './scheme';
import { timePhrases, type PhraseToTime, type Stroke } from './timing';

/** What all of a song's sections share. */
export type Song = Brief &
  Palette & {
    key: Key;
    changes: Changes;
    seed: number;
    /** The style's amount, as the mood changes it. */
    melisma: number;
  };

export type Strain = {
  role: Role;
  phrases: PhraseToTime[];
  beats: number;
  grid: Grid;
  /** It ends on the tonic. */
  closes: boolean;
  spoken?: boolean;
};

export type ThemeNote = Note & Stroke & { degree: number };

/** Beats count from the section's start. */
export type Theme = {
  phrases: ThemeNote[][];
  motifs: Motif[];
  chords: Chord[];
  beats: number;
  feel: Feel;
};

/** What the band quotes of the theme that a song is known by. */
export type Hook = Pick<Theme, 'phrases' | 'chords' | 'beats'>;

const AIMS: Record<Role | 'lullaby', Omit<Aim, 'centre'>> = {
  verse: { span: 9, leaps: 0.1 },
  chorus: { span: 11, leaps: 0.14 },
  bridge: { span: 9, leaps: 0.14 },
  lullaby: { span: 7, leaps: 0.06 },
};
/** How far a tune may stray from its centre, in semitones. Together they span an octave, so a tonic is always within reach. */
const REACH: Record<Role | 'lullaby', { below: number; above: number }> = {
  verse: { below: 7, above: 6 },
  chorus: { below: 8, above: 8 },
  bridge: { below: 7, above: 6 },
  lullaby: { below: 6, above: 6 },
};

const EFFORT_PER_FEEL = 400;

/** The song with a later one of its style's progressions for a role. */
export function varied(song: Song, role: Role, variation = 0): Song {
  const { style, key, changes } = song;
  if (variation === 0) {
    return song;
  }
  const options = spellAll(key, style.harmony[key.mode][role]);
  const others = options.filter(bars => `${bars}` !== `${changes[role]}`);
  const progression = others[variation % others.length] ?? changes[role];
  return { ...song, changes: { ...changes, [role]: progression } };
}

function* framePhrases(
  song: Song,
  strain: Strain,
  feel: Feel,
): Work<{ frames: Frame[]; chords: Chord[] }> {
  const { metre, changes, tessitura, format } = song;
  const { role, phrases, beats, grid, closes } = strain;
  const timed = yield* timePhrases(metre, grid, feel, phrases, beats);
  let chords = loopChords(metre, changes[role], beats);
  if (closes) {
    const landing = timed
      .at(-1)!
      .filter(({ stressed }) => stressed)
      .at(-1)!;
    chords = closeAt(metre, changes, chords, feltBeat(landing));
  } else if (role === 'bridge') {
    chords = leadTo(metre, changes, chords, beats);
  }
  const { below, above } = REACH[format === 'lullaby' ? format : role];
  const centre = tessitura.centres[role];
  const optionsFor = optionsOver(song, chords, {
    low: Math.max(tessitura.low, centre - below),
    high: Math.min(tessitura.high, Math.max(tessitura.home, centre + above)),
  });
  const frames: Frame[] = [];
  for (const [index, strokes] of timed.entries()) {
    frames.push({
      strokes,
      onsets: strokes.map(({ beat }) => beat - phrases[index].beat),
      options: optionsFor(strokes),
    });
    yield;
  }
  return { frames, chords };
}

function joinUp(
  frames: Frame[],
  tune: Option[][],
): Pick<Theme, 'phrases' | 'motifs'> {
  return {
    phrases: frames.map(({ strokes }, index) =>
      strokes.map((stroke, at) => ({
        ...stroke,
        pitchMidi: tune[index][at].pitch,
        degree: tune[index][at].degree,
      })),
    ),
    motifs: frames.map((frame, index) => motifOf(frame, tune[index])),
  };
}

/** `effort` is about how many notes the search may try. */
export function* inventTheme(
  song: Song,
  strain: Strain,
  effort: number,
  random: Random,
): Work<Theme> {
  const { tessitura, format } = song;
  const { role, beats, closes } = strain;
  const scheme = chooseScheme(
    strain.phrases.map(({ accents }) => accents.length),
    random,
  );
  const phrases = strain.phrases.map((phrase, index) => ({
    ...phrase,
    model: scheme[index].of,
  }));
  const feel = yield* chooseFeel(
    song,
    strain,
    Math.ceil(effort / EFFORT_PER_FEEL),
    random,
  );
  const { frames, chords } = yield* framePhrases(
    song,
    { ...strain, phrases },
    feel,
  );
  const aim = {
    ...AIMS[format === 'lullaby' ? format : role],
    centre: tessitura.centres[role],
  };
  const tune = yield* searchTune(
    frames,
    { scheme, aim, tessitura, peaks: role === 'chorus', closes, effort },
    random,
  );
  return { ...joinUp(frames, tune), chords, beats, feel };
}

/** Sings each phrase to the motif given for it. */
export function* followTheme(
  song: Song,
  strain: Strain,
  motifs: readonly Motif[],
  feel: Feel,
): Work<Theme> {
  const phrases = strain.phrases.map((phrase, index) => ({
    ...phrase,
    model: motifs[index].onsets,
  }));
  const { frames, chords } = yield* framePhrases(
    song,
    { ...strain, phrases },
    feel,
  );
  const tune: Option[][] = [];
  for (const [index, frame] of frames.entries()) {
    tune.push(
      followMotif(
        frame,
        motifs[index],
        strain.closes && index === frames.length - 1,
      ),
    );
    yield;
  }
  return { ...joinUp(frames, tune), chords, beats: strain.beats, feel };
}
