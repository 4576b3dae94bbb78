/**
 * The rhythm of one phrase, from its words. Dynamic programming places each syllable on the
 * grid so that stresses take strong beats or anticipate them.
 */
import { traceBack } from '../../arithmetic';
import type { Grid, Metre } from './metre';
import {
  COSTS,
  lengthCosts,
  listStarts,
  NOTE_STEPS,
  placeCosts,
  sungStresses,
  type Feel,
  type RhythmRequest,
} from './rhythmCosts';

/** Each syllable's onset, in beats from the phrase's start. The phrase must have a step for each. */
export function fitRhythm(
  metre: Metre,
  grid: Grid,
  feel: Feel,
  request: RhythmRequest,
): number[] {
  const { accents } = request;
  const stresses = sungStresses(accents);
  const starts = listStarts(metre, grid, feel, request);
  const placeCost = placeCosts(metre, feel, request, stresses);
  const allLengths = lengthCosts(metre, grid, feel, request);

  let totals = starts.map(start =>
    start.cost < Infinity ? placeCost(0, start) : Infinity,
  );
  const cameFrom: number[][] = [];
  for (let index = 1; index < accents.length; index++) {
    const lengths = allLengths[index - 1];
    const rise = Number(stresses[index]) - Number(stresses[index - 1]);
    const misstress = accents[index - 1].endsWord
      ? COSTS.misstressBetweenWords
      : COSTS.misstressInWord;
    const end = starts.length - 2 * (accents.length - 1 - index);
    const next = new Array<number>(starts.length).fill(Infinity);
    const sources = new Array<number>(starts.length).fill(0);
    for (let from = 0; from < end; from++) {
      const { reach, leans, anticipates, strength } = starts[from];
      for (
        let choice = 0;
        totals[from] < Infinity && choice < NOTE_STEPS.length;
        choice++
      ) {
        const heldOver = NOTE_STEPS[choice] > reach;
        if (leans && heldOver !== anticipates) {
          continue;
        }
        const sofar =
          totals[from] +
          lengths[choice] +
          (heldOver && !leans ? COSTS.heldOverStrongerBeat : 0);
        const plain = from - (from % 2) + 2 * NOTE_STEPS[choice];
        for (let to = plain; to < plain + 2 && to < end; to++) {
          const total =
            rise !== 0 && rise * (starts[to].strength - strength) <= 0
              ? sofar + misstress
              : sofar;
          if (total < next[to]) {
            next[to] = total;
            sources[to] = from;
          }
        }
      }
    }
    totals = next.map((total, at) =>
      total + starts[at].cost < Infinity
        ? total + placeCost(index, starts[at])
        : Infinity,
    );
    cameFrom.push(sources);
  }

  // The last note is held, so just before a stronger place it can only be an anticipation.
  totals = totals.map((total, at) =>
    starts[at].leans === starts[at].anticipates ? total : Infinity,
  );
  return traceBack(totals, cameFrom).map(at => starts[at].onset);
}
