/** What makes one rhythm for a phrase better than another. */
import { cheapest, clamp, modulo, sum } from '../../arithmetic';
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
  /** Where the first and the last stress like to fall, as shares of the phrase. */
  entry: number;
  landing: number;
  /** A word in the middle of each phrase is held. */
  dwells: boolean;
  /** Stresses are long and the syllables between them short. */
  lilts: boolean;
  /** Rap: syllables are clipped, stresses fall between the beats too, and no ending is held. */
  spoken: boolean;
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
  /** The last stress should fall by half way through the phrase, where it can be held longest. */
  restsEarly?: boolean;
};

export const NOTE_STEPS = [1, 2, 3, 4, 6, 8];
/** The share of a phrase that passes before its last note. */
const LEAST_SUNG_SHARE = 0.56;
/** Few syllables are spread to no more than this many times their usual length. */
const MOST_SPREAD = 1.6;
const LENGTH_FACTORS = {
  weak: 1,
  stressed: 1.4,
  lilting: 2,
  pause: 1.8,
  dwelling: 2.8,
};
/** A syllable is clear when it has this long, with more for each consonant and for a stress. */
const CLEAR_SEC = { vowel: 0.15, consonant: 0.03, stress: 0.04 };
/** Only a phrase this short has time to hold both its last stress and the weak syllable after it. */
const SHORT_PHRASE_SYLLABLES = 4;
const PULSE_SEC = 0.55;
const GOOD_ENDING_SEC = { sung: 1.65, spoken: 0.6 };
/** Speech is clear in this share of the time that singing needs. */
const SPOKEN_SHARE = 0.7;
/** A rapped rhyme's place matters this many times as much. */
const SPOKEN_RHYME_WEIGHT = 3;

export const COSTS = {
  length: 0.9,
  perSecondRushed: 22,
  misstressInWord: 6,
  misstressBetweenWords: 2.2,
  stressOffPulse: 0.5,
  weakAnticipation: 1.6,
  weakDownbeat: 0.4,
  heldOverStrongerBeat: 0.9,
  stressedPickup: 0.9,
  entry: 8,
  offModel: 1.1,
  offRhyme: 2,
  weakLanding: 0.45,
  landingDistance: 3,
  lateRest: 18,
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
export function listStarts(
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

/** The stressed end of a word nearest the middle of a phrase that has no punctuation of its own. */
function dwellingPlace(accents: readonly Accent[]): number | undefined {
  const inner = accents.slice(0, -2);
  const places = inner.flatMap(({ stressed, endsWord }, index) =>
    stressed && endsWord ? [index] : [],
  );
  return inner.some(({ pause }) => pause)
    ? undefined
    : cheapest(places, index => Math.abs(index + 1 - accents.length / 2));
}

/** For each syllable, the cost of each of `NOTE_STEPS`. */
export function lengthCosts(
  metre: Metre,
  { step }: Grid,
  feel: Feel,
  { accents, beats, model, restsEarly }: RhythmRequest,
): number[][] {
  const dwelling = [
    feel.dwells && !model && dwellingPlace(accents),
    restsEarly &&
      accents.length <= SHORT_PHRASE_SYLLABLES &&
      sungStresses(accents).lastIndexOf(true),
  ];
  const factors = accents.map(
    ({ stressed, pause }, index) =>
      LENGTH_FACTORS[
        stressed
          ? pause || dwelling.includes(index)
            ? 'dwelling'
            : feel.lilts
              ? 'lilting'
              : 'stressed'
          : pause
            ? 'pause'
            : 'weak'
      ],
  );
  const share = Math.max(LEAST_SUNG_SHARE, feel.landing - feel.entry);
  const usual = clamp(
    (beats * share) / sum(factors.slice(0, -1)),
    step,
    toBeats(metre, MOST_SPREAD / feel.pace),
  );
  return accents.map(({ stressed, consonants }, index) => {
    const clearSec =
      (feel.spoken ? SPOKEN_SHARE : 1) *
      (CLEAR_SEC.vowel +
        consonants * CLEAR_SEC.consonant +
        (stressed ? CLEAR_SEC.stress : 0));
    return NOTE_STEPS.map(
      steps =>
        COSTS.length *
          Math.log2((steps * step) / (usual * factors[index])) ** 2 +
        COSTS.perSecondRushed *
          Math.max(0, clearSec - toSeconds(metre, steps * step)),
    );
  });
}

/** The cost of starting a syllable at a place, whatever its neighbours do. */
export function placeCosts(
  metre: Metre,
  feel: Feel,
  request: RhythmRequest,
  stresses: boolean[],
): (index: number, start: Start) => number {
  const { beats, model, rhymeOnset, restsEarly } = request;
  const pulse =
    Math.min(1, beatsNear(metre, PULSE_SEC)) / (feel.spoken ? 2 : 1);
  const endingSec = GOOD_ENDING_SEC[feel.spoken ? 'spoken' : 'sung'];
  const rhymeWeight = feel.spoken ? SPOKEN_RHYME_WEIGHT : 1;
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
        rhymeWeight *
          COSTS.landingDistance *
          Math.abs(felt / beats - feel.landing) +
        (restsEarly ? COSTS.lateRest * Math.max(0, felt / beats - 0.5) : 0);
    }
    if (index === stresses.length - 1) {
      cost +=
        COSTS.crampedEnding *
          Math.max(0, endingSec - toSeconds(metre, beats - onset)) +
        (rhymeOnset === undefined || onset === rhymeOnset
          ? 0
          : rhymeWeight * COSTS.offRhyme);
    }
    return cost;
  };
}
