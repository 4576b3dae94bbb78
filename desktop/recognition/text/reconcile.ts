/** Settles two readings of one line. Tesseract knows accents, spaces and punctuation; PaddleOCR is surer of the letters. */
import { distance } from 'fastest-levenshtein';
import { overallConfidence, type Reading } from './reading';

/** Below this Tesseract has lost the line, as it does on handwriting. */
export const LOST = 0.65;
/** Its confidence then counts for only this much. */
const LOST_WEIGHT = 0.3;
/** By how much PaddleOCR must be the surer to overrule it. */
const MARGIN = 0.1;
const MAX_CHANGED_SHARE = 0.5;

export function reconcile(tesseract: Reading, paddle: Reading): Reading {
  const agreed = bare(tesseract.text) === bare(paddle.text);
  if (tesseract.confidence < LOST && !agreed) {
    return paddle.confidence > LOST_WEIGHT * tesseract.confidence
      ? paddle
      : tesseract;
  }
  let text = '';
  let rest = tesseract.text;
  const words = tesseract.words.map((word, index) => {
    const settled = settle(
      word,
      paddle.words.slice(Math.max(0, index - 1), index + 2),
    );
    const at = rest.indexOf(word.text);
    text += rest.slice(0, at) + settled.text;
    rest = rest.slice(at + word.text.length);
    return settled;
  });
  return { text, words, confidence: overallConfidence(words) };
}

type Word = Reading['words'][number];

function settle(word: Word, nearby: Word[]): Word {
  const letters = bare(word.text);
  const changes = (other: Word): number => distance(letters, bare(other.text));
  const [rival] = [...nearby].sort((a, b) => changes(a) - changes(b));
  if (!rival || !letters || rival.confidence < word.confidence + MARGIN) {
    return word;
  }
  if (changes(rival) === 0) {
    return { ...word, confidence: rival.confidence };
  }
  const alike =
    changes(rival) <= MAX_CHANGED_SHARE * letters.length &&
    Math.abs(letters.length - bare(rival.text).length) <= 1;
  return alike ? rival : word;
}

function bare(text: string): string {
  return text.normalize('NFD').replace(/[^\p{L}\p{N}|]/gu, '');
}
