/**
 * Short figures in the singer's rests. This is the only part that listens to the sung lines,
 * and it hears only where one ends and the next begins, so editing a line's words or tune
 * leaves the rest of the band as it was.
 */
import { createRandom } from '../../random';
import type { Soloist } from '../../styles/band';
import { changeAt } from '../changes';
import type { Chart, Playing, Stroke } from '../chart';
import { climb, OCTAVE, stackFrom } from '../pitches';
import { stopOf } from '../steps';

/** An answer is over this soon after its line. */
const REACH_SEC = 1.4;
/** Its notes take the division of the beat that is nearest to this. */
const NOTE_SEC = 0.22;
/** The share of rests that are answered, in the sparsest mood and the densest. */
const CHANCE = { min: 0.5, max: 0.8 };
const FADE_PER_NOTE = 0.04;
/** The share of its length that a note sounds for, so that no later note cuts it short. */
const GATE = 0.92;

/** Rungs on the chord's tones. Any opening of one is a figure too, for when the singer comes back early. */
const FIGURES: readonly (readonly number[])[] = [
  [3, 2, 1, 0],
  [0, 1, 2, 3],
  [1, 2, 1],
  [2, 3, 1],
  [0, 2, 1],
  [3, 1, 2, 1],
];

type Rest = { from: number; to: number };

function restsOf({ score }: Chart): Rest[] {
  const lines = score.sections
    .flatMap(section => section.lines)
    .map(line => line.notes)
    .filter(notes => notes.length > 0);
  return lines.map((notes, index) => {
    const last = notes[notes.length - 1];
    return {
      from: last.beat + last.beats,
      to: lines[index + 1]?.[0].beat ?? Infinity,
    };
  });
}

function answer(
  { score, changes, density }: Chart,
  centre: number,
  rest: Rest,
): Stroke[] {
  const beatSec = 60 / score.tempo;
  const step = 2 ** Math.round(Math.log2(NOTE_SEC / beatSec));
  const start = Math.ceil(rest.from / step) * step;
  const limit = rest.from + REACH_SEC / beatSec;
  const random = createRandom(score.seed, 'answer', start);
  if (!random.chance(CHANCE.min + (CHANCE.max - CHANCE.min) * density)) {
    return [];
  }
  return random
    .pick(FIGURES)
    .map((rung, order, figure) => {
      const beat = start + order * step;
      const chord = changeAt(changes, beat);
      const end = Math.min(
        beat + step * (order === figure.length - 1 ? 2 : 1),
        chord.end,
        limit,
      );
      const tones = stackFrom(chord.classes, centre - OCTAVE / 2);
      return {
        beat,
        beats: (end - beat) * GATE,
        pitchMidi: climb(tones, rung),
        force: 1 - FADE_PER_NOTE * order,
      };
    })
    .filter(({ beat }) => beat < rest.to && beat + step <= limit);
}

export function playAnswers(chart: Chart, { centre }: Soloist): Playing {
  const strokes = restsOf(chart).flatMap(rest => answer(chart, centre, rest));
  return phrase => {
    const stop = phrase.isEnding ? phrase.beat : stopOf(chart, phrase);
    return strokes.filter(({ beat }) => beat >= phrase.beat && beat < stop);
  };
}
