/** Finds a section's pitches: many candidates are built from motifs and judged, or a known tune is bent to new words. */
import { cheapest, clamp, modulo } from '../../arithmetic';
import type { Random } from '../random';
import type { Work } from '../work';
import { judgeTune, type Aim } from './judge';
import { bendMotif, inventOutline, withNewEnding, type Motif } from './motif';
import { fitPitches, type Option } from './pitches';
import { degreeOf, DEGREES_PER_OCTAVE, type Tessitura } from './scale';
import type { Move } from './scheme';
import type { Stroke } from './timing';

/** A phrase with its rhythm and chords settled. `onsets` count from the phrase's start. */
export type Frame = {
  strokes: Stroke[];
  onsets: number[];
  options: Option[][];
};

export type Search = {
  scheme: readonly Move[];
  aim: Aim;
  tessitura: Tessitura;
  /** One note rises above all the others. */
  peaks: boolean;
  closes: boolean;
  /** The search fits about this many notes, however long the section. */
  effort: number;
};

const MOST_CANDIDATES = 80;
/** The cost of each degree away from an outline. */
const LOYALTY = { state: 0.45, answer: 0.5, repeat: 0.7, known: 1 };
/** How far above the tune's centre the peak lies, as a share of its span. */
const PEAK_HEIGHT = 0.55;
const PEAK_APPROACH_NOTES = 2;
const PEAK_PHRASES = 2;
const PEAK_WEIGHT = 0.3;
const PEAK_COSTS = {
  perSemitone: 0.5,
  weak: 4,
  short: 2,
  unprepared: 1,
  leadingNote: 3,
  chance: 2.5,
};
export const CADENCE_NOTES = 3;

const isTonic = ({ degree }: Option): boolean =>
  modulo(degree, DEGREES_PER_OCTAVE) === 0;

function narrowed(
  options: Option[],
  keep: (option: Option) => boolean,
): Option[] {
  const kept = options.filter(keep);
  return kept.length ? kept : options;
}

/** Draws the notes around `index` to within a degree a note of `degree`, so that the tune walks there. */
export function drawnTo(
  outline: number[],
  index: number,
  degree: number,
  notes: number,
  slack: number,
): number[] {
  return outline.map((own, at) => {
    const distance = Math.abs(at - index);
    const reach = distance && distance + slack;
    return distance > notes ? own : clamp(own, degree - reach, degree + reach);
  });
}

/** Fits a phrase that comes to rest on the tonic nearest its outline, by step. */
function fitCadence(
  options: Option[][],
  outline: number[],
  loyalty: number,
): Option[] {
  const last = outline.length - 1;
  const tonic = cheapest(narrowed(options[last], isTonic), ({ degree }) =>
    Math.abs(degree - outline[last]),
  );
  const approach =
    outline[last] === tonic.degree
      ? outline
      : drawnTo(outline, last, tonic.degree, CADENCE_NOTES, 0);
  return fitPitches([...options.slice(0, last), [tonic]], approach, loyalty);
}

type Peak = { phrase: number; note: number; option: Option; cost: number };

/** A peak is a long, stressed note of the chord, late in the section but before its cadence. */
function listPeaks(
  frames: readonly Frame[],
  { aim: { centre, span }, tessitura }: Search,
): Peak[] {
  return frames.flatMap(({ strokes, options }, phrase) => {
    const fromEnd = frames.length - phrase;
    const usable =
      fromEnd > PEAK_PHRASES
        ? []
        : fromEnd === 1
          ? options.slice(0, -CADENCE_NOTES)
          : options;
    const shortest = Math.min(...strokes.map(({ beats }) => beats));
    return usable.flatMap((choices, note) =>
      choices
        .filter(
          ({ inChord, pitch, degree }) =>
            inChord && degree > 0 && pitch > centre + 2,
        )
        .map(option => ({
          phrase,
          note,
          option,
          cost:
            Math.abs(option.pitch - centre - span * PEAK_HEIGHT) *
              PEAK_COSTS.perSemitone +
            option.cost +
            (modulo(option.pitch + 1 - tessitura.home, 12)
              ? 0
              : PEAK_COSTS.leadingNote) +
            (option.stressed ? 0 : PEAK_COSTS.weak) +
            (strokes[note].beats > shortest ? 0 : PEAK_COSTS.short) +
            (note > 0 ? 0 : PEAK_COSTS.unprepared),
        })),
    );
  });
}

function* drawCandidate(
  frames: readonly Frame[],
  { scheme, aim, tessitura, closes }: Search,
  peak: Peak | undefined,
  random: Random,
): Work<Option[][]> {
  const centre = degreeOf(tessitura, aim.centre);
  const tune: Option[][] = [];
  for (const [index, frame] of frames.entries()) {
    const move = scheme[index];
    let outline: number[];
    if (move.does === 'state') {
      outline = inventOutline(frame.strokes, centre + move.lift, random);
    } else {
      const again = bendMotif(
        motifOf(frames[move.of], tune[move.of]),
        frame.onsets,
      ).map(degree => degree + move.lift);
      outline = move.does === 'answer' ? withNewEnding(again, random) : again;
    }
    let { options } = frame;
    if (peak) {
      options = options.map(choices =>
        narrowed(choices, ({ pitch }) => pitch < peak.option.pitch),
      );
    }
    if (peak?.phrase === index) {
      options[peak.note] = [peak.option];
      outline = drawnTo(
        outline,
        peak.note,
        peak.option.degree,
        PEAK_APPROACH_NOTES,
        1,
      );
    }
    const fit = closes && index === frames.length - 1 ? fitCadence : fitPitches;
    tune.push(fit(options, outline, LOYALTY[move.does]));
    yield;
  }
  return tune;
}

export function motifOf({ onsets }: Frame, notes: readonly Option[]): Motif {
  return { onsets, degrees: notes.map(({ degree }) => degree) };
}

export function* searchTune(
  frames: readonly Frame[],
  search: Search,
  random: Random,
): Work<Option[][]> {
  const notes = frames.flatMap(({ strokes }) => strokes).length;
  const peaks = search.peaks ? listPeaks(frames, search) : [];
  let best = { tune: [] as Option[][], cost: Infinity };
  for (
    let left = clamp(search.effort / notes, 1, MOST_CANDIDATES);
    left > 0;
    left--
  ) {
    const peak = cheapest(
      peaks,
      each => each.cost + random.between(0, PEAK_COSTS.chance),
    );
    const tune = yield* drawCandidate(frames, search, peak, random);
    const cost = judgeTune(tune, search.aim) + PEAK_WEIGHT * (peak?.cost ?? 0);
    best = cost < best.cost ? { tune, cost } : best;
  }
  return best.tune;
}

/** Sings a known motif to a frame, changing only what its rhythm and chords demand. */
export function followMotif(
  { options, onsets }: Frame,
  motif: Motif,
  closes: boolean,
): Option[] {
  return (closes ? fitCadence : fitPitches)(
    options,
    bendMotif(motif, onsets),
    LOYALTY.known,
  );
}
