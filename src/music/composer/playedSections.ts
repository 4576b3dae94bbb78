/** Sections where an instrument has the tune: the hook in intros, turnarounds and endings, and new melodies in solos. */
import { createRandom } from '../random';
import type { Chord, Line, Note } from '../score/score';
import type { Work } from '../work';
import { cutAt, leadTo, loopChords } from './harmony';
import { followMotif } from './melody';
import { barsNear, gridFor, strengthAt } from './metre';
import type { PlayedPart, Role } from './parts';
import { optionsOver } from './pitches';
import { nearestDegree } from './scale';
import { inventTheme, type Hook, type Song, type ThemeNote } from './theme';

/** Beats count from the section's start. */
export type Played = { tune: Note[]; chords: Chord[] };

const SOLO_PHRASE_SEC = 4.4;
const SOLO_SHORTEST_NOTE_SEC = 0.14;
const SOLO_EFFORT = 350;
/** Successive solos go over different chords. */
const SOLO_ROLES: Role[] = ['bridge', 'verse', 'chorus'];
/** A solo is phrased like a lyric: "/" is a stress. */
const SOLO_FEET = [
  '/./././',
  '././/./',
  '/../../',
  '/.//././',
  '././../',
  '/././',
  '../././',
];

/** `count` is how many solos came before. */
export function* playSolo(
  song: Song,
  { bars }: PlayedPart,
  count: number,
): Work<Played> {
  const { metre, stanzas, seed } = song;
  const random = createRandom(seed, 'solo', count);
  const grid = gridFor(metre, SOLO_SHORTEST_NOTE_SEC);
  const beats = bars * metre.beatsPerBar;
  const phraseBeats =
    Math.min(bars, barsNear(metre, SOLO_PHRASE_SEC)) * metre.beatsPerBar;
  // `fitRhythm` needs one grid step per note, and a slow or swung phrase has few.
  const maxNoteCount = 1 + Math.floor((phraseBeats - grid.tail) / grid.step);
  const feet = [random.pick(SOLO_FEET), random.pick(SOLO_FEET)].map(pattern =>
    pattern.slice(-maxNoteCount),
  );
  const phrases = Array.from({ length: beats / phraseBeats }, (_, index) => ({
    beat: index * phraseBeats,
    beats: phraseBeats,
    accents: [...feet[index % 2]].map(mark => ({
      stressed: mark === '/',
      endsWord: true,
      pause: false,
      consonants: 0,
    })),
    restsEarly: false,
  }));
  const hasSungBridge = stanzas.some(({ kind }) => kind === 'bridge');
  const role = SOLO_ROLES[(count + Number(hasSungBridge)) % SOLO_ROLES.length];
  const solo = yield* inventTheme(
    song,
    { role, phrases, beats, grid, closes: false },
    SOLO_EFFORT,
    random,
  );
  const tune = solo.phrases.flat().filter(({ beat }) => beat >= 0);
  return {
    tune: tune.map(({ beat, beats: length, pitchMidi }) => ({
      beat,
      beats: length,
      pitchMidi,
    })),
    chords: solo.chords,
  };
}

/** Lines that have been set, as the band quotes them. */
export function hookOf(
  { metre, tessitura }: Song,
  { lines, chords, beats }: { lines: Line[]; chords: Chord[]; beats: number },
): Hook {
  const phrases = lines.map(({ notes }) =>
    notes.map(note => ({
      ...note,
      stressed: strengthAt(metre, note.beat) >= 0,
      degree: nearestDegree(tessitura, note.pitchMidi),
    })),
  );
  return { phrases, chords, beats };
}

/** The theme's items from its start, round again if need be, for `beats`. */
function quote<T extends { beat: number; beats: number }>(
  items: T[],
  theme: Hook,
  beats: number,
): T[] {
  const rounds = Array.from(
    { length: Math.ceil(beats / theme.beats) },
    (_, round) =>
      cutAt(items, beats).map(item => ({
        ...item,
        beat: item.beat + round * theme.beats,
      })),
  );
  return cutAt(rounds.flat(), beats).filter(({ beat }) => beat >= 0);
}

function fitToChords(
  song: Song,
  strokes: ThemeNote[],
  chords: Chord[],
  closes: boolean,
): Note[] {
  if (strokes.length === 0) {
    return [];
  }
  const onsets = strokes.map(({ beat }) => beat);
  const options = optionsOver(song, chords, song.tessitura)(strokes);
  const fitted = followMotif(
    { strokes, onsets, options },
    { onsets, degrees: strokes.map(({ degree }) => degree) },
    closes,
  );
  return strokes.map(({ beat, beats }, index) => ({
    beat,
    beats,
    pitchMidi: fitted[index].pitch,
  }));
}

/** The start of the hook, turned towards what follows. A single bar only sets the key. */
export function playHook(song: Song, { bars }: PlayedPart, hook: Hook): Played {
  const { metre, changes } = song;
  const beats = bars * metre.beatsPerBar;
  const chords =
    bars > 1
      ? leadTo(metre, changes, quote(hook.chords, hook, beats), beats)
      : loopChords(metre, [[changes.tonic]], beats);
  return {
    tune: fitToChords(
      song,
      quote(hook.phrases.flat(), hook, beats),
      chords,
      false,
    ),
    chords,
  };
}

/** The hook once more, onto the tonic of the closing chord, which follows these chords and lasts `ring` beats. */
export function playEnding(
  song: Song,
  { bars }: PlayedPart,
  hook: Hook,
  ring: number,
): Played {
  const { metre, changes, format } = song;
  const beats = bars * metre.beatsPerBar;
  // A jingle's last cadence is the brand's, so its band stays at home.
  const chords =
    format === 'jingle15'
      ? loopChords(metre, [[changes.tonic]], beats)
      : leadTo(metre, changes, quote(hook.chords, hook, beats), beats);
  const strokes = quote(hook.phrases.flat(), hook, beats);
  const last = strokes.slice(-1).map(stroke => ({
    ...stroke,
    beat: beats,
    beats: Math.min(ring, metre.beatsPerBar),
  }));
  const closing = { beat: beats, beats: ring, symbol: changes.tonic };
  return {
    tune: fitToChords(song, [...strokes, ...last], [...chords, closing], true),
    chords,
  };
}
