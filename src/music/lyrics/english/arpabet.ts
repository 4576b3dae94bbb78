/** ARPABET, the CMU dictionary's alphabet. A vowel ends in its stress: 1 is strong, 2 secondary and 0 weak. */

export type Phones = readonly string[];

/** The voices' symbol for each phone. */
// prettier-ignore
const VOWELS: Record<string, string> = {
  AA: 'ɑ', AE: 'æ', AH: 'ʌ', AO: 'ɔ', AW: 'W', AY: 'I', EH: 'ɛ', ER: 'ɜɹ',
  EY: 'A', IH: 'ɪ', IY: 'i', OW: 'O', OY: 'Y', UH: 'ʊ', UW: 'u',
};
// prettier-ignore
const CONSONANTS: Record<string, string> = {
  B: 'b', CH: 'ʧ', D: 'd', DH: 'ð', F: 'f', G: 'ɡ', HH: 'h', JH: 'ʤ',
  K: 'k', L: 'l', M: 'm', N: 'n', NG: 'ŋ', P: 'p', R: 'ɹ', S: 's',
  SH: 'ʃ', T: 't', TH: 'θ', V: 'v', W: 'w', Y: 'j', Z: 'z', ZH: 'ʒ',
};

/** The packed dictionary writes each of these as one ASCII character, counting up from "0". */
const PACKED = [
  ...Object.keys(VOWELS).flatMap(vowel => [0, 1, 2].map(n => vowel + n)),
  ...Object.keys(CONSONANTS),
];
const FIRST_CODE = '0'.charCodeAt(0);

export function pack(phones: Phones): string {
  return String.fromCharCode(
    ...phones.map(phone => FIRST_CODE + PACKED.indexOf(phone)),
  );
}

export function unpack(packed: string): Phones {
  return [...packed].map(code => PACKED[code.charCodeAt(0) - FIRST_CODE]);
}

export function isVowel(phone: string): boolean {
  return phone.length === 3;
}

export function voiceSymbol(phone: string): string {
  if (phone === 'AH0') {
    return 'ə';
  }
  return isVowel(phone) ? VOWELS[phone.slice(0, 2)] : CONSONANTS[phone];
}
