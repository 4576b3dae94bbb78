/** Chooses the song's progressions from its style, and lays them under a section with a cadence where it closes. */
import {
  Chord as Chords,
  Note as Notes,
  Progression as Progressions,
} from 'tonal';
import type { Random } from '../random';
import type { Key } from '../score/key';
import type { Chord } from '../score/score';
import type { Harmony, Progression } from '../styles/style';
import { barSeconds, beatsBetweenAccents, type Metre } from './metre';
import type { Role } from './parts';

/** A song's chords, as symbols in its key. A progression holds the chords of each of its bars. */
export type Changes = Record<Role, string[][]> & {
  subdominant: string;
  dominant: string;
  tonic: string;
};

/** Outside these lengths a progression's bar takes two real bars, or half of one. */
const CHORD_SEC = { min: 1.25, max: 4.2 };
const SUBDOMINANT = /^(IV|II(?!I)|bVI(?!I))/;

export function spell({ tonic }: Key, numeral: string): string {
  const [symbol] = Progressions.fromRomanNumerals(tonic, [numeral]);
  return symbol.replace(/^[A-G](##+|bb+)/, root => Notes.simplify(root));
}

export function spellAll(
  key: Key,
  progressions: readonly Progression[],
): string[][][] {
  return progressions.map(bars =>
    bars.map(bar => bar.split(' ').map(numeral => spell(key, numeral))),
  );
}

const rootOf = (symbol: string): string | null => Chords.get(symbol).tonic;

/** Each section opens on another chord than the one before it, where the style has a choice. */
export function chooseChanges(
  harmony: Harmony,
  key: Key,
  random: Random,
): Changes {
  const choose = (
    options: readonly Progression[],
    before?: string[][],
  ): string[][] => {
    const spelled = spellAll(key, options);
    const fresh = spelled.filter(
      bars => !before || rootOf(bars[0][0]) !== rootOf(before[0][0]),
    );
    return random.pick(fresh.length ? fresh : spelled);
  };
  const verse = choose(harmony.verse);
  const chorus = choose(harmony.chorus, verse);
  const [dominant, tonic] = harmony.cadence;
  const subdominant = [...harmony.chorus, ...harmony.verse]
    .flat()
    .flatMap(bar => bar.split(' '))
    .find(numeral => SUBDOMINANT.test(numeral) && numeral !== dominant);
  return {
    verse,
    chorus,
    bridge: choose(harmony.bridge, chorus),
    subdominant: spell(key, subdominant ?? tonic),
    dominant: spell(key, dominant),
    tonic: spell(key, tonic),
  };
}

function beatsPerChord(metre: Metre): number {
  const seconds = barSeconds(metre);
  const halves = seconds > CHORD_SEC.max && metre.beatsPerBar % 2 === 0;
  return metre.beatsPerBar * (seconds < CHORD_SEC.min ? 2 : halves ? 0.5 : 1);
}

/** Whatever sounds before `end`, cut off there. */
export function cutAt<T extends { beat: number; beats: number }>(
  items: readonly T[],
  end: number,
): T[] {
  return items
    .filter(({ beat }) => beat < end)
    .map(item => ({ ...item, beats: Math.min(item.beats, end - item.beat) }));
}

/** The progression, round and round for `beats`. */
export function loopChords(
  metre: Metre,
  progression: string[][],
  beats: number,
): Chord[] {
  const span = beatsPerChord(metre);
  const bars = Array.from({ length: Math.ceil(beats / span) }, (_, index) => {
    const symbols = progression[index % progression.length];
    const edge = (at: number): number =>
      Math.ceil((at * span) / symbols.length);
    return symbols.map((symbol, at) => ({
      beat: index * span + edge(at),
      beats: edge(at + 1) - edge(at),
      symbol,
    }));
  });
  return cutAt(
    bars.flat().filter(chord => chord.beats > 0),
    beats,
  );
}

/** The chords up to `beat`, ending on the dominant, with something else before that. */
export function leadTo(
  metre: Metre,
  changes: Changes,
  chords: readonly Chord[],
  beat: number,
): Chord[] {
  const span = Math.min(metre.beatsPerBar, beatsPerChord(metre));
  const start = Math.max(0, beat - (beat % span || span));
  const before = cutAt(chords, start);
  const last = before.at(-1);
  if (last && rootOf(last.symbol) === rootOf(changes.dominant)) {
    last.symbol = changes.subdominant;
  }
  return beat > 0
    ? [
        ...before,
        { beat: start, beats: beat - start, symbol: changes.dominant },
      ]
    : [];
}

/** Rewrites the chords' end so that the tonic arrives with the tune's last stress, at `landing`. */
export function closeAt(
  metre: Metre,
  changes: Changes,
  chords: readonly Chord[],
  landing: number,
): Chord[] {
  const last = chords.at(-1)!;
  const unit = beatsBetweenAccents(metre);
  const beat = Math.max(0, Math.floor(landing / unit) * unit);
  return [
    ...leadTo(metre, changes, chords, beat),
    { beat, beats: last.beat + last.beats - beat, symbol: changes.tonic },
  ];
}

/** A pickup before the first chord is heard against that chord. */
export function chordAt(chords: readonly Chord[], beat: number): Chord {
  return (
    chords.find(chord => beat < chord.beat + chord.beats) ?? chords.at(-1)!
  );
}
