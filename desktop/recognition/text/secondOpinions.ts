/** The lines that the page's recogniser is unsure of may be handwritten, ornate or in another script, so others try them. */
import { CONVINCING, isLatin, type Read, type Reader } from './chooseReader';
import type { Line } from './ink';
import { readWithPaddle } from './paddleReader';
import type { Reading } from './reading';
import { LOST, reconcile } from './reconcile';
import { MIN_WORD_ASPECT } from './strip';

const SURE_WORD = 0.6;
const UNREAD_LINE = 0.55;
/** A short word of another script can pass for a few letters, at up to this confidence. */
const FLUKE = /^\D{1,4}$/;
const FLUKE_BELOW = 0.88;
/** Each retry costs as much as three lines of print. */
const MAX_UNSURE_RETRIES = 6;
const MAX_UNREAD_RETRIES = 40;
/** PaddleOCR makes next to nothing of these scripts. */
const UNKNOWN_TO_PADDLE: Reader[] = ['hi', 'ko'];
const NOTHING = 0.15;
const MAX_FOREIGN_LINES = 6;

export async function withSecondOpinions(
  lines: Line[],
  reader: Reader,
  read: Read,
): Promise<Reading[]> {
  const readings = await read(lines, reader);
  const foreign: number[] = [];
  for (const index of unsureLines(readings)) {
    if (isLatin(reader) || readings[index].confidence < UNREAD_LINE) {
      // Cleaning helps print, but blots the thin loops of a pen.
      const second =
        isLatin(reader) && readings[index].confidence < LOST
          ? await readWithPaddle(lines[index].plain)
          : (await read([lines[index]], 'paddle'))[0];
      const { length, height } = lines[index].strip;
      if (second.confidence < NOTHING && length > MIN_WORD_ASPECT * height) {
        foreign.push(index);
      }
      if (isLatin(reader) || second.confidence >= CONVINCING) {
        readings[index] = reconcile(readings[index], second);
      }
    }
  }
  for (const other of UNKNOWN_TO_PADDLE) {
    for (const index of foreign.slice(0, MAX_FOREIGN_LINES)) {
      const [third] = await read([lines[index]], other);
      readings[index] =
        third.confidence >= Math.max(CONVINCING, readings[index].confidence)
          ? third
          : readings[index];
    }
  }
  return readings;
}

/** Indices, the worst first. */
function unsureLines(readings: Reading[]): number[] {
  return readings
    .map(({ text, confidence, words }, index) => ({
      index,
      confidence,
      weakest: Math.min(
        FLUKE.test(text) && confidence < FLUKE_BELOW ? 0 : confidence,
        ...words.map(word => word.confidence),
      ),
    }))
    .filter(line => line.weakest < SURE_WORD)
    .sort((a, b) => a.weakest - b.weakest)
    .filter(
      (line, rank) =>
        rank <
        (line.confidence < UNREAD_LINE
          ? MAX_UNREAD_RETRIES
          : MAX_UNSURE_RETRIES),
    )
    .map(line => line.index);
}
