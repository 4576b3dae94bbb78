/** A run is some writing at a place on the levelled page: first a recogniser's box, then a row, then a whole line of verse. */
import { sum } from '../../arithmetic';
import type { TextBox } from '../../platform/recognition';
import { weightedMedian } from './geometry';
import { spaceBetween } from './lettering';

/** Offsets into a line's text, as `slice` takes them. */
export type TextRange = { start: number; end: number };

export type Wording = {
  text: string;
  doubtful: TextRange[];
  confidence: number;
};

/** Lengths are in the photo's pixels. */
export type Run = Wording & {
  outlines: TextBox['corners'][];
  /** As `letterCount` counts them. */
  letters: number;
  left: number;
  right: number;
  /** Of its middle. */
  y: number;
  height: number;
  /** The size of the type, judged from the run's length: heights vary too much with the letters and the recogniser. */
  em: number;
};

/** Both texts as one, at the place of the first. */
export function joined(
  first: Run,
  second: Run,
  between = spaceBetween(first.text, second.text),
): Run {
  const shift = first.text.length + between.length;
  const share = first.letters / (first.letters + second.letters || 1);
  const blend = (key: 'em' | 'confidence'): number =>
    first[key] * share + second[key] * (1 - share);
  return {
    ...first,
    text: first.text + between + second.text,
    doubtful: [
      ...first.doubtful.map(({ start, end }) => ({
        start,
        end: Math.min(end, first.text.length),
      })),
      ...second.doubtful.map(({ start, end }) => ({
        start: start + shift,
        end: end + shift,
      })),
    ],
    outlines: [...first.outlines, ...second.outlines],
    letters: first.letters + second.letters,
    right: Math.max(first.right, second.right),
    height: Math.max(first.height, second.height),
    em: blend('em'),
    confidence: blend('confidence'),
  };
}

export function middleOf({ left, right }: Run): number {
  return (left + right) / 2;
}

export function lettersIn(runs: Run[]): number {
  return sum(runs.map(run => run.letters));
}

export function textOf(runs: Run[]): string {
  return runs.map(run => run.text).join(' ');
}

/** The median over all letters, so that short headings and numbers count for little. */
export function typical(
  runs: Run[],
  key: 'em' | 'height' | 'confidence',
): number {
  return weightedMedian(
    runs.map(run => ({ value: run[key], weight: run.letters })),
  );
}
