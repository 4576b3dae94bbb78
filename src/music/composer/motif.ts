/** Outlines of phrases, in scale degrees: new ideas built from the figures that songs share, and old ones bent to new words. */
import { cheapest, mean } from '../../arithmetic';
import type { Random } from '../random';
import type { Stroke } from './timing';

/** A phrase as it was sung: onsets from the phrase's start, and a degree for each. */
export type Motif = { onsets: readonly number[]; degrees: readonly number[] };

/** Four notes from a stress: reciting, neighbours, runs, and leaps that are filled in. */
// prettier-ignore
const FIGURES = [
  [0, 0, 0, 1], [0, 0, 0, -1], [0, 0, 1, 0], [0, 0, -1, -2], [0, 0, 1, 2], [0, 0, 2, 2],
  [0, -1, 0, 1], [0, 1, 0, -2], [0, -1, 0, -3], [0, 1, 2, 1], [0, 1, 2, 4], [0, 1, 2, 0],
  [0, -1, -2, -1], [0, -1, -2, -2], [0, -1, -2, 0], [0, -2, -1, 0], [0, 2, 1, 0],
  [0, 0, 3, 2], [0, 3, 2, 1], [0, 0, 4, 3], [0, -3, 0, 1], [0, 1, 3, 2], [0, 0, -3, -2],
];
/** How the figure's next statement lies against its first. */
const SEQUENCES = [0, 0, 0, -1, -1, 1];
/** Where a pickup lies against the first stress. */
const PICKUPS = [0, 0, -1, -1, -2, -3, -3, 1];
/** The last two moves of a phrase. */
// prettier-ignore
const ENDINGS = [
  [-1, -1], [-1, -1], [1, -1], [0, -1], [-1, 1], [1, 1], [0, 1], [2, -1], [-1, -2], [1, -2], [-1, 0], [3, -1],
];
const SAME_FIGURE_CHANCE = 0.65;

export function withNewEnding(
  outline: readonly number[],
  random: Random,
): number[] {
  const degrees = outline.slice(0, Math.max(1, outline.length - 2));
  for (const move of random
    .pick(ENDINGS)
    .slice(0, outline.length - degrees.length)) {
    degrees.push(degrees[degrees.length - 1] + move);
  }
  return degrees;
}

/** A figure, stated from the first stress and again from a later one, then an ending. It lies around `centre`. */
export function inventOutline(
  strokes: readonly Stroke[],
  centre: number,
  random: Random,
): number[] {
  const firstStress = strokes.findIndex(({ stressed }) => stressed);
  const pickup = random.pick(PICKUPS);
  const sequence = random.pick(SEQUENCES);
  let figure = random.pick(FIGURES);
  let base = 0;
  let place = 0;
  const body = strokes.map(({ stressed }, index) => {
    if (index < firstStress) {
      return pickup === -1 ? index - firstStress : pickup;
    }
    if (stressed && place >= figure.length - 1) {
      figure = random.chance(SAME_FIGURE_CHANCE)
        ? figure
        : random.pick(FIGURES);
      base += sequence;
      place = 0;
    }
    return base + figure[Math.min(place++, figure.length - 1)];
  });
  const outline = withNewEnding(body, random);
  const shift = Math.round(centre - mean(outline) + random.between(-0.8, 0.8));
  return outline.map(degree => degree + shift);
}

/** The motif over another rhythm: each onset takes the degree that was sung nearest to it, and the ends meet. */
export function bendMotif(motif: Motif, onsets: readonly number[]): number[] {
  if (onsets.length === motif.onsets.length && onsets[0] === motif.onsets[0]) {
    return [...motif.degrees];
  }
  const lateness = motif.onsets.at(-1)! - onsets.at(-1)!;
  return onsets.map((onset, index) => {
    const moment = onset + lateness * ((index + 1) / onsets.length) ** 2;
    return cheapest(motif.degrees, (_, at) =>
      Math.abs(motif.onsets[at] - moment),
    );
  });
}
