/** Reads every line with the page's recogniser, and gets a second opinion on the lines that it is unsure of. */
import type { Language } from '../../../src/music/score/proposal';
import { languageOf } from '../../../src/photo/page/language';
import type { TextBox } from '../../../src/platform/recognition';
import { chooseReader, isLatin, type Read, type Reader } from './chooseReader';
import type { Grey } from './grey';
import { liftLine, type Line } from './ink';
import { readWithPaddle } from './paddleReader';
import type { Reading } from './reading';
import { withSecondOpinions } from './secondOpinions';
import { cornersOf, type Strip, turned } from './strip';
import type { Tesseract } from './tesseractReader';

const SCRIPT_SAMPLE_LINES = 2;
const LANGUAGE_SAMPLE_LINES = 5;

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
  const reader = await settleLanguage(lines, choice.reader, read, language);
  const readings = await withSecondOpinions(lines, reader, read);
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
  ): Promise<Language | undefined> =>
    languageOf(
      (await read(lines.slice(0, count), by))
        .map(reading => reading.text)
        .join(' '),
    );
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
