/** The sung lines as the Notebook shows them: one dot for each note, timed, with its syllable. */
import type { SectionKind } from '../music/score/proposal';
import type { Line, Score } from '../music/score/score';
import { spanOf, type Span } from '../music/score/time';
import { linesOf } from '../music/versions/lineEdit';
import { lyricSheet, type Piece } from '../player/lyricSheet';

/** A line played alone rings on this long, unless the next one comes in sooner. */
const RING_SEC = 0.6;
/** A tune that moves less than this is heard as level. */
const PLAIN_MOVE_SEMITONES = 2;

export type Dot = Span & {
  pitchMidi: number;
  /** With the word's punctuation. Empty on a slurred note. */
  syllable: string;
  /** It carries on the syllable before it. */
  slurred: boolean;
  opensWord: boolean;
};

export type MelodyLine = {
  /** As `LineEdit.line`. */
  index: number;
  text: string;
  opens?: SectionKind;
  /** Where "Play line" starts and stops. */
  cueSec: number;
  stopSec: number;
  dots: Dot[];
};

export type Shape = 'level' | 'rises' | 'falls' | 'arch' | 'dip';

export function endOf({ startSec, durSec }: Span): number {
  return startSec + durSec;
}

function dotsOf(score: Score, { notes, words }: Line, pieces: Piece[]): Dot[] {
  return notes.map((note, at) => {
    const { wordIndex, syllableIndex, pitchMidi } = note;
    const { syllables } = words[wordIndex];
    const { before, after } = pieces[wordIndex];
    const slurred =
      notes[at - 1]?.wordIndex === wordIndex &&
      notes[at - 1].syllableIndex === syllableIndex;
    const written =
      (syllableIndex === 0 ? before : '') +
      syllables[syllableIndex].text +
      (syllableIndex === syllables.length - 1 ? after : '');
    return {
      ...spanOf(score, note),
      pitchMidi,
      syllable: slurred ? '' : written.trim().replace(/\s+/g, ' '),
      slurred,
      opensWord: syllableIndex === 0 && !slurred,
    };
  });
}

export function melodyLines(score: Score): MelodyLine[] {
  const sheet = lyricSheet(score);
  return linesOf(score)
    .map((line, index) => ({ line, index }))
    .filter(({ line }) => line.words.length > 0)
    .map(({ line, index }, at) => {
      const { text, opens, cueSec, pieces } = sheet[at];
      const { endSec } = pieces[pieces.length - 1];
      const nextSec = sheet[at + 1]?.cueSec ?? Infinity;
      const stopSec = Math.max(endSec, Math.min(endSec + RING_SEC, nextSec));
      const dots = dotsOf(score, line, pieces);
      return { index, text, opens, cueSec, stopSec, dots };
    });
}

export function shapeOf(dots: readonly Pick<Dot, 'pitchMidi'>[]): Shape {
  const pitches = dots.map(dot => dot.pitchMidi);
  const [first, last] = [pitches[0], pitches[pitches.length - 1]];
  const crest = Math.max(...pitches) - Math.max(first, last);
  const trough = Math.min(first, last) - Math.min(...pitches);
  const turn = Math.max(crest, trough);
  const travel = Math.abs(last - first);
  if (turn >= PLAIN_MOVE_SEMITONES && turn >= travel / 2) {
    return crest >= trough ? 'arch' : 'dip';
  }
  if (travel < PLAIN_MOVE_SEMITONES) {
    return 'level';
  }
  return last > first ? 'rises' : 'falls';
}
