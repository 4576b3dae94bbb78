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
    `an? (?:(?:[\\w-]+, )?[\\w-]+ |black and white )?(?:${PICTURE}|view|shot|close[- ]?up) of`,
  ].join('|')})(?: |$))+`,
  'i',
);
const SENTENCE_END =
  /(?:[.!?](?: |$)|[;:(]| [-–—] |,? (?:which|who|that (?:is|are|has|says|reads)|including|likely|possibly|specifically)\b).*/;
const ABBREVIATION = /\b(St|Mt|Mr|Mrs|Dr)\./g;
/** "With rocks in the background", "on a white background", "in the middle of the image". */
const STAGE_DIRECTION = new RegExp(
  `(?:,? (?:with|and(?= an? )) (?:(?!with )\\S+ ){1,5}(?=in )| )(?:in|on|at|against|with) (?:the|an?|this) (?:\\w+ of the |(?!the )\\S+ ){0,2}(?:background|foreground|distance|${PICTURE})\\b.*| in the (?:cent(?:er|re)|middle)$`,
);
/** A small model often gets these wrong, and they crowd out where the subject is. */
const PATTERN =
  /\b(a|the) \w+ and \w+ (?:striped|checkered|colou?red) (?=[^aeiou])/;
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
  wordSet(`covered, filled, surrounded, topped, lined, decorated, dressed, located, placed, arranged, made, written, printed,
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
    .replace(PATTERN, '$1 ')
    .replace(/^an (?=[b-df-gj-np-tv-z])/, 'a ')
    .replace(/^a (?:group|variety|set) of /i, '')
    .replace(/\b(street|beach|city) scene\b/, '$1');
  if (REFUSAL.test(sentence)) {
    return undefined;
  }

  const words = typedWords(sentence.replace(/…$/, ''));
  const usable = Math.min(MAX_SUBJECT_WORDS, countBeforeRepeat(words));
  const unfinished = sentence.endsWith('…') || usable < words.length;
  const phrase = (unfinished ? cutAtJoint(words, usable) : words)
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

/** A small model with no more to say repeats itself: "a living room in a room". */
function countBeforeRepeat(words: string[]): number {
  const keys = words.map(word => keyWords(word).join(' '));
  const repeat = keys.findIndex((key, at) => key && keys.indexOf(key) < at);
  return repeat < 0 ? words.length : repeat;
}

function cutAtJoint(words: string[], last: number): string[] {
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
  const endsList =
    words[at] === 'and' &&
    words.slice(Math.max(0, at - 2), at).some(word => word.endsWith(','));
  return JOINTS.has(words[at]) && !joinsColours && !endsList;
}
