/** Enhanced LRC: a time before each line, before each of its words, and after its last. */
import type { Score } from '../music/score/score';
import { oneLine } from '../notation/oneLine';
import { lyricSheet, type Piece } from '../player/lyricSheet';
import { AI_COMMENT } from './marker';

/** In a longer rest, an empty line clears the player's display. */
const LONG_REST_SEC = 4;

function stamp(seconds: number): string {
  const hundredths = Math.round(seconds * 100);
  const [minutes, whole, part] = [
    Math.floor(hundredths / 6000),
    Math.floor(hundredths / 100) % 60,
    hundredths % 100,
  ].map(figure => String(figure).padStart(2, '0'));
  return `${minutes}:${whole}.${part}`;
}

const WIDE: Record<string, string> = {
  '[': '［',
  ']': '］',
  '<': '＜',
  '>': '＞',
};

/** LRC can't escape its brackets, so those in people's text become their wide twins. */
const plain = (text: string): string =>
  text.replace(/[[\]<>]/g, bracket => WIDE[bracket]);

function timedLine(pieces: Piece[], nextSec = Infinity): string[] {
  const { endSec } = pieces[pieces.length - 1];
  const words = pieces.map(
    ({ startSec, before, word, after }) =>
      `<${stamp(startSec)}>${plain(before + word + after)}`,
  );
  return [
    oneLine(
      `[${stamp(pieces[0].startSec)}]${words.join('')}<${stamp(endSec)}>`,
    ),
    ...(nextSec - endSec > LONG_REST_SEC ? [`[${stamp(endSec)}]`] : []),
  ];
}

export function writeLrc(score: Score): string {
  const lines = lyricSheet(score).flatMap(({ pieces }, index, sheet) =>
    timedLine(pieces, sheet[index + 1]?.pieces[0].startSec),
  );
  return [
    `[ti:${plain(oneLine(score.title))}]`,
    `[by:${AI_COMMENT}]`,
    `[length:${stamp(score.durationSec).slice(0, -3)}]`,
    ...lines,
    '',
  ].join('\n');
}
