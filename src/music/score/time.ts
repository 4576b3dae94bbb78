/** The Score on the clock. Singer, band, word highlight and exports all time it here. */
import type { Line, Score } from './score';

export type Pulse = Pick<Score, 'tempo' | 'swing'>;
export type Span = { startSec: number; durSec: number };
export type TimedWord = { text: string; startSec: number; endSec: number };

export function endOf({
  beat,
  beats,
}: {
  beat: number;
  beats: number;
}): number {
  return beat + beats;
}

export function secondsAt({ tempo, swing }: Pulse, beat: number): number {
  const whole = Math.floor(beat);
  const part = beat - whole;
  const swung =
    part < 0.5 ? 2 * part * swing : 1 - 2 * (1 - part) * (1 - swing);
  return ((whole + swung) * 60) / tempo;
}

export function spanOf(
  pulse: Pulse,
  { beat, beats }: { beat: number; beats: number },
): Span {
  const startSec = secondsAt(pulse, beat);
  return { startSec, durSec: secondsAt(pulse, beat + beats) - startSec };
}

/** Each word, from the start of its first note to the end of its last. */
export function timeWords(pulse: Pulse, line: Line): TimedWord[] {
  return line.words.map(({ text }, index) => {
    const notes = line.notes.filter(note => note.wordIndex === index);
    const last = notes[notes.length - 1];
    return {
      text,
      startSec: secondsAt(pulse, notes[0].beat),
      endSec: secondsAt(pulse, last.beat + last.beats),
    };
  });
}
