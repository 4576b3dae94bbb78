/** Reads every line with the page's recogniser, and gets a second opinion on the lines that it is unsure of. */
import type { Language } from '../../../src/music/score/proposal';
import { languageOf, LATIN_LANGUAGES } from '../../../src/photo/page/language';
import type { TextBox } from '../../../src/platform/recognition';
import { chooseReader, type Read, type Reader } from './chooseReader';
import type { Grey } from './grey';
import { liftLine, type Line } from './ink';
import { readWithPaddle } from './paddleReader';
import type { Reading } from './reading';
import { reconcile } from './reconcile';
import { cornersOf, type Strip, turned } from './strip';
import type { Tesseract } from './tesseractReader';

const SCRIPT_SAMPLE_LINES = 2;
const LANGUAGE_SAMPLE_LINES = 5;
const SURE_WORD = 0.7;
const MAX_SECOND_OPINIONS = 8;
const UNREAD = 0.5;
const MAX_UNREAD_RETRIES = 40;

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

  const choice = await chooseReader(
    upsideDown => firstLines(SCRIPT_SAMPLE_LINES, upsideDown),
    read,
    language,
  );
  const lines = firstLines(strips.length, choice.upsideDown);
  let { reader } = choice;
  if (isLatin(reader) && reader !== language) {
    // The guess from a few lines is checked against the whole page.
    for (const sample of [lines.slice(0, LANGUAGE_SAMPLE_LINES), lines]) {
      const found = languageOf(
        (await read(sample, reader)).map(reading => reading.text).join(' '),
      );
      reader = isLatin(found) ? found : reader;
    }
  }
  const readings = await read(lines, reader);
  if (reader !== 'paddle') {
    for (const index of unsureLines(readings)) {
      const [second] = await read([lines[index]], 'paddle');
      readings[index] = reconcile(readings[index], second);
    }
  }
  return readings
    .map((reading, index) => ({
      ...reading,
      corners: cornersOf(lines[index].strip),
    }))
    .filter(box => box.text);
}

function isLatin(name?: Reader | Language): name is Reader & Language {
  return LATIN_LANGUAGES.some(language => language === name);
}

function unsureLines(readings: Reading[]): number[] {
  return readings
    .map(({ confidence, words }, index) => ({
      index,
      confidence,
      weakest: Math.min(confidence, ...words.map(word => word.confidence)),
    }))
    .filter(line => line.weakest < SURE_WORD)
    .sort((a, b) => a.weakest - b.weakest)
    .filter(
      (line, rank) =>
        rank <
        (line.confidence < UNREAD ? MAX_UNREAD_RETRIES : MAX_SECOND_OPINIONS),
    )
    .map(line => line.index);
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
