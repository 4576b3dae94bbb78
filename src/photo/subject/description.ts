/** Cuts a language model's reply down to a short phrase that ends where a person would end it. */
import { plainWords, typedWords } from '../../writing/words';
import { wordSet } from './vocabulary';

export const MAX_SUBJECT_WORDS = 9;
const MAX_REPLY_LENGTH = 300;

const REFUSAL =
  /^(sorry|unfortunately|as an ai|i ?(['’]m|am|can['’]t|cannot|do not|don['’]t)|no|not|nothing|unknown|unclear)\b/i;
const PICTURE = '(?:photo(?:graph)?|image|picture)';
/** Talk about the photo rather than about what it shows. */
const PREAMBLE = new RegExp(
  `^(?:(?:${[
    '(?:sure|okay|certainly)[,!.]',
    `(?:the )?(?:main )?subjects?(?: (?:of|in) th(?:is|e) ${PICTURE})?(?: is| are| appears to be|:):?`,
    `th(?:is|e) ${PICTURE} (?:shows|depicts|features|is of|is)`,
    `in th(?:is|e) ${PICTURE},?`,
    "(?:this|it|there)(?: is| are|['’]s)",
    '(?:i|we) (?:can )?see',
    `an? (?:[\\w-]+ |black and white )?(?:${PICTURE}|view|shot|close[- ]?up) of`,
  ].join('|')})(?: |$))+`,
  'i',
);
const SENTENCE_END =
  /(?:[.!?](?: |$)|[;:(]| [-–—] |,? (?:which|who|that (?:is|are|has|says|reads)|likely|possibly|specifically)\b).*/;
const ABBREVIATION = /\b(St|Mt|Mr|Mrs|Dr)\./g;
const STAGE_DIRECTION =
  /(?:,? (?:with|and) (?:(?!with )\S+ ){1,5}| )in the (?:background|foreground|distance|cent(?:er|re)(?! of an? ))\b.*/;
const OPENING_WORD =
  /^(?:An?|The|Two|Three|Four|Some|Several|Many)\b|^\p{Lu}\p{Ll}+(?= \p{Ll})/u;

/** Each starts a new part of a phrase, so a phrase can end just before one. */
const JOINTS =
  wordSet(`with, and, or, in, on, at, by, near, next, beside, under, over, above, behind, along, across, through,
  down, against, around, from, into, during, while, for, inside, outside`);
const SMALL_WORDS = wordSet(
  'a, an, the, of, to, its, his, her, their, some, is, are',
);
/** Verbs that are left hanging without the words that followed them. */
const HANGING_VERBS =
  wordSet(`covered, filled, surrounded, topped, lined, decorated, dressed, located, placed, arranged, made,
  parked, docked, passing, going, moving, traveling, sitting, standing, laying, lying, looking, leaning, holding, wearing`);

/** The subject that a reply names, or nothing if it names none. */
export function phraseFromDescription(reply: string): string | undefined {
  const plain = typedWords(
    reply.slice(0, MAX_REPLY_LENGTH).replace(/[*_"“”`#]/g, ''),
  ).join(' ');
  const sentence = plain
    .replace(PREAMBLE, '')
    .replace(ABBREVIATION, '$1')
    .replace(SENTENCE_END, '')
    .replace(STAGE_DIRECTION, '')
    .replace(/^a group of /i, '')
    .replace(/\b(street|beach|city) scene\b/, '$1');
  if (REFUSAL.test(sentence)) {
    return undefined;
  }

  const words = typedWords(sentence.replace(/…$/, ''));
  const unfinished = sentence.endsWith('…') || words.length > MAX_SUBJECT_WORDS;
  const phrase = (unfinished ? cutAtJoint(words) : words)
    .join(' ')
    .replace(/[,-]+$/, '')
    .replace(OPENING_WORD, word => word.toLowerCase());
  return keyWords(phrase).length > 0 ? phrase : undefined;
}

/** The words that carry a phrase's meaning. */
export function keyWords(phrase: string): string[] {
  return plainWords(phrase).filter(
    word => !JOINTS.has(word) && !SMALL_WORDS.has(word),
  );
}

function cutAtJoint(words: string[]): string[] {
  const last = Math.min(words.length, MAX_SUBJECT_WORDS);
  let end = last;
  while (end > 0 && !isJoint(words, end)) {
    end--;
  }
  end ||= last;
  while (
    end > 0 &&
    [JOINTS, SMALL_WORDS, HANGING_VERBS].some(set => set.has(words[end - 1]))
  ) {
    end--;
  }
  return words.slice(0, end);
}

function isJoint(words: string[], at: number): boolean {
  const joinsColours =
    words[at] === 'and' &&
    /^(black|white|brown|red|blue|green|yellow|orange|gr[ae]y|pink)$/.test(
      words[at - 1],
    );
  return JOINTS.has(words[at]) && !joinsColours;
}
