/**
 * The rhythm of one phrase, from its words. Dynamic programming places each syllable on the
 * grid so that stresses take strong beats or anticipate them.
 */
import { clamp, modulo, traceBack } from './arithmetic';
import {
  beatsNear,
  strengthAt,
  toBeats,
  toSeconds,
  type Grid,
  type Metre,
} from './metre';
import type { Accent } from './phrases';

/** A section's rhythmic habits. The lists hold a cost for each step of a bar; a negative cost is a liking. */
export type Feel = {
  starts: readonly number[];
  anticipations: readonly number[];
  /** Where the first stress likes to fall, as a share of the phrase. */
  entry: number;
  /** The usual pace, in syllables a second. */
  pace: number;
};

export type RhythmRequest = {
  accents: readonly Accent[];
  /** The phrase's place, counted from any bar line, and its length. */
  beat: number;
  beats: number;
  /** Onsets to keep to, from the phrase's start. */
  model?: readonly number[];
  /** The onset that the last syllable should share with a rhyming line. */
  rhymeOnset?: number;
  /** The last stress should fall half way through the phrase, where it can be held longest. */
  restsEarly?: boolean;
};

const NOTE_STEPS = [1, 2, 3, 4, 6, 8];
/** The share of a phrase that passes before its last note. */
const SUNG_SHARE = 0.58;
/** Few syllables are spread to no more than this many times their usual length. */
const MOST_SPREAD = 1.9;
const LENGTH_FACTORS = { stressed: 1.2, weak: 0.85, pause: 1.7 };
/** A syllable is clear when it has this long, with more for each consonant and for a stress. */
const CLEAR_SEC = { vowel: 0.15, consonant: 0.03, stress: 0.04 };
const PULSE_SEC = 0.55;
const GOOD_ENDING_SEC = 1.6;

const COSTS = {
  length: 0.9,
  oddLength: 0.25,
  perSecondRushed: 22,
  misstressInWord: 6,
  misstressBetweenWords: 2.2,
  stressOffPulse: 0.5,
  weakAnticipation: 1.6,
  weakDownbeat: 0.4,
  heldOverStrongerBeat: 0.9,
  stressedPickup: 0.9,
  entry: 5,
  offModel: 0.75,
  offRhyme: 2,
  weakLanding: 0.55,
  landingDistance: 3,
  restDistance: 14,
  crampedEnding: 1.6,
};

/** A phrase can't end on two weak syllables: the last takes a stress, as in "memory" or "to me". */
export function sungStresses(accents: readonly Accent[]): boolean[] {
  return accents.map(
    ({ stressed }, index) =>
      stressed ||
      (index === accents.length - 1 && !accents[index - 1]?.stressed),
  );
}

/** A way to start a note: on a step, either belonging to it or anticipating the stronger one ahead. */
type Start = {
  onset: number;
  felt: number;
  strength: number;
  anticipates: boolean;
  /** Steps to the next stronger place. */
  reach: number;
  /** Whether holding past that place would make the note an anticipation. */
  leans: boolean;
  cost: number;
};

/** Two starts for each step that the phrase may use, the plain one first. */
function listStarts(
  metre: Metre,
  { step, pickup, tail }: Grid,
  feel: Feel,
  { beat, beats, model }: RhythmRequest,
): Start[] {
  const starts: Start[] = [];
  for (let onset = -pickup; onset <= beats - pickup - tail; onset += step) {
    const strength = strengthAt(metre, beat + onset);
    let ahead = strength === 2 ? Infinity : step;
    while (
      ahead < Infinity &&
      strengthAt(metre, beat + onset + ahead) <= strength
    ) {
      ahead += step;
    }
    const inBar = modulo(beat + onset, metre.beatsPerBar) / step;
    const cost =
      feel.starts[inBar] +
      (model && !model.includes(onset) ? COSTS.offModel : 0);
    const [reach, leans] = [ahead / step, ahead <= 0.5];
    starts.push(
      { onset, felt: onset, strength, anticipates: false, reach, leans, cost },
      {
        onset,
        felt: onset + ahead,
        strength: leans ? strengthAt(metre, beat + onset + ahead) : strength,
        anticipates: true,
        reach,
        leans,
        cost: leans ? cost + feel.anticipations[inBar] : Infinity,
      },
    );
  }
  return starts;
}

/** The cost of each of `NOTE_STEPS` for a syllable. */
function lengthCosts(
  metre: Metre,
  step: number,
  usual: number,
  { stressed, pause, consonants }: Accent,
): number[] {
  const wanted =
    usual * LENGTH_FACTORS[pause ? 'pause' : stressed ? 'stressed' : 'weak'];
  const clearSec =
    CLEAR_SEC.vowel +
    consonants * CLEAR_SEC.consonant +
    (stressed ? CLEAR_SEC.stress : 0);
  return NOTE_STEPS.map(
    steps =>
      COSTS.length * Math.log2((steps * step) / wanted) ** 2 +
      (steps === 3 ? COSTS.oddLength : 0) +
      COSTS.perSecondRushed *
        Math.max(0, clearSec - toSeconds(metre, steps * step)),
  );
}

/** The cost of starting a syllable at a place, whatever its neighbours do. */
function placeCosts(
  metre: Metre,
  feel: Feel,
  request: RhythmRequest,
  stresses: boolean[],
): (index: number, start: Start) => number {
  const { beats, model, rhymeOnset, restsEarly } = request;
  const pulse = Math.min(1, beatsNear(metre, PULSE_SEC));
  const [entry, landing] = [stresses.indexOf(true), stresses.lastIndexOf(true)];
  return (index, { onset, felt, strength, anticipates, cost: habit }) => {
    let cost = habit;
    if (stresses[index]) {
      cost +=
        (felt % pulse ? COSTS.stressOffPulse : 0) +
        (felt < 0 ? COSTS.stressedPickup : 0);
    } else {
      cost +=
        (anticipates ? COSTS.weakAnticipation : 0) +
        (strength === 2 ? COSTS.weakDownbeat : 0);
    }
    if (index === entry) {
      cost +=
        COSTS.entry * Math.abs(felt / beats - feel.entry) * (model ? 0.5 : 1);
    }
    if (index === landing) {
      cost +=
        COSTS.weakLanding * (2 - strength) +
        (restsEarly ? COSTS.restDistance : COSTS.landingDistance) *
          Math.abs(felt / beats - 0.5);
    }
    if (index === stresses.length - 1) {
      cost +=
        COSTS.crampedEnding *
          Math.max(0, GOOD_ENDING_SEC - toSeconds(metre, beats - onset)) +
        (rhymeOnset === undefined || onset === rhymeOnset ? 0 : COSTS.offRhyme);
    }
    return cost;
  };
}

/** Each syllable's onset, in beats from the phrase's start. The phrase must have a step for each. */
export function fitRhythm(
  metre: Metre,
  grid: Grid,
  feel: Feel,
  request: RhythmRequest,
): number[] {
  const { accents, beats } = request;
  const stresses = sungStresses(accents);
  const starts = listStarts(metre, grid, feel, request);
  const placeCost = placeCosts(metre, feel, request, stresses);
  const usual = clamp(
    (beats * SUNG_SHARE) / (accents.length - 1),
    grid.step,
    toBeats(metre, MOST_SPREAD / feel.pace),
  );

  let totals = starts.map(start =>
    start.cost < Infinity ? placeCost(0, start) : Infinity,
  );
  const cameFrom: number[][] = [];
  for (let index = 1; index < accents.length; index++) {
    const lengths = lengthCosts(metre, grid.step, usual, accents[index - 1]);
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
