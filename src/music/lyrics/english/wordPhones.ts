/** The phones of one word: from the dictionary, else from its known parts, else from its letters. */
import { isVowel, type Phones } from './arpabet';
import { lookUp } from './dictionary';
import { soundOut } from './letterRules';
import { SUNG_PHONES } from './sung';

/** Shorter parts turn up inside names by accident. */
const SHORTEST_PART = 4;
const SHORTEST_STEM = 3;

const plural = (last: string): string =>
  /^(S|Z|SH|ZH|CH|JH)$/.test(last)
    ? 'IH0 Z'
    : /^(P|T|K|F|TH)$/.test(last)
      ? 'S'
      : 'Z';
const past = (last: string): string =>
  /^[TD]$/.test(last) ? 'IH0 D' : /^(P|K|F|TH|S|SH|CH)$/.test(last) ? 'T' : 'D';

// prettier-ignore
const SUFFIXES: [string, string | ((last: string) => string)][] = [
  ["'s", plural], ["'d", past], ["'ll", 'AH0 L'], ["'ve", 'AH0 V'], ["'re", 'ER0'],
  ["n't", 'AH0 N T'], ["'st", 'S T'], ['s', plural], ['es', plural], ['ed', past],
  ['ing', 'IH0 NG'], ['er', 'ER0'], ['est', 'AH0 S T'], ['eth', 'AH0 TH'], ['ly', 'L IY0'],
  ['less', 'L AH0 S'], ['ness', 'N AH0 S'], ['ful', 'F AH0 L'], ['ment', 'M AH0 N T'],
  ['able', 'AH0 B AH0 L'], ['ish', 'IH0 SH'], ['ify', 'IH0 F AY2'], ['y', 'IY0'], ['ie', 'IY0'],
];

// prettier-ignore
const PREFIXES = Object.entries({
  un: 'AH0 N', re: 'R IY0', dis: 'D IH0 S', mis: 'M IH0 S', pre: 'P R IY0', be: 'B IH0',
  out: 'AW2 T', sun: 'S AH1 N', sea: 'S IY1', sky: 'S K AY1', day: 'D EY1', bed: 'B EH1 D',
});

/** British and poetic spellings, as the dictionary has them. */
// prettier-ignore
const RESPELLINGS: [RegExp, string][] = [
  [/(..)our/, '$1or'], [/is(e|ing|ation)/, 'iz$1'], [/([tb])re(s?)$/, '$1er$2'],
  [/(.)'(.)/, '$1e$2'], [/'/g, ''],
];

/** Consonants that no English word could start or end with mark a short word as initials. */
const INITIALS = /^[^aeiouy]+$|^(?=.{3,4}$)(?!s|.[hlrwy]|kn)[^aeiouy]{2}/;

function known(word: string): Phones | undefined {
  const phones = SUNG_PHONES.get(word) ?? lookUp(word);
  // "Fire" and "tired" are sung on one note, unlike "higher".
  return phones && /[iy]r(e|ing)/.test(word)
    ? phones
        .join(' ')
        .replace(/(AY\d) ER0/, '$1 R')
        .split(' ')
    : phones;
}

function firstKnown(spellings: string[]): Phones | undefined {
  return spellings.map(known).find(Boolean);
}

function respelled(word: string): Phones | undefined {
  return firstKnown(RESPELLINGS.map(([from, to]) => word.replace(from, to)));
}

function withDroppedG(word: string): Phones | undefined {
  const full =
    word.endsWith('in') && (known(`${word}g`) ?? withSuffix(`${word}g`));
  return full && full.filter(isVowel).length > 1
    ? [...full.slice(0, -1), 'N']
    : undefined;
}

function withSuffix(word: string): Phones | undefined {
  for (const [suffix, sound] of SUFFIXES) {
    const stem = word.slice(0, -suffix.length);
    const isClitic = suffix.startsWith("'");
    if (
      !word.endsWith(suffix) ||
      stem.length < (isClitic ? 1 : SHORTEST_STEM)
    ) {
      continue;
    }
    const lostAnE =
      /^([aeiy]|'d)/.test(suffix) && /[^aeiou][aeiou][^aeiouwx]$/.test(stem);
    const phones =
      firstKnown([
        lostAnE ? `${stem}e` : stem,
        stem,
        ...(/^'?s$/.test(suffix)
          ? []
          : [
              stem.replace(/(.)\1$/, '$1'),
              stem.replace(/i$/, 'y'),
              `${stem}e`,
            ]),
      ]) ?? (isClitic ? phonesOf(stem) : (respelled(stem) ?? asCompound(stem)));
    if (phones) {
      const ending =
        typeof sound === 'string' ? sound : sound(phones[phones.length - 1]);
      return [...phones, ...ending.split(' ')];
    }
  }
  return undefined;
}

function join(head: Phones, tail: Phones): Phones {
  const headLeads = head.some(phone => phone.endsWith('1'));
  return [
    ...head,
    ...tail.map(phone => (headLeads ? phone.replace('1', '2') : phone)),
  ];
}

function asCompound(word: string): Phones | undefined {
  for (let cut = word.length - SHORTEST_PART; cut > 1; cut--) {
    const start = word.slice(0, cut);
    const head =
      cut >= SHORTEST_PART
        ? known(start)
        : PREFIXES.find(([prefix]) => prefix === start)?.[1].split(' ');
    const tail = head && known(word.slice(cut));
    if (head && tail) {
      return join(head, tail);
    }
  }
  return undefined;
}

/** "Ooooh", "sooo", "yeahhh". */
function unstretched(word: string): Phones {
  const single = word.replace(/(.)\1{2,}/g, '$1');
  const double = word.replace(/(.)\1{2,}/g, '$1$1');
  const isDoubled = /^(oo|woo|boo|too|.+(oo|ee).|.*(ee|ll|ss)$)/.test(double);
  return (
    SUNG_PHONES.get(double) ??
    firstKnown(isDoubled ? [double, single] : [single, double]) ??
    phonesOf(double)
  );
}

export function spellOut(letters: string): Phones {
  return [...letters].flatMap((letter, index) => {
    const stress = (letters.length - index) % 2 ? '1' : '2';
    const name = letter === 'a' ? ['EY1'] : lookUp(letter)!;
    return name.map(phone => phone.replace('1', stress));
  });
}

/** `written` holds the letters a to z and apostrophes. The result has at least one vowel. */
export function phonesOf(written: string): Phones {
  const word = written.replace(/^'+|'+$/g, '');
  if (/(.)\1\1/.test(word)) {
    return unstretched(word);
  }
  const phones =
    (written.endsWith("in'") ? withDroppedG(word) : undefined) ??
    known(word) ??
    (word.includes("'") ? withSuffix(word) : undefined) ??
    respelled(word) ??
    withDroppedG(word) ??
    withSuffix(word) ??
    asCompound(word);
  if (phones?.some(isVowel)) {
    return phones;
  }
  const letters = word.replace(/'/g, '');
  const guess = INITIALS.test(letters) ? [] : soundOut(letters);
  return guess.some(isVowel) ? guess : spellOut(letters);
}
