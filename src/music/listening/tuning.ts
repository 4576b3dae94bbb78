/**
 * Finds the key that a singer had in mind, and each note's place in it. Untrained singers start
 * between keys and drift, so the tonic is followed from note to note.
 */
import { cheapest, mean, modulo, traceBack } from '../../arithmetic';
import type { Key, Mode } from '../score/key';
import type { Work } from '../work';

export type Tuning = { key: Key; pitches: number[] };

/** In semitones: how far a note strays, and how far the key drifts between notes. */
type Singer = { stray: number; drift: number };

const TRAINED: Singer = { stray: 0.1, drift: 0.05 };
const UNTRAINED: Singer = { stray: 0.24, drift: 0.13 };

/** Roughly how many of a simple tune's thousand notes fall on each semitone above its tonic. */
const SHARES: Record<Mode, number[]> = {
  major: [200, 1, 160, 2, 190, 85, 4, 210, 2, 95, 5, 46],
  minor: [200, 2, 140, 180, 2, 130, 2, 205, 45, 10, 70, 14],
};
const COST_OF_MODE: Record<Mode, number> = { major: 0, minor: 1 };
/** Tunes open and close on the tonic or, less often, on the rest of its chord. */
const OUTER_NOTE_GAINS: Record<Mode, Record<number, number>> = {
  major: { 0: 1.2, 4: 0.6, 7: 0.8 },
  minor: { 0: 1.2, 3: 0.4, 7: 0.8 },
};
const TONICS: Record<Mode, string[]> = {
  major: 'C Db D Eb E F F# G Ab A Bb B'.split(' '),
  minor: 'C C# D Eb E F F# G G# A Bb B'.split(' '),
};

const STEPS_PER_SEMITONE = 10;
const STEPS = 12 * STEPS_PER_SEMITONE;
const WIDEST_DRIFT_STEPS = 4;
/** A wild note costs no more than this, so that it can't drag the key. */
const COST_OF_WILD_NOTE = 7;

/** For each step above the tonic, the semitone that was likeliest meant, and how unlikely that is. */
function readingsOf(
  mode: Mode,
  { stray }: Singer,
): { correction: number; cost: number }[] {
  return Array.from({ length: STEPS }, (_, step) => {
    const sung = step / STEPS_PER_SEMITONE;
    return cheapest(
      [-1, 0, 1].map(offset => {
        const meant = Math.round(sung) + offset;
        return {
          correction: meant - sung,
          cost:
            ((sung - meant) / stray) ** 2 / 2 +
            Math.log((1000 * stray) / SHARES[mode][modulo(meant, 12)]),
        };
      }),
      ({ cost }) => cost,
    );
  });
}

function* followTonic(
  sung: number[],
  mode: Mode,
  singer: Singer,
): Work<Tuning & { cost: number }> {
  const centre = mean(sung);
  const steps = sung.map(pitch =>
    Math.round((pitch - centre) * STEPS_PER_SEMITONE),
  );
  const readings = readingsOf(mode, singer);
  const costOfStep = 1 / (2 * (singer.drift * STEPS_PER_SEMITONE) ** 2);
  const semitonesAbove = (tonic: number, step: number): number =>
    Math.round(
      (step - tonic) / STEPS_PER_SEMITONE +
        readings[modulo(step - tonic, STEPS)].correction,
    );

  let totals = new Array<number>(STEPS).fill(0);
  const cameFrom: number[][] = [];
  for (const [index, step] of steps.entries()) {
    const outer = index === 0 || index === steps.length - 1;
    const sources: number[] = [];
    totals = totals.map((_, tonic, before) => {
      let best = Infinity;
      for (let by = -WIDEST_DRIFT_STEPS; by <= WIDEST_DRIFT_STEPS; by++) {
        const source = (tonic + by + STEPS) % STEPS;
        const total = before[source] + costOfStep * by * by;
        if (total < best) {
          best = total;
          sources[tonic] = source;
        }
      }
      const { cost } = readings[modulo(step - tonic, STEPS)];
      const gain = outer
        ? (OUTER_NOTE_GAINS[mode][modulo(semitonesAbove(tonic, step), 12)] ?? 0)
        : 0;
      return best + Math.min(cost, COST_OF_WILD_NOTE) - gain;
    });
    cameFrom.push(sources);
    yield;
  }

  // The search goes round the octave, and the tonic must not jump where it wraps.
  let tonic = 0;
  const degrees = traceBack(totals, cameFrom.slice(1)).map((next, index) => {
    tonic += modulo(next - tonic + STEPS / 2, STEPS) - STEPS / 2;
    return semitonesAbove(tonic, steps[index]);
  });
  const home = Math.round(centre - mean(degrees));
  return {
    key: { tonic: TONICS[mode][modulo(home, 12)], mode },
    pitches: degrees.map(degree => home + degree),
    cost: Math.min(...totals) + COST_OF_MODE[mode],
  };
}

export function* findTuning(sung: number[]): Work<Tuning> {
  const tunings = [];
  for (const mode of ['major', 'minor'] as const) {
    for (const singer of [TRAINED, UNTRAINED]) {
      tunings.push(yield* followTonic(sung, mode, singer));
    }
  }
  return cheapest(tunings, ({ cost }) => cost);
}
