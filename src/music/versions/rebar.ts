/**
 * Carries a melody between 3/4 and 4/4. The head of each group of beats is stretched or squeezed
 * against its tail, so every note stays, in order, and every downbeat stays on a strong beat.
 */
import { cheapest, roundUp } from '../../arithmetic';
import { isWithin } from '../composer/check';
import { TEMPO } from '../score/limits';
import type { Score } from '../score/score';
import { endOf } from '../score/time';
import { blocksOf, retimed, withBlocks, type Block } from './blocks';
import { tempoRange } from './length';
import { hasLines } from './songOf';

/** A group of `from` beats becomes one of `to` beats. Each is a head and a tail. */
type Regrouping = { from: [number, number]; to: [number, number] };

const REGROUPINGS: Record<number, Regrouping[]> = {
  3: [
    { from: [1, 1], to: [2, 1] },
    { from: [2, 2], to: [2, 1] },
  ],
  4: [
    { from: [1, 2], to: [2, 2] },
    { from: [1, 2], to: [1, 1] },
  ],
};

/** Against a way that has to hurry the words to fit the format. */
const HASTE_COST = 8;

const lengthOf = ([head, tail]: [number, number]): number => head + tail;

function carry({ from, to }: Regrouping, beat: number): number {
  const group = Math.floor(beat / lengthOf(from));
  const within = beat - group * lengthOf(from);
  const head = Math.min(within, from[0]);
  return (
    group * lengthOf(to) +
    (head * to[0]) / from[0] +
    ((within - head) * to[1]) / from[1]
  );
}

/** A section that comes out half a bar short holds its last chord; the ending holds its first, to close on a bar line. */
function regroup(
  block: Block,
  way: Regrouping,
  beatsPerBar: number,
  isLast: boolean,
): Block {
  const closing = carry(way, block.chords.at(-1)!.beat);
  const delay =
    isLast && !hasLines(block) ? roundUp(closing, beatsPerBar) - closing : 0;
  const carried = retimed(block, items =>
    items.map(item => ({
      ...item,
      beat: carry(way, item.beat) + delay,
      beats: carry(way, endOf(item)) - carry(way, item.beat),
    })),
  );
  const beats = roundUp(carry(way, block.beats) + delay, beatsPerBar);
  const starts = [0, ...carried.chords.slice(1).map(({ beat }) => beat), beats];
  const chords = carried.chords.map((chord, at) => ({
    ...chord,
    beat: starts[at],
    beats: starts[at + 1] - starts[at],
  }));
  return { ...carried, beats, chords };
}

/**
 * The tempo changes so that the words pass at the same pace. Of the two ways to do that, the one
 * nearer to `wantedTempo` is taken. The song's length must then be fitted.
 */
export function rebar(
  score: Score,
  beatsPerBar: number,
  wantedTempo: number,
): Score {
  const blocks = blocksOf(score);
  const ways = REGROUPINGS[beatsPerBar].map(way => {
    const barred = withBlocks(
      { ...score, beatsPerBar },
      blocks.map((block, index) =>
        regroup(block, way, beatsPerBar, index === blocks.length - 1),
      ),
    );
    const even = (score.tempo * lengthOf(way.to)) / lengthOf(way.from);
    const tempo = Math.max(Math.round(even), tempoRange(barred).min);
    const cost = isWithin(tempo, TEMPO)
      ? Math.abs(Math.log(tempo / wantedTempo)) +
        HASTE_COST * Math.log(tempo / even)
      : Infinity;
    return { cost, score: { ...barred, tempo } };
  });
  return cheapest(ways, ({ cost }) => cost).score;
}
