/** Finds a page's script, language and way up, by letting each recogniser in turn try its longest lines. */
import { sum } from '../../../src/arithmetic';
import type { Language } from '../../../src/music/score/proposal';
import { LATIN_LANGUAGES } from '../../../src/music/lyrics/language';
import type { Line } from './ink';
import type { Reading } from './reading';
import type { TesseractModel } from './tesseractReader';

export type Reader = TesseractModel | 'paddle';
export type Read = (lines: Line[], reader: Reader) => Promise<Reading[]>;
export type Choice = { reader: Reader; upsideDown: boolean };

/** English stands for all the Latin languages here. The others follow by how quickly they load. */
const SCRIPT_READERS: Reader[] = ['en', 'hi', 'ko', 'paddle', 'ja'];
/** No wrong recogniser is this sure, so the search ends. */
export const CONVINCING = 0.8;
/** Luck runs out sooner on lines this many heights long. */
const LONG_ASPECT = 9;
const CONVINCING_AT_LENGTH = 0.72;
/** Anything shorter is more likely scenery than a page held upside down. */
const PHRASE_ASPECT = 5;
/** PaddleOCR also reads the Chinese characters in Japanese. */
const CONVINCING_PADDLE = 0.92;
/** Nonsense seldom scores this; below it, the page is taken for upright handwriting. */
const PLAUSIBLE = 0.56;
const LATIN_LETTERS_PER_HEIGHT = 0.6;

export async function chooseReader(
  sample: (upsideDown: boolean) => Line[],
  read: Read,
  language?: Language,
): Promise<Choice> {
  const { angle, length, height } = sample(false)[0].strip;
  const convincing =
    length > LONG_ASPECT * height ? CONVINCING_AT_LENGTH : CONVINCING;
  const readers = [
    ...new Set<Reader>([
      language === 'zh' ? 'paddle' : (language ?? 'en'),
      ...SCRIPT_READERS,
    ]),
  ];
  const held = (...ways: boolean[]): Choice[] =>
    readers.flatMap(reader => ways.map(upsideDown => ({ reader, upsideDown })));
  const rounds: Choice[][] =
    Math.abs(Math.tan(angle)) > 1
      ? [
          [
            ...held(false, true),
            { reader: 'jaVertical', upsideDown: Math.sin(angle) < 0 },
          ],
        ]
      : [held(false), length > PHRASE_ASPECT * height ? held(true) : []];

  let best: { attempt: Choice; confidence: number } | undefined;
  for (const round of rounds) {
    for (const attempt of round) {
      const scores = (
        await read(sample(attempt.upsideDown), attempt.reader)
      ).map(reading => reading.confidence);
      const confidence = sum(scores) / scores.length;
      if (
        confidence >=
        (attempt.reader === 'paddle' ? CONVINCING_PADDLE : convincing)
      ) {
        return attempt;
      }

      if (confidence > (best?.confidence ?? PLAUSIBLE)) {
        best = { attempt, confidence };
      }
    }
    if (best && best.confidence >= CONVINCING_AT_LENGTH) {
      break;
    }
  }
  if (
    best &&
    (best.confidence >= CONVINCING_AT_LENGTH ||
      isLatin(best.attempt.reader) ||
      !(await looksLatin(sample(false), read)))
  ) {
    return best.attempt;
  }
  // PaddleOCR makes something of handwriting the right way up, and nothing of it upside down.
  const legibility = async (upsideDown: boolean): Promise<number> =>
    sum(
      (await read(sample(upsideDown), 'paddle')).map(
        ({ text, confidence }) => text.length * confidence,
      ),
    );
  const upsideDown =
    (await legibility(true)) > 1 + 2 * (await legibility(false));
  return { reader: readers[0], upsideDown };
}

/** Loose handwriting can pass for kana, but PaddleOCR finds few Latin letters in the real thing. */
async function looksLatin(lines: Line[], read: Read): Promise<boolean> {
  const text = (await read(lines, 'paddle')).map(each => each.text).join('');
  const heights = sum(lines.map(({ strip }) => strip.length / strip.height));
  return (
    text.replace(/[^a-z]/gi, '').length > LATIN_LETTERS_PER_HEIGHT * heights
  );
}

export function isLatin(
  name?: Reader | Language,
): name is 'en' | 'es' | 'fr' | 'de' | 'it' | 'pt' {
  return LATIN_LANGUAGES.some(language => language === name);
}
