/** A longer song: before its ending the band plays a new solo, and the song comes round again from an earlier section. */
import { cheapest, roundUp, sum } from '../../arithmetic';
import { Problem } from '../../problem';
import { cutAt } from '../composer/harmony';
import { barsNear, toBeats } from '../composer/metre';
import { LENGTHS } from '../score/limits';
import type { Score } from '../score/score';
import type { Work } from '../work';
import {
  blocksOf,
  composeBandBlock,
  retimed,
  withBlocks,
  type Block,
} from './blocks';
import { fitLength, secondsNeededBy } from './length';
import { hasLines, playedPartOf, songOf } from './songOf';

/** The share of its length that a song gains, where its format has the room. */
const GROWTH = 0.5;
const INTERLUDE_SEC = { usual: 8, least: 2 };

/** The song plays up to block `leaves`, then `bars` of the band alone, and goes on from block `returns`. */
type Detour = { leaves: number; bars: number; returns: number };

/** A block that ended the singing, in whole bars, with its last note no longer held beyond them. */
function opened(block: Block, beatsPerBar: number, isLast: boolean): Block {
  const last = block.lines.flatMap(({ notes }) => notes).at(-1)!;
  const chord = block.chords.at(-1)!;
  const beats = roundUp(
    Math.max(isLast ? chord.beat + 1 : block.beats, Math.floor(last.beat) + 1),
    beatsPerBar,
  );
  const chords = [...block.chords.slice(0, -1), { ...chord, beats }];
  return retimed({ ...block, beats, chords }, items => cutAt(items, beats));
}

export function* lengthen(score: Score): Work<Score> {
  const { beatsPerBar, durationSec } = score;
  const { min, max } = LENGTHS[score.format];
  const blocks = blocksOf(score);
  const sung = blocks.flatMap((block, index) => (hasLines(block) ? index : []));
  const inner = sung.filter(
    at => !['intro', 'outro'].includes(blocks[at].kind),
  );
  const body = inner.length > 0 ? inner : sung;
  const last = body.at(-1)!;
  const played = [
    ...blocks.slice(0, last),
    opened(blocks[last], beatsPerBar, last === blocks.length - 1),
  ];

  const beatsOf = ({ leaves, bars, returns }: Detour): number =>
    bars * beatsPerBar +
    sum(played.slice(returns, leaves).map(({ beats }) => beats));
  const [usual, least] = Object.values(INTERLUDE_SEC).map(seconds =>
    barsNear(score, seconds),
  );
  const reprises = (bars: number): Detour[] =>
    body.map(returns => ({ leaves: last + 1, bars, returns }));
  const interludes = [usual, least].map(bars => ({
    leaves: last,
    bars,
    returns: last,
  }));
  const detours = [reprises(usual), reprises(least), interludes]
    .map(ways =>
      ways.filter(way => secondsNeededBy(score, beatsOf(way)) <= max),
    )
    .find(ways => ways.length > 0);
  if (!detours || durationSec >= max) {
    const wording = min === max ? 'versions.fixedLength' : 'versions.noRoom';
    throw new Problem(wording, { max });
  }

  const wanted = toBeats(score, durationSec * GROWTH);
  const { leaves, bars, returns } = cheapest(detours, way =>
    Math.abs(beatsOf(way) - wanted),
  );
  yield;
  const interlude = yield* composeBandBlock(
    songOf(score, score.seed),
    blocks,
    playedPartOf(score, {
      kind: leaves > sung[0] ? 'bridge' : 'intro',
      beats: bars * beatsPerBar,
    }),
    blocks.length,
  );
  return yield* fitLength(
    withBlocks(score, [
      ...played.slice(0, leaves),
      interlude,
      ...blocks.slice(returns),
    ]),
  );
}
