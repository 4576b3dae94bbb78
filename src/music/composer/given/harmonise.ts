/** Chooses chords under a given melody by dynamic programming, from the style's own chords and changes. */
import { modulo, sum, traceBack } from '../../../arithmetic';
import type { Mode } from '../../score/key';
import type { Chord, Note } from '../../score/score';
import type { Work } from '../../work';
import { chordAt, loopChords, spell } from '../harmony';
import { beatsBetweenAccents, toSeconds } from '../metre';
import type { Role } from '../parts';
import { chordScale } from '../scale';
import type { Song } from '../theme';

export type Vocabulary = {
  symbols: string[];
  /** In semitones above the tonic. */
  roots: number[];
  /** For each chord, what a note on each semitone above the tonic costs. */
  dissonances: number[][];
  /** For each chord, the cost of coming from each other one. */
  approaches: number[][];
};

/** For a melody that none of the style's chords can carry. */
const PLAIN_CHORDS: Record<Mode, string[]> = {
  major: ['I', 'IIm', 'IV', 'V', 'VIm'],
  minor: ['Im', 'IVm', 'V', 'bVI', 'bVII'],
};
/** Roots, in semitones above the tonic. */
const PRIMARY_ROOTS: Record<Mode, number[]> = {
  major: [0, 5, 7],
  minor: [0, 5, 7, 8, 10],
};
const RESTING_ROOTS: Record<Mode, number[]> = {
  major: [0, 7],
  minor: [0, 3, 7, 10],
};
const FIFTHS = [5, 7];
const SHORTEST_CHORD_SEC = 0.7;
const TRIAD = 3;
/** A note that a chord is struck with, or that ends a phrase, counts this many times its length. */
const STRUCK_WEIGHT = 1.8;

const COSTS = {
  /** For a melody that lies so for a whole slot. */
  extension: 0.75,
  outsideChord: 1.6,
  semitoneAbove: 2.6,
  foreignChord: 0.6,
  /** For each slot. */
  foreignChange: 0.45,
  changeByFifth: 0.1,
  changeInBar: 0.45,
  heldOverBar: 0.25,
  heldOverTwoBars: 0.8,
  secondaryChord: 0.12,
  restlessEnding: 0.5,
  offProgression: 0.15,
  offHome: 0.7,
  offDominant: 1,
};

export function vocabularyOf({ style, key, tessitura }: Song): Vocabulary {
  const { verse, chorus, bridge, cadence } = style.harmony[key.mode];
  const progressions = [...verse, ...chorus, ...bridge, cadence].map(bars =>
    bars.flatMap(bar => bar.split(' ')),
  );
  const own = new Set(progressions.flat());
  const changes = new Set(
    progressions.flatMap(chords =>
      chords.map((chord, index) => `${chords.at(index - 1)} ${chord}`),
    ),
  );
  const numerals = [...new Set([...own, ...PLAIN_CHORDS[key.mode]])];
  const symbols = numerals.map(numeral => spell(key, numeral));
  const scales = symbols.map(symbol => chordScale(tessitura, symbol));
  const roots = scales.map(({ tones }) => tones[0]);
  return {
    symbols,
    roots,
    dissonances: scales.map(({ tones, scale }, index) => {
      const foreign = own.has(numerals[index]) ? 0 : COSTS.foreignChord;
      return Array.from({ length: 12 }, (_, tone) => {
        if (tones.includes(tone)) {
          return foreign + (tones.indexOf(tone) < TRIAD ? 0 : COSTS.extension);
        }
        const clashes =
          tones.includes(modulo(tone - 1, 12)) || !scale.includes(tone);
        return foreign + COSTS[clashes ? 'semitoneAbove' : 'outsideChord'];
      });
    }),
    approaches: roots.map((root, to) =>
      roots.map((before, from) => {
        const byFifth = FIFTHS.includes(modulo(root - before, 12));
        return changes.has(`${numerals[from]} ${numerals[to]}`)
          ? 0
          : COSTS[byFifth ? 'changeByFifth' : 'foreignChange'];
      }),
    ),
  };
}

export type Melody = {
  role: Role;
  notes: readonly Note[];
  beats: number;
  /** It is the song's first, and should make the key plain. */
  opens: boolean;
  /** Its last note is the tonic, and takes that chord. */
  closes: boolean;
};

export function* harmoniseMelody(
  { metre, changes, tessitura }: Song,
  { symbols, roots, dissonances, approaches }: Vocabulary,
  { role, notes, beats, opens, closes }: Melody,
): Work<Chord[]> {
  const half = beatsBetweenAccents(metre);
  const slot =
    toSeconds(metre, half) < SHORTEST_CHORD_SEC ? metre.beatsPerBar : half;
  const usual = loopChords(metre, changes[role], beats);
  const slotOf = (note: Note): number =>
    Math.floor((note.beat + Math.min(note.beats / 2, 1)) / slot) * slot;
  const landing = closes ? slotOf(notes.at(-1)!) : Infinity;
  const isEnding = (at: number): boolean =>
    notes[at].beat + notes[at].beats !== notes[at + 1]?.beat;
  const endings = notes.filter((_, at) => isEnding(at)).map(slotOf);
  const { mode } = tessitura;

  const costsAt = (start: number): number[] => {
    const heard = notes.flatMap(({ beat, beats: length, pitchMidi }, at) => {
      const share =
        (Math.min(start + slot, beat + length) - Math.max(start, beat)) / slot;
      const weight =
        share * (beat <= start || isEnding(at) ? STRUCK_WEIGHT : 1);
      const tone = modulo(pitchMidi - tessitura.home, 12);
      return share > 0 ? [{ tone, weight }] : [];
    });
    const [wanted, otherwise] =
      start >= landing
        ? [changes.tonic, Infinity]
        : start + slot === landing
          ? [changes.dominant, COSTS.offDominant]
          : opens && start === 0
            ? [changes.tonic, COSTS.offHome]
            : [chordAt(usual, start).symbol, COSTS.offProgression];
    return symbols.map(
      (symbol, at) =>
        sum(heard.map(({ tone, weight }) => weight * dissonances[at][tone])) +
        (PRIMARY_ROOTS[mode].includes(roots[at]) ? 0 : COSTS.secondaryChord) +
        (endings.includes(start) && !RESTING_ROOTS[mode].includes(roots[at])
          ? COSTS.restlessEnding
          : 0) +
        (symbol === wanted ? 0 : otherwise),
    );
  };

  let totals = costsAt(0);
  const cameFrom: number[][] = [];
  for (let start = slot; start < beats; start += slot) {
    const onBar = start % metre.beatsPerBar === 0;
    const onTwoBars = start % (2 * metre.beatsPerBar) === 0;
    const [hold, change] = onBar
      ? [COSTS[onTwoBars ? 'heldOverTwoBars' : 'heldOverBar'], 0]
      : [0, COSTS.changeInBar];
    const before = totals;
    const ways = approaches.map((costs, to) =>
      before.map(
        (total, from) => total + (from === to ? hold : change + costs[from]),
      ),
    );
    const sources = ways.map(each => each.indexOf(Math.min(...each)));
    totals = costsAt(start).map((cost, to) => cost + ways[to][sources[to]]);
    cameFrom.push(sources);
    yield;
  }

  const chords: Chord[] = [];
  traceBack(totals, cameFrom).forEach((choice, index) => {
    const [beat, symbol] = [index * slot, symbols[choice]];
    if (beat % metre.beatsPerBar && chords.at(-1)!.symbol === symbol) {
      chords.at(-1)!.beats += slot;
    } else {
      chords.push({ beat, beats: slot, symbol });
    }
  });
  return chords;
}
