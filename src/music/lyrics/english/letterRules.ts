/**
 * Sounds out a word that no dictionary has. Most are names, so a word that ends in a sounded
 * vowel gets the open vowels and next-to-last stress of most languages ("Anaya", "Kenzo").
 */
import { isVowel, type Phones } from './arpabet';

/** Letters at the cursor, their phones, and what must come before them. The first match wins. */
type Rule = readonly [letters: RegExp, phones: string, before?: RegExp];

const START = /^$/;
const AFTER_A_VOWEL = /[aeiouy]/;

// prettier-ignore
const CONSONANTS: Rule[] = [
  [/^t?sch/, 'SH'], [/^tch/, 'CH'], [/^ch(?=[rl])/, 'K'], [/^c[hz]/, 'CH'], [/^s[hz]/, 'SH'],
  [/^zh/, 'ZH'], [/^th/, 'TH'], [/^ph/, 'F'], [/^wh/, 'W'], [/^wr/, 'R'], [/^[kg]n/, 'N', START],
  [/^ps/, 'S', START], [/^x(?=i)/, 'SH', START], [/^x/, 'Z', START], [/^x+/, 'K S'],
  [/^que$/, 'K'], [/^c?qu/, 'K W'], [/^q(?=i)/, 'CH'], [/^[ts]ion/, 'SH AH0 N', AFTER_A_VOWEL],
  [/^s?c(?=[eiy])/, 'S'], [/^[ckq]+h?/, 'K'], [/^dg/, 'JH'], [/^g(?=[ey])/, 'JH'],
  [/^n(?=k|g[aoulr])/, 'NG'], [/^ng(?!e)/, 'NG'], [/^g+h?/, 'G'], [/^mb$/, 'M'],
  [/^le$/, 'AH0 L', /[^aeiouyl]$/], [/^h(?![aeiouy])/, ''], [/^h/, 'HH'], [/^j+/, 'JH'],
  [/^y(?=[aeiou])/, 'Y'], [/^s$/, 'Z', /[bdglmnrvwye]$/], [/^b+h?/, 'B'], [/^d+h?/, 'D'],
  [/^f+/, 'F'], [/^l+/, 'L'], [/^m+/, 'M'], [/^n+/, 'N'], [/^p+/, 'P'], [/^r+h?/, 'R'],
  [/^s+/, 'S'], [/^tz/, 'T S'], [/^t+/, 'T'], [/^v+/, 'V'], [/^w+/, 'W'], [/^z+/, 'Z'],
];

// prettier-ignore
const OPEN_VOWELS: Rule[] = [
  [/^a(i|e|y(?![aeiou]))/, 'AY'], [/^a[uo]/, 'AW'], [/^a+/, 'AA'], [/^ee/, 'IY'], [/^ew/, 'UW'],
  [/^e(i|y(?![aeiou]))/, 'EY'], [/^e(?=[aou])/, 'EY'], [/^e/, 'EH'], [/^o[ou]/, 'UW'],
  [/^oi/, 'OY'], [/^o(?=r)/, 'AO'], [/^o/, 'OW'], [/^u+/, 'UW'], [/^(i+|y)/, 'IY'],
];

// prettier-ignore
const ENGLISH_VOWELS: Rule[] = [
  [/^eigh$/, 'IY', AFTER_A_VOWEL], [/^[ae]igh/, 'EY'], [/^igh/, 'AY'], [/^[ao]ugh/, 'AO'],
  [/^eau/, 'OW'], [/^ous$/, 'AH0 S'], [/^(ey|ie)(?=s?$)/, 'IY', AFTER_A_VOWEL], [/^e[ea]/, 'IY'],
  [/^a(i(?=r)|(?=re$))/, 'EH'], [/^(a[iye]|e[iy])/, 'EY'], [/^a(u|w(?![aeiou]))/, 'AO'],
  [/^aa/, 'AA'], [/^(oo|ew|eu|ue|ui)/, 'UW'], [/^o(a|e|w)/, 'OW'], [/^o[iy]/, 'OY'],
  [/^ou/, 'AW'], [/^ie(?![lnrt])/, 'IY'], [/^i(?=[aeou])/, 'IY'],
  [/^e(?=s?$)/, '', /[aeiouy].*[^aeiou]$/], [/^e$/, 'IY'],
  [/^a(?=[^aeioux]es?$|tion)/, 'EY'], [/^e(?=[^aeioux]es?$|o)/, 'IY'],
  [/^[iy](?=[^aeioux]es?$)/, 'AY'], [/^o(?=r)/, 'AO'], [/^o(?=[^aeioux][aeiouy]|ld|h|s?$)/, 'OW'],
  [/^u(?=[^aeioux][aeiouy]|$)/, 'UW'], [/^[eiuy]r(?![aeiouyr])/, 'ER'], [/^a(?=r|h|$)/, 'AA'],
  [/^y$/, 'IY', AFTER_A_VOWEL], [/^y$/, 'AY'], [/^i$/, 'IY'],
  [/^a/, 'AE'], [/^e/, 'EH'], [/^[iy]/, 'IH'], [/^o/, 'AA'], [/^u/, 'AH'],
];

const OPEN_RULES = [...CONSONANTS, ...OPEN_VOWELS];
const ENGLISH_RULES = [...CONSONANTS, ...ENGLISH_VOWELS];

function applyRules(word: string, rules: Rule[]): string[] {
  const phones: string[] = [];
  for (let at = 0; at < word.length;) {
    const [behind, ahead] = [word.slice(0, at), word.slice(at)];
    const [letters, sounds] = rules.find(
      ([next, , before]) => next.test(ahead) && (before?.test(behind) ?? true),
    )!;
    phones.push(...sounds.split(' ').filter(Boolean));
    at += letters.exec(ahead)![0].length;
  }
  return phones;
}

/** `word` holds only the letters a to z. */
export function soundOut(word: string): Phones {
  const open = /([aiou]|ah)$/.test(word);
  const phones = applyRules(word, open ? OPEN_RULES : ENGLISH_RULES);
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
