/** Groups rows into stanzas by the space between them. */
import { median, quantile } from '../../arithmetic';
import { trend } from './geometry';
import { endsSentence } from './lettering';
import { type Run, typical } from './run';

/** A step from row to row that is this many times the usual one starts a stanza. */
const STANZA_STEP = 1.3;
/** Tall and hanging letters alone move a box by less than this. */
const MIN_STANZA_GAP_EM = 0.42;
/** The usual step is looked for among the smallest, since couplets have nearly as many gaps as steps. */
const USUAL_STEP_QUANTILE = 0.25;
const MIN_STEPS_FOR_PERSPECTIVE = 8;
/** No leading is wider than this, even where every row stands alone. */
const MAX_LEADING_EM = 3.2;

export function splitAtGaps(rows: Run[]): Run[][] {
  const steps = rows
    .slice(1)
    .map((row, index) => ({ x: row.y, y: row.y - rows[index].y }));
  const tight = quantile(
    steps.map(step => step.y),
    USUAL_STEP_QUANTILE,
  );
  const em = typical(rows, 'em');
  const gapAbove = (step: number): number =>
    Math.max(STANZA_STEP * step, step + MIN_STANZA_GAP_EM * em);
  const plain = steps.filter(step => step.y < gapAbove(tight));
  const usual = median(plain.map(step => step.y));
  const usualAt =
    plain.length < MIN_STEPS_FOR_PERSPECTIVE ? () => usual : trend(plain);
  const widest = MAX_LEADING_EM * Math.max(em, typical(rows, 'height'));

  const blocks: Run[][] = [];
  rows.forEach((row, index) => {
    if (
      index === 0 ||
      steps[index - 1].y > Math.min(widest, gapAbove(usualAt(row.y)))
    ) {
      blocks.push([]);
    }
    blocks[blocks.length - 1].push(row);
  });
  return blocks;
}

/** The stanzas of all columns. No gap shows whether one runs on into the next column, so its length and its last stop decide. */
export function joinColumns(columns: Run[][][]): Run[][] {
  const all = columns.flat();
  const stanzas: Run[][] = [];
  for (const [head, ...rest] of columns.filter(column => column.length > 0)) {
    const tail = stanzas.at(-1);
    const lengths = all
      .filter(stanza => stanza !== head && stanza !== tail)
      .map(stanza => stanza.length);
    if (tail && runsOn(tail, head, lengths)) {
      stanzas[stanzas.length - 1] = [...tail, ...head];
    } else {
      stanzas.push(head);
    }
    stanzas.push(...rest);
  }
  return stanzas;
}

function runsOn(tail: Run[], head: Run[], otherLengths: number[]): boolean {
  if (
    otherLengths.includes(tail.length) ||
    otherLengths.includes(head.length)
  ) {
    return false;
  }
  const whole = tail.length + head.length;
  return (
    median(otherLengths) === whole ||
    (otherLengths.length === 0 && !endsSentence(tail[tail.length - 1].text))
  );
}
