/** A box's text, rid of the slips that all recognisers make, with its doubtful words located. */
import type { TextBox } from '../../platform/recognition';
import type { TextRange, Wording } from './run';

const DOUBTFUL_BELOW = 0.7;
/** Signs that verse doesn't use, and digits or capitals inside a word. */
const ODD_SPELLING = /[|\\{}<>~^_=©®¢€£§]|[a-z]\d|\d[a-z]{3}|[a-z]{3}[A-Z]/;

const WIDE_STOPS: Record<string, string> = {
  ',': '，',
  ';': '；',
  ':': '：',
  '!': '！',
  '?': '？',
};

export function wordingOf({ text: raw, confidence, words }: TextBox): Wording {
  const plain = tidy(raw);
  const text = mendLookalikes(plain);
  const doubtful: TextRange[] = [];
  let end = 0;
  for (const word of words ??
    plain.split(' ').map(each => ({ text: each, confidence }))) {
    const spelling = tidy(word.text);
    const start = plain.indexOf(spelling, end);
    if (spelling && start >= 0) {
      end = start + spelling.length;
      if (
        word.confidence < DOUBTFUL_BELOW ||
        ODD_SPELLING.test(text.slice(start, end))
      ) {
        doubtful.push({ start, end });
      }
    }
  }
  return { text, doubtful, confidence };
}

function tidy(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Each swap is one character for one, so the words stay where they were. */
function mendLookalikes(text: string): string {
  if (/[\u0900-\u097f]/.test(text)) {
    return text.replace(/\|/g, '।');
  }
  return text
    .replace(/(^| )\|(?= [a-z]|['’][a-z])/g, '$1I')
    .replace(/(^|[\u3400-\u9fff，])—(?=[\u3400-\u9fff])/g, (dash, before) =>
      before ? `${before}一` : dash,
    )
    .replace(
      /([\u3041-\u9fff])([,;:!?])/g,
      (_, letter, stop) => letter + WIDE_STOPS[stop],
    );
}
