/** Reads the styles' step notation and lays it over a phrase. */
import { createRandom, deriveSeed } from '../random';
import type { ByEnergy, Energy, Steps } from '../styles/band';
import type { Chart } from './chart';
import type { Phrase } from './plan';

/** Against a plain stroke. */
const FORCES: Record<string, number> = {
  X: 1.12,
  o: 0.76,
  '?': 0.68,
  u: 0.8,
  m: 0.85,
  B: 1.08,
  a: 0.92,
  c: 0.92,
};
/** In the band's beats. */
const BREAK_BEATS = 2;
/** Triplets add up to a hair over their beat. */
export const ROUNDING_BEATS = 1e-6;

export type Step = {
  beat: number;
  beats: number;
  symbol: string;
  force: number;
};
export type Cycle = { beats: number; steps: Step[] };

export function stepOf(symbol: string, beat: number, beats: number): Step {
  return { beat, beats, symbol, force: FORCES[symbol] ?? 1 };
}

/** Holds at the very start lengthen the last step, round the repeat. */
export function readSteps(written: Steps): Cycle {
  const beats = written.split(/[\s|]+/);
  const steps: Step[] = [];
  const carried = stepOf('-', 0, 0);
  let sounding: Step | undefined = carried;
  for (const [beat, symbols] of beats.entries()) {
    for (const [place, symbol] of [...symbols].entries()) {
      if (symbol === '.') {
        sounding = undefined;
      } else if (symbol !== '-') {
        sounding = stepOf(symbol, beat + place / symbols.length, 0);
        steps.push(sounding);
      }
      if (sounding) {
        sounding.beats += 1 / symbols.length;
      }
    }
  }
  if (sounding) {
    sounding.beats += carried.beats;
  }
  return { beats: beats.length, steps };
}

/** Every player takes the same turn among alternatives, so lists of one length stay in step. */
export function patternFor<Pattern>(
  chart: Chart,
  plays: ByEnergy<Pattern>,
  { energy, take }: Phrase,
): Pattern | undefined {
  for (let level: number = energy; level >= 0; level--) {
    const entry = plays[level as Energy];
    if (Array.isArray(entry)) {
      return entry[
        (deriveSeed(chart.score.seed, 'take') + take) % entry.length
      ];
    }
    if (entry !== undefined) {
      return entry;
    }
  }
  return undefined;
}

/** Where the band stops playing a phrase. */
export function stopOf(
  { stretch }: Chart,
  { beat, end, exit }: Phrase,
): number {
  return exit === 'break'
    ? Math.max(end - BREAK_BEATS * stretch, (beat + end) / 2)
    : end;
}

/** The steps that start between two beats of the Score. The last may be held beyond. */
export function layOut(
  chart: Chart,
  written: Steps,
  from: number,
  to: number,
): Step[] {
  const { stretch, beatsOnly, density, score } = chart;
  const cycle = readSteps(written);
  const random = createRandom(score.seed, 'steps', written, from);
  const laid: Step[] = [];
  for (let start = from; start < to; start += cycle.beats * stretch) {
    for (const { symbol, beat, beats } of cycle.steps) {
      const at = start + beat * stretch;
      if (
        at < to &&
        (!beatsOnly || Number.isInteger(beat)) &&
        (symbol !== '?' || random.chance(density))
      ) {
        laid.push(stepOf(symbol, at, beats * stretch));
      }
    }
  }
  return laid;
}
