/** Which phrases of a section state an idea, and which repeat, vary or answer an earlier one. */
import { cheapest, sum } from '../../arithmetic';
import type { Random } from '../random';

export type Move =
  /** A new idea, `lift` scale steps above the section's centre. It may borrow an earlier phrase's rhythm. */
  | { does: 'state'; lift: number; of?: number }
  /** An earlier phrase again, `lift` steps higher; an answer gives it a new ending. */
  | { does: 'repeat' | 'answer'; lift: number; of: number };

const state = (lift: number, of?: number): Move => ({
  does: 'state',
  lift,
  of,
});
const repeat = (of: number, lift = 0): Move => ({ does: 'repeat', lift, of });
const answer = (of: number): Move => ({ does: 'answer', lift: 0, of });

/** The shapes of four phrases that most songs use. */
const QUATRAINS: Move[][] = [
  [state(0), state(0, 0), repeat(0), answer(1)],
  [state(0), state(-1), repeat(0), answer(1)],
  [state(0), answer(0), repeat(0), state(0)],
  [state(0), repeat(0, -1), repeat(0), state(0, 1)],
  [state(0), answer(0), state(1), answer(0)],
  [state(-1), repeat(0, 1), state(1), answer(0)],
];

/** A second quatrain departs and comes back; later ones go round again. */
function laterMove(index: number): Move {
  if (index >= 8) {
    return repeat(index - 8);
  }
  return [state(1), answer(4), repeat(2), repeat(3)][index - 4];
}

/** Prefers the shape that pairs phrases with like numbers of syllables. */
export function chooseScheme(
  syllables: readonly number[],
  random: Random,
): Move[] {
  const quatrain = cheapest(
    QUATRAINS,
    moves =>
      random.between(0, 5) +
      sum(
        moves
          .slice(0, syllables.length)
          .map(({ does, of }, index) =>
            does === 'state' ? 1 : Math.abs(syllables[index] - syllables[of]),
          ),
      ),
  );
  return syllables.map((_, index) => quatrain[index] ?? laterMove(index));
}
