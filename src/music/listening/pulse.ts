/** Finds a tune's quickest regular pulse, following it as the singer hurries and drags, and counts each note in it. */
import { clamp, sum, traceBack } from '../../arithmetic';
import { TEMPO } from '../score/limits';
import type { Note } from '../score/score';
import type { Work } from '../work';
import { FRAMES_PER_SEC, median, type Frames } from './pitchTrack';

export type Rhythm = { tempo: number; places: Omit<Note, 'pitchMidi'>[] };

const PULSE_STEP = 1.03;
const PULSES_SEC = Array.from(
  { length: 90 },
  (_, step) => 0.11 * PULSE_STEP ** step,
);
/** How far a note's length strays: by a fixed time, and by a share of itself. */
const STRAY = { sec: 0.03, share: 0.06 };
const COST_OF_TEMPO_STEP = 0.7;
const WIDEST_TEMPO_STEPS = 2;
/** Roughly how many of a hundred notes last one pulse, two pulses, and so on. */
const COUNT_SHARES = [46, 30, 7, 10, 1, 2.5, 0.5, 2];
const RARE_COUNT_SHARE = 0.5;
/** A stumble costs no more than this, so that it can't drag the tempo. */
const COST_OF_STUMBLE = 6.5;
/** A pulse too quick to sing is doubled, if no more than this share of the notes then have to be lengthened. */
const LENGTHENED_SHARE = 0.15;
/** A silence is a rest if it is this much longer than the singer's usual gap between notes. */
const SHORTEST_REST_SEC = 0.13;
const LONGEST_REST_SEC = 2;

function countIn(
  pulseSec: number,
  seconds: number,
): { count: number; cost: number } {
  const stray = STRAY.sec + STRAY.share * seconds;
  const costOf = (count: number): number =>
    ((seconds - count * pulseSec) / stray) ** 2 / 2 +
    Math.log(100 / (COUNT_SHARES[count - 1] ?? RARE_COUNT_SHARE));
  const fewer = Math.max(1, Math.floor(seconds / pulseSec));
  const count = costOf(fewer) <= costOf(fewer + 1) ? fewer : fewer + 1;
  return { count, cost: Math.min(costOf(count), COST_OF_STUMBLE) };
}

function* countPulses(lengthsSec: number[]): Work<number[]> {
  let totals = PULSES_SEC.map(() => 0);
  const cameFrom: number[][] = [];
  for (const seconds of lengthsSec) {
    const sources: number[] = [];
    totals = totals.map((_, step, before) => {
      let best = Infinity;
      for (let by = -WIDEST_TEMPO_STEPS; by <= WIDEST_TEMPO_STEPS; by++) {
        const total =
          (before[step + by] ?? Infinity) + COST_OF_TEMPO_STEP * by * by;
        if (total < best) {
          best = total;
          sources[step] = step + by;
        }
      }
      return best + countIn(PULSES_SEC[step], seconds).cost;
    });
    cameFrom.push(sources);
    yield;
  }
  return traceBack(totals, cameFrom.slice(1)).map(
    (step, index) => countIn(PULSES_SEC[step], lengthsSec[index]).count,
  );
}

/** The same rhythm in a pulse twice as long. A dotted pair becomes an even one. */
function inDoublePulse(counts: number[]): number[] | undefined {
  let owed = 0;
  const halves = counts.map(count => {
    const half = Math.floor((count + owed) / 2);
    owed = half === 0 ? 0 : (count + owed) % 2;
    return half;
  });
  const lengthened = halves.filter(half => half === 0).length;
  return lengthened <= LENGTHENED_SHARE * counts.length
    ? halves.map(half => Math.max(1, half))
    : undefined;
}

export function* findRhythm(notes: Frames[]): Work<Rhythm> {
  const untilNext = (edge: keyof Frames): number[] =>
    notes
      .slice(1)
      .map((next, index) => (next.from - notes[index][edge]) / FRAMES_PER_SEC);
  const lengthsSec = untilNext('from');
  const gapsSec = untilNext('to');
  const pulseOf = (counts: number[]): number => sum(lengthsSec) / sum(counts);

  const finest = yield* countPulses(lengthsSec);
  const counts =
    (60 / pulseOf(finest) > TEMPO.max && inDoublePulse(finest)) || finest;
  const pulseSec = pulseOf(counts);
  const restSec = median(gapsSec) + SHORTEST_REST_SEC;
  const longestRest = Math.round(LONGEST_REST_SEC / pulseSec);

  let next = 0;
  const places = notes.map(({ from, to }, index) => {
    const sounded = Math.max(
      1,
      Math.round((to - from) / FRAMES_PER_SEC / pulseSec),
    );
    const count = counts[index] ?? sounded;
    const beats =
      gapsSec[index] > restSec ? clamp(count - 1, 1, sounded) : count;
    const beat = next;
    next += Math.min(count, beats + longestRest);
    return { beat, beats };
  });
  return {
    tempo: clamp(Math.round(60 / pulseSec), TEMPO.min, TEMPO.max),
    places,
  };
}
