/** Reads every line with the page's recogniser, and gets a second opinion on the lines that it is unsure of. */
import { setTimeout } from 'node:timers/promises';
import { sum } from '../../../src/arithmetic';
import type { Language } from '../../../src/music/score/proposal';
import { languageOf } from '../../../src/music/lyrics/language';
import type { TextBox } from '../../../src/platform/recognition';
import { chooseReader, isLatin, type Read, type Reader } from './chooseReader';
import type { Grey } from './grey';
import { liftLine, type Line } from './ink';
import { readWithPaddle } from './paddleReader';
import type { Reading } from './reading';
import { withSecondOpinions } from './secondOpinions';
import { cornersOf, MIN_WORD_ASPECT, type Strip, turned } from './strip';
import type { Tesseract } from './tesseractReader';

const SCRIPT_SAMPLE_LINES = 2;
const LANGUAGE_SAMPLE_LINES = 5;
/** All the writing, laid end to end, against the photo's shorter side. */
const INCIDENTAL_SPAN = 0.3;
/** Text that reads worse than this says nothing of its language. */
const MIN_TELLING_CONFIDENCE = 0.45;

export async function readStrips(
  photo: Grey,
  strips: Strip[],
  tesseract: Tesseract,
  language?: Language,
): Promise<TextBox[]> {
  const read = rememberingReader(tesseract);
  const lifted: [Line[], Line[]] = [[], []];
  const firstLines = (count: number, upsideDown: boolean): Line[] =>
    strips
      .slice(0, count)
      .map(
        (strip, index) =>
          (lifted[Number(upsideDown)][index] ??= liftLine(
            photo,
            upsideDown ? turned(strip) : strip,
          )),
      );

  if (isIncidental(strips, photo)) {
    const few = firstLines(strips.length, false);
    return asBoxes(few, await read(few, 'paddle'));
  }

  // This thread is idle while Tesseract starts in its own.
  const liftMeanwhile = async (): Promise<void> => {
    for (let count = 1; count <= strips.length; count++) {
      await setTimeout();
      firstLines(count, false);
    }
  };
  const [choice] = await Promise.all([
    chooseReader(
      upsideDown => firstLines(SCRIPT_SAMPLE_LINES, upsideDown),
      read,
      language,
    ),
    liftMeanwhile(),
  ]);
  const lines = firstLines(strips.length, choice.upsideDown);
  const reader = await settleLanguage(lines, choice.reader, read, language);
  return asBoxes(lines, await withSecondOpinions(lines, reader, read));
}

/** A number plate or a distant label isn't worth starting Tesseract for. */
function isIncidental(strips: Strip[], { width, height }: Grey): boolean {
  const words = strips.filter(
    strip => strip.length > MIN_WORD_ASPECT * strip.height,
  );
  return (
    sum(words.map(strip => strip.length)) <
    INCIDENTAL_SPAN * Math.min(width, height)
  );
}

function asBoxes(lines: Line[], readings: Reading[]): TextBox[] {
  return readings
    .map((reading, index) => ({
      ...reading,
      corners: cornersOf(lines[index].strip),
    }))
    .filter(box => box.text);
}

/** Only a language's own model has its accents. The guess from a few lines is checked against the whole page. */
async function settleLanguage(
  lines: Line[],
  scriptReader: Reader,
  read: Read,
  given?: Language,
): Promise<Reader> {
  const guess = async (
    count: number,
    by: Reader,
  ): Promise<Language | undefined> => {
    const readings = await read(lines.slice(0, count), by);
    return languageOf(
      readings
        .filter(reading => reading.confidence >= MIN_TELLING_CONFIDENCE)
        .map(reading => reading.text)
        .join(' '),
    );
  };
  const first = await guess(SCRIPT_SAMPLE_LINES, scriptReader);
  if (!isLatin(scriptReader) && (scriptReader !== 'paddle' || first === 'zh')) {
    return scriptReader;
  }
  if (isLatin(given)) {
    return given;
  }
  let reader: Reader = 'en';
  for (const count of [LANGUAGE_SAMPLE_LINES, lines.length]) {
    const found = await guess(count, reader);
    reader = isLatin(found) ? found : reader;
  }
  return reader;
}

/** No recogniser reads a line twice. */
function rememberingReader(tesseract: Tesseract): Read {
  const memory: Partial<Record<Reader, Map<Line, Reading>>> = {};
  return async (lines, reader) => {
    const known = (memory[reader] ??= new Map<Line, Reading>());
    const unread = lines.filter(line => !known.has(line));
    if (reader === 'paddle') {
      for (const line of unread) {
        known.set(line, await readWithPaddle(line.clean));
      }
    } else if (unread.length > 0) {
      const readings = await tesseract.read(
        unread.map(line => line.clean),
        reader,
      );
      unread.forEach((line, index) => known.set(line, readings[index]));
    }
    return lines.flatMap(line => known.get(line) ?? []);
  };
}
