/** A box's text, rid of the slips that all recognisers make, with its doubtful words located. */
import type { TextBox } from '../../platform/recognition';
import { startsLower } from './lettering';
import type { TextRange, Wording } from './run';

const DOUBTFUL_BELOW = 0.7;
/** Signs that verse doesn't use, and digits or capitals inside a word. */
const ODD_SPELLING = /[|\\{}<>~^_=©®¢€£§]|[a-z]\d|\d[a-z]{3}|[a-z]{3}[A-Z]/;

/** The first serif of these capitals is sometimes read as a quotation mark, which nothing then closes. */
const SERIF_AS_QUOTE = /^‘(?=(W|V|Y|Th)[^’']*$)/;
const MISREAD_CAPITAL = /^l(o|l|n|t|f|s|m|ch|h[mnr]\w*)? /;
const MAX_WORDS_IN_A_BYLINE = 4;
const MIN_ROWS_FOR_A_HABIT = 8;
const WIDE_STOPS: Record<string, string> = {
  ',': '，',
  ';': '；',
  ':': '：',
  '!': '！',
  '?': '？',
};

export function wordingOf({ text: raw, confidence, words }: TextBox): Wording {
  const plain = tidy(raw).replace(SERIF_AS_QUOTE, '');
  const text = mendLookalikes(plain);
  const doubtful: TextRange[] = [];
  let end = 0;
  for (const word of words ??
    plain.split(' ').map(each => ({ text: each, confidence }))) {
    const spelling = tidy(word.text).replace(SERIF_AS_QUOTE, '');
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

/** No swap moves a later word. */
function mendLookalikes(text: string): string {
  if (/[\u0900-\u097f]/.test(text)) {
    return text.replace(/\|/g, '।');
  }
  return text
    .replace(/([\u3400-\u9fff])—$/, '$1——')
    .replace(
      /(^| )1(?= (am|was|have|had|will|shall|can|[cw]ould|love|hope|wish|know|think|see)\b)/g,
      '$1I',
    )
    .replace(/(^| )\|(?= [a-z]|['’][a-z])/g, '$1I')
    .replace(/(^|[\u3400-\u9fff，])—(?=[\u3400-\u9fff])/g, (dash, before) =>
      before ? `${before}一` : dash,
    )
    .replace(
      /([\u3041-\u9fff])([,;:!?])/g,
      (_, letter, stop) => letter + WIDE_STOPS[stop],
    );
}

/** Where every other line starts with a capital, "lo" and "ln" are "Io" and "In". */
export function mendOpeningCapitals<T extends Wording>(rows: T[]): T[] {
  const lower = rows.filter(
    row =>
      startsLower(row.text) &&
      row.text.split(' ').length > MAX_WORDS_IN_A_BYLINE,
  );
  const capitalised =
    rows.length >= MIN_ROWS_FOR_A_HABIT &&
    lower.every(row => MISREAD_CAPITAL.test(row.text));
  return rows.map(row =>
    capitalised && lower.includes(row)
      ? { ...row, text: `I${row.text.slice(1)}` }
      : row,
  );
}
