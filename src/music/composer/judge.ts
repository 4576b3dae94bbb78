/** The cost of a candidate tune for a section: how far it is from what real songs do. Lower is better. */
import { mean, sum } from '../../arithmetic';
import type { Option } from './pitches';

export type Aim = {
  /** The mean pitch. */
  centre: number;
  /** Semitones from the lowest note to the highest. */
  span: number;
  /** The share of moves that are leaps. */
  leaps: number;
};

/** Shares of all moves, and of all five-note shapes, in popular songs. */
const REAL_SONGS = { steps: 0.48, repeats: 0.2, recurring: 0.55 };
const LEAP_SEMITONES = 5;
const SHAPE_MOVES = 4;
const HOOK_PITCHES = 4;

const WEIGHTS = {
  harmony: 4,
  moves: 5,
  recurrence: 5,
  centre: 0.55,
  span: 0.25,
  awkward: 14,
  plainHook: 0.6,
  sameEndings: 1.5,
  leapToLastNote: 0.35,
};

export function movesOf(pitches: readonly number[]): number[] {
  return pitches.slice(1).map((pitch, index) => pitch - pitches[index]);
}

/** The share of five-note shapes that are heard more than once, at any pitch. */
export function recurringShare(moves: readonly number[]): number {
  const counts = new Map<string, number>();
  const shapes = moves
    .slice(SHAPE_MOVES - 1)
    .map((_, index) => moves.slice(index, index + SHAPE_MOVES).join());
  shapes.forEach(shape => counts.set(shape, (counts.get(shape) ?? 0) + 1));
  return mean(shapes.map(shape => Number(counts.get(shape)! > 1)));
}

/** Counts leaps that run on or bounce, see-saws between two notes, and long stays on one. */
function awkwardMoves(moves: readonly number[]): number {
  return moves.filter((move, index) => {
    const last = moves[index - 1];
    const leapsOn =
      Math.abs(last) >= LEAP_SEMITONES &&
      (move * last > 0 ? Math.abs(move) > 2 : Math.abs(move) >= LEAP_SEMITONES);
    const circles =
      move === -last && move === moves[index - 2] && last === moves[index - 3];
    return leapsOn || circles;
  }).length;
}

export function judgeTune(phrases: readonly Option[][], aim: Aim): number {
  const notes = phrases.flat();
  const lines = phrases.map(phrase => phrase.map(({ pitch }) => pitch));
  const pitches = lines.flat();
  const moves = movesOf(pitches);
  const sizes = moves.map(Math.abs);
  const share = (low: number, high: number): number =>
    sizes.filter(size => size >= low && size <= high).length /
    Math.max(1, sizes.length);
  const endings = lines.map(line => line[line.length - 1]);
  const wideJoins = lines
    .slice(1)
    .filter((line, index) => Math.abs(line[0] - endings[index]) > 7).length;
  return (
    WEIGHTS.harmony * mean(notes.map(({ cost }) => cost)) +
    WEIGHTS.moves *
      (Math.abs(share(1, 2) - REAL_SONGS.steps) +
        Math.abs(share(0, 0) - REAL_SONGS.repeats) +
        Math.abs(share(LEAP_SEMITONES, Infinity) - aim.leaps)) +
    WEIGHTS.recurrence *
      Math.max(0, REAL_SONGS.recurring - recurringShare(moves)) +
    WEIGHTS.centre * Math.abs(mean(pitches) - aim.centre) +
    WEIGHTS.span *
      Math.abs(Math.max(...pitches) - Math.min(...pitches) - aim.span) +
    (WEIGHTS.awkward *
      (wideJoins + sum(lines.map(line => awkwardMoves(movesOf(line)))))) /
      notes.length +
    WEIGHTS.plainHook * Math.max(0, HOOK_PITCHES - new Set(lines[0]).size) +
    WEIGHTS.sameEndings *
      mean(movesOf(endings).map(move => Number(move === 0))) +
    WEIGHTS.leapToLastNote * Math.abs((sizes.at(-1) ?? 0) - 1.5)
  );
}
