/** Finds a page's script, language and way up, by letting each recogniser in turn try its longest lines. */
import type { Language } from '../../../src/music/score/proposal';
import { sum } from '../../../src/photo/page/geometry';
import type { Line } from './ink';
import type { Reading } from './reading';
import type { TesseractModel } from './tesseractReader';

export type Reader = TesseractModel | 'paddle';
export type Read = (lines: Line[], reader: Reader) => Promise<Reading[]>;
export type Choice = { reader: Reader; upsideDown: boolean };

/** English stands for all the Latin languages here. */
export const SCRIPT_READERS: Reader[] = ['en', 'paddle', 'ja', 'ko', 'hi'];
/** No wrong recogniser is this sure, so the search ends. */
const CONVINCING = 0.72;
const CONVINCING_PADDLE = 0.88;
/** A level page is taken to be upright when it reads this well. */
const PLAUSIBLE = 0.5;

export async function chooseReader(
  sample: (upsideDown: boolean) => Line[],
  read: Read,
  language?: Language,
): Promise<Choice> {
  const { angle } = sample(false)[0].strip;
  const readers = [
    ...new Set([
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
      : [held(false), held(true)];

  let best = { choice: rounds[0][0], confidence: 0 };
  for (const round of rounds) {
    for (const choice of round) {
      const readings = await read(sample(choice.upsideDown), choice.reader);
      const confidence =
        sum(readings.map(reading => reading.confidence)) / readings.length;
      if (
        confidence >=
          (choice.reader === 'paddle' ? CONVINCING_PADDLE : CONVINCING) &&
        confidence > best.confidence
      ) {
        return choice;
      }
      best = confidence > best.confidence ? { choice, confidence } : best;
    }
    if (best.confidence >= PLAUSIBLE) {
      break;
    }
    best.confidence = PLAUSIBLE;
  }
  return best.choice;
}
