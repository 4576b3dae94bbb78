/**
 * Sounds out a word that no dictionary has. Most are names, so a word that ends in a sounded
 * vowel gets the open vowels and next-to-last stress of most languages ("Anaya", "Kenzo").
 */
import { rewriter, type Rule } from '../rewrite';
import { isVowel, type Phones } from './arpabet';

// prettier-ignore
const CONSONANTS: Rule[] = [
  [/t?sch/, 'SH'], [/tch/, 'CH'], [/ch(?=[rl])/, 'K'], [/c[hz]/, 'CH'], [/s[hz]/, 'SH'],
  [/zh/, 'ZH'], [/th/, 'TH'], [/ph/, 'F'], [/wh/, 'W'], [/wr/, 'R'], [/^[kg]n/, 'N'],
  [/^ps/, 'S'], [/^x(?=i)/, 'SH'], [/^x/, 'Z'], [/x+/, 'K S'],
  [/que$/, 'K'], [/c?qu/, 'K W'], [/q(?=i)/, 'CH'], [/(?<=V.*)[ts]ion/, 'SH AH0 N'],
  [/s?c(?=[eiy])/, 'S'], [/[ckq]+h?/, 'K'], [/dg/, 'JH'], [/g(?=[ey])/, 'JH'],
  [/n(?=k|g[aoulr])/, 'NG'], [/ng(?!e)/, 'NG'], [/g+h?/, 'G'], [/mb$/, 'M'],
  [/(?<=[^aeiouyl])le$/, 'AH0 L'], [/h(?!V)/, ''], [/h/, 'HH'], [/j+/, 'JH'],
  [/y(?=[aeiou])/, 'Y'], [/(?<=[bdglmnrvwye])s$/, 'Z'], [/b+h?/, 'B'], [/d+h?/, 'D'],
  [/f+/, 'F'], [/l+/, 'L'], [/m+/, 'M'], [/n+/, 'N'], [/p+/, 'P'], [/r+h?/, 'R'],
  [/s+/, 'S'], [/tz/, 'T S'], [/t+/, 'T'], [/v+/, 'V'], [/w+/, 'W'], [/z+/, 'Z'],
];

// prettier-ignore
const OPEN_VOWELS: Rule[] = [
  [/a(i|e|y(?![aeiou]))/, 'AY'], [/a[uo]/, 'AW'], [/a+/, 'AA'], [/ee/, 'IY'], [/ew/, 'UW'],
  [/e(i|y(?![aeiou]))/, 'EY'], [/e(?=[aou])/, 'EY'], [/e/, 'EH'], [/o[ou]/, 'UW'],
  [/oi/, 'OY'], [/o(?=r)/, 'AO'], [/o/, 'OW'], [/u+/, 'UW'], [/(i+|y)/, 'IY'],
];

// prettier-ignore
const ENGLISH_VOWELS: Rule[] = [
  [/(?<=V.*)eigh$/, 'IY'], [/[ae]igh/, 'EY'], [/igh/, 'AY'], [/[ao]ugh/, 'AO'],
  [/eau/, 'OW'], [/ous$/, 'AH0 S'], [/(?<=V.*)(ey|ie)(?=s?$)/, 'IY'], [/e[ea]/, 'IY'],
  [/a(i(?=r)|(?=re$))/, 'EH'], [/(a[iye]|e[iy])/, 'EY'], [/a(u|w(?![aeiou]))/, 'AO'],
  [/aa/, 'AA'], [/(oo|ew|eu|ue|ui)/, 'UW'], [/o(a|e|w)/, 'OW'], [/o[iy]/, 'OY'],
  [/ou/, 'AW'], [/ie(?![lnrt])/, 'IY'], [/i(?=[aeou])/, 'IY'],
  [/(?<=V.*[^aeiou])e(?=s?$)/, ''], [/e$/, 'IY'],
  [/a(?=[^aeioux]es?$|tion)/, 'EY'], [/e(?=[^aeioux]es?$|o)/, 'IY'],
  [/[iy](?=[^aeioux]es?$)/, 'AY'], [/o(?=r)/, 'AO'], [/o(?=[^aeioux]V|ld|h|s?$)/, 'OW'],
  [/u(?=[^aeioux]V|$)/, 'UW'], [/[eiuy]r(?![aeiouyr])/, 'ER'], [/a(?=r|h|$)/, 'AA'],
  [/(?<=V.*)y$/, 'IY'], [/y$/, 'AY'], [/i$/, 'IY'],
  [/a/, 'AE'], [/e/, 'EH'], [/[iy]/, 'IH'], [/o/, 'AA'], [/u/, 'AH'],
];

const readOpen = rewriter('aeiouy', [...CONSONANTS, ...OPEN_VOWELS]);
const readEnglish = rewriter('aeiouy', [...CONSONANTS, ...ENGLISH_VOWELS]);

/** `word` holds only the letters a to z. */
export function soundOut(word: string): Phones {
  const open = /([aiou]|ah)$/.test(word);
  const phones = (open ? readOpen : readEnglish)(word).flatMap(({ said }) =>
    said.split(' ').filter(Boolean),
  );
  const unmarked = phones.flatMap((phone, index) =>
    /^[AEIOU]/.test(phone) && !isVowel(phone) ? [index] : [],
  );
  const fromEnd = /([ts]ion|ette|elle|ique|een|oon)$/.test(word)
    ? 1
    : /ics?$/.test(word) || (open && !/[^aeiou]i[ao]$/.test(word))
      ? 2
      : 3;
  const strong = Math.max(0, unmarked.length - fromEnd);
  unmarked.forEach((at, index) => {
    const stress =
      index === strong
        ? 1
        : (index - strong) % 2 === 0 && !(open && index > strong)
          ? 2
          : 0;
    const reduced = stress === 0 && ['AA', 'AE', 'EH'].includes(phones[at]);
    phones[at] = (reduced ? 'AH' : phones[at]) + stress;
  });
  return phones;
}
