/** Rejoins lines that were too long for the page, and leaves alone those that the poet indented. */
import { median, quantile, sum } from '../../arithmetic';
import { trend } from './geometry';
import {
  endsInPause,
  endsSentence,
  firstWord,
  startsLower,
  startsUpper,
  widthInEms,
} from './lettering';
import { joined, middleOf, type Run, typical } from './run';

const MIN_INDENT_EM = 0.6;
/** Rows that start within this of each other share an indent. */
const SAME_INDENT_EM = 0.45;
/** Allows for our rough idea of a word's width. */
const FIT_SLACK_EM = 0.8;
/** More is allowed where a row is one of very few without a capital. */
const TELLTALE_SLACK_EM = 2.5;
/** No page is so narrow that it breaks lines shorter than this. */
const MIN_MEASURE_EM = 9;
/** Without capitals to go by, a turnover is told by filling less of the measure than this. */
const SHORT_SHARE = 0.42;
/** Rows that usually fill more than this are lines in their own right, with or without capitals. */
const USUAL_TURNOVER_SHARE = 0.55;
/** Rows this wide were stopped by the page, so a deep indent under them holds the rest, however long. */
const PAGE_WIDE_EM = 25;
const DEEP_INDENT_EM = 1.6;
const MOST = 0.8;
/** Perspective makes the margin lean by up to this much. */
const MAX_LEAN = 0.15;
const LEAN_STEP = 0.005;

/** Older books set the rest of a line after an open bracket. */
const BRACKETED_REST = /^\[[^\]]+$/;

/** A row that has another above it in its stanza. */
type Follower = {
  row: Run;
  above: Run;
  indentEm: number;
  overflowed: boolean;
  filled: number;
};

/** Takes the stanzas of one column. */
export function joinTurnovers(stanzas: Run[][]): Run[][] {
  const turnovers = findTurnovers(stanzas);
  return stanzas.map(rows => {
    const lines: Run[] = [];
    for (const row of rows) {
      const line = lines.at(-1);
      if (
        line &&
        /\p{L}[-‐¬\u00ad]$/u.test(line.text) &&
        (startsLower(row.text) || turnovers.has(row))
      ) {
        lines[lines.length - 1] = joinBrokenWord(line, row);
      } else if (line && BRACKETED_REST.test(row.text)) {
        lines[lines.length - 1] = joined(line, withoutFirstSign(row));
      } else if (line && turnovers.has(row)) {
        lines[lines.length - 1] = joined(line, row);
      } else {
        lines.push(row);
      }
    }
    return lines;
  });
}

function withoutFirstSign(row: Run): Run {
  const doubtful = row.doubtful
    .filter(({ end }) => end > 1)
    .map(({ start, end }) => ({ start: Math.max(0, start - 1), end: end - 1 }));
  return { ...row, text: row.text.slice(1), doubtful };
}

/** The hyphen stays in a compound, which shows by a capital after it or by another hyphen. */
function joinBrokenWord(line: Run, row: Run): Run {
  const compound =
    startsUpper(row.text) ||
    /-\S+-$/.test(line.text) ||
    /^\S+-\p{L}/u.test(row.text);
  return joined(
    compound ? line : { ...line, text: line.text.slice(0, -1) },
    row,
    '',
  );
}

