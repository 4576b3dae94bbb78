/** Reads Devanagari. Every bare consonant is written with a short a, which speech often drops. */
import { rewriter, wordTable, type Piece, type Rule } from '../rewrite';
import { isNucleus, splitPhones } from '../sounds';

const LETTERS =
  wordTable(`ज्ञ ɡj, क़ k, ख़ kʰ, ग़ ɡ, ज़ z, ड़ r, ढ़ rʰ, फ़ f, क k, ख kʰ, ग ɡ, घ ɡʰ, ङ ŋ,
  च c, छ cʰ, ज ɟ, झ ɟʰ, ञ n, ट ʈ, ठ ʈʰ, ड ɖ, ढ ɖʰ, ण ɳ, त t, थ tʰ, द d, ध dʰ, न n, प p, फ pʰ, ब b,
  भ bʰ, म m, य j, र ɾ, ल l, ळ l, व ʋ, श ʃ, ष ʃ, स s, ह h`);
const VOWELS = wordTable(
  `अ ʌ, आा aː, इि ɪ, ईी iː, उु ʊ, ऊू uː, ऋृ ɾɪ, एेऎॆ eː, ऐैऍॅ ɛː, ओोऒॊ oː, औौऑॉ ɔː`,
);

/** The written short a is ə until it has survived `dropSchwas`. */
// prettier-ignore
const rewrite = rewriter('\u093e-\u094d', [
  ...[...LETTERS].flatMap(([letter, said]): Rule[] => {
    const pattern = `${letter.normalize('NFD')}\u093c?`;
    return [[new RegExp(`${pattern}(?=V)`), said], [new RegExp(pattern), `${said}ə`]];
  }),
  ...[...VOWELS].map(([letters, said]): Rule => [new RegExp(`[${letters}]`), said]),
  // The dot is a nasal consonant before a stop, and otherwise makes its vowel nasal.
  [/(?<![ेूाएऊ])[ंँ](?=[गघ])|(?<!V|आ)ं(?=[कख])/, 'ŋ'], [/ं(?=[पफबभम])/, 'm'],
  [/[ंँ](?=[जझडढदध])|(?<![ाूेोआऊ])ं(?=[च-नय-ह])/, 'n'], [/[ंँ]/, '\u0303'], [/ः/, 'h'], [/ॐ/, 'oːm'],
]);

/** From the end backwards, a short a goes where its consonant can lean on vowels either side. */
function dropSchwas(phones: Piece[]): void {
  const isVowel = (at: number): boolean => isNucleus(phones[at]?.said ?? '');
  for (let at = phones.length - 1; at > 1; at--) {
    const drops =
      at === phones.length - 1
        ? isVowel(at - 2) || !/[jɾʋ]/.test(phones[at - 1].said)
        : (isVowel(at - 2) ||
            (at > 2 && /^[nmŋ]$/.test(phones[at - 2].said))) &&
          !isVowel(at + 1) &&
          isVowel(at + 2);
    if (
      phones[at].said === 'ə' &&
      drops &&
      phones.some((_, other) => other < at && isVowel(other))
    ) {
      phones.splice(at, 1);
    }
  }
}

export function devanagariPhones(word: string): Piece[] {
  const phones: Piece[] = [];
  for (const { said, at } of rewrite(word)) {
    const last = phones.at(-1);
    if (said !== '\u0303') {
      phones.push(...splitPhones(said).map(phone => ({ said: phone, at })));
    } else if (last && isNucleus(last.said)) {
      last.said = last.said[0].replace('ə', 'ʌ').replace('ʊ', 'u') + said;
    }
  }
  dropSchwas(phones);
  // Before an h that closes its syllable, the a is fronted: "kehna".
  return phones.map(({ said, at }, index) => ({
    said:
      said === 'ə' &&
      index === 1 &&
      phones[2]?.said === 'h' &&
      !isNucleus(phones[3]?.said ?? '')
        ? 'ɛː'
        : said,
    at,
  }));
}
