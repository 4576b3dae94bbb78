/** Cuts a stretch of one bar into note values that let a reader see the beats, and the middle of a 4/4 bar. */
import { WHOLE, type Value } from './sheet';

/** A sixty-fourth note. The composer's grids only ever halve the beat, and stop well short of this. */
export const SHORTEST = 1 / 16;

const PLAIN = [WHOLE, 2, 1, 1 / 2, 1 / 4, 1 / 8, SHORTEST];
/** Longest first. */
const LENGTHS = PLAIN.flatMap(plain =>
  (plain > SHORTEST ? [1.5, 1] : [1]).map(dot => ({
    plain,
    beats: plain * dot,
  })),
);

/** `value.beat` and `end` count from the bar line. */
type Rule = (value: Value, end: number, beatsPerBar: number) => boolean;

const suitsNote: Rule = ({ beat, beats }, end, beatsPerBar) => {
  const stop = beat + beats;
  if (stop < end && beats >= 1 && stop % 1 !== 0) {
    return false;
  }
  if (beatsPerBar % 2 === 1 && beat % 1 === 0) {
    return true;
  }
  // A note stays within a group of four of the units that it starts on, and hides their middle only whole.
  const unit = PLAIN.find(plain => beat % plain === 0)!;
  const group = beat - (beat % (4 * unit));
  const middle = group + 2 * unit;
  const hidesMiddle = beat < middle && stop > middle;
  return stop <= group + 4 * unit && (!hidesMiddle || stop % unit === 0);
};

const suitsRest: Rule = ({ beat, beats, plain }, _, beatsPerBar) =>
  beats === plain
    ? beat % plain === 0 && (plain <= 1 || beatsPerBar % 2 === 0)
    : plain < 1 && beat % (2 * plain) === 0;

export function valuesOf(
  kind: 'note' | 'rest',
  from: number,
  to: number,
  beatsPerBar: number,
): Value[] {
  if (kind === 'rest' && to - from === beatsPerBar) {
    return [{ beat: from, beats: beatsPerBar, plain: WHOLE }];
  }
  const suits = kind === 'note' ? suitsNote : suitsRest;
  const barLine = from - (from % beatsPerBar);
  const values: Value[] = [];
  for (let beat = from; beat < to;) {
    const length = LENGTHS.find(
      each =>
        beat + each.beats <= to &&
        suits({ ...each, beat: beat - barLine }, to - barLine, beatsPerBar),
    )!;
    values.push({ ...length, beat });
    beat += length.beats;
  }
  return values;
}
