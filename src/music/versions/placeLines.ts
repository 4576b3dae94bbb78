/**
 * Which of a song's lines each new line of words takes over. Every new line is sung, in order, and
 * where the song repeats itself the new words repeat too. Dynamic programming lines the two up.
 */
import { traceBack } from '../../arithmetic';
import type { SectionKind } from '../score/proposal';
import type { Work } from '../work';

/** A line of either lyric. An old line's `syllables` are the most that its melody can take. */
export type Row = {
  text: string;
  kind: SectionKind;
  opensStanza: boolean;
  syllables: number;
  /** Its lyric has had the same words before. */
  repeats: boolean;
};

const COSTS = {
  otherWords: 3,
  otherKind: 1,
  otherPlaceInStanza: 1.5,
  repeatOnlyInOne: 2.5,
  tooLong: 2,
  leftWithoutWords: 4,
};

function costOf(row: Row, old: Row): number {
  return (
    COSTS.otherWords * Number(row.text !== old.text) +
    COSTS.otherKind * Number(row.kind !== old.kind) +
    COSTS.otherPlaceInStanza * Number(row.opensStanza !== old.opensStanza) +
    COSTS.repeatOnlyInOne * Number(row.repeats !== old.repeats) +
    COSTS.tooLong * Number(row.syllables > old.syllables) -
    COSTS.leftWithoutWords * Number(!old.repeats)
  );
}

function* align(rows: readonly Row[], olds: readonly Row[]): Work<number[]> {
  let totals = olds.map(old => costOf(rows[0], old));
  const cameFrom: number[][] = [];
  for (const row of rows.slice(1)) {
    const before = totals;
    let best = 0;
    const sources = olds.map((_, at) =>
      before[at - 1] < before[best] ? (best = at - 1) : best,
    );
    totals = olds.map((old, at) =>
      at > 0 ? before[sources[at]] + costOf(row, old) : Infinity,
    );
    cameFrom.push(sources);
    yield;
  }
  return traceBack(totals, cameFrom);
}

/** For a melody that the new words don't reach: the next line, round again, that suits it. */
function borrow(rows: readonly Row[], old: Row, previous: number): number {
  const inTurn = rows.map((_, step) => (previous + 1 + step) % rows.length);
  const fitting = inTurn.filter(at => rows[at].syllables <= old.syllables);
  return (
    fitting.find(at => rows[at].kind === old.kind) ?? fitting[0] ?? inTurn[0]
  );
}

/** For each old line, the index of its new one. There must be no more new lines than old. */
export function* placeLines(
  rows: readonly Row[],
  olds: readonly Row[],
): Work<number[]> {
  const places = yield* align(rows, olds);
  const successors = new Map(
    places.map((at, index) => [olds[at].text, index] as const).reverse(),
  );
  const chosen: number[] = [];
  for (const [at, old] of olds.entries()) {
    const own = places.indexOf(at);
    const index =
      own >= 0
        ? own
        : (successors.get(old.text) ?? borrow(rows, old, chosen.at(-1) ?? -1));
    chosen.push(index);
    if (!successors.has(old.text)) {
      successors.set(old.text, index);
    }
    yield;
  }
  return chosen;
}
