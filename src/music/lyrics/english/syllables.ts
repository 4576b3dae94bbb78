/** Divides a word's phones, and its letters, into syllables. */
import type { Sound } from '../sounds';
import { isVowel, voiceSymbol, type Phones } from './arpabet';

/** Singers hold the vowel and give the next syllable every consonant that can start one. */
const ONSET =
  /^((?!NG)\w*|(S )?[PK] [LR]|(S )?T R|[BGF] [LR]|(D|TH|SH) R|S [PTKMNLW]|(S )?K W|[TG] W|[PBKFMV] Y)$/;

/** Where to find one more syllable than there are runs of vowel letters, likeliest first. */
const HIDDEN_NUCLEI = [
  /[aeiou]y[aeiou]|[aeiouy]ing/,
  /i[aeou]|e[oa]|u[aeio]|o[ei]|y[aeio]|a[oei]/,
];
const SILENT_E = [
  /[^aeiouy]e(?=[sd]?$)/g,
  /[^aeiouy]e(?=[^aeiouyr][aeiouy]|[^aeiouy]{2})/g,
  /[^aeiouy]e/g,
];

const say = (phones: Phones): string => phones.map(voiceSymbol).join('');

export function divideSounds(spoken: Phones): Sound[] {
  // "Around" is sung "a-round": before a vowel, a weak ER hands on its R.
  const phones = spoken.flatMap((phone, index) =>
    phone === 'ER0' && isVowel(spoken[index + 1] ?? '')
      ? ['AH0', 'R']
      : [phone],
  );
  const nuclei = phones.flatMap((phone, index) =>
    isVowel(phone) ? [index] : [],
  );
  const stresses = nuclei.map(at => phones[at][2]);
  let start = 0;
  return nuclei.map((at, index) => {
    const next = nuclei[index + 1];
    let end = next === undefined ? phones.length : at + 1;
    while (end < next && !ONSET.test(phones.slice(end, next).join(' '))) {
      end++;
    }
    const onset = say(phones.slice(start, at));
    start = end;
    const besideStrong =
      stresses[index - 1] === '1' || stresses[index + 1] === '1';
    return {
      onset,
      vowel: voiceSymbol(phones[at]),
      coda: say(phones.slice(at + 1, end)),
      stressed:
        stresses[index] === '1' || (stresses[index] === '2' && !besideStrong),
    };
  });
}

/** The runs of letters that spell each of `count` vowels, as near as the spelling shows. */
function vowelRuns(
  letters: string,
  count: number,
): [from: number, to: number][] {
  let runs = [...letters.matchAll(/[aeiouy]+/g)].map(
    (run): [number, number] => [run.index!, run.index! + run[0].length],
  );
  for (const pattern of runs.length > count ? SILENT_E : []) {
    for (const { index } of letters.matchAll(pattern)) {
      if (runs.length > count) {
        runs = runs.filter(
          ([from, to], at) => !at || from !== index! + 1 || to > from + 1,
        );
      }
    }
  }
  for (const pattern of HIDDEN_NUCLEI) {
    const found = runs.length < count && pattern.exec(letters);
    if (found) {
      const cut = found.index + (found[0][1] === 'y' ? 2 : 1);
      runs = runs.flatMap(([from, to]): [number, number][] =>
        from < cut && cut < to
          ? [
              [from, cut],
              [cut, to],
            ]
          : [[from, to]],
      );
    }
  }
  return runs.slice(0, count);
}

/** A piece of `text` for each sound. Where there are fewer letters than syllables, as in "7", the last are empty. */
export function divideLetters(
  text: string,
  sounds: readonly Sound[],
): string[] {
  const count = sounds.length;
  if (count === 1) {
    return [text];
  }
  const glyphs = text.match(/\P{M}\p{M}*/gu)!;
  const letters = glyphs
    .map(glyph => glyph.normalize('NFKD').toLowerCase()[0])
    .join('')
    // Respelled as they sound, letter for letter.
    .replace(/qu/g, 'qw')
    .replace(/([^aeiouyl])le(?=[sd]?$)/, '$1ul');
  const runs = vowelRuns(letters, count);
  const cuts = Array.from({ length: count }, (_, index) => {
    if (index === 0 || runs.length < count) {
      return Math.max(index, Math.round((index * glyphs.length) / count));
    }
    const between = letters.slice(runs[index - 1][1], runs[index][0]);
    const consonants =
      between.replace(/.*(e|ck|x|gh)/, '').match(/[cstpw]h|qw|./g) ?? [];
    const carried = sounds[index].onset.replace(/(.)[jw]/, '$1').length;
    return (
      runs[index][0] - (carried && consonants.slice(-carried).join('').length)
    );
  });
  return cuts.map((cut, index) => glyphs.slice(cut, cuts[index + 1]).join(''));
}