function findTurnovers(stanzas: Run[][]): Set<Run> {
  const { followers, measure } = measureFollowers(stanzas);
  const lower = followers.filter(({ row }) => startsLower(row.text));
  const capitalsInMidSentence = followers.filter(
    ({ row, above }) => startsUpper(row.text) && !endsSentence(above.text),
  );
  const linesTakeCapitals =
    capitalsInMidSentence.length >= Math.max(1, lower.length / 3) &&
    mostly(lower, each => each.overflowed) &&
    median(lower.map(each => each.filled)) < USUAL_TURNOVER_SHARE;

  const isHanging = ({ indentEm }: Follower): boolean => {
    const peers = followers.filter(
      other => Math.abs(other.indentEm - indentEm) < SAME_INDENT_EM,
    );
    if (indentEm < MIN_INDENT_EM || !mostly(peers, peer => peer.overflowed)) {
      return false;
    }
    if (
      linesTakeCapitals &&
      peers.filter(peer => startsLower(peer.row.text)).length >=
        peers.length / 3
    ) {
      return true;
    }
    if (
      measure >= PAGE_WIDE_EM &&
      indentEm >= DEEP_INDENT_EM &&
      mostly(peers, peer => !startsUpper(peer.row.text))
    ) {
      return true;
    }
    const isScrap = ({ row, above, filled }: Follower): boolean =>
      filled < SHORT_SHARE &&
      !endsSentence(above.text) &&
      !(
        startsUpper(row.text) &&
        (endsInPause(above.text) || row.text.split(' ').length > 2)
      );
    return (
      mostly(peers, isScrap) &&
      !formPattern(
        peers.map(peer => peer.row),
        stanzas,
      )
    );
  };
  return new Set(
    followers
      .filter(
        each =>
          each.overflowed &&
          ((linesTakeCapitals && startsLower(each.row.text)) ||
            isHanging(each)),
      )
      .map(each => each.row),
  );
}

function measureFollowers(stanzas: Run[][]): {
  followers: Follower[];
  measure: number;
} {
  const rows = stanzas.flat();
  const em = typical(rows, 'em');
  const flush = straightest(rows, row => row.left, em);
  const centred = straightest(rows, middleOf, em);
  const isCentred = centred.support > flush.support;
  const start = (row: Run): number =>
    isCentred ? 0 : (row.left - flush.lean * row.y) / em;
  const margin = quantile(rows.map(start), 0.1);
  const emAt = trend(rows.map(row => ({ x: row.y, y: row.em })));
  const width = (row: Run): number => (row.right - row.left) / emAt(row.y);
  const end = (row: Run): number => start(row) - margin + width(row);
  const measure = Math.max(...rows.map(end));

  const capitalised = mostly(rows, row => startsUpper(row.text));
  const slack = (row: Run): number =>
    capitalised && startsLower(row.text) ? TELLTALE_SLACK_EM : FIT_SLACK_EM;

  const followers = stanzas.flatMap(stanza =>
    stanza.slice(1).map((row, index) => ({
      row,
      above: stanza[index],
      indentEm: start(row) - margin,
      overflowed:
        measure >= MIN_MEASURE_EM &&
        end(stanza[index]) +
          widthInEms(` ${firstWord(row.text)}`) +
          slack(row) >
          measure,
      filled: width(row) / measure,
    })),
  );
  return { followers, measure };
}

/** The lean at which the most rows line up on this edge, and how well they then do. */
function straightest(
  rows: Run[],
  edge: (row: Run) => number,
  em: number,
): { lean: number; support: number } {
  let best = { lean: 0, support: -Infinity };
  for (let lean = -MAX_LEAN; lean <= MAX_LEAN; lean += LEAN_STEP) {
    const places = rows.map(row => (edge(row) - lean * row.y) / em);
    const line = quantile(places, 0.3);
    const support =
      sum(
        places.map(at => Math.max(0, 1 - Math.abs(at - line) / SAME_INDENT_EM)),
      ) - Math.abs(lean);
    best = support > best.support ? { lean, support } : best;
  }
  return best;
}

/** A poet indents every other line, or the same lines of every stanza; a printer, whichever are too long. */
function formPattern(indented: Run[], stanzas: Run[][]): boolean {
  const shapes = stanzas.map(stanza =>
    stanza.map(row => (indented.includes(row) ? '>' : '|')).join(''),
  );
  const marked = shapes.filter(shape => shape.includes('>'));
  return stanzas.length > 1
    ? marked.length > stanzas.length / 2 &&
        marked.every(shape => shape === marked[0])
    : /^(\|+>)\1+\|*$/.test(shapes[0]);
}

function mostly<T>(items: T[], holds: (item: T) => boolean): boolean {
  return items.filter(holds).length >= MOST * items.length;
}
